import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';

import { RADIUS, SPACING } from '@/constants/theme';
import { useLanguage } from '@/hooks/use-course';
import { createStyleHook } from '@/hooks/use-palette';

import { TargetText } from './TargetText';
import { Touchable } from './Touchable';

/** Keys for the language's letters that an English keyboard lacks. */
export function SpecialLetters({ onInsert }: { onInsert: (letter: string) => void }): ReactNode {
  const styles = useStyles();
  const { specialLetters } = useLanguage();
  if (specialLetters === '') return null;
  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="always"
      showsHorizontalScrollIndicator={false}
      style={styles.row}
      contentContainerStyle={styles.keys}
    >
      {Array.from(specialLetters, (letter) => (
        <Touchable
          key={letter}
          aria-label={`Insert ${letter}`}
          onPress={() => onInsert(letter)}
          style={styles.key}
        >
          <TargetText text={letter} size={18} />
        </Touchable>
      ))}
    </ScrollView>
  );
}

const useStyles = createStyleHook((palette) => ({
  row: { flexGrow: 0, flexShrink: 0 },
  keys: { gap: SPACING.xs },
  key: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.base,
    backgroundColor: palette.panel,
  },
}));
