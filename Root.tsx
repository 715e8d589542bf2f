import { ExpoRoot } from 'expo-router';
import { preventAutoHideAsync } from 'expo-splash-screen';
import type { ReactNode } from 'react';

import { CrashBoundary } from '@/components/common/CrashBoundary';
import { AppStoreContext, useOpenedAppStore } from '@/hooks/use-app';
import type { Services } from '@/services/Services';
import { runInBackground } from '@/utils/async';

const routeContext = require.context('./app');

// SessionGate hides the splash screen once the stored data is open.
runInBackground('Holding the splash screen', preventAutoHideAsync());

export function Root({ services }: { services: Services }): ReactNode {
  const appStore = useOpenedAppStore(services);
  return (
    <CrashBoundary>
      <AppStoreContext value={appStore}>
        <ExpoRoot context={routeContext} />
      </AppStoreContext>
    </CrashBoundary>
  );
}
