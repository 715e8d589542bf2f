import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useDialogOutlet } from '@/components/providers/DialogProvider';
import { MAX_COLUMN_WIDTH, RADIUS, SPACING } from '@/constants/theme';

import { IconAction } from './IconAction';
import { Label } from './Label';
import { Overlay } from './Overlay';
import { HStack } from './Stack';
import { StorageNotices } from './StorageNotices';

export interface SheetProps {
  title: string;
  onClose: () => void;
  /** For content that scrolls by itself and needs a bounded box. The sheet takes the full height. */
  hasOwnScrolling?: boolean;
  /** Pinned below the content and above the keyboard. */
  footer?: ReactNode;
  children: ReactNode;
}

/** A bottom sheet, open while it is mounted. */
export function Sheet({
  title,
  onClose,
  hasOwnScrolling,
  footer,
  children,
}: SheetProps): ReactNode {
  const insets = useSafeAreaInsets();
  const dialog = useDialogOutlet();
  return (
    <Overlay
      label={title}
      placement="bottom"
      isCovered={Boolean(dialog)}
      onClose={onClose}
      style={[styles.sheet, hasOwnScrolling && styles.fill, { paddingBottom: insets.bottom }]}
    >
      <HStack style={styles.header}>
        <Label role="heading" variant="title" style={styles.fill}>
          {title}
        </Label>
        <IconAction icon="close" label="Close" onPress={onClose} />
      </HStack>
      {hasOwnScrolling ? (
        <View style={styles.fill}>{children}</View>
      ) : (
        <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
          {children}
        </ScrollView>
      )}
      {footer && <View style={styles.content}>{footer}</View>}
      {dialog}
      <StorageNotices />
    </Overlay>
  );
}

const styles = StyleSheet.create({
  sheet: {
    width: '100%',
    maxWidth: MAX_COLUMN_WIDTH,
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
  },
  fill: { flex: 1 },
  header: { paddingTop: SPACING.md, paddingLeft: SPACING.lg, paddingRight: SPACING.sm },
  content: { gap: SPACING.lg, padding: SPACING.lg, paddingTop: SPACING.sm },
});
