import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { ChatScreen } from '@/components/chat/ChatScreen';
import { ThreadGate } from '@/components/providers/ThreadGate';

export default function ChatRoute(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <ThreadGate title="Chat" conversationId={id} screen={ChatScreen} />;
}
