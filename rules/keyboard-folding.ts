// Compatibility characters are folded by table because NFKC has crashed Hermes on Android.

const HALF_WIDTH_KANA_START = 0xff61;
const FULL_WIDTH_KANA =
  '。「」、・ヲァィゥェォャュョッーアイウエオカキクケコサシスセソタチツテトナニヌネノハヒフヘホマミムメモヤユヨラリルレロワン\u3099\u309a';
const FULL_WIDTH_ASCII_OFFSET = 0xfee0;

const ARABIC_PRESENTATION_START = 0xfe80;
/** The letters behind U+FE80 to U+FEFC, one entry per positional form. */
const ARABIC_PRESENTATION_LETTERS = [
  ...'ءآآأأؤؤإإئئئئااببببةةتتتتثثثثججججححححخخخخددذذررززسسسسششششصصصصضضضضططططظظظظععععغغغغففففققققككككللللممممننننههههووىىيييي',
  ...['لآ', 'لأ', 'لإ', 'لا'].flatMap((ligature) => [ligature, ligature]),
];

const LIGATURES: Record<string, string> = {
  ﬀ: 'ff',
  ﬁ: 'fi',
  ﬂ: 'fl',
  ﬃ: 'ffi',
  ﬄ: 'ffl',
  ﷲ: 'الله',
};

/** Format characters, variation selectors, the grapheme joiner, the Hangul filler and the tatweel. */
const INVISIBLE_CHARACTERS = /\p{Cf}|[\ufe00-\ufe0f]|[\u{e0100}-\u{e01ef}]|\u034f|\u3164|\u0640/gu;

/** Removes the differences that come from a keyboard or a paste rather than from the writer. */
export function foldKeyboardVariants(text: string): string {
  return text
    .replace(INVISIBLE_CHARACTERS, '')
    .replace(/[\uff01-\uff5e]/g, (character) =>
      String.fromCharCode(character.charCodeAt(0) - FULL_WIDTH_ASCII_OFFSET),
    )
    .replace(/[\uff61-\uff9f]/g, (character) =>
      FULL_WIDTH_KANA.charAt(character.charCodeAt(0) - HALF_WIDTH_KANA_START),
    )
    .replace(
      /[\ufe80-\ufefc]/g,
      (character) =>
        ARABIC_PRESENTATION_LETTERS[character.charCodeAt(0) - ARABIC_PRESENTATION_START] ??
        character,
    )
    .replace(/[\ufb00-\ufb04\ufdf2]/g, (character) => LIGATURES[character] ?? character)
    .normalize('NFC')
    .replace(/[‘’‚‛ʼ′`´\u0384\u1fbd\u1fbf]/g, "'")
    .replace(/[“”„‟]|«\s*|\s*»/g, '"')
    .replace(/[\u2010-\u2015\u2212]/g, '-')
    .replace(/[…‥⋯]/g, '...')
    .replace(/\s+/g, ' ')
    .trim();
}
