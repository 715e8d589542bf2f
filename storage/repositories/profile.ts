import { Collection } from '@/storage/collection';
import type { Database } from '@/storage/database';
import { createDocument, type Document } from '@/storage/document';
import { dailyWordSchema, type DailyWord } from '@/types/daily-word';
import type { LanguageCode } from '@/types/language';
import { phraseEntrySchema, type PhraseEntry } from '@/types/phrase';
import {
  activityDaySchema,
  languageProgressSchema,
  lessonResultSchema,
  mistakeCardSchema,
  streakSchema,
  type ActivityDay,
  type LanguageProgress,
  type LessonResult,
  type MistakeCard,
  type Streak,
} from '@/types/progress';
import { settingsSchema, type Settings } from '@/types/settings';

/** Each `open…` call gives a new, unloaded handle. A collection must have one writer. */
export interface ProfileRepositories {
  settings: Document<Settings>;
  streak: Document<Streak>;
  openActivityDays(): Collection<ActivityDay>;
  openProgress(code: LanguageCode): Document<LanguageProgress>;
  openCards(code: LanguageCode): Collection<MistakeCard>;
  openLessonResults(code: LanguageCode): Collection<LessonResult>;
  openPhrases(code: LanguageCode): Collection<PhraseEntry>;
  openDailyWords(code: LanguageCode): Collection<DailyWord>;
}

const getId = (record: { id: string }): string => record.id;
const getDate = (record: { date: string }): string => record.date;

export function createProfileRepositories(database: Database, prefix: string): ProfileRepositories {
  return {
    settings: createDocument(database, `${prefix}settings`, settingsSchema),
    streak: createDocument(database, `${prefix}streak`, streakSchema),
    openActivityDays: () =>
      new Collection(database, `${prefix}activity`, activityDaySchema, getDate),
    openProgress: (code) =>
      createDocument(database, `${prefix}progress/${code}`, languageProgressSchema),
    openCards: (code) =>
      new Collection(database, `${prefix}cards/${code}`, mistakeCardSchema, getId),
    openLessonResults: (code) =>
      new Collection(database, `${prefix}results/${code}`, lessonResultSchema, getId),
    openPhrases: (code) =>
      new Collection(database, `${prefix}phrases/${code}`, phraseEntrySchema, getId),
    openDailyWords: (code) =>
      new Collection(database, `${prefix}words/${code}`, dailyWordSchema, getDate),
  };
}
