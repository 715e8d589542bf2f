import type { ReactNode } from 'react';

import { SpecialLetters } from '@/components/common/SpecialLetters';
import { VStack } from '@/components/common/Stack';
import { TextField } from '@/components/common/TextField';
import { useLanguage } from '@/hooks/use-course';
import { useTextEntry } from '@/hooks/use-text-entry';
import { useTargetTextStyle } from '@/hooks/use-typeface';
import { getSubmitOnEnterProps } from '@/utils/text-input';

import type { AnswerInputProps } from './answer-input';

interface Props extends Pick<AnswerInputProps, 'isLocked' | 'onChange'> {
  error: string | null;
  onSubmit: () => void;
}

export function TypedInput({ isLocked, error, onChange, onSubmit }: Props): ReactNode {
  const { englishName } = useLanguage();
  const entry = useTextEntry('', onChange);
  const textStyle = useTargetTextStyle(19);
  return (
    <VStack gap="sm">
      <TextField
        label={`Your answer in ${englishName}`}
        entry={entry}
        error={error}
        readOnly={isLocked}
        autoFocus
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        spellCheck={false}
        returnKeyType="done"
        style={textStyle}
        {...getSubmitOnEnterProps(onSubmit)}
      />
      {!isLocked && <SpecialLetters onInsert={entry.insertText} />}
    </VStack>
  );
}
