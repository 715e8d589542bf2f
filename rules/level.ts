import { LEVELS, type Level } from '@/types/language';

const LEVEL_XP_THRESHOLDS: Record<Level, number> = { A1: 0, A2: 2000, B1: 5000, B2: 10_000 };

export interface LessonStanding {
  level: Level;
  isFinished: boolean;
}

export interface LevelGoal {
  level: Level;
  missingXp: number;
  missingLessonCount: number;
  /** XP earned between the two levels' thresholds, from 0 to 1. */
  xpFraction: number;
}

export function isAtOrBelow(level: Level, limit: Level): boolean {
  return LEVELS.indexOf(level) <= LEVELS.indexOf(limit);
}

/**
 * The lower of the XP level and the first level with an unfinished lesson. The result is never
 * below `earnedLevel`, so a pack update that adds lessons takes nothing away.
 */
export function getCourseLevel(
  xp: number,
  lessons: readonly LessonStanding[],
  earnedLevel: Level,
): Level {
  const xpLevel = LEVELS.findLast((level) => xp >= LEVEL_XP_THRESHOLDS[level]) ?? 'A1';
  const lessonLevel = lessons.find((lesson) => !lesson.isFinished)?.level ?? 'B2';
  const level = isAtOrBelow(xpLevel, lessonLevel) ? xpLevel : lessonLevel;
  return isAtOrBelow(level, earnedLevel) ? earnedLevel : level;
}

/** What the level after `level` still needs, or null at the top level. */
export function getLevelGoal(
  xp: number,
  lessons: readonly LessonStanding[],
  level: Level,
): LevelGoal | null {
  const nextLevel = LEVELS[LEVELS.indexOf(level) + 1];
  if (!nextLevel) return null;
  const startXp = LEVEL_XP_THRESHOLDS[level];
  const targetXp = LEVEL_XP_THRESHOLDS[nextLevel];
  return {
    level: nextLevel,
    missingXp: Math.max(0, targetXp - xp),
    missingLessonCount: lessons.filter(
      (lesson) => !lesson.isFinished && isAtOrBelow(lesson.level, level),
    ).length,
    xpFraction: Math.min(1, Math.max(0, (xp - startXp) / (targetXp - startXp))),
  };
}
