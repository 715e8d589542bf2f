import { diffArrays, type ChangeObject } from 'diff';

import { isCorrectAnswer } from '@/rules/answers';
import { splitWords } from '@/rules/text-diff';
import type { Correction } from '@/types/contract';
import type { LanguageCode } from '@/types/language';

import type { Sample } from './samples';

export interface Outcome extends Sample {
  /** What the learner would have been shown. */
  correction?: Pick<Correction, 'original' | 'corrected'>;
}

export interface Score {
  wrongSentenceCount: number;
  /** Wrong sentences that received at least one right edit. */
  caughtSentenceCount: number;
  editCount: number;
  rightEditCount: number;
  rightSentenceCount: number;
  changedRightSentenceCount: number;
}

/** Replaces `removedCount` words at `index` with `addedWords`. */
interface Edit {
  index: number;
  removedCount: number;
  addedWords: string[];
}

function diffWords(
  before: string[],
  after: string[],
  code: LanguageCode,
): ChangeObject<string[]>[] {
  return diffArrays(before, after, {
    comparator: (left, right) => isCorrectAnswer(left, [right], code),
  });
}

/** A run of words replaced by as many words counts as one edit for each word. */
function splitEdit(edit: Edit): Edit[] {
  if (edit.removedCount !== edit.addedWords.length) return [edit];
  return edit.addedWords.map((word, offset) => ({
    index: edit.index + offset,
    removedCount: 1,
    addedWords: [word],
  }));
}

function listEdits(changes: ChangeObject<string[]>[], startIndex: number): Edit[] {
  const edits: Edit[] = [];
  let index = startIndex;
  for (const { added, removed, count, value } of changes) {
    const lastEdit = edits.at(-1);
    const followsRemoval = lastEdit && lastEdit.index + lastEdit.removedCount === index;
    if (removed) edits.push({ index, removedCount: count, addedWords: [] });
    else if (added && followsRemoval) lastEdit.addedWords = value;
    else if (added) edits.push({ index, removedCount: 0, addedWords: value });
    if (!added) index += count;
  }
  return edits.flatMap(splitEdit);
}

function measureEdit({ removedCount, addedWords }: Edit): number {
  return Math.max(removedCount, addedWords.length);
}

/** The number of words that must be replaced, removed or added to turn `before` into `after`. */
function measureDistance(before: string[], after: string[], code: LanguageCode): number {
  const edits = listEdits(diffWords(before, after, code), 0);
  return edits.reduce((sum, edit) => sum + measureEdit(edit), 0);
}

/** An edit is right when, applied alone, it reduces the distance to the reference by its own size. */
function gradeEdits({ text, corrected, correction }: Outcome, code: LanguageCode): boolean[] {
  if (!correction) return [];
  const words = splitWords(text, code);
  const referenceWords = splitWords(corrected, code);
  // A correction can quote only a part of the text.
  const quotedWords = splitWords(correction.original, code);
  const quoteIndex = words.findIndex(
    (_, index) =>
      measureDistance(words.slice(index, index + quotedWords.length), quotedWords, code) === 0,
  );
  const changes = diffWords(quotedWords, splitWords(correction.corrected, code), code);
  const initialDistance = measureDistance(words, referenceWords, code);

  return listEdits(changes, Math.max(quoteIndex, 0)).map((edit) => {
    const editedWords = words.toSpliced(edit.index, edit.removedCount, ...edit.addedWords);
    const distance = measureDistance(editedWords, referenceWords, code);
    return initialDistance - distance === measureEdit(edit);
  });
}

export function scoreOutcomes(outcomes: Outcome[], code: LanguageCode): Score {
  const rightSentences = outcomes.filter(({ text, corrected }) => text === corrected);
  const gradesBySentence = outcomes.map((outcome) => gradeEdits(outcome, code));
  return {
    wrongSentenceCount: outcomes.length - rightSentences.length,
    caughtSentenceCount: gradesBySentence.filter((grades) => grades.includes(true)).length,
    editCount: gradesBySentence.flat().length,
    rightEditCount: gradesBySentence.flat().filter(Boolean).length,
    rightSentenceCount: rightSentences.length,
    changedRightSentenceCount: rightSentences.filter(({ correction }) => correction).length,
  };
}
