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
  const labelStyle = isRightToLeft && styles.rightAligned;
  return (
    <VStack gap="xs">
      <VStack testID="text-before">
        <Label variant="tiny" color="mutedText" style={labelStyle}>
          {beforeLabel}
        </Label>
        <TargetText text={spans.before} size={16} color="mutedText" markStyle={styles.removed} />
      </VStack>
      {/* The Arabic typeface draws a highlight taller than its line. */}
      <VStack testID="text-after" gap={typeface === 'arabic' ? 'xs' : undefined}>
        <Label variant="tiny" color="mutedText" style={labelStyle}>
          {afterLabel}
        </Label>
        <TargetText text={spans.after} isBold markStyle={styles.added} />
      </VStack>
    </VStack>
  );
}

const useStyles = createStyleHook((palette) => ({
  rightAligned: { textAlign: 'right' },
  removed: { textDecorationLine: 'line-through' },
  added: { textDecorationLine: 'underline', backgroundColor: palette.helpMark },
}));
