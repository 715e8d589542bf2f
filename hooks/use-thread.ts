import { useIsFocused } from 'expo-router';
import { createContext, useEffect, useEffectEvent, useState } from 'react';
import { useStore } from 'zustand';

import type { Draft } from '@/stores/draft';
import type { ThreadState, ThreadStore } from '@/stores/thread-store';
import type { ChatMessage, Conversation } from '@/types/chat';
import type { CallResult, ResponseOf } from '@/types/contract';
import type { Scenario } from '@/types/pack';

import { useSession } from './use-app';
import { useLanguage } from './use-course';
import { useLoaded, type Loaded } from './use-loaded';
import { useRequiredContext } from './use-required-context';

export const ThreadStoreContext = createContext<ThreadStore | null>(null);

export interface OpenConversation {
  conversation: Conversation;
  scenario: Scenario;
}

export function useLoadedThread(conversationId: string): Loaded<ThreadStore> {
  return useLoaded(useSession().threadStores, conversationId);
}

function useThreadStore(): ThreadStore {
  return useRequiredContext(ThreadStoreContext, 'ThreadGate');
}

export function useThread<T>(select: (state: ThreadState) => T): T {
  return useStore(useThreadStore(), select);
}

/** Calls `onReply` for each reply that arrives while the screen is focused. */
export function useReplyListener(onReply: (reply: ChatMessage) => void): void {
  const store = useThreadStore();
  const isFocused = useIsFocused();
  const handleReply = useEffectEvent(onReply);
  useEffect(() => {
    if (!isFocused) return;
    return store.subscribe(({ latestReply }, previous) => {
      if (latestReply && latestReply !== previous.latestReply) handleReply(latestReply);
    });
  }, [store, isFocused]);
}

/** The conversation's draft, stored at once when the composer unmounts or the app is left. */
export function useDraft(): Draft {
  const { lifecycle } = useSession().services;
  const draft = useThread((state) => state.draft);
  useEffect(() => {
    const removeListener = lifecycle.onChange(draft.flush);
    return () => {
      removeListener();
      draft.flush();
    };
  }, [draft, lifecycle]);
  return draft;
}

/** Returns the call behind "How do I say…?". */
export function useTranslateIntoTarget(): (
  text: string,
) => Promise<CallResult<ResponseOf<'translate'>>> {
  const { callBackend } = useSession();
  const { code } = useLanguage();
  return (text) =>
    callBackend('translate', { languageCode: code, text, into: 'target', withParts: true });
}

/** Every message of the conversation, once the earlier ones have loaded. */
export function useWholeThread(): Loaded<readonly ChatMessage[]> {
  const { messages, hasEarlierMessages, loadEarlierMessages } = useThread((state) => state);
  const [hasFailed, setHasFailed] = useState(false);
  useEffect(() => {
    if (!hasFailed) loadEarlierMessages(Infinity).catch(() => setHasFailed(true));
  }, [loadEarlierMessages, hasFailed]);
  return {
    value: hasEarlierMessages ? undefined : messages,
    retry: hasFailed ? () => setHasFailed(false) : undefined,
  };
}
