import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';

import { MessageScreen, NotFoundScreen } from '@/components/common/MessageScreen';
import { LockedLanguageScreen } from '@/components/providers/CourseGate';
import { useCourse } from '@/hooks/use-course';
import { useOwnership } from '@/hooks/use-purchases';
import { getLessonAccess } from '@/rules/access';
import { findCurrentLesson } from '@/rules/course-progress';
import { findLesson } from '@/rules/pack-lookup';
import type { LessonResult } from '@/types/progress';

import { LessonExercises } from './LessonExercises';
import { LessonIntro } from './LessonIntro';
import { LessonSummary } from './LessonSummary';

export function LessonScreen({ lessonId }: { lessonId: string }): ReactNode {
  const course = useCourse();
  const ownership = useOwnership();
  const [hasStarted, setHasStarted] = useState(lessonId in course.progress.attempts);
  const [result, setResult] = useState<LessonResult | null>(null);

  const lesson = findLesson(course.pack, lessonId);
  if (!lesson) return <NotFoundScreen subject="lesson" />;
  const access = getLessonAccess(course, lesson, ownership);
  if (access === 'needs-purchase')
    return <LockedLanguageScreen title={lesson.title} language={course.language} />;
  if (access === 'needs-previous-lesson') {
    const currentLesson = findCurrentLesson(course.pack, course.progress) ?? lesson;
    return (
      <MessageScreen
        screenTitle={lesson.title}
        icon="lock-outline"
        title="This lesson isn’t open yet"
        message={`Lessons open in order. Next is:\n${currentLesson.title}`}
        action={{
          label: 'Go to that lesson',
          onPress: () => router.replace(`/lesson/${currentLesson.id}`),
        }}
      />
    );
  }
  if (result) return <LessonSummary lesson={lesson} result={result} />;
  if (hasStarted) return <LessonExercises lesson={lesson} onFinish={setResult} />;
  return <LessonIntro lesson={lesson} onStart={() => setHasStarted(true)} />;
}
