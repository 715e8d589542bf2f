import type { Lesson, Pack } from '@/types/pack';
import type { LanguageProgress } from '@/types/progress';

import { getCourseLevel, type LessonStanding } from './level';

export const XP_REWARDS = { firstTry: 10, retry: 5, review: 2 } as const;

export function createProgress(startedAt: string): LanguageProgress {
  return {
    xp: 0,
    cefrLevel: 'A1',
    announcedLevel: 'A1',
    startedAt,
    lessonScores: {},
    attempts: {},
    correctionCounts: {},
    finishedScenarioIds: [],
    reviewSession: null,
  };
}

export function isLessonFinished(progress: LanguageProgress, lessonId: string): boolean {
  return lessonId in progress.lessonScores;
}

export function listLessonStandings(pack: Pack, progress: LanguageProgress): LessonStanding[] {
  return pack.lessons.map(({ id, level }) => ({
    level,
    isFinished: isLessonFinished(progress, id),
  }));
}

/** The first unfinished lesson, or undefined when the course is finished. */
export function findCurrentLesson(pack: Pack, progress: LanguageProgress): Lesson | undefined {
  return pack.lessons.find((lesson) => !isLessonFinished(progress, lesson.id));
}

/** Adds XP and raises the level if the result earns one. */
export function addXp(pack: Pack, progress: LanguageProgress, xpEarned: number): LanguageProgress {
  const xp = progress.xp + xpEarned;
  return {
    ...progress,
    xp,
    cefrLevel: getCourseLevel(xp, listLessonStandings(pack, progress), progress.cefrLevel),
  };
}

export function adjustCorrectionCount(
  progress: LanguageProgress,
  lessonId: string | undefined,
  delta: 1 | -1,
): LanguageProgress {
  if (lessonId === undefined) return progress;
  const count = Math.max(0, (progress.correctionCounts[lessonId] ?? 0) + delta);
  return { ...progress, correctionCounts: { ...progress.correctionCounts, [lessonId]: count } };
}

export function markScenarioFinished(
  progress: LanguageProgress,
  scenarioId: string,
): LanguageProgress {
  if (progress.finishedScenarioIds.includes(scenarioId)) return progress;
  return { ...progress, finishedScenarioIds: [...progress.finishedScenarioIds, scenarioId] };
}
