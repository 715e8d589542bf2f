import { completeSentence, findAnswerReading, formatPrompt } from '@/rules/exercise-display';

describe('findAnswerReading', () => {
  const exercise = {
    tiles: ['猫', 'が', '好きです', 'を'],
    optionReadings: { 猫: 'ねこ', が: 'が', 好きです: 'すきです', を: 'を' },
  };

  test('joins the readings of the answer’s tiles, without the spare ones', () => {
    expect(findAnswerReading(exercise, '猫が好きです。', 'ja')).toBe('ねこ が すきです');
  });

  test('gives none for an accepted answer that the tiles do not spell', () => {
    expect(findAnswerReading(exercise, '私は猫が好きです。', 'ja')).toBeUndefined();
  });

  test('gives none when one tile lacks a reading', () => {
    const incomplete = { ...exercise, optionReadings: { 猫: 'ねこ', が: 'が' } };

    expect(findAnswerReading(incomplete, '猫が好きです。', 'ja')).toBeUndefined();
  });
});

describe('completeSentence', () => {
  test('puts the answer in the gap of a target-language prompt', () => {
    expect(completeSentence({ prompt: 'Yo ___ Ana.', hint: 'I am Ana.' }, 'soy')).toBe(
      'Yo soy Ana.',
    );
  });

  test('leaves an English prompt out', () => {
    expect(completeSentence({ prompt: 'The plural of ___ is?' }, 'gatos')).toBe('gatos');
  });
});

test.each([
  ['كَ___بَ', 'كَ\u00a0___\u00a0بَ'],
  ['___نْت', '___\u00a0نْت'],
  ['أنا ___ كندا', 'أنا ___ كندا'],
  ['habl___', 'habl___'],
])('formatPrompt shows "%s" as "%s"', (prompt, expected) => {
  expect(formatPrompt(prompt)).toBe(expected);
});
