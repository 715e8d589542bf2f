import type { ReactNode } from 'react';

import { PracticeScreen } from '@/components/practice/PracticeScreen';
import { ConversationsGate } from '@/components/providers/ConversationsGate';

export default function PracticeRoute(): ReactNode {
  return (
    <ConversationsGate title="Practice">
      <PracticeScreen />
    </ConversationsGate>
  );
}
