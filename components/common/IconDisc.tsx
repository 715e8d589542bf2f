import type { ReactNode } from 'react';
import { StyleSheet, Text, View } from 'react-native';

import { RADIUS, type Hue } from '@/constants/theme';
import { usePalette } from '@/hooks/use-palette';
import type { IconName } from '@/types/icon';

import { Icon } from './Icon';

type Props = ({ icon: IconName } | { letter: string }) & {
  hue?: Hue;
  size?: number;
  isRound?: boolean;
};

/** An icon or a letter on a tinted ground. */
export function IconDisc({ hue = 'purple', size = 40, isRound, ...content }: Props): ReactNode {
  const { hues, tints } = usePalette();
  const color = hues[hue];
  const shape = { width: size, height: size, borderRadius: isRound ? size / 2 : RADIUS.base };
  return (
    <View aria-hidden style={[styles.disc, shape, { backgroundColor: tints[hue] }]}>
      {'icon' in content ? (
        <Icon name={content.icon} color={color} size={size * 0.55} />
      ) : (
        <Text allowFontScaling={false} style={[styles.letter, { color, fontSize: size * 0.46 }]}>
          {content.letter}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  disc: { alignItems: 'center', justifyContent: 'center' },
  letter: { fontWeight: '600' },
});
