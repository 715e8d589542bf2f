import { useState, type ReactNode } from 'react';

import { ExerciseScreen } from '@/components/exercise/ExerciseScreen';
import { useCourse, useCourseActions } from '@/hooks/use-course';
import { countSolved, findNextExercise, getAttempt } from '@/rules/lesson-attempt';
import type { Lesson } from '@/types/pack';
import type { LessonResult, Verdict } from '@/types/progress';

interface Props {
  lesson: Lesson;
  onFinish: (result: LessonResult) => void;
}

export function LessonExercises({ lesson, onFinish }: Props): ReactNode {
  const attempt = getAttempt(useCourse().progress, lesson.id);
  const { answerExercise } = useCourseActions();
  // The store moves on as soon as an answer is saved. The screen moves on at Continue.
  const [step, setStep] = useState({ index: 0, exercise: findNextExercise(lesson, attempt) });
  const [isFinished, setIsFinished] = useState(false);
  const { exercise } = step;
  if (!exercise) return null;

  const saveAnswer = async (answer: string): Promise<Verdict | null> => {
    const verdict = await answerExercise(lesson, exercise.id, answer);
    setIsFinished(verdict?.finishesSession ?? false);
    return verdict;
  };

  function showNext(verdict: Verdict | null): void {
    if (verdict?.lessonResult) onFinish(verdict.lessonResult);
    else setStep({ index: step.index + 1, exercise: findNextExercise(lesson, attempt) });
  }

  const totalCount = lesson.exercises.length;
  const solvedCount = isFinished ? totalCount : countSolved(attempt);
  return (
    <ExerciseScreen
      key={step.index}
      title={lesson.title}
      subtitle={`${solvedCount} of ${totalCount} done`}
      progressFraction={solvedCount / totalCount}
      exercise={exercise}
      lesson={lesson}
      onAnswer={saveAnswer}
      onContinue={showNext}
    />
  );
}
