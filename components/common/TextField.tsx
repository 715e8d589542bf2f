import { useState, type ReactNode } from 'react';
import { TextInput, type TextInputProps } from 'react-native';

import { RADIUS, SPACING } from '@/constants/theme';
import { createStyleHook, usePalette } from '@/hooks/use-palette';
import { useScreenReaderAnnouncement } from '@/hooks/use-screen-reader';
import type { TextEntry } from '@/hooks/use-text-entry';
import type { IconName } from '@/types/icon';
import { BARE_INPUT_STYLE } from '@/utils/text-input';

import { Icon } from './Icon';
import { Label } from './Label';
import { HStack, VStack } from './Stack';

interface Props extends TextInputProps {
  label: string;
  entry: TextEntry;
  error?: string | null;
  /** Shown in place of the label, which then serves as the placeholder. */
  icon?: IconName;
}

export function TextField({ label, entry, error, icon, style, ...inputProps }: Props): ReactNode {
  const styles = useStyles();
  const palette = usePalette();
  const [isFocused, setIsFocused] = useState(false);
  useScreenReaderAnnouncement(error);
  return (
    <VStack gap="xs">
      {!icon && (
        <Label aria-hidden variant="caption" color="mutedText">
          {label}
        </Label>
      )}
      <HStack
        gap="sm"
        style={[styles.frame, isFocused && styles.focused, Boolean(error) && styles.invalid]}
      >
        {icon && <Icon name={icon} color={palette.mutedText} />}
        <TextInput
          aria-label={label}
          placeholder={icon ? label : undefined}
          placeholderTextColor={palette.mutedText}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          {...inputProps}
          {...entry.inputProps}
          style={[BARE_INPUT_STYLE, styles.input, inputProps.multiline && styles.multiline, style]}
        />
      </HStack>
      {error ? (
        <Label role="alert" variant="small" color="error">
          {error}
        </Label>
      ) : null}
    </VStack>
  );
}

const useStyles = createStyleHook((palette) => ({
  frame: {
    paddingHorizontal: SPACING.md,
    borderRadius: RADIUS.base,
    borderWidth: 1,
    borderColor: palette.outline,
    backgroundColor: palette.card,
  },
  focused: { borderColor: palette.primary, boxShadow: `0 0 0 1px ${palette.primary}` },
  invalid: { borderColor: palette.error, boxShadow: `0 0 0 1px ${palette.error}` },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 48,
    maxHeight: 160,
    paddingVertical: SPACING.md,
    fontSize: 16,
    color: palette.text,
  },
  multiline: { lineHeight: 24 },
}));
