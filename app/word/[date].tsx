import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { CourseGate } from '@/components/providers/CourseGate';
import { PastWordScreen } from '@/components/word/PastWordScreen';

export default function PastWordRoute(): ReactNode {
  const { date } = useLocalSearchParams<{ date: string }>();
  return (
    <CourseGate title="Word of the Day">
      <PastWordScreen date={date} />
    </CourseGate>
  );
}
