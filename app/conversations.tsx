import type { ReactNode } from 'react';

import { ConversationsScreen } from '@/components/practice/ConversationsScreen';
import { ConversationsGate } from '@/components/providers/ConversationsGate';

export default function ConversationsRoute(): ReactNode {
  return (
    <ConversationsGate title="Past conversations">
      <ConversationsScreen />
    </ConversationsGate>
  );
}
