import { z } from 'zod';

import { MAX_ANSWER_LENGTH } from '@/constants/limits';

import { correctionSchema } from './contract';
import {
  countSchema,
  createTextSchema,
  idSchema,
  localDateSchema,
  timestampSchema,
} from './fields';
import { languageCodeSchema, levelSchema, type Language } from './language';
import type { Pack } from './pack';

/** A lesson in progress. Each answered exercise is in exactly one of the lists. */
const lessonAttemptSchema = z.object({
  firstTryIds: z.array(idSchema),
  retriedIds: z.array(idSchema),
  /** Missed exercises, in the order in which they come back. */
  missedIds: z.array(idSchema),
});
export type LessonAttempt = z.infer<typeof lessonAttemptSchema>;

/** First-try answers that were right, out of the lesson's exercises. */
const lessonScoreSchema = z.object({ correct: countSchema, total: countSchema.positive() });

export const lessonResultSchema = lessonScoreSchema.extend({
  id: idSchema,
  lessonId: idSchema,
  completedAt: timestampSchema,
  xpEarned: countSchema,
});
export type LessonResult = z.infer<typeof lessonResultSchema>;

export const languageProgressSchema = z.object({
  xp: countSchema,
  cefrLevel: levelSchema,
  /** The highest level that Home has already congratulated the learner on. */
  announcedLevel: levelSchema,
  startedAt: timestampSchema,
  /** The latest score of each finished lesson, by lesson id. */
  lessonScores: z.record(idSchema, lessonScoreSchema),
  attempts: z.record(idSchema, lessonAttemptSchema),
  /** Chat corrections since each lesson was last finished, by lesson id. */
  correctionCounts: z.record(idSchema, countSchema),
  finishedScenarioIds: z.array(idSchema),
  reviewSession: z.object({ date: localDateSchema, answeredCount: countSchema }).nullable(),
});
export type LanguageProgress = z.infer<typeof languageProgressSchema>;

export const mistakeCardSchema = z.object({
  id: idSchema,
  /** A card comes from an exercise or from a chat correction. */
  source: z.union([z.object({ exerciseId: idSchema, lessonId: idSchema }), correctionSchema]),
  userAnswer: createTextSchema(MAX_ANSWER_LENGTH),
  intervalDays: countSchema,
  dueDate: localDateSchema,
  lapses: countSchema,
  isRetired: z.boolean(),
});
export type MistakeCard = z.infer<typeof mistakeCardSchema>;

export const streakSchema = z.object({
  current: countSchema,
  longest: countSchema,
  lastActiveDate: localDateSchema.nullable(),
  /** The latest missed day that a shield covered. That week's shield is spent. */
  lastShieldedDate: localDateSchema.nullable(),
  shieldsUsed: countSchema,
  hasUnannouncedShield: z.boolean(),
});
export type Streak = z.infer<typeof streakSchema>;

export const activityDaySchema = z.object({
  date: localDateSchema,
  /** Null on a day with XP but no finished lesson or review session. */
  streakStatus: z.enum(['active', 'shielded']).nullable(),
  xpByLanguage: z.record(languageCodeSchema, countSchema),
});
export type ActivityDay = z.infer<typeof activityDaySchema>;

/** A language's content with the learner's standing in it. */
export interface Course {
  language: Language;
  pack: Pack;
  progress: LanguageProgress;
  cards: readonly MistakeCard[];
}

export interface Verdict {
  isCorrect: boolean;
  xpEarned: number;
  /** True when this answer finished the lesson or the review session. */
  finishesSession: boolean;
  lessonResult?: LessonResult;
}
