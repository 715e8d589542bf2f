import { capitalizeFirstLetter } from '@/rules/orthography';
import { partsJoinToText } from '@/rules/sentence-parts';
import type { Language, LanguageCode } from '@/types/language';
import { PART_ROLES, type GlossedText, type Sentence, type SentencePart } from '@/types/pack';

const PART_PATTERN = /<([^<>|]+)\|([^<>|]+)\|([^<>|]+)>/g;
const GROUP_PATTERN = /\(([^()]*)\)/;
const MAX_EXPANSION_COUNT = 1024;

export function splitList(value: string | undefined): string[] {
  return (value ?? '')
    .split('|')
    .map((item) => item.trim())
    .filter(Boolean);
}

/** Removes the spaces that an empty group leaves at punctuation. French keeps one before ? ! ; and :. */
function setPunctuationSpacing(text: string, languageCode: LanguageCode): string {
  const space = languageCode === 'fr' ? ' ' : '';
  return text.replace(/ (?=[?!;:])/g, space).replace(/ (?=[.,])|(?<=[¿¡]) /g, '');
}

/** Parses `text = meaning = reading`. */
export function parseGlossedText(value: string, language: Language): GlossedText {
  const [text, meaning, reading, ...rest] = value.split(' = ').map((field) => field.trim());
  if (!text || !meaning || rest.length > 0 || (reading && !language.readingAid)) {
    const expected = language.readingAid ? 'text = meaning = reading' : 'text = meaning';
    throw new Error(`expected "${expected}", found "${value}"`);
  }
  if (language.readingAid && !reading) throw new Error(`the reading is missing in "${value}"`);
  return { text, meaning, reading };
}

function parsePart([, text = '', gloss = '', roleName]: RegExpMatchArray): SentencePart {
  const role = PART_ROLES.find((candidate) => candidate === roleName);
  if (!role) throw new Error(`unknown role "${roleName}" on the part "${text}"`);
  return { text, gloss, role };
}

/** Parses a glossed text whose parts are marked as `<text|gloss|role>`. */
export function parseSentence(value: string, language: Language): Sentence {
  const glossed = parseGlossedText(value, language);
  const parts = [...glossed.text.matchAll(PART_PATTERN)].map(parsePart);
  const text = glossed.text.replace(PART_PATTERN, '$1');
  if (!partsJoinToText(parts, text) || /[<>|]/.test(text)) {
    throw new Error(`the parts do not join to the sentence "${text}"`);
  }
  return { ...glossed, text, parts };
}

function expandGroups(template: string): string[] {
  const group = GROUP_PATTERN.exec(template);
  if (!group) return [template];
  const choices = (group[1] ?? '').split('/');
  if (choices.length === 1) choices.push('');
  const head = template.slice(0, group.index);
  const tails = expandGroups(template.slice(group.index + group[0].length));
  if (choices.length * tails.length > MAX_EXPANSION_COUNT) {
    throw new Error(`an answer has over ${MAX_EXPANSION_COUNT} forms; tighten the prompt`);
  }
  return choices.flatMap((choice) => tails.map((tail) => head + choice + tail));
}

/** Expands `(optional)` and `(either/or)` groups in a `|`-separated list of answers. */
export function expandAnswers(value: string, languageCode: LanguageCode): string[] {
  return splitList(value).flatMap((template) => {
    const startsWithCapital = /^\P{L}*\p{Lu}/u.test(template);
    return expandGroups(template).map((expansion) => {
      if (/[()/]/.test(expansion)) throw new Error(`unbalanced or nested group in "${template}"`);
      const answer = setPunctuationSpacing(expansion.replace(/ +/g, ' ').trim(), languageCode);
      return startsWithCapital ? capitalizeFirstLetter(answer, languageCode) : answer;
    });
  });
}
