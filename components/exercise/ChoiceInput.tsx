import { useState, type ReactNode } from 'react';

import { Icon } from '@/components/common/Icon';
import { ReadingLine } from '@/components/common/ReadingLine';
import { VStack } from '@/components/common/Stack';
import { TargetText } from '@/components/common/TargetText';
import { Touchable } from '@/components/common/Touchable';
import { RADIUS, SPACING } from '@/constants/theme';
import { useLanguage } from '@/hooks/use-course';
import { createStyleHook, usePalette } from '@/hooks/use-palette';

import type { AnswerInputProps } from './answer-input';

/** One letter of a non-Latin script, whose strokes and dots are what the exercise asks about. */
const SINGLE_SIGN = /^[^\u0000-\u024f]\p{M}*$/u;

export function ChoiceInput({
  exercise,
  options,
  isLocked,
  onChange,
}: AnswerInputProps): ReactNode {
  const styles = useStyles();
  const palette = usePalette();
  const { isRightToLeft } = useLanguage();
  const textSize = options.every((option) => SINGLE_SIGN.test(option)) ? 30 : 19;
  const [selectedOption, setSelectedOption] = useState<string>();
  return (
    <VStack role="radiogroup" aria-label="Options" gap="sm">
      {options.map((option) => {
        const isSelected = option === selectedOption;
        return (
          <Touchable
            key={option}
            role="radio"
            aria-label={option}
            aria-checked={isSelected}
            disabled={isLocked}
            onPress={() => {
              setSelectedOption(option);
              onChange(option);
            }}
            style={[
              styles.option,
              isRightToLeft && styles.rightToLeft,
              isSelected && styles.selected,
            ]}
          >
            <Icon
              name={isSelected ? 'radiobox-marked' : 'radiobox-blank'}
              size={22}
              color={isSelected ? palette.primary : palette.outline}
            />
            <VStack fills>
              <TargetText text={option} size={textSize} />
              <ReadingLine text={option} reading={exercise.optionReadings?.[option]} />
            </VStack>
          </Touchable>
        );
      })}
    </VStack>
  );
}

const useStyles = createStyleHook((palette) => ({
  option: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    minHeight: 56,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.card,
    borderWidth: 1.5,
    borderColor: palette.border,
    backgroundColor: palette.card,
  },
  rightToLeft: { flexDirection: 'row-reverse' },
  selected: { borderColor: palette.primary, backgroundColor: palette.primarySoft },
}));
