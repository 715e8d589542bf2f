import type { ReactNode } from 'react';

import { CourseMapScreen } from '@/components/lesson/CourseMapScreen';
import { CourseGate } from '@/components/providers/CourseGate';

export default function CourseRoute(): ReactNode {
  return (
    <CourseGate title="Course map" allowsPreview>
      <CourseMapScreen />
    </CourseGate>
  );
}
