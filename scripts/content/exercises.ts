import { z } from 'zod';

import { isCorrectAnswer, removeCommas } from '@/rules/answers';
import { joinWords } from '@/rules/orthography';
import type { Language, LanguageCode } from '@/types/language';
import { EXERCISE_TYPES, GAP_MARKER, type Exercise, type ExerciseType } from '@/types/pack';

import { expandAnswers, parseGlossedText, splitList } from './notation';
import { readKindKey, textSchema } from './source';

const exerciseSchema = z.looseObject({
  answer: textSchema,
  wrong: textSchema.optional(),
  why: textSchema,
  commaMatters: z.stringbool().optional(),
});

/** Tiles carry no punctuation, which would give the order away. */
const TILE_SEPARATOR = /[\s.,!?;:¿¡…"“”„«»。、，！？；：「」،؟؛।·]+/;

type Prompt = Pick<Exercise, 'prompt' | 'hint' | 'reading'>;

function compilePrompt(type: ExerciseType, value: string, language: Language): Prompt {
  const isTargetText = type === 'gap' || (type === 'choice' && value.includes(' = '));
  if (!isTargetText) return { prompt: value };
  const { text, meaning, reading } = parseGlossedText(value, language);
  if (type === 'gap' && text.split(GAP_MARKER).length !== 2) {
    throw new Error(`a gap needs exactly one ${GAP_MARKER} in "${text}"`);
  }
  return { prompt: text, hint: meaning, reading };
}

function compileChoice(answer: string, wrongOptions: string[], code: LanguageCode): string[] {
  if (splitList(answer).length !== 1) throw new Error('a choice needs exactly one right option');
  if (wrongOptions.length === 0) throw new Error('a choice needs wrong options');
  const options = [answer, ...wrongOptions];
  const repeated = options.find((option, index) =>
    isCorrectAnswer(option, options.slice(0, index), code),
  );
  if (repeated) throw new Error(`the option "${repeated}" is graded as equal to an earlier one`);
  return options;
}

function listAcceptedForms(answers: string[], commaMatters: boolean, code: LanguageCode): string[] {
  const commaLessForms = commaMatters ? [] : answers.map(removeCommas);
  const forms = [...answers, ...commaLessForms].map((form) => joinWords(form.split(' '), code));
  return [...new Set(forms)];
}

function compileTiles(answers: string[], accepted: string[], code: LanguageCode): string[] {
  const tiles = (answers[0] ?? '').split(TILE_SEPARATOR).filter(Boolean);
  if (!isCorrectAnswer(joinWords(tiles, code), accepted, code)) {
    throw new Error(`the tiles [${tiles.join(' ')}] cannot make an accepted answer`);
  }
  return tiles;
}

export function compileExercise(id: string, entry: unknown, language: Language): Exercise {
  const { code } = language;
  const { answer, wrong, why, commaMatters = false, ...rest } = exerciseSchema.parse(entry);
  const [type, promptValue] = readKindKey(rest, EXERCISE_TYPES);
  const wrongOptions = splitList(wrong);
  const answers = type === 'choice' ? [answer] : expandAnswers(answer, code);
  if (answers.length === 0) throw new Error('"answer" lists no accepted form');
  const accepted = type === 'choice' ? answers : listAcceptedForms(answers, commaMatters, code);
  const ungradable = accepted.find((form) => !isCorrectAnswer(form, [form], code));
  if (ungradable !== undefined) throw new Error(`the answer "${ungradable}" has no letters`);

  const exercise: Exercise = {
    id,
    type,
    ...compilePrompt(type, promptValue, language),
    answers: accepted,
    explanation: why,
  };
  if (type === 'choice') return { ...exercise, options: compileChoice(answer, wrongOptions, code) };
  if (type !== 'order' && !language.readingAid) return exercise;

  const answerTiles = compileTiles(answers, accepted, code);
  const tiles = [...answerTiles, ...wrongOptions];
  if (type === 'order') {
    if (new Set(answerTiles).size < 2) throw new Error('an order needs two space-separated words');
    return { ...exercise, options: tiles };
  }
  if (new Set(tiles).size < 2) throw new Error('"wrong" must add tiles to a one-tile answer');
  const acceptedSpare = wrongOptions.find((tile) => isCorrectAnswer(tile, accepted, code));
  if (acceptedSpare) throw new Error(`the wrong tile "${acceptedSpare}" is an accepted answer`);
  return { ...exercise, tiles };
}
