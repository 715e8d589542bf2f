import type { ReactNode } from 'react';

import { CourseGate } from '@/components/providers/CourseGate';
import { PreferencesScreen } from '@/components/settings/PreferencesScreen';

export default function SettingsRoute(): ReactNode {
  return (
    <CourseGate title="Settings" allowsPreview>
      <PreferencesScreen />
    </CourseGate>
  );
}
