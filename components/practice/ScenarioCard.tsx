import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Divider } from 'react-native-paper';

import { GoalList } from '@/components/chat/GoalList';
import { Badge } from '@/components/common/Badge';
import { Card } from '@/components/common/Card';
import { IconAction } from '@/components/common/IconAction';
import { IconDisc } from '@/components/common/IconDisc';
import { Label } from '@/components/common/Label';
import { HStack, VStack } from '@/components/common/Stack';
import { Touchable } from '@/components/common/Touchable';
import { SPACING } from '@/constants/theme';
import { useCourse } from '@/hooks/use-course';
import type { Scenario } from '@/types/pack';

interface Props {
  scenario: Scenario;
  onStart: () => void;
  onOpenPhrases: () => void;
}

export function ScenarioCard({ scenario, onStart, onOpenPhrases }: Props): ReactNode {
  const { id, level, title, setting, partner, goals } = scenario;
  const isDone = useCourse().progress.finishedScenarioIds.includes(id);
  return (
    <Card isFlush style={styles.card}>
      <Touchable onPress={onStart} style={styles.body}>
        <HStack gap="md">
          <IconDisc letter={partner.name.charAt(0)} size={44} isRound />
          <VStack fills>
            <Label variant="strong">{title}</Label>
            <Label variant="small" color="mutedText">{`${partner.name}, ${partner.role}`}</Label>
          </VStack>
          {isDone ? (
            <Badge label="Done" hue="green" icon="check" />
          ) : (
            <Badge label={level} hue="slate" />
          )}
        </HStack>
        <Label variant="small" color="mutedText">
          {setting}
        </Label>
        <GoalList goals={goals} metIds={isDone ? goals.map((goal) => goal.id) : []} />
      </Touchable>
      <Divider />
      <HStack wraps style={styles.actions}>
        <IconAction icon="script-text-outline" label="Phrases" showsLabel onPress={onOpenPhrases} />
        <IconAction
          icon="forum-outline"
          label="Start chat"
          showsLabel
          color="primary"
          onPress={onStart}
        />
      </HStack>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { marginHorizontal: SPACING.lg, marginBottom: SPACING.md },
  body: { gap: SPACING.md, padding: SPACING.lg },
  actions: { justifyContent: 'space-between', paddingHorizontal: SPACING.sm },
});
