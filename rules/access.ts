import type { Language } from '@/types/language';
import type { Lesson } from '@/types/pack';
import type { Course } from '@/types/progress';
import type { Ownership, OwnershipState } from '@/types/purchase';

import { isLessonFinished } from './course-progress';

export type LessonAccess = 'completed' | 'available' | 'needs-previous-lesson' | 'needs-purchase';

export function getOwnershipState(language: Language, ownership: Ownership): OwnershipState {
  if (language.priceCents === null) return 'free';
  return ownership[language.code]?.state ?? 'locked';
}

/** The access rule of every screen. A language that is not unlocked offers only its first lesson. */
export function isUnlocked(language: Language, ownership: Ownership): boolean {
  const state = getOwnershipState(language, ownership);
  return state === 'free' || state === 'owned';
}

export function getLessonAccess(
  { language, pack, progress }: Course,
  lesson: Lesson,
  ownership: Ownership,
): LessonAccess {
  const previousLesson = pack.lessons[lesson.order - 2];
  if (previousLesson && !isUnlocked(language, ownership)) return 'needs-purchase';
  if (isLessonFinished(progress, lesson.id)) return 'completed';
  const isOpen =
    !previousLesson ||
    isLessonFinished(progress, previousLesson.id) ||
    lesson.id in progress.attempts;
  return isOpen ? 'available' : 'needs-previous-lesson';
}
