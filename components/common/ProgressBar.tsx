import { useIsFocused } from 'expo-router';
import { useEffect, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

import { MOTION_DURATION_MS, RADIUS, type ColorName } from '@/constants/theme';
import { usePalette } from '@/hooks/use-palette';

interface Props {
  label: string;
  /** From 0 to 1. */
  fraction: number;
  color?: ColorName;
  trackColor?: ColorName;
}

export function ProgressBar({
  label,
  fraction,
  color = 'primary',
  trackColor = 'border',
}: Props): ReactNode {
  const palette = usePalette();
  const isFocused = useIsFocused();
  const shownFraction = useSharedValue(fraction);
  // Progress made on another screen animates in when the learner comes back.
  useEffect(() => {
    if (isFocused) shownFraction.set(withTiming(fraction, { duration: MOTION_DURATION_MS }));
  }, [shownFraction, fraction, isFocused]);
  const fillStyle = useAnimatedStyle(() => ({ width: `${shownFraction.get() * 100}%` }));
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(fraction * 100)}
      style={[styles.bar, { backgroundColor: palette[trackColor] }]}
    >
      <Animated.View style={[styles.bar, { backgroundColor: palette[color] }, fillStyle]} />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { height: 8, borderRadius: RADIUS.pill, overflow: 'hidden' },
});
