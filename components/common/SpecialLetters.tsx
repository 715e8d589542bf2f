import { useState, type ReactNode } from 'react';
import { ScrollView } from 'react-native';

import { MIN_TARGET_SIZE, RADIUS, SPACING } from '@/constants/theme';
import { useLanguage } from '@/hooks/use-course';
import { createStyleHook } from '@/hooks/use-palette';

import { TargetText } from './TargetText';
import { Touchable } from './Touchable';

const KEY_GAP = SPACING.xs;

/** The key width at which the row's edge cuts a key in half, which shows that the row scrolls. */
function getKeyWidth(rowWidth: number): number {
  const wholeKeyCount = Math.floor((rowWidth - MIN_TARGET_SIZE / 2) / (MIN_TARGET_SIZE + KEY_GAP));
  return Math.max(MIN_TARGET_SIZE, (rowWidth - wholeKeyCount * KEY_GAP) / (wholeKeyCount + 0.5));
}

/** Keys for the language's letters that an English keyboard lacks. */
export function SpecialLetters({ onInsert }: { onInsert: (letter: string) => void }): ReactNode {
  const styles = useStyles();
  const { specialLetters } = useLanguage();
  const [keyWidth, setKeyWidth] = useState(MIN_TARGET_SIZE);
  if (specialLetters === '') return null;
  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="always"
      showsHorizontalScrollIndicator={false}
      onLayout={({ nativeEvent }) => setKeyWidth(getKeyWidth(nativeEvent.layout.width))}
      style={styles.row}
      contentContainerStyle={styles.keys}
    >
      {Array.from(specialLetters, (letter) => (
        <Touchable
          key={letter}
          aria-label={`Insert ${letter}`}
          onPress={() => onInsert(letter)}
          style={[styles.key, { width: keyWidth }]}
        >
          <TargetText text={letter} size={18} />
        </Touchable>
      ))}
    </ScrollView>
  );
}

const useStyles = createStyleHook((palette) => ({
  row: { flexGrow: 0, flexShrink: 0 },
  keys: { gap: KEY_GAP },
  key: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.base,
    backgroundColor: palette.panel,
  },
}));
