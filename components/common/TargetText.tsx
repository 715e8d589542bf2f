import type { ReactNode } from 'react';
import { Platform, Text, type StyleProp, type TextStyle } from 'react-native';

import type { ColorName } from '@/constants/theme';
import { useLanguage } from '@/hooks/use-course';
import { usePalette } from '@/hooks/use-palette';
import { useTargetTextStyle } from '@/hooks/use-typeface';
import type { TextSpan } from '@/rules/text-diff';
import { RIGHT_TO_LEFT_MARK } from '@/utils/text-direction';

import { bindPunctuation } from './bind-punctuation';

export interface TargetTextProps {
  text: string | TextSpan[];
  size?: number;
  isBold?: boolean;
  /** Keeps short right-to-left text on the left, above a row's English subtitle. */
  isRowTitle?: boolean;
  color?: ColorName;
  style?: StyleProp<TextStyle>;
  markStyle?: StyleProp<TextStyle>;
}

/** Text in the language being learned, in its own direction and typeface. */
export function TargetText({
  text,
  size = 17,
  isBold,
  isRowTitle,
  color = 'text',
  style,
  markStyle,
}: TargetTextProps): ReactNode {
  const { voiceTags, isRightToLeft } = useLanguage();
  const palette = usePalette();
  const scriptStyle = useTargetTextStyle(size, isBold);
  const spans = typeof text === 'string' ? [{ text, isMarked: false }] : text;
  const languageProps =
    Platform.OS === 'web' ? { lang: voiceTags[0] } : { accessibilityLanguage: voiceTags[0] };
  return (
    <Text
      {...languageProps}
      style={[
        scriptStyle,
        { color: palette[color] },
        isRowTitle && { alignSelf: 'flex-start' },
        style,
      ]}
    >
      {/* Android ignores writingDirection and goes by the first strong character. */}
      {isRightToLeft && Platform.OS === 'android' && RIGHT_TO_LEFT_MARK}
      {spans.map((span, index) =>
        span.isMarked ? (
          <Text key={index} testID="marked-text" style={markStyle}>
            {span.text}
          </Text>
        ) : (
          bindPunctuation(span.text)
        ),
      )}
    </Text>
  );
}
