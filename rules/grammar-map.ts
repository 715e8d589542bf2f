import { MAX_FOCUS_LESSON_COUNT } from '@/constants/limits';
import type { Lesson } from '@/types/pack';
import type { Course } from '@/types/progress';

// Weakness is in percentage points of first-try misses. A lapse or a chat correction adds to it.
const LAPSE_WEAKNESS = 10;
const CORRECTION_WEAKNESS = 15;
const SHAKY_THRESHOLD = 25;

export interface GrammarPoint {
  lesson: Lesson;
  /** From the latest finished attempt. Null for a point met only in chat. */
  accuracyPercent: number | null;
  lapseCount: number;
  correctionCount: number;
  weakness: number;
  isShaky: boolean;
}

/** Each point finished in a lesson or corrected in a chat, weakest first. */
export function listGrammarPoints({ pack, progress, cards }: Course): GrammarPoint[] {
  const lapseCounts = new Map<string | undefined, number>();
  for (const { source, lapses, isRetired } of cards) {
    if (!isRetired)
      lapseCounts.set(source.lessonId, (lapseCounts.get(source.lessonId) ?? 0) + lapses);
  }

  const points = pack.lessons.flatMap((lesson): GrammarPoint[] => {
    const score = progress.lessonScores[lesson.id];
    const correctionCount = progress.correctionCounts[lesson.id] ?? 0;
    if (!score && correctionCount === 0) return [];
    const accuracyPercent = score ? Math.round((100 * score.correct) / score.total) : null;
    const lapseCount = lapseCounts.get(lesson.id) ?? 0;
    const weakness =
      100 -
      (accuracyPercent ?? 100) +
      lapseCount * LAPSE_WEAKNESS +
      correctionCount * CORRECTION_WEAKNESS;
    const isShaky = !score || weakness >= SHAKY_THRESHOLD;
    return [{ lesson, accuracyPercent, lapseCount, correctionCount, weakness, isShaky }];
  });
  return points.sort(
    (first, second) =>
      Number(second.isShaky) - Number(first.isShaky) || second.weakness - first.weakness,
  );
}

export function listFocusLessonIds(course: Course): string[] {
  return listGrammarPoints(course)
    .filter((point) => point.weakness > 0)
    .slice(0, MAX_FOCUS_LESSON_COUNT)
    .map((point) => point.lesson.id);
}
