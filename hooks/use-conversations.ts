import { router } from 'expo-router';
import { createContext } from 'react';
import { useStore } from 'zustand';

import type { ConversationStore } from '@/stores/conversation-store';
import type { Conversation } from '@/types/chat';
import type { Level } from '@/types/language';
import type { Scenario } from '@/types/pack';

import { useSession } from './use-app';
import { useAsyncAction } from './use-async-action';
import { useLanguage } from './use-course';
import { useLoaded, type Loaded } from './use-loaded';
import { useRequiredContext } from './use-required-context';

export const ConversationStoreContext = createContext<ConversationStore | null>(null);

export function useLoadedConversations(): Loaded<ConversationStore> {
  return useLoaded(useSession().conversationStores, useLanguage().code);
}

interface Conversations {
  conversations: readonly Conversation[];
  deleteConversation(conversation: Conversation): Promise<void>;
}

export function useConversations(): Conversations {
  return useStore(useRequiredContext(ConversationStoreContext, 'ConversationsGate'));
}

/** The conversations that the learner has written in, most recent first. */
export function usePastConversations(): Conversation[] {
  return useConversations().conversations.filter((conversation) => conversation.messageCount > 1);
}

/** Returns the action that starts a conversation and opens it. */
export function useStartChat(): (scenario: Scenario, level: Level, wordId?: string) => void {
  const { conversationStores } = useSession();
  const { code } = useLanguage();
  const [startChat] = useAsyncAction(async (scenario: Scenario, level: Level, wordId?: string) => {
    const store = await conversationStores.load(code);
    router.navigate(`/chat/${await store.getState().startConversation(scenario, level, wordId)}`);
  });
  return startChat;
}
