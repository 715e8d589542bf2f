import { z } from 'zod';

import { Collection } from '@/storage/collection';
import type { Database } from '@/storage/database';
import { createDocument, type Document } from '@/storage/document';
import {
  chatMessageSchema,
  conversationSchema,
  type ChatMessage,
  type Conversation,
} from '@/types/chat';
import type { LanguageCode } from '@/types/language';

export interface ConversationRepositories {
  openConversations(code: LanguageCode): Collection<Conversation>;
  openMessages(conversationId: string): Collection<ChatMessage>;
  openDraft(conversationId: string): Document<string>;
  /** Removes a conversation's messages and draft. */
  purgeThread(conversationId: string): Promise<void>;
}

export function createConversationRepositories(
  database: Database,
  prefix: string,
): ConversationRepositories {
  const getThreadPrefix = (conversationId: string): string => `${prefix}threads/${conversationId}/`;
  return {
    openConversations: (code) =>
      new Collection(
        database,
        `${prefix}conversations/${code}`,
        conversationSchema,
        ({ id }) => id,
      ),
    openMessages: (conversationId) =>
      new Collection(
        database,
        `${getThreadPrefix(conversationId)}messages`,
        chatMessageSchema,
        ({ id }) => id,
      ),
    openDraft: (conversationId) =>
      createDocument(database, `${getThreadPrefix(conversationId)}draft`, z.string()),
    purgeThread: (conversationId) =>
      database.purge(database.listKeys(getThreadPrefix(conversationId))),
  };
}
