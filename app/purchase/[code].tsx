import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { PurchaseScreen } from '@/components/languages/PurchaseScreen';
import { CourseGate } from '@/components/providers/CourseGate';

export default function PurchaseRoute(): ReactNode {
  const { code } = useLocalSearchParams<{ code: string }>();
  return (
    <CourseGate title="Purchase" languageCode={code} allowsPreview>
      <PurchaseScreen />
    </CourseGate>
  );
}
