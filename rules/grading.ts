import type { Lesson } from '@/types/pack';
import type { Course, LanguageProgress, MistakeCard, Verdict } from '@/types/progress';
import type { LocalDate } from '@/utils/dates';
import { omitKey } from '@/utils/records';

import { isCorrectAnswer } from './answers';
import { advanceCard, buildDeck, findCardExercise, recordMistake } from './cards';
import { addXp, XP_REWARDS } from './course-progress';
import { findNextExercise, getAttempt, recordAnswer, sumAttemptXp } from './lesson-attempt';

const REVIEW_SESSION_SIZE = 10;

export interface Submission {
  typed: string;
  today: LocalDate;
  timestamp: string;
  /** The id for the card or the lesson result that this answer may create. */
  newId: string;
}

/** All that one answer changes in a course. */
export interface GradedAnswer {
  verdict: Verdict;
  progress: LanguageProgress;
  card?: MistakeCard;
}

/** Returns null unless `exerciseId` is the lesson's next exercise, so no answer counts twice. */
export function gradeLessonAnswer(
  { pack, progress, cards }: Course,
  lesson: Lesson,
  exerciseId: string,
  { typed, today, timestamp, newId }: Submission,
): GradedAnswer | null {
  const previousAttempt = getAttempt(progress, lesson.id);
  const exercise = findNextExercise(lesson, previousAttempt);
  if (exercise?.id !== exerciseId) return null;

  const isCorrect = isCorrectAnswer(typed, exercise.answers, pack.languageCode);
  const attempt = recordAnswer(previousAttempt, exerciseId, isCorrect);
  const xpEarned = sumAttemptXp(attempt) - sumAttemptXp(previousAttempt);

  if (findNextExercise(lesson, attempt)) {
    const mistake = { source: { exerciseId, lessonId: lesson.id }, userAnswer: typed };
    const attempts = { ...progress.attempts, [lesson.id]: attempt };
    return {
      verdict: { isCorrect, xpEarned, finishesSession: false },
      progress: addXp(pack, { ...progress, attempts }, xpEarned),
      card: isCorrect ? undefined : recordMistake(cards, mistake, today, newId),
    };
  }

  const score = { correct: attempt.firstTryIds.length, total: lesson.exercises.length };
  const lessonResult = {
    ...score,
    id: newId,
    lessonId: lesson.id,
    completedAt: timestamp,
    xpEarned: sumAttemptXp(attempt),
  };
  const finishedProgress = {
    ...progress,
    attempts: omitKey(progress.attempts, lesson.id),
    correctionCounts: omitKey(progress.correctionCounts, lesson.id),
    lessonScores: { ...progress.lessonScores, [lesson.id]: score },
  };
  return {
    verdict: { isCorrect, xpEarned, finishesSession: true, lessonResult },
    progress: addXp(pack, finishedProgress, xpEarned),
  };
}

/** How far today's review session has come. A session left on an earlier day starts over. */
export function getReviewSession(
  progress: LanguageProgress,
  dueCount: number,
  today: LocalDate,
): { answeredCount: number; size: number } {
  const answeredCount =
    progress.reviewSession?.date === today ? progress.reviewSession.answeredCount : 0;
  return { answeredCount, size: Math.min(REVIEW_SESSION_SIZE, answeredCount + dueCount) };
}

/** Returns null unless the card is due: only due cards earn XP. */
export function gradeReviewAnswer(
  { pack, progress, cards }: Course,
  cardId: string,
  { typed, today }: Submission,
): GradedAnswer | null {
  const { due } = buildDeck(pack, cards, today);
  const card = due.find(({ id }) => id === cardId);
  const exercise = card && findCardExercise(pack, card);
  if (!card || !exercise) return null;

  const isCorrect = isCorrectAnswer(typed, exercise.answers, pack.languageCode);
  const xpEarned = isCorrect ? XP_REWARDS.review : 0;
  const session = getReviewSession(progress, due.length, today);
  const answeredCount = session.answeredCount + 1;
  const finishesSession = answeredCount >= session.size;
  const reviewSession = finishesSession ? null : { date: today, answeredCount };
  return {
    verdict: { isCorrect, xpEarned, finishesSession },
    progress: addXp(pack, { ...progress, reviewSession }, xpEarned),
    card: isCorrect
      ? advanceCard(card, today)
      : recordMistake([card], { source: card.source, userAnswer: typed }, today, card.id),
  };
}
