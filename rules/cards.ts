import type { Correction } from '@/types/contract';
import type { LanguageCode } from '@/types/language';
import type { Exercise, Pack } from '@/types/pack';
import type { MistakeCard } from '@/types/progress';
import { addDays, MAX_TRAVEL_DAY_SHIFT, type LocalDate } from '@/utils/dates';
import { compareText } from '@/utils/text';

import { isCorrectAnswer, removeCommas } from './answers';
import { findLesson } from './pack-lookup';

const FIRST_INTERVAL_DAYS = 1;
const LAST_INTERVAL_DAYS = 30;
const INTERVAL_DAYS = [FIRST_INTERVAL_DAYS, 3, 7, 14, LAST_INTERVAL_DAYS];

type CardSource = MistakeCard['source'];

export interface Deck {
  /** Most overdue first. */
  due: MistakeCard[];
  /** Soonest first. */
  upcoming: MistakeCard[];
}

function getSourceKey(source: CardSource): string {
  return 'exerciseId' in source ? source.exerciseId : `${source.original}\n${source.corrected}`;
}

export function findCard(
  cards: readonly MistakeCard[],
  source: CardSource,
): MistakeCard | undefined {
  const key = getSourceKey(source);
  return cards.find((card) => getSourceKey(card.source) === key);
}

/** The card for a mistake, due tomorrow. An existing card for the same source is reset or revived. */
export function recordMistake(
  cards: readonly MistakeCard[],
  mistake: { source: CardSource; userAnswer: string },
  today: LocalDate,
  newId: string,
): MistakeCard {
  const existingCard = findCard(cards, mistake.source);
  return {
    id: existingCard?.id ?? newId,
    source: mistake.source,
    userAnswer: mistake.userAnswer,
    intervalDays: FIRST_INTERVAL_DAYS,
    dueDate: addDays(today, FIRST_INTERVAL_DAYS),
    lapses: existingCard ? existingCard.lapses + 1 : 0,
    isRetired: false,
  };
}

/** Moves a correctly answered card to its next interval, or retires it after the last. */
export function advanceCard(card: MistakeCard, today: LocalDate): MistakeCard {
  const intervalDays = INTERVAL_DAYS.find((days) => days > card.intervalDays);
  if (intervalDays === undefined) return { ...card, isRetired: true };
  return { ...card, intervalDays, dueDate: addDays(today, intervalDays) };
}

/** As in the packs, commas are optional unless a comma is what was corrected. */
function listCorrectedForms(
  { original, corrected }: Correction,
  languageCode: LanguageCode,
): string[] {
  const commaLessForm = removeCommas(corrected);
  const isAboutComma = isCorrectAnswer(original, [commaLessForm], languageCode);
  return isAboutComma ? [corrected] : [corrected, commaLessForm];
}

/** The exercise that a card asks. Undefined for a card imported from a newer pack. */
export function findCardExercise(pack: Pack, { id, source }: MistakeCard): Exercise | undefined {
  if ('exerciseId' in source) {
    return findLesson(pack, source.lessonId)?.exercises.find(
      (exercise) => exercise.id === source.exerciseId,
    );
  }
  return {
    id,
    type: 'translate',
    prompt: source.original,
    hint: 'You wrote this in a chat.',
    answers: listCorrectedForms(source, pack.languageCode),
    explanation: source.reason,
  };
}

export function buildDeck(pack: Pack, cards: readonly MistakeCard[], today: LocalDate): Deck {
  // A due date beyond the longest interval was set by a wrong clock, and would hide the card.
  const latestValidDate = addDays(today, LAST_INTERVAL_DAYS + MAX_TRAVEL_DAY_SHIFT);
  const isDue = (card: MistakeCard): boolean =>
    card.dueDate <= today || card.dueDate > latestValidDate;
  const canBeAsked = (card: MistakeCard): boolean =>
    'original' in card.source || findCardExercise(pack, card) !== undefined;
  const activeCards = cards
    .filter((card) => !card.isRetired && canBeAsked(card))
    .sort((first, second) => compareText(first.dueDate, second.dueDate));
  return { due: activeCards.filter(isDue), upcoming: activeCards.filter((card) => !isDue(card)) };
}
