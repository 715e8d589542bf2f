import type { Language } from '@/types/language';

export interface Voice {
  id: string;
  /** The tag as the engine reports it: `es-MX`, `es_MX`, `cmn`, `zh-Hant-HK`. */
  languageTag: string;
  needsNetwork: boolean;
  /** Breaks ties within a region. Higher is better. */
  quality: number;
}

/** True when `voiceTag` has the language of `tag` and every other subtag of it. */
function matchesTag(voiceTag: string, tag: string): boolean {
  const [voiceLanguage, ...voiceSubtags] = voiceTag.toLowerCase().split(/[-_]/);
  const [language, ...subtags] = tag.toLowerCase().split('-');
  return voiceLanguage === language && subtags.every((subtag) => voiceSubtags.includes(subtag));
}

/** The best on-device voice for `language`. Never a voice of another language. */
export function chooseVoice(voices: readonly Voice[], language: Language): Voice | undefined {
  const usableVoices = voices.filter(
    (voice) =>
      !voice.needsNetwork &&
      !language.excludedVoiceTags?.some((tag) => matchesTag(voice.languageTag, tag)),
  );
  for (const tag of language.voiceTags) {
    const matches = usableVoices.filter((voice) => matchesTag(voice.languageTag, tag));
    if (matches.length > 0)
      return matches.sort((first, second) => second.quality - first.quality)[0];
  }
  return undefined;
}

const MARKUP = /<\/?[a-z][^<>]*>|\]\([^()\s]*\)|[*_`#~|[\]]/gi;
const EMOJI =
  /\p{Extended_Pictographic}|\p{Emoji_Modifier}|\p{Regional_Indicator}|\u20e3|\ufe0f|(?<![\p{L}\u094d])\u200d/gu;

/** Blanks emoji and markup with spaces, so the engine's word offsets still index `text`. */
export function toSpeakableText(text: string): string {
  const toSpaces = (match: string): string => ' '.repeat(match.length);
  return text.replace(MARKUP, toSpaces).replace(EMOJI, toSpaces);
}
