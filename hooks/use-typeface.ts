import { NotoSansArabic_400Regular } from '@expo-google-fonts/noto-sans-arabic/400Regular';
import { NotoSansJP_400Regular } from '@expo-google-fonts/noto-sans-jp/400Regular';
import { useFonts } from 'expo-font';
import { createContext, use } from 'react';
import type { TextStyle } from 'react-native';

import type { Language } from '@/types/language';

import { useLanguage } from './use-course';

const TYPEFACE_ASSETS = { japanese: NotoSansJP_400Regular, arabic: NotoSansArabic_400Regular };
/** Arabic letters are small for their point size, and their vowel marks need room. */
const ARABIC_SCALE = 1.12;

export const FontFamilyContext = createContext<string | undefined>(undefined);

/** Loads the language's typeface once per mount. Until then, text uses the system font. */
export function useLoadedFontFamily({ typeface }: Language): string | undefined {
  const [isLoaded] = useFonts(typeface ? { [typeface]: TYPEFACE_ASSETS[typeface] } : {});
  return isLoaded ? typeface : undefined;
}

/** The typeface, direction and metrics of target-language text. */
export function useTargetTextStyle(size: number, isBold = false): TextStyle {
  const { isRightToLeft, readingAid, typeface } = useLanguage();
  const fontSize = typeface === 'arabic' ? Math.round(size * ARABIC_SCALE) : size;
  return {
    fontFamily: use(FontFamilyContext),
    fontSize,
    lineHeight: Math.round(fontSize * (readingAid ? 1.55 : 1.35)),
    // Android swaps a bundled face for the system font when asked for a weight that it lacks.
    fontWeight: isBold && !typeface ? '600' : 'normal',
    letterSpacing: 0,
    textAlign: isRightToLeft ? 'right' : 'left',
    writingDirection: isRightToLeft ? 'rtl' : 'ltr',
  };
}
