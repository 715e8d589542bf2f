import type { ReactNode } from 'react';

import { Notice } from '@/components/common/Notice';
import { createUnlockAction } from '@/components/languages/unlock-action';
import { useCourse } from '@/hooks/use-course';
import { findCurrentLesson } from '@/rules/course-progress';

/** Renders nothing after the first lesson, when the lesson card itself offers the purchase. */
export function PreviewNotice(): ReactNode {
  const { language, pack, progress } = useCourse();
  if (findCurrentLesson(pack, progress) !== pack.lessons[0]) return null;
  return (
    <Notice
      tone="info"
      icon="lock-outline"
      title="You’re previewing"
      message="The first lesson is free, and what you earn in it is kept."
      action={createUnlockAction(language)}
    />
  );
}
