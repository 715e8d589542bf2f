import { createStore, type StoreApi } from 'zustand';

import { isUnlocked } from '@/rules/access';
import { pickDailyWord } from '@/rules/daily-word';
import type { DailyWord } from '@/types/daily-word';
import type { LanguageCode } from '@/types/language';
import type { LocalDate } from '@/utils/dates';

import type { CourseStore } from './course-store';
import type { PurchaseStore } from './purchase-store';
import type { StoreContext } from './store-context';

interface WordState {
  history: readonly DailyWord[];
  /** Picks and stores the word for `date`, unless one is stored or the language is locked. */
  ensureWord(date: LocalDate): Promise<void>;
}

export type WordStore = StoreApi<WordState>;

export async function loadWordStore(
  { storage, save }: StoreContext,
  loadingCourseStore: Promise<CourseStore>,
  purchaseStore: PurchaseStore,
  code: LanguageCode,
): Promise<WordStore> {
  const collection = storage.profile.openDailyWords(code);
  const [courseStore, storedHistory] = await Promise.all([loadingCourseStore, collection.load()]);

  return createStore<WordState>((set, get) => ({
    history: storedHistory,

    ensureWord: (date) =>
      save((transaction) => {
        const { language, pack, progress } = courseStore.getState().course;
        if (!isUnlocked(language, purchaseStore.getState().ownership)) return;
        const entry = pickDailyWord(pack, progress.cefrLevel, get().history, date);
        if (get().history.includes(entry)) return;
        collection.write(transaction, { put: [entry] });
        transaction.onCommit(() => set({ history: collection.getRecords() }));
      }),
  }));
}
