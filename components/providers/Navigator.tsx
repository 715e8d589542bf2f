import { Stack } from 'expo-router';
import type { ReactNode } from 'react';

import { CrashBoundary } from '@/components/common/CrashBoundary';
import { useReminderTaps } from '@/hooks/use-reminder';
import { useStopSpeechOnNavigation } from '@/hooks/use-speech';

export function Navigator(): ReactNode {
  useReminderTaps();
  useStopSpeechOnNavigation();
  return (
    <Stack
      screenOptions={{ headerShown: false }}
      screenLayout={({ children }) => <CrashBoundary isInsideNavigator>{children}</CrashBoundary>}
    />
  );
}
