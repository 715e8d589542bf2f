import { useEffect } from 'react';
import { useStore } from 'zustand';

import { pickDailyWord } from '@/rules/daily-word';
import type { DailyWord } from '@/types/daily-word';
import { runInBackground } from '@/utils/async';

import { useToday } from './use-activity';
import { useCourse, useLanguageStores } from './use-course';

export function useWordHistory(): readonly DailyWord[] {
  return useStore(useLanguageStores().wordStore, (state) => state.history);
}

/** The pick is deterministic, so the word shows at once while the store saves the same pick. */
export function useTodaysWord(): DailyWord {
  const { wordStore } = useLanguageStores();
  const { pack, progress } = useCourse();
  const history = useWordHistory();
  const today = useToday();
  useEffect(() => {
    runInBackground('Saving the day’s word', wordStore.getState().ensureWord(today));
  }, [wordStore, today]);
  return pickDailyWord(pack, progress.cefrLevel, history, today);
}
