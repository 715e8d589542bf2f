import { MAX_PHRASE_LENGTH } from '@/constants/limits';
import { addXp, createProgress } from '@/rules/course-progress';
import { isAtOrBelow } from '@/rules/level';
import { listSentences } from '@/rules/pack-lookup';
import { shuffleWithSeed } from '@/rules/seeded-random';
import { EMPTY_STREAK } from '@/rules/streak';
import type { Correction } from '@/types/contract';
import type { Pack } from '@/types/pack';
import type { ActivityDay, LanguageProgress, MistakeCard, Streak } from '@/types/progress';
import { DEFAULT_SETTINGS } from '@/types/settings';
import type { ProfileSnapshot } from '@/types/transfer';
import { addDays, getWeekStart, listDates, toLocalDate, type LocalDate } from '@/utils/dates';
import { hashText } from '@/utils/text';

import type { SampleProfile } from './sample-profiles';

/** `count` items, starting over when `items` runs out. */
export function takeCyclically<T>(items: readonly T[], count: number): T[] {
  return Array.from({ length: Math.ceil(count / items.length) })
    .flatMap(() => items)
    .slice(0, count);
}

function createActivityDays(dates: LocalDate[], languageCode: string): ActivityDay[] {
  return dates.map((date, index) => {
    const isShielded = (dates.length - index) % 29 === 5 && index > 7;
    if (isShielded) return { date, streakStatus: 'shielded', xpByLanguage: {} };
    return {
      date,
      streakStatus: 'active',
      xpByLanguage: { [languageCode]: 10 + 5 * (hashText(date) % 17) },
    };
  });
}

function createStreak(
  { streak }: SampleProfile,
  activityDays: ActivityDay[],
  today: LocalDate,
): Streak {
  if (!streak) return EMPTY_STREAK;
  const shieldedDates = activityDays
    .filter((day) => day.streakStatus === 'shielded')
    .map((day) => day.date);
  if (streak.isShieldSpent) shieldedDates.push(getWeekStart(addDays(today, -1)));
  return {
    ...EMPTY_STREAK,
    current: streak.dayCount,
    longest: streak.dayCount,
    lastActiveDate: addDays(today, -streak.daysSinceActive),
    lastShieldedDate: shieldedDates.at(-1) ?? null,
    shieldsUsed: shieldedDates.length,
  };
}

function createSampleProgress(
  pack: Pack,
  { xp = 0, finishedLessonCount = 0 }: SampleProfile,
  startedAt: string,
): LanguageProgress {
  const scores = pack.lessons
    .slice(0, finishedLessonCount)
    .map(
      ({ id, exercises }) =>
        [id, { correct: exercises.length - (hashText(id) % 4), total: exercises.length }] as const,
    );
  const progress = addXp(
    pack,
    { ...createProgress(startedAt), lessonScores: Object.fromEntries(scores) },
    xp,
  );
  return { ...progress, announcedLevel: progress.cefrLevel };
}

export function createSampleCorrection(corrected: string): Correction {
  return { original: corrected.slice(0, -3), corrected, reason: 'The last word needs its ending.' };
}

/** Cards for the pack's exercises, then for chat corrections once those run out. */
function createCards(
  pack: Pack,
  { cardCount = 0, dueCardCount = 0 }: SampleProfile,
  today: LocalDate,
): Omit<MistakeCard, 'id'>[] {
  const exerciseSources = pack.lessons.flatMap((lesson) =>
    lesson.exercises.map(({ id }) => ({ exerciseId: id, lessonId: lesson.id })),
  );
  const correctionSources = listSentences(pack).map(({ text }) => createSampleCorrection(text));
  return [...exerciseSources, ...correctionSources].slice(0, cardCount).map((source, index) => ({
    source,
    userAnswer: '?',
    intervalDays: index < dueCardCount ? 1 : 30,
    dueDate: index < dueCardCount ? today : addDays(today, 1 + ((index - dueCardCount) % 30)),
    lapses: index % 17 === 16 ? 1 : 0,
    isRetired: false,
  }));
}

export function createSampleSnapshot(
  pack: Pack,
  profile: SampleProfile,
  now: Date,
): ProfileSnapshot {
  const { historyDayCount = 0, phraseCount = 0 } = profile;
  const today = toLocalDate(now);
  const timestamp = now.toISOString();
  const firstDate = addDays(today, -historyDayCount);
  const activityDays = createActivityDays(listDates(firstDate, historyDayCount), pack.languageCode);
  const progress = createSampleProgress(pack, profile, timestamp);
  const phraseSentences = listSentences(pack).filter(
    ({ text, meaning }) => Math.max(text.length, meaning.length) <= MAX_PHRASE_LENGTH,
  );
  const reachedWords = shuffleWithSeed(
    pack.words.filter((word) => isAtOrBelow(word.level, progress.cefrLevel)),
    'sample',
  );
  return {
    exportedAt: timestamp,
    settings: { ...DEFAULT_SETTINGS, activeLanguageCode: pack.languageCode },
    streak: createStreak(profile, activityDays, today),
    activityDays,
    languages: {
      [pack.languageCode]: {
        progress,
        cards: createCards(pack, profile, today),
        lessonResults: Object.entries(progress.lessonScores).map(([lessonId, score]) => ({
          ...score,
          lessonId,
          completedAt: timestamp,
          xpEarned: 5 * (score.correct + score.total),
        })),
        phrases: takeCyclically(phraseSentences, phraseCount).map(({ text, meaning }) => ({
          phrase: text,
          meaning,
          note: '',
          createdAt: timestamp,
        })),
        dailyWords: takeCyclically(reachedWords, historyDayCount).map(
          ({ id, word, meaning, example }, index) => ({
            date: addDays(firstDate, index),
            wordId: id,
            word,
            meaning,
            example: example.text,
          }),
        ),
      },
    },
  };
}
