import { LinearGradient } from 'expo-linear-gradient';
import { useIsFocused } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { RADIUS, SPACING } from '@/constants/theme';
import { createStyleHook, usePalette } from '@/hooks/use-palette';

/** A top-level screen that opens with the purple gradient header. */
export function HeroScreen({
  hero,
  children,
}: {
  hero: ReactNode;
  children: ReactNode;
}): ReactNode {
  const styles = useStyles();
  const { headerGradient } = usePalette();
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  return (
    <View style={styles.screen}>
      {isFocused && <StatusBar style="light" />}
      <View style={{ height: insets.top, backgroundColor: headerGradient[0] }} />
      <ScrollView bounces={false} contentContainerStyle={{ paddingBottom: insets.bottom }}>
        <LinearGradient colors={headerGradient} style={styles.hero}>
          {hero}
        </LinearGradient>
        <View style={styles.content}>{children}</View>
      </ScrollView>
    </View>
  );
}

const useStyles = createStyleHook((palette) => ({
  screen: { flex: 1, backgroundColor: palette.background },
  hero: {
    padding: SPACING.lg,
    borderBottomLeftRadius: RADIUS.sheet,
    borderBottomRightRadius: RADIUS.sheet,
  },
  content: { gap: SPACING.md, padding: SPACING.lg },
}));
