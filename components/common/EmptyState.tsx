import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { SPACING, type Hue } from '@/constants/theme';
import type { IconName } from '@/types/icon';

import { IconDisc } from './IconDisc';
import { Label } from './Label';
import { PillButton, type ButtonAction } from './PillButton';
import { VStack } from './Stack';

export interface EmptyStateProps {
  icon: IconName;
  hue?: Hue;
  title: string;
  message?: string;
  action?: ButtonAction;
}

export function EmptyState({ icon, hue, title, message, action }: EmptyStateProps): ReactNode {
  return (
    <VStack gap="lg" style={styles.container}>
      <IconDisc icon={icon} hue={hue} size={72} isRound />
      <VStack gap="sm">
        <Label variant="title" isCentered>
          {title}
        </Label>
        {message !== undefined && (
          <Label color="mutedText" isCentered>
            {message}
          </Label>
        )}
      </VStack>
      {action && <PillButton {...action} />}
    </VStack>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', padding: SPACING.xl },
});
