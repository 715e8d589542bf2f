import type { ReactNode } from 'react';

import { RestoreScreen } from '@/components/languages/RestoreScreen';

export default function RestoreRoute(): ReactNode {
  return <RestoreScreen />;
}
