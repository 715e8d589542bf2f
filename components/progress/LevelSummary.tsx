import type { ReactNode } from 'react';

import { Label } from '@/components/common/Label';
import { ProgressBar } from '@/components/common/ProgressBar';
import { HStack, VStack } from '@/components/common/Stack';
import { useCourse } from '@/hooks/use-course';
import { listLessonStandings } from '@/rules/course-progress';
import { getLevelGoal, type LevelGoal } from '@/rules/level';
import { formatCount, formatNumber } from '@/utils/format';

/** "1,200 XP and 3 lessons to A2". */
function describeLevelGoal(goal: LevelGoal | null): string {
  if (!goal) return 'The top level of this course';
  const needs = [
    goal.missingXp > 0 && `${formatNumber(goal.missingXp)} XP`,
    goal.missingLessonCount > 0 && formatCount(goal.missingLessonCount, 'lesson'),
  ];
  return `${needs.filter(Boolean).join(' and ') || 'One answer'} to ${goal.level}`;
}

export function LevelSummary({ isOnHeader }: { isOnHeader?: boolean }): ReactNode {
  const { pack, progress } = useCourse();
  const goal = getLevelGoal(progress.xp, listLessonStandings(pack, progress), progress.cefrLevel);
  const color = isOnHeader ? 'onHeader' : 'text';
  return (
    <VStack gap="sm">
      <HStack gap="md">
        <Label testID="course-level" variant="display" color={color}>
          {progress.cefrLevel}
        </Label>
        <VStack fills>
          <Label variant="small" color={color}>
            Course level
          </Label>
        </VStack>
        <Label variant="strong" color={color}>{`${formatNumber(progress.xp)} XP`}</Label>
      </HStack>
      <ProgressBar
        label="XP towards the next level"
        fraction={goal?.xpFraction ?? 1}
        color={isOnHeader ? 'onHeader' : 'primary'}
        trackColor={isOnHeader ? 'headerInset' : 'border'}
      />
      <Label variant="small" color={color}>
        {describeLevelGoal(goal)}
      </Label>
    </VStack>
  );
}
