import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { SPACING } from '@/constants/theme';

interface Props extends ViewProps {
  gap?: keyof typeof SPACING;
  /** Takes the space that its siblings leave. */
  fills?: boolean;
}

export function VStack({ gap, fills, style, ...viewProps }: Props): ReactNode {
  return (
    <View {...viewProps} style={[gap && { gap: SPACING[gap] }, fills && styles.fill, style]} />
  );
}

export function HStack({ wraps, style, ...stackProps }: Props & { wraps?: boolean }): ReactNode {
  return <VStack {...stackProps} style={[styles.row, wraps && styles.wrap, style]} />;
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  row: { flexDirection: 'row', alignItems: 'center' },
  wrap: { flexWrap: 'wrap' },
});
