import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { usePalette } from '@/hooks/use-palette';
import { goHome } from '@/utils/navigation';

import { EmptyState, type EmptyStateProps } from './EmptyState';
import { Screen } from './Screen';

/** A screen that explains why it has no content. */
export function MessageScreen({
  screenTitle,
  ...message
}: EmptyStateProps & { screenTitle: string }): ReactNode {
  return (
    <Screen title={screenTitle}>
      <EmptyState {...message} />
    </Screen>
  );
}

export function NotFoundScreen({ subject }: { subject: string }): ReactNode {
  return (
    <MessageScreen
      screenTitle="Not found"
      icon="map-marker-question-outline"
      title={`This ${subject} doesn’t exist`}
      message="The link may be mistyped or out of date."
      action={{ label: 'Go to Home', onPress: goHome }}
    />
  );
}

function LoadFailure({ retry }: { retry: () => void }): ReactNode {
  return (
    <EmptyState
      icon="refresh"
      title="This couldn’t be opened"
      message="Nothing has been lost."
      action={{ label: 'Try again', onPress: retry }}
    />
  );
}

/** A spinner, or the way to try again when `retry` is given. */
export function LoadingScreen({ title, retry }: { title: string; retry?: () => void }): ReactNode {
  const palette = usePalette();
  return (
    <Screen title={title} hasOwnScrolling={!retry}>
      {retry ? (
        <LoadFailure retry={retry} />
      ) : (
        <ActivityIndicator
          aria-label="Loading"
          size="large"
          color={palette.primary}
          style={styles.spinner}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ spinner: { flex: 1 } });
