import { z } from 'zod';

import { dailyWordSchema } from './daily-word';
import { timestampSchema } from './fields';
import { languageCodeSchema } from './language';
import { phraseEntrySchema } from './phrase';
import {
  activityDaySchema,
  languageProgressSchema,
  lessonResultSchema,
  mistakeCardSchema,
  streakSchema,
} from './progress';
import { settingsSchema } from './settings';

// Random ids do not compress and nothing refers to them, so they are made anew on import.
const languageSnapshotSchema = z.object({
  progress: languageProgressSchema.nullable(),
  cards: z.array(mistakeCardSchema.omit({ id: true })),
  lessonResults: z.array(lessonResultSchema.omit({ id: true })),
  phrases: z.array(phraseEntrySchema.omit({ id: true })),
  dailyWords: z.array(dailyWordSchema),
});
export type LanguageSnapshot = z.infer<typeof languageSnapshotSchema>;

/** All that moves to a new phone: no identity, ownership or conversations. */
export const profileSnapshotSchema = z.object({
  exportedAt: timestampSchema,
  settings: settingsSchema,
  streak: streakSchema,
  activityDays: z.array(activityDaySchema),
  languages: z.record(languageCodeSchema, languageSnapshotSchema),
});
export type ProfileSnapshot = z.infer<typeof profileSnapshotSchema>;

export type TransferProblem =
  'not-found' | 'cut-off' | 'altered' | 'newer' | 'oversized' | 'several';
export type DecodedTransfer = { snapshot: ProfileSnapshot } | { problem: TransferProblem };
