import { createContext, useEffect, useState } from 'react';
import { useStore } from 'zustand';

import type { Services } from '@/services/Services';
import { createAppStore, type AppState, type AppStore } from '@/stores/app-store';
import type { Session } from '@/stores/session';
import { runInBackground } from '@/utils/async';

import { useRequiredContext } from './use-required-context';

export type { StartupProblem } from '@/stores/app-store';

export const AppStoreContext = createContext<AppStore | null>(null);

/** Creates the app's store and keeps its data open while the caller is mounted. */
export function useOpenedAppStore(services: Services): AppStore {
  const [appStore] = useState(() => createAppStore(services));
  useEffect(() => {
    runInBackground('Opening the app', appStore.getState().openApp());
    return () => runInBackground('Closing the app', appStore.getState().closeApp());
  }, [appStore]);
  return appStore;
}

export function useApp<T>(select: (state: AppState) => T): T {
  return useStore(useRequiredContext(AppStoreContext, 'Root'), select);
}

export const SessionContext = createContext<Session | null>(null);

export function useSession(): Session {
  return useRequiredContext(SessionContext, 'SessionGate');
}
