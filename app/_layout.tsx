import type { ReactNode } from 'react';

import { Navigator } from '@/components/providers/Navigator';
import { RootProviders } from '@/components/providers/RootProviders';

export default function RootLayout(): ReactNode {
  return (
    <RootProviders>
      <Navigator />
    </RootProviders>
  );
}
