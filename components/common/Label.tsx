import type { ReactNode } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';

import type { ColorName } from '@/constants/theme';
import { usePalette } from '@/hooks/use-palette';
import { isolateRightToLeftRuns } from '@/utils/text-direction';

import { bindQuotedEndings } from './bind-punctuation';

export interface LabelProps extends TextProps {
  variant?: keyof typeof variants;
  color?: ColorName;
  isCentered?: boolean;
  /** For a label that belongs to right-to-left text. */
  isRightAligned?: boolean;
}

/** English text in the app's type scale. */
export function Label({
  variant = 'body',
  color = 'text',
  isCentered,
  isRightAligned,
  style,
  children,
  ...textProps
}: LabelProps): ReactNode {
  const palette = usePalette();
  const side = isRightAligned ? 'right' : 'left';
  return (
    <Text
      {...textProps}
      style={[
        variants[variant],
        { color: palette[color], textAlign: isCentered ? 'center' : side },
        style,
      ]}
    >
      {typeof children === 'string'
        ? isolateRightToLeftRuns(bindQuotedEndings(children))
        : children}
    </Text>
  );
}

const variants = StyleSheet.create({
  display: { fontSize: 32, lineHeight: 38, fontWeight: '700' },
  heading: { fontSize: 22, lineHeight: 28, fontWeight: '700' },
  title: { fontSize: 18, lineHeight: 24, fontWeight: '600' },
  strong: { fontSize: 16, lineHeight: 22, fontWeight: '600' },
  body: { fontSize: 16, lineHeight: 23 },
  small: { fontSize: 14, lineHeight: 20 },
  caption: { fontSize: 13, lineHeight: 18, fontWeight: '600' },
  tiny: { fontSize: 11, lineHeight: 15, fontWeight: '600' },
});
