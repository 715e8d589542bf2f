import type { Language, LanguageCode } from '@/types/language';

const COURSE_PRICE_CENTS = 999;

export const LANGUAGES: readonly Language[] = [
  {
    code: 'es',
    englishName: 'Spanish',
    nativeName: 'Español',
    emblem: 'Ñ',
    priceCents: null,
    voiceTags: ['es-MX', 'es-US', 'es-419', 'es'],
    specialLetters: 'áéíóúñü¿¡',
  },
  {
    code: 'fr',
    englishName: 'French',
    nativeName: 'Français',
    emblem: 'É',
    priceCents: null,
    voiceTags: ['fr-FR', 'fr'],
    specialLetters: 'éèêàçùâîôûëïœ',
  },
  {
    code: 'ja',
    englishName: 'Japanese',
    nativeName: '日本語',
    emblem: 'あ',
    priceCents: COURSE_PRICE_CENTS,
    readingAid: 'kana, with a space between words',
    typeface: 'japanese',
    voiceTags: ['ja-JP', 'ja'],
    specialLetters: '',
  },
  {
    code: 'de',
    englishName: 'German',
    nativeName: 'Deutsch',
    emblem: 'ß',
    priceCents: COURSE_PRICE_CENTS,
    voiceTags: ['de-DE', 'de'],
    specialLetters: 'äöüß',
  },
  {
    code: 'it',
    englishName: 'Italian',
    nativeName: 'Italiano',
    emblem: 'È',
    priceCents: COURSE_PRICE_CENTS,
    voiceTags: ['it-IT', 'it'],
    specialLetters: 'àèéìòù',
  },
  {
    code: 'zh',
    englishName: 'Mandarin',
    nativeName: '中文',
    emblem: '文',
    priceCents: COURSE_PRICE_CENTS,
    readingAid: 'Hanyu Pinyin with tone marks',
    voiceTags: ['zh-CN', 'cmn', 'zh-TW', 'zh'],
    excludedVoiceTags: ['zh-HK', 'zh-MO', 'zh-yue'],
    specialLetters: '',
  },
  {
    code: 'ko',
    englishName: 'Korean',
    nativeName: '한국어',
    emblem: '한',
    priceCents: COURSE_PRICE_CENTS,
    readingAid: 'Revised Romanization',
    voiceTags: ['ko-KR', 'ko'],
    specialLetters: '',
  },
  {
    code: 'pt',
    englishName: 'Portuguese',
    nativeName: 'Português',
    emblem: 'Ã',
    priceCents: COURSE_PRICE_CENTS,
    voiceTags: ['pt-BR', 'pt'],
    specialLetters: 'ãáéêçíóõôúâà',
  },
  {
    code: 'ar',
    englishName: 'Arabic',
    nativeName: 'العربية',
    emblem: 'ع',
    priceCents: COURSE_PRICE_CENTS,
    readingAid: 'ALA-LC romanisation adapted to pronunciation',
    isRightToLeft: true,
    typeface: 'arabic',
    voiceTags: ['ar-SA', 'ar-001', 'ar'],
    specialLetters: '',
  },
  {
    code: 'hi',
    englishName: 'Hindi',
    nativeName: 'हिन्दी',
    emblem: 'अ',
    priceCents: COURSE_PRICE_CENTS,
    readingAid: 'ISO 15919 romanisation without the silent a',
    voiceTags: ['hi-IN', 'hi'],
    specialLetters: '',
  },
  {
    code: 'tr',
    englishName: 'Turkish',
    nativeName: 'Türkçe',
    emblem: 'Ğ',
    priceCents: COURSE_PRICE_CENTS,
    voiceTags: ['tr-TR', 'tr'],
    specialLetters: 'ıçğşöüİâ',
  },
  {
    code: 'el',
    englishName: 'Greek',
    nativeName: 'Ελληνικά',
    emblem: 'Ω',
    priceCents: COURSE_PRICE_CENTS,
    readingAid: 'ELOT 743 romanisation with stress marks',
    voiceTags: ['el-GR', 'el'],
    specialLetters: '',
  },
];

export function findLanguage(code: string): Language | undefined {
  return LANGUAGES.find((language) => language.code === code);
}

export function getLanguage(code: LanguageCode): Language {
  const language = findLanguage(code);
  if (!language) throw new Error(`Language code "${code}" is not in the catalogue`);
  return language;
}
