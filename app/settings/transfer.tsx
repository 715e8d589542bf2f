import type { ReactNode } from 'react';

import { TransferScreen } from '@/components/settings/TransferScreen';

export default function TransferRoute(): ReactNode {
  return <TransferScreen />;
}
