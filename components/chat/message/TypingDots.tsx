import { useEffect, type ReactNode } from 'react';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { HStack } from '@/components/common/Stack';
import { createStyleHook } from '@/hooks/use-palette';

const PULSE_DURATION_MS = 450;
const DOT_DELAYS_MS = [0, 150, 300];

function Dot({ delayMs }: { delayMs: number }): ReactNode {
  const styles = useStyles();
  const opacity = useSharedValue(0.3);
  useEffect(() => {
    opacity.set(
      withDelay(delayMs, withRepeat(withTiming(1, { duration: PULSE_DURATION_MS }), -1, true)),
    );
  }, [opacity, delayMs]);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  return <Animated.View style={[styles.dot, pulseStyle]} />;
}

export function TypingDots({ label }: { label: string }): ReactNode {
  const styles = useStyles();
  return (
    <HStack accessible role="progressbar" aria-label={label} gap="xs" style={styles.dots}>
      {DOT_DELAYS_MS.map((delayMs) => (
        <Dot key={delayMs} delayMs={delayMs} />
      ))}
    </HStack>
  );
}

const useStyles = createStyleHook((palette) => ({
  dots: { height: 23 },
  dot: { width: 8, height: 8, borderRadius: 4, backgroundColor: palette.mutedText },
}));
