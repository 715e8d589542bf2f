import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { RecapScreen } from '@/components/chat/RecapScreen';
import { ThreadGate } from '@/components/providers/ThreadGate';

export default function RecapRoute(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <ThreadGate title="Recap" conversationId={id} screen={RecapScreen} />;
}
