import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { SPACING, type ColorName } from '@/constants/theme';
import { usePalette } from '@/hooks/use-palette';
import type { IconName } from '@/types/icon';

import { Icon } from './Icon';
import { Label } from './Label';
import type { ButtonAction } from './PillButton';
import { Touchable } from './Touchable';

interface Props extends ButtonAction {
  icon?: IconName;
  /** Shows the label beside the icon. By default the icon stands for it. */
  showsLabel?: boolean;
  color?: ColorName;
  isBusy?: boolean;
  isDisabled?: boolean;
  isExpanded?: boolean;
}

/** A small, quiet action. */
export function IconAction({
  icon,
  label,
  onPress,
  showsLabel = !icon,
  color = 'mutedText',
  isBusy,
  isDisabled,
  isExpanded,
}: Props): ReactNode {
  const iconColor = usePalette()[color];
  const iconSize = showsLabel ? 18 : 22;
  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      aria-expanded={isExpanded}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[styles.action, isDisabled && styles.disabled]}
    >
      {isBusy ? (
        <ActivityIndicator aria-hidden size={iconSize} color={iconColor} />
      ) : (
        icon && <Icon name={icon} size={iconSize} color={iconColor} />
      )}
      {showsLabel && (
        <Label variant="caption" color={color} style={styles.label}>
          {label}
        </Label>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  action: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.sm,
    maxWidth: '100%',
  },
  label: { flexShrink: 1 },
  disabled: { opacity: 0.35 },
});
