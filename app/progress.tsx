import type { ReactNode } from 'react';

import { ProgressScreen } from '@/components/progress/ProgressScreen';
import { CourseGate } from '@/components/providers/CourseGate';

export default function ProgressRoute(): ReactNode {
  return (
    <CourseGate title="Progress" allowsPreview>
      <ProgressScreen />
    </CourseGate>
  );
}
