import fc from 'fast-check';

import { createRecallQuestion, listPastWords, pickDailyWord } from '@/rules/daily-word';
import { LEVELS } from '@/types/language';
import { addDays, listDates } from '@/utils/dates';

import { createPack, createWord, PROPERTY_OPTIONS, readLocalClocks, TODAY } from './support';

const HOUR_MS = 3_600_000;
const PACK = createPack({
  words: LEVELS.flatMap((level) =>
    Array.from({ length: 25 }, (_, index) => createWord(`${level}-${index}`, { level })),
  ),
});

/** About three years of visits, with skipped days, changes of time zone and level-ups. */
const visitLists = fc.array(
  fc.noBias(
    fc.record({
      elapsedHours: fc.oneof(fc.nat(12), fc.nat(200)),
      utcOffsetHours: fc.integer({ min: -12, max: 14 }),
      isLevelUp: fc.nat(120).map((value) => value === 0),
    }),
  ),
  { minLength: 500, maxLength: 500 },
);

function simulateVisits(visits) {
  const history = [];
  let instant = Date.UTC(2027, 0, 1);
  let levelIndex = 0;
  return visits.map(({ elapsedHours, utcOffsetHours, isLevelUp }) => {
    instant += elapsedHours * HOUR_MS;
    if (isLevelUp) levelIndex = Math.min(levelIndex + 1, LEVELS.length - 1);
    const date = new Date(instant + utcOffsetHours * HOUR_MS).toISOString().slice(0, 10);
    const entry = pickDailyWord(PACK, LEVELS[levelIndex], history, date);
    const isNewPick = !history.includes(entry);
    if (isNewPick) history.push(entry);
    const reachedIds = PACK.words.slice(0, 25 * (levelIndex + 1)).map(({ id }) => id);
    return { date, wordId: entry.wordId, isNewPick, reachedIds };
  });
}

function assertForAllVisits(assertPicks) {
  fc.assert(
    fc.property(visitLists, (visits) => assertPicks(simulateVisits(visits))),
    { ...PROPERTY_OPTIONS, numRuns: 10 },
  );
}

describe('over years of visits', () => {
  test('a date always shows the same word', () => {
    assertForAllVisits((picks) => {
      const wordIdsByDate = new Map(picks.map(({ date, wordId }) => [date, wordId]));
      expect(picks.filter(({ date, wordId }) => wordIdsByDate.get(date) !== wordId)).toEqual([]);
    });
  });

  test('no word is above the level reached', () => {
    assertForAllVisits((picks) => {
      expect(picks.filter(({ wordId, reachedIds }) => !reachedIds.includes(wordId))).toEqual([]);
    });
  });

  test('no word returns until every other reached word has been shown since', () => {
    assertForAllVisits((picks) => {
      const shownIds = [];
      for (const { wordId, reachedIds } of picks.filter(({ isNewPick }) => isNewPick)) {
        if (shownIds.includes(wordId)) {
          const idsSinceLastShown = new Set(shownIds.slice(shownIds.lastIndexOf(wordId)));
          expect(idsSinceLastShown.size).toBe(reachedIds.length);
        }
        shownIds.push(wordId);
      }
    });
  });
});

describe('the pick', () => {
  const listFirstPicks = (pack) =>
    listDates(TODAY, 10).map((date) => pickDailyWord(pack, 'B2', [], date).wordId);

  test('is deterministic', () => {
    expect(listFirstPicks(PACK)).toEqual(listFirstPicks(PACK));
  });

  test('is seeded by the date', () => {
    expect(new Set(listFirstPicks(PACK)).size).toBeGreaterThan(5);
  });

  test('is seeded by the language', () => {
    expect(listFirstPicks({ ...PACK, languageCode: 'fr' })).not.toEqual(listFirstPicks(PACK));
  });

  test('holds through a pack update', () => {
    const entry = pickDailyWord(PACK, 'A1', [], TODAY);
    const updatedPack = createPack({ words: [createWord('new')] });
    expect(pickDailyWord(updatedPack, 'A1', [entry], TODAY)).toEqual(entry);
  });

  test.each([
    ['Pacific/Kiritimati', ['2027-03-09T10:00Z', '2027-03-10T09:59Z', '2027-03-10T10:00Z']],
    ['Pacific/Pago_Pago', ['2027-03-10T11:00Z', '2027-03-11T10:59Z', '2027-03-11T11:00Z']],
  ])('changes only at local midnight in %s', (timeZone, instants) => {
    const entry = pickDailyWord(PACK, 'A1', [], TODAY);
    const picks = readLocalClocks(timeZone, instants).map(({ date }) =>
      pickDailyWord(PACK, 'A1', [entry], date),
    );
    expect(picks.map(({ wordId }) => wordId === entry.wordId)).toEqual([true, true, false]);
  });
});

test('past words are those before today, newest first', () => {
  const history = ['2027-03-08', '2035-01-01', TODAY, '2027-03-09'].map((date) => ({ date }));
  expect(listPastWords(history, TODAY)).toEqual([{ date: '2027-03-09' }, { date: '2027-03-08' }]);
});

describe('the recall question', () => {
  const pack = createPack({
    words: [
      createWord('casa', { meaning: 'house, home' }),
      createWord('hogar', { meaning: 'home (of a family)' }),
      createWord('perro', { meaning: 'dog' }),
      createWord('can', { meaning: 'dog' }),
      createWord('gato', { meaning: 'cat' }),
      createWord('comer', { meaning: 'to eat', pos: 'verb' }),
    ],
  });
  const history = [{ date: '2027-03-09', wordId: 'casa' }];
  const listQuestions = () =>
    listDates(TODAY, 30).map((date) => createRecallQuestion(pack, history, date));

  test('is absent while today’s word is the only one', () => {
    expect(createRecallQuestion(pack, history, addDays(TODAY, -1))).toBeNull();
  });

  test('is absent when the pack lacks the earlier word', () => {
    expect(createRecallQuestion(PACK, history, TODAY)).toBeNull();
  });

  test('is unchanged by storing today’s word', () => {
    const laterHistory = [...history, { date: TODAY, wordId: 'gato' }];
    expect(createRecallQuestion(pack, laterHistory, TODAY)).toEqual(listQuestions()[0]);
  });

  test('offers distinct meanings of the same part of speech, and no synonym', () => {
    const optionLists = listQuestions().map(({ meanings }) => meanings.toSorted().join(' / '));
    expect(new Set(optionLists)).toEqual(new Set(['cat / dog / house, home']));
  });

  test('puts the correct meaning at every index over time', () => {
    const indexes = listQuestions().map(({ word, meanings }) => meanings.indexOf(word.meaning));
    expect(new Set(indexes)).toEqual(new Set([0, 1, 2]));
  });
});
