import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { PART_ROLE_STYLES } from '@/constants/part-roles';
import { SPACING } from '@/constants/theme';
import { useLanguage } from '@/hooks/use-course';
import { usePalette } from '@/hooks/use-palette';
import { addSentenceMarks } from '@/rules/sentence-parts';
import type { SentencePart } from '@/types/pack';

import { Label } from './Label';
import { TargetText } from './TargetText';

/** A sentence taken apart: each part's role, text and literal gloss, in reading order. */
export function SentenceParts({ text, parts }: { text: string; parts: SentencePart[] }): ReactNode {
  const { isRightToLeft } = useLanguage();
  const { hues, tints } = usePalette();
  return (
    <View
      role="list"
      aria-label="Sentence parts"
      style={[styles.parts, isRightToLeft && styles.rightToLeft]}
    >
      {addSentenceMarks(parts, text).map((part, index) => {
        const { label, hue } = PART_ROLE_STYLES[part.role];
        const color = hues[hue];
        return (
          <View
            key={index}
            accessible
            role="listitem"
            style={[styles.part, { backgroundColor: tints[hue], borderColor: color }]}
          >
            <Label variant="tiny" isCentered style={{ color }}>
              {label}
            </Label>
            <TargetText text={part.text} isBold style={styles.centered} />
            <Label variant="small" isCentered style={styles.gloss}>
              {part.gloss}
            </Label>
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  parts: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  rightToLeft: { flexDirection: 'row-reverse' },
  part: {
    maxWidth: '100%',
    paddingHorizontal: 10,
    paddingVertical: 6,
    borderTopLeftRadius: SPACING.sm,
    borderTopRightRadius: SPACING.sm,
    borderBottomWidth: 3,
  },
  centered: { textAlign: 'center' },
  gloss: { fontSize: 13, fontStyle: 'italic' },
});
