import { useState, type ReactNode } from 'react';

import { ExerciseScreen } from '@/components/exercise/ExerciseScreen';
import { useToday } from '@/hooks/use-activity';
import { useCourse, useCourseActions, useDeck } from '@/hooks/use-course';
import { findCardExercise } from '@/rules/cards';
import { getReviewSession } from '@/rules/grading';
import { findLesson } from '@/rules/pack-lookup';
import type { Verdict } from '@/types/progress';
import { formatCount } from '@/utils/format';

export function ReviewSession({ onFinish }: { onFinish: () => void }): ReactNode {
  const { pack, progress } = useCourse();
  const { answerCard } = useCourseActions();
  const { due } = useDeck();
  const { answeredCount, size } = getReviewSession(progress, due.length, useToday());
  // An answered card leaves the deck at once, and stays on screen until Continue.
  const [card, setCard] = useState(due[0]);
  const [isFinished, setIsFinished] = useState(false);
  const exercise = card && findCardExercise(pack, card);
  if (!card || !exercise) return null;

  const saveAnswer = async (answer: string): Promise<Verdict | null> => {
    const verdict = await answerCard(card.id, answer);
    setIsFinished(verdict?.finishesSession ?? false);
    return verdict;
  };

  return (
    <ExerciseScreen
      key={card.id}
      title="Review"
      subtitle={`${formatCount(due.length, 'card')} due`}
      progressFraction={isFinished ? 1 : answeredCount / Math.max(1, size)}
      exercise={exercise}
      lesson={findLesson(pack, card.source.lessonId)}
      onAnswer={saveAnswer}
      onContinue={() => (isFinished || !due[0] ? onFinish() : setCard(due[0]))}
    />
  );
}
