import type { Exercise } from '@/types/pack';

export interface AnswerInputProps {
  exercise: Exercise;
  /** The exercise's options or tiles, shuffled. */
  options: string[];
  isLocked: boolean;
  onChange: (answer: string) => void;
}
