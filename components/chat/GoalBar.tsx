import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/common/Icon';
import { Label } from '@/components/common/Label';
import { HStack } from '@/components/common/Stack';
import { Touchable } from '@/components/common/Touchable';
import { SPACING } from '@/constants/theme';
import { createStyleHook, usePalette } from '@/hooks/use-palette';
import type { OpenConversation } from '@/hooks/use-thread';

import { GoalList } from './GoalList';

/** The next goal, which expands to all of them. Once all are met it leads to the recap. */
export function GoalBar({
  conversation: { id, goalsMet },
  scenario: { goals },
}: OpenConversation): ReactNode {
  const styles = useStyles();
  const palette = usePalette();
  const [isExpanded, setIsExpanded] = useState(false);
  const nextGoal = goals.find((goal) => !goalsMet.includes(goal.id));
  const summary = nextGoal ? `Next: ${nextGoal.text}` : 'All done. See your recap';
  const score = `${goalsMet.length} of ${goals.length} goals met`;
  const expandIcon = isExpanded ? 'chevron-up' : 'chevron-down';
  return (
    <View style={[styles.bar, !nextGoal && styles.finished]}>
      <Touchable
        aria-label={`${score}. ${summary}`}
        aria-expanded={nextGoal && isExpanded}
        onPress={() => (nextGoal ? setIsExpanded(!isExpanded) : router.navigate(`/recap/${id}`))}
        style={styles.summary}
      >
        <HStack>
          {goals.map((goal, index) =>
            index < goalsMet.length ? (
              <Icon key={goal.id} name="check-circle" size={16} color={palette.success} />
            ) : (
              <Icon key={goal.id} name="circle-outline" size={16} color={palette.outline} />
            ),
          )}
        </HStack>
        <Label variant="caption" numberOfLines={2} style={styles.summaryText}>
          {isExpanded && nextGoal ? score : summary}
        </Label>
        <Icon name={nextGoal ? expandIcon : 'chevron-right'} color={palette.mutedText} />
      </Touchable>
      {isExpanded && nextGoal && (
        <View style={styles.list}>
          <GoalList goals={goals} metIds={goalsMet} />
        </View>
      )}
    </View>
  );
}

const useStyles = createStyleHook((palette) => ({
  bar: { paddingHorizontal: SPACING.xs, backgroundColor: palette.panel },
  finished: { backgroundColor: palette.successSoft },
  summary: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
  },
  summaryText: { flex: 1 },
  list: { padding: SPACING.md, paddingTop: 0 },
}));
