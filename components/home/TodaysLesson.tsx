import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Card } from '@/components/common/Card';
import { Label } from '@/components/common/Label';
import { PillButton } from '@/components/common/PillButton';
import { SentenceParts } from '@/components/common/SentenceParts';
import { HStack, VStack } from '@/components/common/Stack';
import { useCourse } from '@/hooks/use-course';
import { useOwnership } from '@/hooks/use-purchases';
import { getLessonAccess } from '@/rules/access';
import { findCurrentLesson } from '@/rules/course-progress';

export function TodaysLesson(): ReactNode {
  const course = useCourse();
  const ownership = useOwnership();
  const { pack, progress } = course;
  const lesson = findCurrentLesson(pack, progress);
  const isAvailable = lesson && getLessonAccess(course, lesson, ownership) === 'available';
  const [shortestExample] = [...(lesson?.examples ?? [])].sort(
    (first, second) => first.text.length - second.text.length,
  );
  return (
    <Card>
      <VStack gap="xs">
        <Label variant="caption" color="primary">
          {lesson
            ? `Today’s lesson · ${lesson.order} of ${pack.lessons.length}`
            : 'Course complete'}
        </Label>
        <Label role="heading" variant="title">
          {lesson?.title ?? 'You’ve finished every lesson. Replay any of them.'}
        </Label>
      </VStack>
      {isAvailable && shortestExample && <SentenceParts parts={shortestExample.parts} />}
      <HStack gap="sm" wraps>
        {isAvailable && (
          <VStack style={styles.mainAction}>
            <PillButton
              label={lesson.id in progress.attempts ? 'Resume lesson' : 'Start lesson'}
              onPress={() => router.navigate(`/lesson/${lesson.id}`)}
            />
          </VStack>
        )}
        <PillButton
          label="Course map"
          emphasis={isAvailable ? 'quiet' : 'secondary'}
          onPress={() => router.navigate('/course')}
        />
      </HStack>
    </Card>
  );
}

const styles = StyleSheet.create({ mainAction: { flexGrow: 1 } });
