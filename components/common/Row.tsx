import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING, type Hue } from '@/constants/theme';
import { usePalette } from '@/hooks/use-palette';
import type { IconName } from '@/types/icon';

import { Icon } from './Icon';
import { IconDisc } from './IconDisc';
import { Label } from './Label';
import { HStack, VStack } from './Stack';
import { Touchable } from './Touchable';

export interface RowProps {
  title: ReactNode;
  subtitle?: string;
  icon?: IconName;
  hue?: Hue;
  /** Replaces the icon. */
  leading?: ReactNode;
  /** Shown before the chevron. */
  detail?: ReactNode;
  /** Replaces the chevron, inside the pressable area. */
  trailing?: ReactNode;
  /** A control of its own, beside the pressable area. */
  control?: ReactNode;
  onPress?: () => void;
}

export function Row({
  title,
  subtitle,
  icon,
  hue,
  leading,
  detail,
  trailing,
  control,
  onPress,
}: RowProps): ReactNode {
  const palette = usePalette();
  const content = (
    <>
      {icon ? <IconDisc icon={icon} hue={hue} /> : leading}
      <VStack fills>
        {typeof title === 'string' ? <Label variant="strong">{title}</Label> : title}
        {subtitle !== undefined && (
          <Label variant="small" color="mutedText">
            {subtitle}
          </Label>
        )}
      </VStack>
      {detail}
      {trailing ??
        (onPress && !control && <Icon name="chevron-right" size={22} color={palette.mutedText} />)}
    </>
  );
  return (
    <HStack>
      {onPress ? (
        <Touchable onPress={() => onPress()} style={styles.content}>
          {content}
        </Touchable>
      ) : (
        <View style={styles.content}>{content}</View>
      )}
      {control && <View style={styles.control}>{control}</View>}
    </HStack>
  );
}

const styles = StyleSheet.create({
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
  },
  control: { marginRight: SPACING.sm },
});
