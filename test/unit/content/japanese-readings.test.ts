import { toRomaji } from 'wanakana';

import { readGeneratedPack } from './support';

const KANJI = /\p{Script=Han}/u;
const CHART_CELL = /<td align="center"><em[^>]*>(.)<\/em> (\w+)<\/td>/g;

const { lessons } = readGeneratedPack('ja');
const optionsAndTiles = lessons
  .flatMap((lesson) => lesson.exercises)
  .flatMap(({ id, options, tiles, optionReadings }) =>
    (options ?? tiles).map((text) => ({ id, text, reading: optionReadings?.[text] })),
  );
const kanaLessons = lessons.filter(({ unitId }) => unitId === 'ja-unit-kana');

test('every option and tile with kanji has a reading', () => {
  expect(optionsAndTiles.filter(({ text, reading }) => KANJI.test(text) && !reading)).toEqual([]);
});

test('no reading of an option or tile contains kanji', () => {
  expect(optionsAndTiles.filter(({ reading = '' }) => KANJI.test(reading))).toEqual([]);
});

test('the kana lessons, where the reading is the question, have no option readings', () => {
  const exercises = kanaLessons.flatMap((lesson) => lesson.exercises);
  expect(exercises.filter(({ optionReadings }) => optionReadings)).toEqual([]);
});

test.each([
  ['ja-hiragana-first-rows', 25],
  ['ja-hiragana-last-rows', 21],
  ['ja-hiragana-sound-changes', 25],
  ['ja-katakana', 46],
])('the chart of %s pairs %i signs with their romaji', (lessonId, signCount) => {
  const { noteHtml } = kanaLessons.find(({ id }) => id === lessonId);
  const correctCells = [...noteHtml.matchAll(CHART_CELL)].filter(
    ([, sign, romaji]) => romaji === toRomaji(sign, { customRomajiMapping: { を: 'o' } }),
  );
  expect(correctCells).toHaveLength(signCount);
});
