import { createStore, type StoreApi } from 'zustand';

import { applyVerdictToActivity } from '@/rules/activity';
import { EMPTY_STREAK } from '@/rules/streak';
import type { Transaction } from '@/storage/database';
import type { LanguageCode } from '@/types/language';
import type { ActivityDay, Streak, Verdict } from '@/types/progress';
import type { LocalDate } from '@/utils/dates';

import type { StoreContext } from './store-context';

/** The streak and the calendar, which all languages share. */
interface ActivityState {
  streak: Streak;
  activityDays: readonly ActivityDay[];
  /** Adds an answer's XP and streak credit to the transaction that saves the answer. */
  stageVerdict(
    transaction: Transaction,
    verdict: Verdict,
    code: LanguageCode,
    today: LocalDate,
  ): void;
  markShieldAnnounced(): Promise<void>;
}

export type ActivityStore = StoreApi<ActivityState>;

export async function loadActivityStore({ storage, save }: StoreContext): Promise<ActivityStore> {
  const dayCollection = storage.profile.openActivityDays();
  const [storedStreak, storedDays] = await Promise.all([
    storage.profile.streak.read(),
    dayCollection.load(),
  ]);

  return createStore<ActivityState>((set, get) => {
    function stageStreak(transaction: Transaction, streak: Streak): void {
      storage.profile.streak.write(transaction, streak);
      transaction.onCommit(() => set({ streak }));
    }

    return {
      streak: storedStreak ?? EMPTY_STREAK,
      activityDays: storedDays,

      stageVerdict(transaction, verdict, code, today) {
        if (verdict.xpEarned === 0 && !verdict.finishesSession) return;
        const { streak, changedDays } = applyVerdictToActivity(get(), verdict, code, today);
        if (streak !== get().streak) stageStreak(transaction, streak);
        dayCollection.write(transaction, { put: changedDays });
        transaction.onCommit(() => set({ activityDays: dayCollection.getRecords() }));
      },

      markShieldAnnounced: () =>
        save((transaction) =>
          stageStreak(transaction, { ...get().streak, hasUnannouncedShield: false }),
        ),
    };
  });
}
