import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Snackbar } from 'react-native-paper';

import { MIN_TARGET_SIZE, RADIUS, SPACING } from '@/constants/theme';
import { useScreenReaderAnnouncement } from '@/hooks/use-screen-reader';
import { ToastContext, type Toast } from '@/hooks/use-toast';

const DURATION_MS = 2500;
const DURATION_WITH_ACTION_MS = 8000;

export function ToastProvider({ children }: { children: ReactNode }): ReactNode {
  const [toast, setToast] = useState<(Toast & { sequenceNumber: number }) | null>(null);
  const showToast = (next: Toast): void =>
    setToast((previous) => ({ ...next, sequenceNumber: (previous?.sequenceNumber ?? 0) + 1 }));
  useScreenReaderAnnouncement(toast?.message);
  return (
    <ToastContext value={showToast}>
      {children}
      {toast && (
        <Snackbar
          // A new key restarts the timer for a toast that replaces another.
          key={toast.sequenceNumber}
          visible
          action={toast.action && { ...toast.action, contentStyle: styles.action }}
          duration={toast.action ? DURATION_WITH_ACTION_MS : DURATION_MS}
          onDismiss={() => setToast(null)}
          wrapperStyle={styles.aboveFooter}
          style={styles.toast}
        >
          {toast.message}
        </Snackbar>
      )}
    </ToastContext>
  );
}

const styles = StyleSheet.create({
  aboveFooter: { bottom: 112 },
  toast: { marginHorizontal: SPACING.lg, borderRadius: RADIUS.base },
  action: { minHeight: MIN_TARGET_SIZE },
});
