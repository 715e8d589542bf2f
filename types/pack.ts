import { z } from 'zod';

import type { LanguageCode, Level } from './language';

export const PART_ROLES = [
  'subject',
  'topic',
  'verb',
  'object',
  'recipient',
  'complement',
  'time',
  'place',
  'detail',
  'question',
  'negation',
  'connector',
  'particle',
  'expression',
] as const;
export type PartRole = (typeof PART_ROLES)[number];

export const PARTS_OF_SPEECH = [
  'noun',
  'verb',
  'adjective',
  'adverb',
  'pronoun',
  'numeral',
  'preposition',
  'postposition',
  'conjunction',
  'particle',
  'counter',
  'expression',
] as const;

export const EXERCISE_TYPES = ['choice', 'gap', 'order', 'translate'] as const;
export type ExerciseType = (typeof EXERCISE_TYPES)[number];

export const GENDERS = ['m', 'f', 'n'] as const;
export type Gender = (typeof GENDERS)[number];

export const GAP_MARKER = '___';
export const FREE_SCENARIO_ID = 'free';

export const sentencePartSchema = z.object({
  text: z.string(),
  gloss: z.string(),
  role: z.enum(PART_ROLES),
});
export type SentencePart = z.infer<typeof sentencePartSchema>;

export const speakerSchema = z.enum(['learner', 'partner']);
type Speaker = z.infer<typeof speakerSchema>;

/** Target-language text with its English meaning. */
export const glossedTextSchema = z.object({
  text: z.string(),
  meaning: z.string(),
  reading: z.string().optional(),
});
export type GlossedText = z.infer<typeof glossedTextSchema>;

export interface Sentence extends GlossedText {
  parts: SentencePart[];
}

export interface Exercise {
  id: string;
  type: ExerciseType;
  /** Target-language text when `hint` is present, otherwise English. */
  prompt: string;
  hint?: string;
  reading?: string;
  /** The options of a `choice` exercise, or the tiles of an `order` exercise. */
  options?: string[];
  /** Tiles that can stand in for the keyboard in a typed exercise. */
  tiles?: string[];
  /** Readings of options and tiles, keyed by their text. */
  optionReadings?: Record<string, string>;
  /** Accepted forms. The first is the one shown to the learner. */
  answers: string[];
  explanation: string;
}

export interface Lesson {
  id: string;
  languageCode: LanguageCode;
  level: Level;
  order: number;
  title: string;
  unitId: string;
  grammarNote: string;
  culturalTip?: string;
  /** The note and the tip, rendered by the content build so that the app needs no markdown parser. */
  noteHtml: string;
  vocabulary: GlossedText[];
  examples: Sentence[];
  exercises: Exercise[];
}

export interface Unit {
  id: string;
  level: Level;
  title: string;
}

export interface Word {
  id: string;
  level: Level;
  word: string;
  reading?: string;
  meaning: string;
  pos: (typeof PARTS_OF_SPEECH)[number];
  gender?: Gender;
  article?: string;
  forms?: Record<string, string>;
  note?: string;
  example: Sentence;
  lessonId: string;
}

export interface DialogueLine extends Sentence {
  role: Speaker;
  goalId?: string;
}

export interface Scenario {
  id: string;
  level: Level;
  title: string;
  setting: string;
  partner: { name: string; role: string };
  goals: { id: string; text: string }[];
  phrases: Sentence[];
  dialogue: DialogueLine[];
}

export interface Pack {
  version: number;
  languageCode: LanguageCode;
  partnerGuidance: { variety: string; politeness: string; typicalErrors: string[] };
  units: Unit[];
  lessons: Lesson[];
  words: Word[];
  scenarios: Scenario[];
  freeScenario: Scenario;
}
