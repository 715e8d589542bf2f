import type { ReactNode } from 'react';

import { Sheet } from '@/components/common/Sheet';
import type { Lesson } from '@/types/pack';

import { GrammarNote } from './GrammarNote';

export function GrammarSheet({
  lesson,
  onClose,
}: {
  lesson: Lesson;
  onClose: () => void;
}): ReactNode {
  return (
    <Sheet title={lesson.title} onClose={onClose} hasOwnScrolling>
      <GrammarNote lesson={lesson} />
    </Sheet>
  );
}
