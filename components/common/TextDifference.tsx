import type { ReactNode } from 'react';

import { useLanguage } from '@/hooks/use-course';
import { createStyleHook } from '@/hooks/use-palette';
import { markDifference } from '@/rules/text-diff';

import { Label } from './Label';
import { VStack } from './Stack';
import { TargetText } from './TargetText';

interface Props {
  before: string;
  after: string;
  beforeLabel: string;
  afterLabel: string;
}

/** Two versions of a text, with what differs struck through in one and underlined in the other. */
export function TextDifference({ before, after, beforeLabel, afterLabel }: Props): ReactNode {
  const styles = useStyles();
  const { code, isRightToLeft, typeface } = useLanguage();
  const spans = markDifference(before, after, code);
  // A line would hide the dots that tell Arabic letters apart, so Arabic has highlights alone.
  const isArabic = typeface === 'arabic';
  // Its typeface also draws a highlight taller than the line of text.
  const labelGap = isArabic ? 'sm' : undefined;
  return (
    <VStack gap={isArabic ? 'md' : 'xs'}>
      {before !== '' && (
        <VStack testID="text-before" gap={labelGap}>
          <Label variant="tiny" color="mutedText" isRightAligned={isRightToLeft}>
            {beforeLabel}
          </Label>
          <TargetText
            text={spans.before}
            size={16}
            color="mutedText"
            markStyle={isArabic ? styles.shaded : styles.struck}
          />
        </VStack>
      )}
      <VStack testID="text-after" gap={labelGap}>
        <Label variant="tiny" color="mutedText" isRightAligned={isRightToLeft}>
          {afterLabel}
        </Label>
        <TargetText
          text={spans.after}
          isBold
          markStyle={[styles.highlighted, !isArabic && styles.underlined]}
        />
      </VStack>
    </VStack>
  );
}

const useStyles = createStyleHook((palette) => ({
  struck: { textDecorationLine: 'line-through' },
  shaded: { backgroundColor: palette.border },
  underlined: { textDecorationLine: 'underline' },
  highlighted: { backgroundColor: palette.helpMark },
}));
