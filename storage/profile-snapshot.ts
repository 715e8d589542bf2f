import { EMPTY_STREAK } from '@/rules/streak';
import type { LanguageCode } from '@/types/language';
import { DEFAULT_SETTINGS } from '@/types/settings';
import type { LanguageSnapshot, ProfileSnapshot } from '@/types/transfer';

import type { AppStorage } from './open-storage';

const removeId = <T extends { id: string }>({ id, ...fields }: T): Omit<T, 'id'> => fields;

export async function readProfileSnapshot(
  { profile }: AppStorage,
  languageCodes: readonly LanguageCode[],
  exportedAt: string,
): Promise<ProfileSnapshot> {
  const languages: Record<LanguageCode, LanguageSnapshot> = {};
  for (const code of languageCodes) {
    const progress = (await profile.openProgress(code).read()) ?? null;
    const lists = {
      cards: (await profile.openCards(code).load()).map(removeId),
      lessonResults: (await profile.openLessonResults(code).load()).map(removeId),
      phrases: (await profile.openPhrases(code).load()).map(removeId),
      dailyWords: await profile.openDailyWords(code).load(),
    };
    const hasData = progress !== null || Object.values(lists).some((list) => list.length > 0);
    if (hasData) languages[code] = { progress, ...lists };
  }
  return {
    exportedAt,
    settings: (await profile.settings.read()) ?? DEFAULT_SETTINGS,
    streak: (await profile.streak.read()) ?? EMPTY_STREAK,
    activityDays: await profile.openActivityDays().load(),
    languages,
  };
}

/** Fills an empty profile generation. */
export async function writeProfileSnapshot(
  { database, profile }: AppStorage,
  snapshot: ProfileSnapshot,
  createId: () => string,
): Promise<void> {
  const addId = <T>(record: T): T & { id: string } => ({ ...record, id: createId() });

  await database.transact((transaction) => profile.settings.write(transaction, snapshot.settings));
  await database.transact((transaction) => profile.streak.write(transaction, snapshot.streak));
  await profile.openActivityDays().fill(snapshot.activityDays);
  for (const [code, { progress, ...lists }] of Object.entries(snapshot.languages)) {
    if (progress)
      await database.transact((transaction) =>
        profile.openProgress(code).write(transaction, progress),
      );
    await profile.openCards(code).fill(lists.cards.map(addId));
    await profile.openLessonResults(code).fill(lists.lessonResults.map(addId));
    await profile.openPhrases(code).fill(lists.phrases.map(addId));
    await profile.openDailyWords(code).fill(lists.dailyWords);
  }
}
