import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Label } from '@/components/common/Label';
import { MAX_MESSAGE_LENGTH } from '@/constants/limits';
import { SPACING } from '@/constants/theme';
import { describeExcessLength } from '@/utils/format';
import { countCodePoints } from '@/utils/text';

const SHOWN_FROM_LENGTH = 400;

export function LengthCounter({ message }: { message: string }): ReactNode {
  const length = countCodePoints(message);
  if (length < SHOWN_FROM_LENGTH) return null;
  const problem = describeExcessLength(message, MAX_MESSAGE_LENGTH);
  return (
    <Label
      aria-live={problem ? 'polite' : 'off'}
      variant="caption"
      color={problem ? 'error' : 'mutedText'}
      style={styles.counter}
    >
      {problem ?? `${length} / ${MAX_MESSAGE_LENGTH}`}
    </Label>
  );
}

const styles = StyleSheet.create({
  counter: { paddingTop: SPACING.xs, paddingHorizontal: SPACING.md, textAlign: 'right' },
});
