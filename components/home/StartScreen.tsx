import type { ReactNode } from 'react';

import { WelcomeScreen } from '@/components/languages/WelcomeScreen';
import { CourseGate } from '@/components/providers/CourseGate';
import { usePreference } from '@/hooks/use-preference';

import { HomeScreen } from './HomeScreen';

export function StartScreen(): ReactNode {
  const [activeCode] = usePreference('activeLanguageCode');
  if (activeCode === null) return <WelcomeScreen />;
  return (
    <CourseGate title="Verbena" allowsPreview>
      <HomeScreen />
    </CourseGate>
  );
}
