import { createStore, type StoreApi } from 'zustand';

import { MAX_CONTEXT_MESSAGE_COUNT } from '@/constants/limits';
import { applyReply } from '@/rules/chat-reply';
import { buildChatRequest } from '@/rules/chat-request';
import { adjustCorrectionCount } from '@/rules/course-progress';
import { findSentence } from '@/rules/pack-lookup';
import type { Transaction } from '@/storage/database';
import type { ChatMessage, Conversation } from '@/types/chat';
import type { CallResult, FailureReason, ResponseOf } from '@/types/contract';
import { runInBackground } from '@/utils/async';

import type { ConversationStore } from './conversation-store';
import type { CourseStore } from './course-store';
import { loadDraft, type Draft } from './draft';
import type { StoreContext } from './store-context';

export interface ThreadState {
  /** The loaded end of the conversation, oldest first. */
  messages: readonly ChatMessage[];
  hasEarlierMessages: boolean;
  /** The learner's message that is being answered. One is answered at a time. */
  inFlightMessageId: string | null;
  /** The reply so far. It lives in memory until the whole reply is saved. */
  streamedText: string;
  /** The latest reply received since the app started. */
  latestReply: ChatMessage | null;
  draft: Draft;
  loadEarlierMessages(messageCount: number): Promise<void>;
  /** Resolves to true once the message is stored, or to false if another is in flight. */
  sendMessage(text: string): Promise<boolean>;
  retryMessage(messageId: string): void;
  /** Translates into English. A sentence of the pack needs no call. */
  translateText(text: string, withParts: boolean): Promise<CallResult<ResponseOf<'translate'>>>;
  /** Resolves to the reason for a failure, or to null. */
  translateMessage(message: ChatMessage, withParts: boolean): Promise<FailureReason | null>;
  dismissCorrection(messageId: string): Promise<void>;
}

export type ThreadStore = StoreApi<ThreadState>;

export async function loadThreadStore(
  context: StoreContext,
  courseStore: CourseStore,
  conversationStore: ConversationStore,
  conversationId: string,
): Promise<ThreadStore> {
  const { services, storage, save, callBackend } = context;
  const { stageProgress } = courseStore.getState();
  const { stageConversation } = conversationStore.getState();

  /** Undefined once the conversation is deleted. */
  const findConversation = (): Conversation | undefined =>
    conversationStore.getState().conversations.find(({ id }) => id === conversationId);

  const collection = storage.chats.openMessages(conversationId);
  const [draft] = await Promise.all([
    loadDraft(context, conversationId, () => !findConversation()),
    collection.load(MAX_CONTEXT_MESSAGE_COUNT),
  ]);

  const readMessages = (): Pick<ThreadState, 'messages' | 'hasEarlierMessages'> => ({
    messages: collection.getRecords(),
    hasEarlierMessages: collection.hasUnloadedRecords(),
  });

  const createMessage = (fields: Omit<ChatMessage, 'id' | 'createdAt'>): ChatMessage => ({
    id: services.random.createId(),
    createdAt: services.clock.now().toISOString(),
    ...fields,
  });

  function stageMessageCount(
    transaction: Transaction,
    conversation: Conversation,
    added: ChatMessage,
  ): void {
    stageConversation(transaction, {
      ...conversation,
      messageCount: conversation.messageCount + 1,
      updatedAt: added.createdAt,
    });
  }

  return createStore<ThreadState>((set, get) => {
    function stageMessages(
      transaction: Transaction,
      put: ChatMessage[],
      insertAfterId?: string,
    ): void {
      collection.write(transaction, { put, insertAfterId });
      transaction.onCommit(() => set(readMessages()));
    }

    /** Saves `work` against the message as it is at that moment, unless the conversation is gone. */
    function saveForMessage(
      messageId: string,
      work: (transaction: Transaction, message: ChatMessage, conversation: Conversation) => void,
    ): Promise<void> {
      return save((transaction) => {
        const message = get().messages.findLast(({ id }) => id === messageId);
        const conversation = findConversation();
        if (message && conversation) work(transaction, message, conversation);
      });
    }

    function saveResult(
      messageId: string,
      result: CallResult<ResponseOf<'chatReply'>>,
    ): Promise<void> {
      return saveForMessage(messageId, (transaction, message, conversation) => {
        if (!result.ok) {
          const status = result.reason === 'offline' ? 'pending' : 'failed';
          return stageMessages(transaction, [{ ...message, status, failureReason: result.reason }]);
        }
        const { reply: text, correction, reading, suggestions } = result.value;
        const reply = createMessage({
          role: 'partner',
          status: 'sent',
          text,
          correction,
          reading,
          suggestions,
        });
        const { goalsMet, progress } = applyReply(
          courseStore.getState().course,
          conversation,
          result.value,
        );
        stageMessages(
          transaction,
          [{ ...message, status: 'sent', failureReason: undefined }, reply],
          messageId,
        );
        stageMessageCount(transaction, { ...conversation, goalsMet }, reply);
        stageProgress(transaction, progress);
        transaction.onCommit(() => set({ latestReply: reply }));
      });
    }

    async function requestReply(messageId: string): Promise<void> {
      try {
        const conversation = findConversation();
        if (!conversation) return;
        const { messages } = get();
        const history = messages.slice(0, messages.findLastIndex(({ id }) => id === messageId) + 1);
        const request = buildChatRequest(courseStore.getState().course, conversation, history);
        await saveResult(
          messageId,
          await callBackend('chatReply', request, (streamedText) => set({ streamedText })),
        );
      } finally {
        set({ inFlightMessageId: null, streamedText: '' });
      }
    }

    /** Stores the message as pending, which is how it reopens if the app closes before the reply. */
    function stageSending(transaction: Transaction, message: ChatMessage): void {
      stageMessages(transaction, [{ ...message, status: 'pending', failureReason: undefined }]);
      transaction.onCommit(() => {
        set({ inFlightMessageId: message.id });
        runInBackground('Requesting a reply', requestReply(message.id));
      });
    }

    return {
      ...readMessages(),
      inFlightMessageId: null,
      streamedText: '',
      latestReply: null,
      draft,

      async loadEarlierMessages(messageCount) {
        await collection.load(get().messages.length + messageCount);
        set(readMessages());
      },

      sendMessage: (text) =>
        save((transaction) => {
          const conversation = findConversation();
          if (!conversation || get().inFlightMessageId) return false;
          const message = createMessage({ role: 'learner', status: 'pending', text });
          stageMessageCount(transaction, conversation, message);
          stageSending(transaction, message);
          draft.stageClear(transaction);
          return true;
        }),

      retryMessage(messageId) {
        const saving = saveForMessage(messageId, (transaction, message) => {
          if (message.status !== 'sent' && !get().inFlightMessageId)
            stageSending(transaction, message);
        });
        runInBackground('Retrying a message', saving);
      },

      async translateText(text, withParts) {
        const { pack } = courseStore.getState().course;
        const packSentence = findSentence(pack, text);
        return packSentence
          ? { ok: true, value: { translation: packSentence.meaning, parts: packSentence.parts } }
          : callBackend('translate', { languageCode: pack.languageCode, text, withParts });
      },

      async translateMessage({ id, text }, withParts) {
        const result = await get().translateText(text, withParts);
        if (!result.ok) return result.reason;
        const { translation, parts } = result.value;
        await saveForMessage(id, (transaction, message) =>
          stageMessages(transaction, [
            {
              ...message,
              translation: message.translation ?? translation,
              parts: message.parts ?? parts,
            },
          ]),
        );
        return withParts && !parts ? 'model-failed' : null;
      },

      dismissCorrection: (messageId) =>
        saveForMessage(messageId, (transaction, message) => {
          const { progress } = courseStore.getState().course;
          stageMessages(transaction, [{ ...message, correction: undefined }]);
          stageProgress(
            transaction,
            adjustCorrectionCount(progress, message.correction?.lessonId, -1),
          );
        }),
    };
  });
}
