import type { ReactNode } from 'react';
import { TextInput } from 'react-native';

import { MIN_TARGET_SIZE, SPACING } from '@/constants/theme';
import { useLanguage } from '@/hooks/use-course';
import { createStyleHook, usePalette } from '@/hooks/use-palette';
import type { TextEntry } from '@/hooks/use-text-entry';
import { useTargetTextStyle } from '@/hooks/use-typeface';
import { BARE_INPUT_STYLE, getSubmitOnEnterProps } from '@/utils/text-input';

interface Props {
  entry: TextEntry;
  onFocus: () => void;
  onSubmit: () => void;
}

export function MessageField({ entry, onFocus, onSubmit }: Props): ReactNode {
  const styles = useStyles();
  const palette = usePalette();
  const { englishName } = useLanguage();
  const textStyle = useTargetTextStyle(17);
  return (
    <TextInput
      aria-label="Message"
      placeholder={`Write in ${englishName}`}
      placeholderTextColor={palette.mutedText}
      // An English keyboard would "correct" target-language words into English ones.
      autoCorrect={false}
      spellCheck={false}
      returnKeyType="send"
      onFocus={onFocus}
      {...getSubmitOnEnterProps(onSubmit)}
      {...entry.inputProps}
      style={[BARE_INPUT_STYLE, styles.field, textStyle]}
    />
  );
}

const useStyles = createStyleHook((palette) => ({
  field: {
    minHeight: MIN_TARGET_SIZE,
    maxHeight: 140,
    paddingHorizontal: 14,
    paddingTop: SPACING.md,
    paddingBottom: 0,
    color: palette.text,
  },
}));
