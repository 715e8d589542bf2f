import type { ReactNode } from 'react';
import { ScrollView, useWindowDimensions } from 'react-native';

import { Icon } from '@/components/common/Icon';
import { Label } from '@/components/common/Label';
import { ReadingLine } from '@/components/common/ReadingLine';
import { RichText } from '@/components/common/RichText';
import { SpeakButton } from '@/components/common/SpeakButton';
import { HStack, VStack } from '@/components/common/Stack';
import { TextDifference } from '@/components/common/TextDifference';
import { RADIUS, SPACING } from '@/constants/theme';
import { useLanguage } from '@/hooks/use-course';
import { createStyleHook, usePalette } from '@/hooks/use-palette';
import { useScreenReaderAnnouncement } from '@/hooks/use-screen-reader';
import { differsOnlyInAccents } from '@/rules/answers';
import { completeSentence, findAnswerReading } from '@/rules/exercise-display';
import { findClosestAnswer } from '@/rules/text-diff';
import type { LanguageCode } from '@/types/language';
import type { Exercise } from '@/types/pack';
import type { Verdict } from '@/types/progress';

const MAX_HEIGHT_FRACTION = 0.42;

interface Props {
  exercise: Exercise;
  /** Empty when the learner asked to see the answer. */
  answer: string;
  verdict: Verdict;
}

function describeMiss(answer: string, { answers }: Exercise, code: LanguageCode): string {
  if (answer === '') return 'You’ll see this again';
  return differsOnlyInAccents(answer, answers, code) ? 'Not quite: check the accents' : 'Not quite';
}

export function VerdictPanel({
  exercise,
  answer,
  verdict: { isCorrect, xpEarned },
}: Props): ReactNode {
  const styles = useStyles();
  const palette = usePalette();
  const { code } = useLanguage();
  const { height } = useWindowDimensions();
  const color = isCorrect ? 'success' : 'error';
  const title = isCorrect ? 'Correct' : describeMiss(answer, exercise, code);
  const expectedAnswer =
    answer === '' ? (exercise.answers[0] ?? '') : findClosestAnswer(answer, exercise.answers, code);
  useScreenReaderAnnouncement(isCorrect ? title : `${title}. The answer is ${expectedAnswer}`);

  return (
    <ScrollView
      role="alert"
      tabIndex={0}
      style={[
        styles.panel,
        isCorrect ? styles.correct : styles.wrong,
        { maxHeight: height * MAX_HEIGHT_FRACTION },
      ]}
      contentContainerStyle={styles.content}
    >
      <HStack gap="sm" style={styles.header}>
        <Icon name={isCorrect ? 'check-circle' : 'close-circle'} size={24} color={palette[color]} />
        <VStack fills>
          <Label variant="title" color={color}>
            {title}
          </Label>
        </VStack>
        {xpEarned > 0 && <Label variant="strong" color={color}>{`+${xpEarned} XP`}</Label>}
        <SpeakButton
          sourceId={exercise.id}
          text={completeSentence(exercise, expectedAnswer)}
          subject="the answer"
        />
      </HStack>
      {!isCorrect && (
        <VStack>
          <TextDifference
            before={answer}
            after={expectedAnswer}
            beforeLabel="Your answer"
            afterLabel="Right answer"
          />
          <ReadingLine
            text={expectedAnswer}
            reading={findAnswerReading(exercise, expectedAnswer, code)}
          />
        </VStack>
      )}
      <RichText>{exercise.explanation}</RichText>
    </ScrollView>
  );
}

const useStyles = createStyleHook((palette) => ({
  panel: { borderRadius: RADIUS.card, borderWidth: 1 },
  correct: { borderColor: palette.success, backgroundColor: palette.successSoft },
  wrong: { borderColor: palette.error, backgroundColor: palette.errorSoft },
  // Cancels the play button's padding.
  header: { marginVertical: -SPACING.sm, marginRight: -SPACING.sm },
  content: { gap: SPACING.sm, padding: SPACING.lg },
}));
