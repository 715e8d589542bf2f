import type { ReactNode } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SPACING } from '@/constants/theme';
import { useApp } from '@/hooks/use-app';
import { useFailedSaves } from '@/hooks/use-failed-saves';

import { Notice } from './Notice';
import { VStack } from './Stack';

/** Tells the learner about a failed write or unreadable data. */
export function StorageNotices(): ReactNode {
  const { failedSaveCount, retrySaves } = useFailedSaves();
  const hasQuarantinedData = useApp((state) => state.hasQuarantinedData);
  const dismissQuarantineNotice = useApp((state) => state.dismissQuarantineNotice);
  const insets = useSafeAreaInsets();
  if (failedSaveCount === 0 && !hasQuarantinedData) return null;
  return (
    <VStack
      gap="sm"
      style={{
        paddingHorizontal: SPACING.lg,
        paddingTop: SPACING.sm,
        paddingBottom: SPACING.sm + insets.bottom,
      }}
    >
      {failedSaveCount > 0 && (
        <Notice
          tone="warning"
          title="Couldn’t save"
          message="Your device may be out of space. Verbena keeps trying while it stays open."
          action={{ label: 'Retry saving', onPress: retrySaves }}
        />
      )}
      {hasQuarantinedData && (
        <Notice
          tone="warning"
          title="Some saved data couldn’t be read"
          message="It has been set aside, not deleted. Everything else is as you left it."
          action={{ label: 'Dismiss', onPress: dismissQuarantineNotice }}
        />
      )}
    </VStack>
  );
}
