import { createStore, type StoreApi } from 'zustand';

import type { LanguageCode } from '@/types/language';
import type { PhraseEntry, PhraseFields } from '@/types/phrase';
import { compareText } from '@/utils/text';

import type { StoreContext } from './store-context';

export interface PhraseState {
  /** Newest first. */
  phrases: readonly PhraseEntry[];
  addPhrase(fields: PhraseFields): Promise<void>;
  /** Saves an edited entry, or brings back a deleted one. */
  putPhrase(entry: PhraseEntry): Promise<void>;
  deletePhrase(id: string): Promise<void>;
}

export type PhraseStore = StoreApi<PhraseState>;

type PhraseChange = { put: PhraseEntry[] } | { removeId: string };

export async function loadPhraseStore(
  { services, storage, save }: StoreContext,
  code: LanguageCode,
): Promise<PhraseStore> {
  const collection = storage.profile.openPhrases(code);
  await collection.load();
  // By phrase id. A retried save writes the latest change, so that it cannot undo a newer one.
  const latestChanges = new Map<string, PhraseChange>();

  const listNewestFirst = (): PhraseEntry[] =>
    collection
      .getRecords()
      .reverse()
      .sort((first, second) => compareText(second.createdAt, first.createdAt));

  return createStore<PhraseState>((set, get) => {
    function saveChange(id: string, change: PhraseChange): Promise<void> {
      latestChanges.set(id, change);
      return save((transaction) => {
        collection.write(transaction, latestChanges.get(id) ?? change);
        transaction.onCommit(() => set({ phrases: listNewestFirst() }));
      });
    }

    return {
      phrases: listNewestFirst(),
      addPhrase: (fields) =>
        get().putPhrase({
          ...fields,
          id: services.random.createId(),
          createdAt: services.clock.now().toISOString(),
        }),
      putPhrase: (entry) => saveChange(entry.id, { put: [entry] }),
      deletePhrase: (id) => saveChange(id, { removeId: id }),
    };
  });
}
