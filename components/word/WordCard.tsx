import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { Badge } from '@/components/common/Badge';
import { Card } from '@/components/common/Card';
import { Icon } from '@/components/common/Icon';
import { Label } from '@/components/common/Label';
import { ReadingLine } from '@/components/common/ReadingLine';
import { RichText } from '@/components/common/RichText';
import { SpeakButton } from '@/components/common/SpeakButton';
import { HStack, VStack } from '@/components/common/Stack';
import { TargetText } from '@/components/common/TargetText';
import { MAX_COLUMN_WIDTH, RADIUS, SPACING } from '@/constants/theme';
import { createStyleHook, usePalette } from '@/hooks/use-palette';
import { formatHeadword } from '@/rules/pack-lookup';
import type { Gender, Word } from '@/types/pack';

const GENDER_NAMES: Record<Gender, string> = { m: 'masculine', f: 'feminine', n: 'neuter' };
const LONG_HEADWORD_LENGTH = 14;
/** The mean width of a bold letter as a fraction of the font size, rounded up. */
const LETTER_WIDTH_RATIO = 0.62;
/** The padding of the screen and of the card, on both sides. */
const HORIZONTAL_PADDING = 4 * SPACING.lg;

/** A font size at which no word of `headword` breaks across lines. */
function useHeadwordSize(headword: string): number {
  const { width, fontScale } = useWindowDimensions();
  const lineWidth = Math.min(width, MAX_COLUMN_WIDTH) - HORIZONTAL_PADDING;
  const maxWordLength = Math.max(...headword.split(' ').map((word) => word.length));
  const fittingSize = Math.floor(lineWidth / (maxWordLength * LETTER_WIDTH_RATIO * fontScale));
  return Math.min(headword.length > LONG_HEADWORD_LENGTH ? 26 : 38, fittingSize);
}

export function WordCard({ word }: { word: Word }): ReactNode {
  const styles = useStyles();
  const palette = usePalette();
  const headword = formatHeadword(word);
  const headwordSize = useHeadwordSize(headword);
  return (
    <Card>
      <VStack testID="word-card" gap="xs" style={styles.headline}>
        <Badge
          label={word.gender ? `${word.pos} · ${GENDER_NAMES[word.gender]}` : word.pos}
          hue="purple"
        />
        <TargetText text={headword} size={headwordSize} isBold style={styles.centered} />
        <ReadingLine text={word.word} reading={word.reading} isCentered />
        <Label variant="title" isCentered style={styles.meaning}>
          {word.meaning}
        </Label>
        <HStack gap="sm" style={styles.playback}>
          <SpeakButton sourceId={word.id} text={headword} subject="word" isProminent />
          <SpeakButton sourceId={word.id} text={headword} subject="word" isSlow />
        </HStack>
      </VStack>
      {word.forms && (
        <View style={styles.forms}>
          {Object.entries(word.forms).map(([label, form]) => (
            <View key={label} accessible style={styles.form}>
              <Label variant="tiny" color="mutedText" isCentered>
                {label}
              </Label>
              <TargetText text={form} size={16} style={styles.centered} />
            </View>
          ))}
        </View>
      )}
      {word.note !== undefined && (
        <HStack gap="sm" style={styles.note}>
          <Icon name="lightbulb-on-outline" color={palette.help} />
          <VStack fills>
            <RichText variant="small">{word.note}</RichText>
          </VStack>
        </HStack>
      )}
    </Card>
  );
}

const useStyles = createStyleHook((palette) => ({
  headline: { alignItems: 'center' },
  playback: { marginTop: SPACING.sm },
  centered: { textAlign: 'center', maxWidth: '100%' },
  meaning: { fontWeight: 'normal' },
  forms: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  form: {
    flexGrow: 1,
    maxWidth: '100%',
    padding: SPACING.sm,
    borderRadius: RADIUS.base,
    backgroundColor: palette.panel,
  },
  note: { padding: SPACING.md, borderRadius: RADIUS.base, backgroundColor: palette.helpSoft },
}));
