import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { EmptyState } from '@/components/common/EmptyState';
import { PillButton } from '@/components/common/PillButton';
import { Row } from '@/components/common/Row';
import { Screen } from '@/components/common/Screen';
import { DividedCard } from '@/components/common/Section';
import { useStreakStatus } from '@/hooks/use-activity';
import { useLanguage } from '@/hooks/use-course';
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
  const language = useLanguage();
  const hasFullAccess = isUnlocked(language, useOwnership());
  const { dayCount } = useStreakStatus();
  const missedCount = result.total - result.correct;
  const footer = (
    <>
      {hasFullAccess ? (
        <PillButton label="Course map" onPress={() => router.dismissTo('/course')} />
      ) : (
        <PillButton
          label={`Unlock ${language.englishName}`}
          onPress={() => router.dismissTo(`/purchase/${language.code}`)}
        />
      )}
      <PillButton label="Home" emphasis="quiet" onPress={goHome} />
    </>
  );
  return (
    <Screen title={lesson.title} footer={footer}>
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
    </Screen>
  );
}
