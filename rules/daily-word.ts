import type { DailyWord } from '@/types/daily-word';
import type { Level } from '@/types/language';
import type { Pack, Word } from '@/types/pack';
import type { LocalDate } from '@/utils/dates';
import { compareText } from '@/utils/text';

import { isAtOrBelow } from './level';
import { findWord } from './pack-lookup';
import { shuffleWithSeed } from './seeded-random';

const RECALL_WINDOW_SIZE = 7;
const RECALL_DISTRACTOR_COUNT = 2;

export interface RecallQuestion {
  word: Word;
  meanings: string[];
}

/**
 * The entry for `date`: the stored one, else a seeded pick among the words not yet shown, else the
 * word shown longest ago. `history` is in the order of picking.
 */
export function pickDailyWord(
  pack: Pack,
  level: Level,
  history: readonly DailyWord[],
  date: LocalDate,
): DailyWord {
  const storedEntry = history.findLast((entry) => entry.date === date);
  if (storedEntry) return storedEntry;

  const lastShownIndexes = new Map(history.map((entry, index) => [entry.wordId, index]));
  const getLastShownIndex = (word: Word): number => lastShownIndexes.get(word.id) ?? -1;
  const reachedWords = pack.words.filter((word) => isAtOrBelow(word.level, level));
  const oldestIndex = Math.min(...reachedWords.map(getLastShownIndex));
  const candidates = reachedWords.filter((word) => getLastShownIndex(word) === oldestIndex);
  const [word] = shuffleWithSeed(candidates, `${pack.languageCode}/${date}`);
  if (!word) throw new Error(`Pack "${pack.languageCode}" has no word at or below ${level}`);
  return {
    date,
    wordId: word.id,
    word: word.word,
    meaning: word.meaning,
    example: word.example.text,
  };
}

/** Entries before `today`, newest first. */
export function listPastWords(history: readonly DailyWord[], today: LocalDate): DailyWord[] {
  return history
    .filter((entry) => entry.date < today)
    .sort((first, second) => compareText(second.date, first.date));
}

function listSenses(word: Word): string[] {
  return word.meaning.replace(/ ?\(.*?\)/g, '').split(/[,;] /);
}

/** One question on a recent word, the same all day. Null until there is an earlier word. */
export function createRecallQuestion(
  pack: Pack,
  history: readonly DailyWord[],
  today: LocalDate,
): RecallQuestion | null {
  const seed = `recall/${pack.languageCode}/${today}`;
  const [entry] = shuffleWithSeed(listPastWords(history, today).slice(0, RECALL_WINDOW_SIZE), seed);
  const word = findWord(pack, entry?.wordId);
  if (!word) return null;

  const senses = listSenses(word);
  const otherWords = shuffleWithSeed(pack.words, seed).filter(
    (other) => !listSenses(other).some((sense) => senses.includes(sense)),
  );
  const samePartOfSpeech = otherWords.filter((other) => other.pos === word.pos);
  const distractors = [
    ...new Set([...samePartOfSpeech, ...otherWords].map((other) => other.meaning)),
  ];
  const meanings = shuffleWithSeed(
    [word.meaning, ...distractors.slice(0, RECALL_DISTRACTOR_COUNT)],
    seed,
  );
  return { word, meanings };
}
