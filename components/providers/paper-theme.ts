import { configureFonts, DefaultTheme, type MD3Theme } from 'react-native-paper';

import { DARK_PALETTE, LIGHT_PALETTE, type Palette } from '@/constants/theme';

/**
 * Both themes extend DefaultTheme. Paper's Babel plugin cannot rewrite an import of MD3DarkTheme,
 * which would therefore bundle the whole library.
 */
export function createPaperTheme(palette: Palette): MD3Theme {
  const isDark = palette === DARK_PALETTE;
  const inversePalette = isDark ? LIGHT_PALETTE : DARK_PALETTE;
  const { card } = palette;
  return {
    ...DefaultTheme,
    dark: isDark,
    fonts: configureFonts({ config: { fontFamily: 'System' } }),
    colors: {
      ...DefaultTheme.colors,
      primary: palette.primary,
      onPrimary: palette.onPrimary,
      primaryContainer: palette.primarySoft,
      onPrimaryContainer: palette.onPrimarySoft,
      secondaryContainer: palette.primarySoft,
      onSecondaryContainer: palette.onPrimarySoft,
      background: palette.background,
      onBackground: palette.text,
      surface: card,
      onSurface: palette.text,
      surfaceVariant: palette.panel,
      onSurfaceVariant: palette.mutedText,
      surfaceDisabled: palette.panel,
      onSurfaceDisabled: palette.outline,
      inverseSurface: inversePalette.panel,
      inverseOnSurface: inversePalette.text,
      inversePrimary: inversePalette.primary,
      outline: palette.outline,
      outlineVariant: palette.border,
      error: palette.error,
      backdrop: palette.scrim,
      elevation: {
        level0: 'transparent',
        level1: card,
        level2: card,
        level3: card,
        level4: card,
        level5: card,
      },
    },
  };
}
