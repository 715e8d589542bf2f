import { foldKeyboardVariants } from '@/rules/keyboard-folding';
import { removeAccents, toLowerCase } from '@/rules/orthography';
import type { Pack } from '@/types/pack';

import type { Lexicon } from './lexicon';

/** Every sentence that the pack presents as correct. */
export function listCorrectSentences(pack: Pack): string[] {
  const sentences = [
    ...pack.lessons.flatMap((lesson) => lesson.examples),
    ...pack.words.map((word) => word.example),
    ...[...pack.scenarios, pack.freeScenario].flatMap(({ phrases, dialogue }) => [
      ...phrases,
      ...dialogue,
    ]),
  ];
  const answers = pack.lessons
    .flatMap((lesson) => lesson.exercises)
    .filter(({ type }) => type === 'translate' || type === 'order')
    .flatMap((exercise) => exercise.answers);
  return [...new Set([...sentences.map(({ text }) => text), ...answers])];
}

/** Adds the `pack.*` sets and tables. */
export function addPackLexicon(lexicon: Lexicon, pack: Pack, ignoredCharacters: string): void {
  const foldValue = (text: string): string =>
    [...foldKeyboardVariants(text.replace(/ \(.*?\)/g, ''))]
      .filter((character) => !ignoredCharacters.includes(character))
      .join('');
  const foldKey = (text: string): string => toLowerCase(foldValue(text), pack.languageCode);

  for (const { word, pos, gender, article, forms } of pack.words) {
    const key = foldKey(word);
    lexicon.addWords(`pack.${pos}`, [key]);
    if (gender) lexicon.addWords(`pack.${pos}.${gender}`, [key]);
    for (const [label, value] of Object.entries({ gender, article, ...forms })) {
      const slug = label
        .toLowerCase()
        .match(/[a-z]+/g)
        ?.join('-');
      if (value) lexicon.addEntries(`pack.${pos}.${slug}`, [[key, foldValue(value)]]);
    }
  }
  const sentences = listCorrectSentences(pack);
  const names = sentences.flatMap((text) => text.match(/(?<=[\p{L},] )\p{Lu}\p{L}*/gu) ?? []);
  lexicon.addWords(
    'pack.name',
    names.map(foldKey).flatMap((name) => [name, removeAccents(name)]),
  );
  const texts = [
    ...sentences,
    ...pack.words.flatMap(({ word, forms }) => [word, ...Object.values(forms ?? {})]),
    ...pack.lessons.flatMap((lesson) => lesson.vocabulary).map(({ text }) => text),
  ];
  lexicon.addWords('pack.text', foldKey(texts.join(' ')).match(/[\p{L}\p{M}]+/gu) ?? []);
}
