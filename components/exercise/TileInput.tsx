import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { Label } from '@/components/common/Label';
import { ReadingLine } from '@/components/common/ReadingLine';
import { VStack } from '@/components/common/Stack';
import { TargetText } from '@/components/common/TargetText';
import { Touchable } from '@/components/common/Touchable';
import { RADIUS, SPACING } from '@/constants/theme';
import { useLanguage } from '@/hooks/use-course';
import { createStyleHook } from '@/hooks/use-palette';
import { joinWords } from '@/rules/orthography';

import type { AnswerInputProps } from './answer-input';

interface TileProps {
  text: string;
  reading: string | undefined;
  isDisabled: boolean;
  /** A used tile keeps its space in the bank, so that the others do not move. */
  isUsed?: boolean;
  onPress: () => void;
}

function WordTile({ text, reading, isDisabled, isUsed, onPress }: TileProps): ReactNode {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={text}
      aria-hidden={isUsed}
      disabled={isDisabled || isUsed}
      onPress={onPress}
      style={[styles.tile, isUsed && styles.usedTile]}
    >
      <View style={isUsed && styles.invisible}>
        <TargetText text={text} size={19} style={styles.centered} />
        <ReadingLine text={text} reading={reading} isCentered />
      </View>
    </Touchable>
  );
}

/** The answer is the tiles' text, so equal tiles are interchangeable. */
export function TileInput({ exercise, options, isLocked, onChange }: AnswerInputProps): ReactNode {
  const styles = useStyles();
  const { code, isRightToLeft } = useLanguage();
  const [placedIndexes, setPlacedIndexes] = useState<number[]>([]);
  const rowStyle = [styles.row, isRightToLeft && styles.rightToLeft];

  function getTileProps(index: number): Omit<TileProps, 'onPress'> {
    const text = options[index] ?? '';
    return { text, reading: exercise.optionReadings?.[text], isDisabled: isLocked };
  }

  function placeTiles(indexes: number[]): void {
    setPlacedIndexes(indexes);
    onChange(
      joinWords(
        indexes.map((index) => getTileProps(index).text),
        code,
      ),
    );
  }

  return (
    <VStack gap="lg">
      <View role="group" aria-label="Your answer" style={[rowStyle, styles.answerArea]}>
        {placedIndexes.length === 0 && !isLocked && (
          <Label variant="small" color="mutedText" isCentered style={styles.placeholder}>
            Tap the tiles below
          </Label>
        )}
        {placedIndexes.map((index) => (
          <WordTile
            key={index}
            {...getTileProps(index)}
            onPress={() => placeTiles(placedIndexes.filter((placed) => placed !== index))}
          />
        ))}
      </View>
      <View role="group" aria-label="Tiles" style={[rowStyle, styles.bank]}>
        {options.map((_, index) => (
          <WordTile
            key={index}
            {...getTileProps(index)}
            isUsed={placedIndexes.includes(index)}
            onPress={() => placeTiles([...placedIndexes, index])}
          />
        ))}
      </View>
    </VStack>
  );
}

const useStyles = createStyleHook((palette) => ({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  rightToLeft: { flexDirection: 'row-reverse' },
  answerArea: {
    minHeight: 120,
    alignContent: 'center',
    padding: SPACING.md,
    borderRadius: RADIUS.card,
    backgroundColor: palette.panel,
  },
  placeholder: { flex: 1 },
  bank: { justifyContent: 'center' },
  tile: {
    maxWidth: '100%',
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.base,
    borderWidth: 1,
    borderColor: palette.outline,
    backgroundColor: palette.card,
  },
  usedTile: { borderColor: palette.panel, backgroundColor: palette.panel },
  invisible: { opacity: 0 },
  centered: { textAlign: 'center' },
}));
