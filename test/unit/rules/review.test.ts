import fc from 'fast-check';

import { buildDeck, recordMistake } from '@/rules/cards';
import { getReviewSession, gradeReviewAnswer } from '@/rules/grading';

import {
  createCard,
  createCourse,
  createPack,
  createSubmission,
  PROPERTY_OPTIONS,
  TODAY,
} from './support';

function reviewCard(card, typed, today = TODAY) {
  return gradeReviewAnswer(
    createCourse({ cards: [card] }),
    card.id,
    createSubmission(typed, today),
  );
}

/** Answers `cardCount` due cards, and returns the 1-based numbers of those that end a session. */
function listSessionEnds(cardCount, typed) {
  const cards = Array.from({ length: cardCount }, (_, index) =>
    createCard({ id: `card-${index}` }),
  );
  let course = createCourse({ cards });
  return cards.flatMap(({ id }, index) => {
    const { verdict, progress, card } = gradeReviewAnswer(course, id, createSubmission(typed));
    course = { ...course, progress, cards: course.cards.with(index, card) };
    return verdict.finishesSession ? [index + 1] : [];
  });
}

describe('scheduling', () => {
  test.each([
    [1, 3, '2027-03-13'],
    [3, 7, '2027-03-17'],
    [7, 14, '2027-03-24'],
    [14, 30, '2027-04-09'],
  ])(
    'a correct answer moves the interval from %i to %i days after today',
    (previous, intervalDays, dueDate) => {
      const card = createCard({ intervalDays: previous, dueDate: '2027-02-01' });
      expect(reviewCard(card, 'sí').card).toMatchObject({
        intervalDays,
        dueDate,
        isRetired: false,
      });
    },
  );

  test('a correct answer at 30 days retires the card', () => {
    expect(reviewCard(createCard({ intervalDays: 30 }), 'sí').card.isRetired).toBe(true);
  });

  test('a wrong answer resets the interval and adds a lapse', () => {
    const { card } = reviewCard(createCard({ intervalDays: 14, lapses: 1 }), 'no');
    expect(card).toMatchObject({ intervalDays: 1, dueDate: '2027-03-11', lapses: 2 });
  });

  test('a card retires exactly when it gets five correct answers in a row', () => {
    const sequences = fc.array(fc.constantFrom('sí', 'sí', 'sí', 'no'), { minLength: 5 });
    fc.assert(
      fc.property(sequences, (answers) => {
        let card = createCard();
        for (const typed of answers) card = reviewCard(card, typed, card.dueDate)?.card ?? card;
        expect(card.isRetired).toBe(answers.join(' ').includes('sí sí sí sí sí'));
      }),
      PROPERTY_OPTIONS,
    );
  });
});

describe('XP', () => {
  test.each([
    ['sí', 2],
    ['no', 0],
  ])('the answer "%s" to a due card earns %i', (typed, expected) => {
    expect(reviewCard(createCard(), typed).progress.xp).toBe(expected);
  });

  test('a card that is not due is not graded', () => {
    expect(reviewCard(createCard({ dueDate: '2027-03-11' }), 'sí')).toBeNull();
  });
});

describe('a session', () => {
  test.each([
    [1, [1]],
    [4, [4]],
    [10, [10]],
    [23, [10, 20, 23]],
  ])('over %i due cards ends at answers %j', (cardCount, expected) => {
    expect(listSessionEnds(cardCount, 'sí')).toEqual(expected);
  });

  test('counts wrong answers too', () => {
    expect(listSessionEnds(3, 'no')).toEqual([3]);
  });

  test.each([
    ['resumes on the same day', TODAY, { answeredCount: 4, size: 7 }],
    ['restarts on a later day', '2027-03-11', { answeredCount: 0, size: 3 }],
  ])('%s', (_, today, expected) => {
    const { progress } = createCourse({
      progress: { reviewSession: { date: TODAY, answeredCount: 4 } },
    });
    expect(getReviewSession(progress, 3, today)).toEqual(expected);
  });
});

describe('the deck', () => {
  test('splits cards into due and upcoming, each by date', () => {
    const dueDates = ['2027-04-09', '2027-03-10', '2027-03-11', '2026-12-31'];
    const cards = dueDates.map((dueDate) => createCard({ dueDate }));
    expect(buildDeck(createPack(), cards, TODAY)).toMatchObject({
      due: [{ dueDate: '2026-12-31' }, { dueDate: '2027-03-10' }],
      upcoming: [{ dueDate: '2027-03-11' }, { dueDate: '2027-04-09' }],
    });
  });

  test.each([
    ['a retired card', { isRetired: true }],
    ['a card from a newer pack', { source: { lessonId: 'ser', exerciseId: 'unknown' } }],
  ])('omits %s', (_, fields) => {
    expect(buildDeck(createPack(), [createCard(fields)], TODAY)).toEqual({ due: [], upcoming: [] });
  });

  test('treats a card scheduled by a clock set far ahead as due', () => {
    expect(
      buildDeck(createPack(), [createCard({ dueDate: '2035-01-02' })], TODAY).due,
    ).toHaveLength(1);
  });

  test('keeps a 30-day card upcoming after a flight west', () => {
    const card = createCard({ intervalDays: 30, dueDate: '2027-04-09' });
    expect(buildDeck(createPack(), [card], '2027-03-09').upcoming).toEqual([card]);
  });
});

describe('a card from a chat correction', () => {
  const source = { original: 'Sí, soy bien', corrected: 'Sí, estoy bien.', reason: 'A state.' };

  test.each([
    ['sí, estoy bien', true],
    ['sí estoy bien', true],
    ['Sí, soy bien', false],
  ])('grades "%s" as %s', (typed, expected) => {
    expect(reviewCard(createCard({ source }), typed).verdict.isCorrect).toBe(expected);
  });

  test('requires the comma when the comma was the correction', () => {
    const card = createCard({ source: { ...source, original: 'Sí estoy bien' } });
    expect(reviewCard(card, 'Sí estoy bien').verdict.isCorrect).toBe(false);
  });

  test('is reused when the same correction recurs', () => {
    const mistake = { source: { ...source, reason: 'Reworded.' }, userAnswer: source.original };
    expect(recordMistake([createCard({ source })], mistake, TODAY, 'new-id').id).toBe('card');
  });
});
