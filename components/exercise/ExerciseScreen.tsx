import { useState, type ReactNode } from 'react';
import { Keyboard, StyleSheet } from 'react-native';

import { IconAction } from '@/components/common/IconAction';
import { PillButton } from '@/components/common/PillButton';
import { ProgressBar } from '@/components/common/ProgressBar';
import { Screen } from '@/components/common/Screen';
import { HStack } from '@/components/common/Stack';
import { GrammarSheet } from '@/components/lesson/GrammarSheet';
import { MAX_ANSWER_LENGTH } from '@/constants/limits';
import { useAsyncAction } from '@/hooks/use-async-action';
import { useLanguage } from '@/hooks/use-course';
import { shuffleOptions } from '@/rules/option-order';
import type { Exercise, Lesson } from '@/types/pack';
import type { Verdict } from '@/types/progress';
import { describeExcessLength } from '@/utils/format';
import { playHaptic } from '@/utils/haptics';
import { cleanInput } from '@/utils/text';

import { ChoiceInput } from './ChoiceInput';
import { ExercisePrompt } from './ExercisePrompt';
import { TileInput } from './TileInput';
import { TypedInput } from './TypedInput';
import { VerdictPanel } from './VerdictPanel';

interface Props {
  title: string;
  subtitle: string;
  progressFraction: number;
  exercise: Exercise;
  /** The lesson whose grammar note can be opened. */
  lesson: Lesson | undefined;
  /** Grades and saves. Resolves to null when the exercise is no longer the one to answer. */
  onAnswer: (answer: string) => Promise<Verdict | null>;
  onContinue: (verdict: Verdict | null) => void;
}

/** One exercise from prompt to verdict. Give it a new `key` for each exercise asked. */
export function ExerciseScreen({
  title,
  subtitle,
  progressFraction,
  exercise,
  lesson,
  onAnswer,
  onContinue,
}: Props): ReactNode {
  const { code } = useLanguage();
  const [options] = useState(() => shuffleOptions(exercise, code, String(Math.random())));
  const [usesTiles, setUsesTiles] = useState(
    exercise.type === 'order' || exercise.tiles !== undefined,
  );
  const [typedAnswer, setTypedAnswer] = useState('');
  const [outcome, setOutcome] = useState<{ answer: string; verdict: Verdict } | null>(null);
  const [isNoteOpen, setIsNoteOpen] = useState(false);
  const answer = cleanInput(typedAnswer);
  const lengthError = describeExcessLength(answer, MAX_ANSWER_LENGTH);
  const canCheck = answer !== '' && lengthError === null;

  const [submitAnswer] = useAsyncAction(async (submittedAnswer: string) => {
    const verdict = await onAnswer(submittedAnswer);
    if (!verdict) return onContinue(null);
    if (Keyboard.isVisible()) Keyboard.dismiss();
    playHaptic(verdict.isCorrect ? 'success' : 'warning');
    setOutcome({ answer: submittedAnswer, verdict });
  });

  function advance(): void {
    if (outcome) onContinue(outcome.verdict);
    else if (canCheck) submitAnswer(answer);
  }

  function toggleTiles(): void {
    setUsesTiles(!usesTiles);
    setTypedAnswer('');
  }

  const inputProps = { exercise, options, isLocked: outcome !== null, onChange: setTypedAnswer };
  const footer = (
    <>
      {outcome && <VerdictPanel exercise={exercise} {...outcome} />}
      <PillButton
        label={outcome ? 'Continue' : 'Check'}
        isDisabled={!outcome && !canCheck}
        onPress={advance}
      />
    </>
  );
  return (
    <Screen
      title={title}
      subtitle={subtitle}
      actions={
        lesson && (
          <IconAction
            icon="book-open-variant"
            label="Grammar note"
            color="primary"
            onPress={() => setIsNoteOpen(true)}
          />
        )
      }
      footer={footer}
    >
      <ProgressBar label="Progress" fraction={progressFraction} />
      <ExercisePrompt exercise={exercise} />
      {exercise.type === 'choice' && <ChoiceInput {...inputProps} />}
      {usesTiles && <TileInput {...inputProps} />}
      {exercise.type !== 'choice' && !usesTiles && (
        <TypedInput {...inputProps} error={lengthError} onSubmit={advance} />
      )}
      {exercise.type !== 'choice' && !outcome && (
        <HStack gap="sm" wraps style={styles.aids}>
          {exercise.tiles && (
            <IconAction
              icon={usesTiles ? 'keyboard-outline' : 'view-grid-outline'}
              label={usesTiles ? 'Type instead' : 'Use tiles'}
              showsLabel
              onPress={toggleTiles}
            />
          )}
          <IconAction
            icon="eye-outline"
            label="Show the answer"
            showsLabel
            onPress={() => submitAnswer('')}
          />
        </HStack>
      )}
      {isNoteOpen && lesson && (
        <GrammarSheet lesson={lesson} onClose={() => setIsNoteOpen(false)} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ aids: { justifyContent: 'center' } });
