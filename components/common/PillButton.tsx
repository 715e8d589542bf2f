import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { Button } from 'react-native-paper';

import { RADIUS } from '@/constants/theme';
import { usePalette } from '@/hooks/use-palette';
import type { IconName } from '@/types/icon';

export interface ButtonAction {
  label: string;
  onPress: () => void;
}

interface Props extends ButtonAction {
  emphasis?: keyof typeof MODES;
  icon?: IconName;
  isDisabled?: boolean;
  isBusy?: boolean;
}

const MODES = {
  primary: 'contained',
  destructive: 'contained',
  secondary: 'contained-tonal',
  quiet: 'text',
} as const;

/** Replaces Paper's `loading` spinner, which is an unlabelled progress bar inside the button. */
function renderSpinner({ size, color }: { size: number; color: string }): ReactNode {
  return <ActivityIndicator aria-hidden size={size} color={color} />;
}

export function PillButton({
  label,
  onPress,
  emphasis = 'primary',
  icon,
  isDisabled,
  isBusy,
}: Props): ReactNode {
  const palette = usePalette();
  return (
    <Button
      mode={MODES[emphasis]}
      buttonColor={emphasis === 'destructive' ? palette.error : undefined}
      icon={isBusy ? renderSpinner : icon}
      disabled={isDisabled}
      accessibilityHint={isBusy ? 'In progress' : undefined}
      onPress={() => onPress()}
      style={styles.button}
      contentStyle={styles.content}
      labelStyle={styles.label}
    >
      {label}
    </Button>
  );
}

const styles = StyleSheet.create({
  button: { borderRadius: RADIUS.pill },
  content: { minHeight: 48 },
  label: { fontSize: 16, lineHeight: 22, fontWeight: '600' },
});
