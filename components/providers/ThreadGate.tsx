import type { ComponentType, ReactNode } from 'react';

import { LoadingScreen, NotFoundScreen } from '@/components/common/MessageScreen';
import { useConversations } from '@/hooks/use-conversations';
import { usePack } from '@/hooks/use-course';
import { ThreadStoreContext, useLoadedThread, type OpenConversation } from '@/hooks/use-thread';
import { findScenario, getLanguageCodeOfId } from '@/rules/pack-lookup';

import { ConversationsGate } from './ConversationsGate';

interface Props {
  title: string;
  conversationId: string;
  screen: ComponentType<OpenConversation>;
}

function ThreadLoader({ title, conversationId, screen: ThreadScreen }: Props): ReactNode {
  const pack = usePack();
  const conversation = useConversations().conversations.find(({ id }) => id === conversationId);
  const { value: store, retry } = useLoadedThread(conversationId);
  const scenario = conversation && findScenario(pack, conversation.scenarioId);
  if (!conversation || !scenario) return <NotFoundScreen subject="conversation" />;
  if (!store) return <LoadingScreen title={title} retry={retry} />;
  return (
    <ThreadStoreContext value={store}>
      <ThreadScreen key={conversationId} conversation={conversation} scenario={scenario} />
    </ThreadStoreContext>
  );
}

/** Loads one conversation's latest messages, then renders `screen` for it. */
export function ThreadGate(props: Props): ReactNode {
  return (
    <ConversationsGate title={props.title} languageCode={getLanguageCodeOfId(props.conversationId)}>
      <ThreadLoader {...props} />
    </ConversationsGate>
  );
}
