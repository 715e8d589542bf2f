import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { ScenarioScreen } from '@/components/practice/ScenarioScreen';
import { CourseGate } from '@/components/providers/CourseGate';
import { getLanguageCodeOfId } from '@/rules/pack-lookup';

export default function ScenarioRoute(): ReactNode {
  const { id, level } = useLocalSearchParams<{ id: string; level?: string }>();
  return (
    <CourseGate title="Scenario" languageCode={getLanguageCodeOfId(id)}>
      <ScenarioScreen scenarioId={id} chosenLevel={level} />
    </CourseGate>
  );
}
