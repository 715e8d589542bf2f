import type { ReactNode } from 'react';

import { CourseGate } from '@/components/providers/CourseGate';
import { WordScreen } from '@/components/word/WordScreen';

export default function WordRoute(): ReactNode {
  return (
    <CourseGate title="Word of the Day">
      <WordScreen />
    </CourseGate>
  );
}
