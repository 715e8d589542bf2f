import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { LessonScreen } from '@/components/lesson/LessonScreen';
import { CourseGate } from '@/components/providers/CourseGate';
import { getLanguageCodeOfId } from '@/rules/pack-lookup';

export default function LessonRoute(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <CourseGate title="Lesson" languageCode={getLanguageCodeOfId(id)} allowsPreview>
      <LessonScreen key={id} lessonId={id} />
    </CourseGate>
  );
}
