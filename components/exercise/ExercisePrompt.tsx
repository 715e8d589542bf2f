import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Label } from '@/components/common/Label';
import { ReadingLine } from '@/components/common/ReadingLine';
import { RichText } from '@/components/common/RichText';
import { VStack } from '@/components/common/Stack';
import { TargetText } from '@/components/common/TargetText';
import { useLanguage } from '@/hooks/use-course';
import { formatPrompt } from '@/rules/exercise-display';
import type { Exercise, ExerciseType } from '@/types/pack';

const INSTRUCTIONS: Record<ExerciseType, string> = {
  choice: 'Choose the right answer',
  gap: 'Fill the gap',
  order: 'Put the tiles in order',
  translate: 'Translate',
};

export function ExercisePrompt({
  exercise: { type, prompt, hint, reading },
}: {
  exercise: Exercise;
}): ReactNode {
  const { isRightToLeft } = useLanguage();
  // Only a card made from a chat correction asks to retype target-language text.
  const instruction =
    type === 'translate' && hint !== undefined ? 'Write it correctly' : INSTRUCTIONS[type];
  return (
    <VStack testID="exercise-prompt" gap="xs">
      <Label role="heading" aria-level={2} variant="caption" color="primary">
        {instruction}
      </Label>
      {hint === undefined ? (
        <RichText style={styles.englishPrompt}>{prompt}</RichText>
      ) : (
        <>
          <TargetText text={formatPrompt(prompt)} size={23} isBold />
          <ReadingLine text={prompt} reading={reading} />
          <RichText color="mutedText" isRightAligned={isRightToLeft}>
            {hint}
          </RichText>
        </>
      )}
    </VStack>
  );
}

const styles = StyleSheet.create({
  englishPrompt: { fontSize: 21, lineHeight: 30 },
});
