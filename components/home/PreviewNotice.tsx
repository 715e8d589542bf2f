import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { Notice } from '@/components/common/Notice';
import { useCourse } from '@/hooks/use-course';
import { findCurrentLesson } from '@/rules/course-progress';

const DURING_PREVIEW = {
  title: 'You’re previewing',
  message: 'The first lesson is free, and what you earn in it is kept.',
};
// Also what a learner sees after importing progress, before restoring the purchase.
const AFTER_PREVIEW = {
  title: 'The next lesson is locked',
  message: 'Your progress is kept. Buy the course, or restore your purchase, to go on.',
};

export function PreviewNotice(): ReactNode {
  const { language, pack, progress } = useCourse();
  const isOnFirstLesson = findCurrentLesson(pack, progress) === pack.lessons[0];
  return (
    <Notice
      tone="info"
      icon="lock-outline"
      {...(isOnFirstLesson ? DURING_PREVIEW : AFTER_PREVIEW)}
      action={{
        label: `Unlock ${language.englishName}`,
        onPress: () => router.navigate(`/purchase/${language.code}`),
      }}
    />
  );
}
