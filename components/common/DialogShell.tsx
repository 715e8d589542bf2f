import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { RADIUS, SPACING } from '@/constants/theme';
import type { DialogOptions } from '@/hooks/use-dialog';

import { IconDisc } from './IconDisc';
import { Label } from './Label';
import { Overlay } from './Overlay';
import { PillButton } from './PillButton';
import { VStack } from './Stack';

interface Props extends DialogOptions {
  onClose: (isConfirmed: boolean) => void;
}

export function DialogShell({
  icon,
  title,
  message,
  confirmLabel,
  isDestructive,
  onClose,
}: Props): ReactNode {
  return (
    <Overlay label={title} placement="center" onClose={() => onClose(false)} style={styles.dialog}>
      <ScrollView contentContainerStyle={styles.content}>
        <IconDisc icon={icon} hue={isDestructive ? 'rose' : 'purple'} size={72} isRound />
        <Label role="heading" variant="heading" isCentered>
          {title}
        </Label>
        <Label color="mutedText" isCentered>
          {message}
        </Label>
        <VStack gap="sm" style={styles.actions}>
          <PillButton
            label={confirmLabel ?? 'OK'}
            emphasis={isDestructive ? 'destructive' : 'primary'}
            onPress={() => onClose(true)}
          />
          {confirmLabel !== undefined && (
            <PillButton label="Cancel" emphasis="quiet" onPress={() => onClose(false)} />
          )}
        </VStack>
      </ScrollView>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  dialog: { width: '88%', maxWidth: 400, marginBottom: SPACING.xl, borderRadius: RADIUS.dialog },
  content: { alignItems: 'center', gap: SPACING.lg, padding: SPACING.xl },
  actions: { alignSelf: 'stretch', marginTop: SPACING.sm },
});
