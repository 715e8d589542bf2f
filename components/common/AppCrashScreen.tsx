import type { ReactNode } from 'react';
import { StyleSheet, useColorScheme } from 'react-native';

import { DARK_PALETTE, LIGHT_PALETTE, RADIUS, SPACING } from '@/constants/theme';
import { PaletteContext } from '@/hooks/use-palette';

import { Label } from './Label';
import type { ButtonAction } from './PillButton';
import { VStack } from './Stack';
import { Touchable } from './Touchable';

interface Props {
  title: string;
  message: string;
  action: ButtonAction;
}

/** The last fallback. It uses no provider, icon or Paper component, since those may be what failed. */
export function AppCrashScreen({ title, message, action }: Props): ReactNode {
  const palette = useColorScheme() === 'dark' ? DARK_PALETTE : LIGHT_PALETTE;
  return (
    <PaletteContext value={palette}>
      <VStack
        role="main"
        fills
        gap="sm"
        style={[styles.screen, { backgroundColor: palette.background }]}
      >
        <Label role="heading" variant="title" isCentered>
          {title}
        </Label>
        <Label color="mutedText" isCentered>
          {message}
        </Label>
        <Touchable
          onPress={() => action.onPress()}
          style={[styles.button, { backgroundColor: palette.primary }]}
        >
          <Label variant="strong" color="onPrimary">
            {action.label}
          </Label>
        </Touchable>
      </VStack>
    </PaletteContext>
  );
}

const styles = StyleSheet.create({
  screen: { alignItems: 'center', justifyContent: 'center', padding: SPACING.xl },
  button: {
    marginTop: SPACING.sm,
    paddingHorizontal: SPACING.xl,
    paddingVertical: SPACING.md,
    borderRadius: RADIUS.pill,
  },
});
