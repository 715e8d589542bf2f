import { LANGUAGES } from '@/content/languages';
import { pickDailyWord } from '@/rules/daily-word';
import { dailyWordSchema } from '@/types/daily-word';
import { LEVELS } from '@/types/language';

import { readGeneratedPack } from './support';

const FREE_MINIMUMS = {
  lessons: { total: 100, A1: 20, A2: 30, B1: 30, B2: 20 },
  scenarios: { total: 20, A1: 6, A2: 1, B1: 1, B2: 1 },
  words: { total: 730, A1: 240, A2: 1, B1: 1, B2: 1 },
};
const PAID_MINIMUMS = {
  lessons: { total: 50, A1: 20, A2: 14, B1: 10, B2: 6 },
  scenarios: { total: 12, A1: 4, A2: 1, B1: 1, B2: 1 },
  words: { total: 366, A1: 180, A2: 1, B1: 1, B2: 1 },
};

test('the catalogue has the twelve languages', () => {
  expect(LANGUAGES.map(({ code }) => code).join(' ')).toBe('es fr ja de it zh ko pt ar hi tr el');
});

describe.each(LANGUAGES)('$englishName', ({ code, priceCents }) => {
  const pack = readGeneratedPack(code);
  const minimums = priceCents === null ? FREE_MINIMUMS : PAID_MINIMUMS;

  test.each(Object.entries(minimums))('the counts of %s are at least %j', (collection, minimum) => {
    expect(pack[collection].length).toBeGreaterThanOrEqual(minimum.total);
    for (const level of LEVELS) {
      const items = pack[collection].filter((item) => item.level === level);
      expect(items.length).toBeGreaterThanOrEqual(minimum[level]);
    }
  });

  test('every lesson has twelve exercises or more, of all four types', () => {
    const faulty = pack.lessons.filter(
      ({ exercises }) =>
        exercises.length < 12 || new Set(exercises.map(({ type }) => type)).size < 4,
    );
    expect(faulty.map(({ id }) => id)).toEqual([]);
  });

  test('A1 has a café, asking the way and introductions', () => {
    const ids = pack.scenarios.filter(({ level }) => level === 'A1').map(({ id }) => id);
    expect(ids).toEqual(
      expect.arrayContaining([`${code}-cafe`, `${code}-asking-the-way`, `${code}-introductions`]),
    );
  });

  test('every word fits the stored record of a daily word', () => {
    const entries = pack.words.map((word) =>
      pickDailyWord({ ...pack, words: [word] }, 'B2', [], '2027-03-10'),
    );
    expect(entries.filter((entry) => !dailyWordSchema.safeParse(entry).success)).toEqual([]);
  });
});
