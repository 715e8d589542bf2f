import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { RADIUS, SPACING, type Hue } from '@/constants/theme';
import { usePalette } from '@/hooks/use-palette';
import type { IconName } from '@/types/icon';

import { Icon } from './Icon';
import { Label } from './Label';
import { HStack } from './Stack';

export interface BadgeProps {
  label: string;
  hue: Hue;
  icon?: IconName;
}

export function Badge({ label, hue, icon }: BadgeProps): ReactNode {
  const { hues, tints } = usePalette();
  const color = hues[hue];
  return (
    <HStack gap="xs" style={[styles.badge, { backgroundColor: tints[hue] }]}>
      {icon && <Icon name={icon} size={14} color={color} />}
      <Label variant="caption" style={[styles.label, { color }]}>
        {label}
      </Label>
    </HStack>
  );
}

const styles = StyleSheet.create({
  badge: {
    maxWidth: '100%',
    borderRadius: RADIUS.base,
    paddingHorizontal: SPACING.sm,
    paddingVertical: 3,
  },
  label: { flexShrink: 1 },
});
