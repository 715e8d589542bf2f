import { DarkTheme, DefaultTheme, ThemeProvider } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { useEffect, type ComponentProps, type ReactNode } from 'react';
import { Appearance, Platform, useColorScheme } from 'react-native';
import { PaperProvider } from 'react-native-paper';

import { Icon } from '@/components/common/Icon';
import { DARK_PALETTE, LIGHT_PALETTE } from '@/constants/theme';
import { PaletteContext } from '@/hooks/use-palette';
import { useAppearance } from '@/hooks/use-preference';
import type { IconName } from '@/types/icon';

import { createPaperTheme } from './paper-theme';

const LIGHT = {
  palette: LIGHT_PALETTE,
  paper: createPaperTheme(LIGHT_PALETTE),
  navigation: DefaultTheme,
};
const DARK = {
  palette: DARK_PALETTE,
  paper: createPaperTheme(DARK_PALETTE),
  navigation: DarkTheme,
};

const PAPER_SETTINGS: ComponentProps<typeof PaperProvider>['settings'] = {
  icon: ({ name, color, size }) => <Icon name={name as IconName} color={color} size={size} />,
};

export function PaletteProvider({ children }: { children: ReactNode }): ReactNode {
  const appearance = useAppearance();
  const systemScheme = useColorScheme();
  const isDark = (appearance === 'system' ? systemScheme : appearance) === 'dark';
  const theme = isDark ? DARK : LIGHT;

  // The keyboard, share sheet and in-app browser follow the native colour scheme.
  useEffect(() => {
    if (Platform.OS !== 'web')
      Appearance.setColorScheme(appearance === 'system' ? 'unspecified' : appearance);
  }, [appearance]);

  return (
    <PaletteContext value={theme.palette}>
      <PaperProvider theme={theme.paper} settings={PAPER_SETTINGS}>
        <StatusBar style={isDark ? 'light' : 'dark'} />
        <ThemeProvider value={theme.navigation}>{children}</ThemeProvider>
      </PaperProvider>
    </PaletteContext>
  );
}
