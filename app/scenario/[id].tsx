import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { ScenarioScreen } from '@/components/practice/ScenarioScreen';
import { CourseGate } from '@/components/providers/CourseGate';
import { getLanguageCodeOfId } from '@/rules/pack-lookup';
import { FREE_SCENARIO_ID } from '@/types/pack';

export default function ScenarioRoute(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <CourseGate
      title="Scenario"
      languageCode={id === FREE_SCENARIO_ID ? undefined : getLanguageCodeOfId(id)}
    >
      <ScenarioScreen scenarioId={id} />
    </CourseGate>
  );
}
