import { Children, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { SPACING, type Hue } from '@/constants/theme';
import type { IconName } from '@/types/icon';

import { Card } from './Card';
import { IconDisc } from './IconDisc';
import { Label } from './Label';
import { VStack } from './Stack';

const MIN_WIDTH_FOR_TWO_COLUMNS = 340;

/** Two columns, or one when the text size leaves no room for two. */
export function TileGrid({ children }: { children: ReactNode }): ReactNode {
  const { width, fontScale } = useWindowDimensions();
  const flexBasis = width / fontScale < MIN_WIDTH_FOR_TWO_COLUMNS ? '100%' : '40%';
  return (
    <View style={styles.grid}>
      {Children.map(children, (child) => (
        <View style={{ flexGrow: 1, flexBasis }}>{child}</View>
      ))}
    </View>
  );
}

export interface TileProps {
  icon: IconName;
  hue: Hue;
  title: string;
  subtitle: string;
  onPress?: () => void;
}

export function Tile({ icon, hue, title, subtitle, onPress }: TileProps): ReactNode {
  return (
    <Card onPress={onPress} style={styles.tile}>
      <IconDisc icon={icon} hue={hue} size={34} />
      <VStack fills>
        <Label variant="strong">{title}</Label>
        <Label variant="small" color="mutedText">
          {subtitle}
        </Label>
      </VStack>
    </Card>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.md },
  tile: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    padding: SPACING.md,
    paddingRight: SPACING.xs,
  },
});
