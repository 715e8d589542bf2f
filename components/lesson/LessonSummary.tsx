import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { EmptyState } from '@/components/common/EmptyState';
import { PillButton } from '@/components/common/PillButton';
import { Row } from '@/components/common/Row';
import { Screen } from '@/components/common/Screen';
import { DividedCard } from '@/components/common/Section';
import { HStack, VStack } from '@/components/common/Stack';
import { useStreakStatus } from '@/hooks/use-activity';
import { useCourse } from '@/hooks/use-course';
import { useOwnership } from '@/hooks/use-purchases';
import { isUnlocked } from '@/rules/access';
import type { Lesson } from '@/types/pack';
import type { LessonResult } from '@/types/progress';
import { formatCount } from '@/utils/format';
import { goHome } from '@/utils/navigation';

export function LessonSummary({
  lesson,
  result,
}: {
  lesson: Lesson;
  result: LessonResult;
}): ReactNode {
  const { language, pack } = useCourse();
  const hasFullAccess = isUnlocked(language, useOwnership());
  const { dayCount } = useStreakStatus();
  const missedCount = result.total - result.correct;
  const nextLesson = pack.lessons[lesson.order];
  const footer = (
    <>
      {!hasFullAccess && (
        <PillButton
          label={`Unlock ${language.englishName}`}
          onPress={() => router.dismissTo(`/purchase/${language.code}`)}
        />
      )}
      {hasFullAccess && nextLesson && (
        <PillButton
          label="Next lesson"
          onPress={() => router.replace(`/lesson/${nextLesson.id}`)}
        />
      )}
      <HStack wraps style={styles.exits}>
        <PillButton
          label="Course map"
          emphasis="quiet"
          onPress={() => router.dismissTo('/course')}
        />
        <PillButton label="Home" emphasis="quiet" onPress={goHome} />
      </HStack>
    </>
  );
  return (
    <Screen title={lesson.title} footer={footer}>
      <VStack style={styles.results}>
        <EmptyState
          icon="check-bold"
          hue="green"
          title="Lesson complete"
          message={
            missedCount > 0
              ? `${formatCount(missedCount, 'exercise')} will come back in Review.`
              : 'Every answer right, first time.'
          }
        />
        <DividedCard>
          <Row icon="star-four-points" title={`${result.xpEarned} XP earned`} />
          <Row
            icon="target"
            hue="green"
            title={`${result.correct} of ${result.total} right first time`}
          />
          <Row icon="fire" hue="orange" title={`${dayCount}-day streak`} />
        </DividedCard>
      </VStack>
    </Screen>
  );
}

const styles = StyleSheet.create({
  results: { marginVertical: 'auto' },
  exits: { justifyContent: 'space-evenly' },
});
