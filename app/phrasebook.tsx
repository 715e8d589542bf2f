import type { ReactNode } from 'react';

import { PhrasebookScreen } from '@/components/phrasebook/PhrasebookScreen';
import { CourseGate } from '@/components/providers/CourseGate';

export default function PhrasebookRoute(): ReactNode {
  return (
    <CourseGate title="Phrasebook">
      <PhrasebookScreen />
    </CourseGate>
  );
}
