import type { ReactNode } from 'react';

import { CourseGate } from '@/components/providers/CourseGate';
import { ReviewScreen } from '@/components/review/ReviewScreen';

export default function ReviewRoute(): ReactNode {
  return (
    <CourseGate title="Review">
      <ReviewScreen />
    </CourseGate>
  );
}
