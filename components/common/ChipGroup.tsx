import type { ReactNode } from 'react';

import { RADIUS, SPACING } from '@/constants/theme';
import { createStyleHook, usePalette } from '@/hooks/use-palette';

import { Icon } from './Icon';
import { Label } from './Label';
import { HStack } from './Stack';
import { Touchable } from './Touchable';

interface Props<T> {
  label: string;
  options: readonly { value: T; label: string }[];
  selectedValue: T;
  onSelect: (value: T) => void;
}

/** A row of chips of which one is selected. */
export function ChipGroup<T extends string>({
  label,
  options,
  selectedValue,
  onSelect,
}: Props<T>): ReactNode {
  const styles = useStyles();
  const palette = usePalette();
  return (
    <HStack role="radiogroup" aria-label={label} gap="sm" wraps>
      {options.map((option) => {
        const isSelected = option.value === selectedValue;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onSelect(option.value)}
            style={[styles.chip, isSelected && styles.selected]}
          >
            {isSelected && <Icon name="check" size={16} color={palette.onPrimarySoft} />}
            <Label variant="caption" color={isSelected ? 'onPrimarySoft' : 'mutedText'}>
              {option.label}
            </Label>
          </Touchable>
        );
      })}
    </HStack>
  );
}

const useStyles = createStyleHook((palette) => ({
  chip: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.md,
    borderRadius: RADIUS.base,
    borderWidth: 1,
    borderColor: palette.border,
  },
  selected: { backgroundColor: palette.primarySoft, borderColor: palette.primary },
}));
