import type { ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import { RADIUS, SPACING } from '@/constants/theme';
import { createStyleHook } from '@/hooks/use-palette';

import { Touchable } from './Touchable';

interface Props {
  children: ReactNode;
  onPress?: () => void;
  /** For content that brings its own padding, such as rows. */
  isFlush?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Card({ children, onPress, isFlush, style }: Props): ReactNode {
  const styles = useStyles();
  const cardStyle = [styles.card, !isFlush && styles.padded, style];
  if (!onPress) return <View style={cardStyle}>{children}</View>;
  return (
    <Touchable onPress={() => onPress()} style={cardStyle}>
      {children}
    </Touchable>
  );
}

const useStyles = createStyleHook((palette) => ({
  card: {
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: palette.border,
    backgroundColor: palette.card,
    boxShadow: `0 2px 8px ${palette.shadow}`,
  },
  padded: { padding: SPACING.lg, gap: SPACING.md },
}));
