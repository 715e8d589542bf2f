import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Icon } from '@/components/common/Icon';
import { Label } from '@/components/common/Label';
import { HStack, VStack } from '@/components/common/Stack';
import { usePalette } from '@/hooks/use-palette';
import type { Scenario } from '@/types/pack';

export function GoalList({
  goals,
  metIds,
}: {
  goals: Scenario['goals'];
  metIds: string[];
}): ReactNode {
  const palette = usePalette();
  return (
    <VStack role="list" aria-label="Goals" gap="xs">
      {goals.map(({ id, text }) => {
        const isMet = metIds.includes(id);
        return (
          <HStack
            key={id}
            accessible
            role="listitem"
            aria-label={isMet ? `${text}: done` : text}
            gap="sm"
          >
            <Icon
              name={isMet ? 'check-circle' : 'flag-outline'}
              size={18}
              color={isMet ? palette.success : palette.outline}
            />
            <Label variant="small" style={styles.text}>
              {text}
            </Label>
          </HStack>
        );
      })}
    </VStack>
  );
}

const styles = StyleSheet.create({ text: { flex: 1 } });
