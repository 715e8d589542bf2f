import type { Exercise, Lesson } from '@/types/pack';
import type { LanguageProgress, LessonAttempt } from '@/types/progress';

import { XP_REWARDS } from './course-progress';

export function getAttempt(progress: LanguageProgress, lessonId: string): LessonAttempt {
  return progress.attempts[lessonId] ?? { firstTryIds: [], retriedIds: [], missedIds: [] };
}

export function countSolved(attempt: LessonAttempt): number {
  return attempt.firstTryIds.length + attempt.retriedIds.length;
}

export function sumAttemptXp(attempt: LessonAttempt): number {
  return (
    attempt.firstTryIds.length * XP_REWARDS.firstTry + attempt.retriedIds.length * XP_REWARDS.retry
  );
}

/** Unanswered exercises come first, then the missed ones. Undefined when all are solved. */
export function findNextExercise(lesson: Lesson, attempt: LessonAttempt): Exercise | undefined {
  const answeredIds = [...attempt.firstTryIds, ...attempt.retriedIds, ...attempt.missedIds];
  const unanswered = lesson.exercises.find((exercise) => !answeredIds.includes(exercise.id));
  const missed = attempt.missedIds.flatMap((id) =>
    lesson.exercises.filter((exercise) => exercise.id === id),
  );
  return unanswered ?? missed[0];
}

export function recordAnswer(
  attempt: LessonAttempt,
  exerciseId: string,
  isCorrect: boolean,
): LessonAttempt {
  const missedIds = attempt.missedIds.filter((id) => id !== exerciseId);
  if (!isCorrect) return { ...attempt, missedIds: [...missedIds, exerciseId] };
  if (attempt.missedIds.includes(exerciseId)) {
    return { ...attempt, missedIds, retriedIds: [...attempt.retriedIds, exerciseId] };
  }
  return { ...attempt, firstTryIds: [...attempt.firstTryIds, exerciseId] };
}
