import { hide as hideSplashScreen } from 'expo-splash-screen';
import { Component, type ReactNode } from 'react';

import { logFailure } from '@/utils/logger';

import { AppCrashScreen } from './AppCrashScreen';
import { MessageScreen } from './MessageScreen';

interface Props {
  children: ReactNode;
  /** Inside the navigator the fallback has a header, so the learner can go back. */
  isInsideNavigator?: boolean;
}

export class CrashBoundary extends Component<Props, { hasCrashed: boolean }> {
  override state = { hasCrashed: false };

  static getDerivedStateFromError(): { hasCrashed: boolean } {
    return { hasCrashed: true };
  }

  override componentDidCatch(error: unknown): void {
    logFailure('Rendering', error);
    // A crash during start-up would otherwise stay hidden behind the splash screen.
    hideSplashScreen();
  }

  override render(): ReactNode {
    if (!this.state.hasCrashed) return this.props.children;
    const content = {
      title: 'Something went wrong',
      message: 'Your saved progress is safe.',
      action: { label: 'Try again', onPress: () => this.setState({ hasCrashed: false }) },
    };
    if (!this.props.isInsideNavigator) return <AppCrashScreen {...content} />;
    return <MessageScreen screenTitle="Verbena" icon="flower-outline" {...content} />;
  }
}
