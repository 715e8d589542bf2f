import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Card } from '@/components/common/Card';
import { Label } from '@/components/common/Label';
import { PillButton, type ButtonAction } from '@/components/common/PillButton';
import { ReadingLine } from '@/components/common/ReadingLine';
import { SentenceParts } from '@/components/common/SentenceParts';
import { HStack, VStack } from '@/components/common/Stack';
import { createUnlockAction } from '@/components/languages/unlock-action';
import { useCourse } from '@/hooks/use-course';
import { useOwnership } from '@/hooks/use-purchases';
import { getLessonAccess } from '@/rules/access';
import { findCurrentLesson } from '@/rules/course-progress';

interface LessonCardProps {
  caption: string;
  title: string;
  action?: ButtonAction;
  children?: ReactNode;
}

function LessonCard({ caption, title, action, children }: LessonCardProps): ReactNode {
  return (
    <Card>
      <VStack gap="xs">
        <Label variant="caption" color="primary">
          {caption}
        </Label>
        <Label role="heading" variant="title">
          {title}
        </Label>
      </VStack>
      {children}
      <HStack gap="sm" wraps style={styles.actions}>
        {action && (
          <VStack style={styles.mainAction}>
            <PillButton {...action} />
          </VStack>
        )}
        <PillButton
          label="Course map"
          emphasis={action ? 'quiet' : 'secondary'}
          onPress={() => router.navigate('/course')}
        />
      </HStack>
    </Card>
  );
}

export function TodaysLesson(): ReactNode {
  const course = useCourse();
  const ownership = useOwnership();
  const { language, pack, progress } = course;
  const lesson = findCurrentLesson(pack, progress);
  if (!lesson)
    return (
      <LessonCard
        caption="Course complete"
        title="You’ve finished every lesson. Replay any of them."
      />
    );

  const position = `${lesson.order} of ${pack.lessons.length}`;
  // A learner also gets here by importing progress before restoring the purchase.
  if (getLessonAccess(course, lesson, ownership) === 'needs-purchase') {
    return (
      <LessonCard
        caption={`Locked · lesson ${position}`}
        title={lesson.title}
        action={createUnlockAction(language)}
      >
        <Label variant="small" color="mutedText">
          Your progress is kept. Buy the course, or restore your purchase, to go on.
        </Label>
      </LessonCard>
    );
  }

  const [shortestExample] = [...lesson.examples].sort(
    (first, second) => first.text.length - second.text.length,
  );
  const action = {
    label: lesson.id in progress.attempts ? 'Resume lesson' : 'Start lesson',
    onPress: () => router.navigate(`/lesson/${lesson.id}`),
  };
  return (
    <LessonCard caption={`Today’s lesson · ${position}`} title={lesson.title} action={action}>
      {shortestExample && (
        <VStack gap="xs">
          <SentenceParts text={shortestExample.text} parts={shortestExample.parts} />
          <ReadingLine text={shortestExample.text} reading={shortestExample.reading} />
        </VStack>
      )}
    </LessonCard>
  );
}

const styles = StyleSheet.create({
  actions: { justifyContent: 'center' },
  mainAction: { flexGrow: 1 },
});
