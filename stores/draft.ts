import type { Transaction } from '@/storage/database';
import { runInBackground } from '@/utils/async';

import type { StoreContext } from './store-context';

const SAVE_DELAY_MS = 300;
/** Forty times a message's limit. A longer paste is kept whole only while the app runs. */
const MAX_STORED_DRAFT_LENGTH = 20_000;

/** The composer's text. It is no store state, so typing re-renders nothing but the composer. */
export interface Draft {
  getText(): string;
  setText(text: string): void;
  /** Stores a change now instead of after the delay. */
  flush(): void;
  /** Clears the stored draft in the transaction that saves it as a message. */
  stageClear(transaction: Transaction): void;
}

export async function loadDraft(
  { storage, save }: StoreContext,
  conversationId: string,
  isConversationDeleted: () => boolean,
): Promise<Draft> {
  const document = storage.chats.openDraft(conversationId);
  let text = (await document.read()) ?? '';
  let saveTimer: ReturnType<typeof setTimeout> | undefined;

  function flush(): void {
    if (saveTimer === undefined) return;
    clearTimeout(saveTimer);
    saveTimer = undefined;
    const saving = save((transaction) => {
      if (text === '' || isConversationDeleted()) document.remove(transaction);
      else document.write(transaction, text.slice(0, MAX_STORED_DRAFT_LENGTH));
    });
    runInBackground('Saving a draft', saving);
  }

  return {
    getText: () => text,
    setText(newText) {
      text = newText;
      saveTimer ??= setTimeout(flush, SAVE_DELAY_MS);
    },
    flush,
    stageClear: (transaction) => document.remove(transaction),
  };
}
