import {
  findScenario,
  findSentence,
  formatHeadword,
  getLanguageCodeOfId,
  listScenariosUpTo,
} from '@/rules/pack-lookup';

import { createPack, createScenario } from './support';

test('a content id names its language', () => {
  expect(getLanguageCodeOfId('es-ser-vs-estar')).toBe('es');
});

test('the id "free" resolves to the open conversation', () => {
  expect(findScenario(createPack(), 'free')).toMatchObject({ id: 'free', goals: [] });
});

test('a dialogue line’s translation is found in the pack', () => {
  expect(findSentence(createPack(), 'Un té.').meaning).toBe('meaning of Un té.');
});

test('scenarios are listed at and below a level, highest first', () => {
  const scenarios = ['A1', 'B1', 'A2'].map((level) => createScenario(level, { level }));
  expect(listScenariosUpTo(createPack({ scenarios }), 'A2').map(({ id }) => id)).toEqual([
    'A2',
    'A1',
  ]);
});

test.each([
  ['el', 'agua', 'el agua'],
  ["l'", 'eau', "l'eau"],
  [undefined, 'comer', 'comer'],
])('the article %s and the word %s are shown as "%s"', (article, word, expected) => {
  expect(formatHeadword({ article, word })).toBe(expected);
});
