import type { ReactNode } from 'react';

import { CourseGate } from '@/components/providers/CourseGate';
import { PastWordsScreen } from '@/components/word/PastWordsScreen';

export default function PastWordsRoute(): ReactNode {
  return (
    <CourseGate title="Past words">
      <PastWordsScreen />
    </CourseGate>
  );
}
