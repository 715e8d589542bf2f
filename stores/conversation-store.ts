import { createStore, type StoreApi } from 'zustand';

import type { Transaction } from '@/storage/database';
import type { ChatMessage, Conversation } from '@/types/chat';
import type { LanguageCode, Level } from '@/types/language';
import type { Scenario } from '@/types/pack';
import { runInBackground } from '@/utils/async';
import { compareText } from '@/utils/text';

import type { StoreContext } from './store-context';

interface ConversationState {
  /** Most recently used first. Messages are not loaded here. */
  conversations: readonly Conversation[];
  /** Resolves to the conversation's id. One that the learner has not yet written in is reused. */
  startConversation(scenario: Scenario, level: Level, wordId?: string): Promise<string>;
  deleteConversation(conversation: Conversation): Promise<void>;
  /** Adds a change of a conversation to another store's transaction. */
  stageConversation(transaction: Transaction, conversation: Conversation): void;
}

export type ConversationStore = StoreApi<ConversationState>;

export async function loadConversationStore(
  { services, storage, save }: StoreContext,
  languageCode: LanguageCode,
): Promise<ConversationStore> {
  const { clock, random } = services;
  const collection = storage.chats.openConversations(languageCode);

  async function finishDeletion({ id }: Conversation): Promise<void> {
    await storage.chats.purgeThread(id);
    await save((transaction) => collection.write(transaction, { removeId: id }));
  }

  for (const conversation of await collection.load()) {
    if (conversation.isDeleted)
      runInBackground('Deleting a conversation', finishDeletion(conversation));
  }

  const listConversations = (): Conversation[] =>
    collection
      .getRecords()
      .filter((conversation) => !conversation.isDeleted)
      .sort((first, second) => compareText(second.updatedAt, first.updatedAt));

  return createStore<ConversationState>((set, get) => ({
    conversations: listConversations(),

    stageConversation(transaction, conversation) {
      collection.write(transaction, { put: [conversation] });
      transaction.onCommit(() => set({ conversations: listConversations() }));
    },

    async startConversation(scenario, level, wordId) {
      // The code prefix lets a link to the conversation name its language.
      const id = `${languageCode}-${random.createId()}`;
      const createdAt = clock.now().toISOString();
      const messageCollection = storage.chats.openMessages(id);
      await messageCollection.load();
      const openingMessages = scenario.dialogue
        .slice(0, 1)
        .map(({ role, text, reading }): ChatMessage => ({
          id: random.createId(),
          role,
          text,
          reading,
          status: 'sent',
          createdAt,
        }));

      return save((transaction) => {
        const unused = get().conversations.find(
          (other) =>
            other.messageCount === 1 &&
            other.scenarioId === scenario.id &&
            other.level === level &&
            other.wordId === wordId,
        );
        if (unused) return unused.id;
        messageCollection.write(transaction, { put: openingMessages });
        get().stageConversation(transaction, {
          id,
          languageCode,
          scenarioId: scenario.id,
          level,
          wordId,
          createdAt,
          updatedAt: createdAt,
          messageCount: 1,
          goalsMet: [],
          isDeleted: false,
        });
        return id;
      });
    },

    async deleteConversation(conversation) {
      await save((transaction) =>
        get().stageConversation(transaction, { ...conversation, isDeleted: true }),
      );
      await finishDeletion(conversation);
    },
  }));
}
