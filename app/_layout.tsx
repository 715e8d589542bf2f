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

/** A screen opened from a link has Home beneath it. */
export const unstable_settings = { anchor: 'index' };
