import { useEffect, useLayoutEffect, type ReactNode } from 'react';
import {
  Keyboard,
  KeyboardAvoidingView,
  Modal,
  Pressable,
  StyleSheet,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { MOTION_DURATION_MS, SPACING } from '@/constants/theme';
import { usePalette } from '@/hooks/use-palette';

const SLIDE_DISTANCE = 60;

interface Props {
  label: string;
  placement: 'center' | 'bottom';
  /** Another overlay is above this one, so screen readers must skip it. */
  isCovered?: boolean;
  onClose: () => void;
  style: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** The scrim and entrance behind dialogs and sheets. Reanimated skips the motion under "reduce motion". */
export function Overlay({
  label,
  placement,
  isCovered,
  onClose,
  style,
  children,
}: Props): ReactNode {
  const palette = usePalette();
  const insets = useSafeAreaInsets();
  const isCentered = placement === 'center';
  // The overlay's KeyboardAvoidingView would not notice a keyboard that is already open.
  useLayoutEffect(() => {
    if (Keyboard.isVisible()) Keyboard.dismiss();
  }, []);

  const entrance = useSharedValue(0);
  useEffect(() => {
    entrance.set(
      withSpring(1, { duration: MOTION_DURATION_MS, dampingRatio: isCentered ? 0.7 : 1 }),
    );
  }, [entrance, isCentered]);
  const entranceStyle = useAnimatedStyle(() => ({
    transform: [
      isCentered
        ? { scale: 0.9 + 0.1 * entrance.get() }
        : { translateY: (1 - entrance.get()) * SLIDE_DISTANCE },
    ],
  }));

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={label}
      aria-hidden={isCovered}
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView
        behavior="padding"
        style={[
          styles.scrim,
          {
            backgroundColor: palette.scrim,
            justifyContent: isCentered ? 'center' : 'flex-end',
            paddingTop: insets.top + SPACING.xl,
          },
        ]}
      >
        <Pressable aria-hidden tabIndex={-1} onPress={onClose} style={styles.dismissArea} />
        <Animated.View
          style={[styles.panel, { backgroundColor: palette.card }, style, entranceStyle]}
        >
          {children}
        </Animated.View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  scrim: { flex: 1, alignItems: 'center' },
  dismissArea: { position: 'absolute', inset: 0, outlineWidth: 0 },
  panel: { flexShrink: 1, overflow: 'hidden' },
});
