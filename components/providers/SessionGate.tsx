import { hide as hideSplashScreen } from 'expo-splash-screen';
import { useEffect, type ReactNode } from 'react';

import { EmptyState, type EmptyStateProps } from '@/components/common/EmptyState';
import { StorageNotices } from '@/components/common/StorageNotices';
import { SessionContext, useApp, type StartupProblem } from '@/hooks/use-app';

const PROBLEMS: Record<StartupProblem, EmptyStateProps & { retryLabel?: string }> = {
  unreadable: {
    icon: 'database-alert-outline',
    title: 'Your progress couldn’t be opened',
    message: 'Nothing has been erased. Check that your device has free space, then try again.',
    retryLabel: 'Try again',
  },
  'newer-format': {
    icon: 'update',
    title: 'Please update Verbena',
    message:
      'Your progress was saved by a newer version. It is untouched, and will open once you update Verbena in your app store.',
  },
  'other-tab': {
    icon: 'tab',
    title: 'Verbena is open in another tab',
    message: 'It runs in one tab at a time, so that your progress is never overwritten.',
    retryLabel: 'Use it here',
  },
};

/** Holds the splash screen until the stored data is open, then renders the app or says why it cannot. */
export function SessionGate({ children }: { children: ReactNode }): ReactNode {
  const session = useApp((state) => state.session);
  const problem = useApp((state) => state.startupProblem);
  const openApp = useApp((state) => state.openApp);
  const isSettled = session !== null || problem !== null;

  useEffect(() => {
    if (isSettled) hideSplashScreen();
  }, [isSettled]);

  if (problem) {
    const { retryLabel, ...message } = PROBLEMS[problem];
    return (
      <EmptyState
        {...message}
        action={retryLabel ? { label: retryLabel, onPress: () => void openApp() } : undefined}
      />
    );
  }
  if (!session) return null;
  return (
    <SessionContext value={session}>
      {children}
      <StorageNotices />
    </SessionContext>
  );
}
