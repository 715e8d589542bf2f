import type { LanguageCode } from './language';

/** Lines of `key` or `key<TAB>value`, sorted by key. One string loads far faster than an object. */
export type SortedLines = string;

/** A closed list of words, or every word that matches a regular expression. */
export type WordSet = SortedLines | { regex: string; isDecomposed: boolean };

/** Sets that the engine decides from how a word was typed. */
export const BUILT_IN_SETS = ['word', 'name', 'capitalized'] as const;
export type BuiltInSet = (typeof BUILT_IN_SETS)[number];

/** The label of the text that a rule replaces, and of its replacement in a reason. */
export const ORIGINAL_LABEL = 'old';
export const REPLACEMENT_LABEL = 'new';
/** Joins the arguments of a table lookup into one key. */
export const KEY_SEPARATOR = '+';

export interface Slot {
  type: 'slot';
  label: string;
  requiredSets: string[];
  excludedSets: string[];
  /** True when the slot may end inside a word. */
  isPartial: boolean;
}

export type PatternElement =
  | Slot
  | { type: 'literal'; text: string }
  | { type: 'group'; alternatives: Pattern[]; label?: string }
  | { type: 'boundary' | 'gap' | 'start' | 'end' };
export type Pattern = PatternElement[];

export type Expression = { label: string } | { table: string; keys: Expression[] };
export type Template = (string | Expression)[];

export interface ProofreadingRule {
  pattern: Pattern;
  /** A match is dropped when one of these matches text that overlaps it. */
  exceptions: Pattern[];
  replacement: Template;
  reason: Template;
  lessonId: string;
  skipsUpperCase: boolean;
}

export interface ProofreadingData {
  languageCode: LanguageCode;
  /** Characters that matching ignores, such as optional vowel marks. */
  ignoredCharacters: string;
  /** The set of words that a capital letter does not make a name. */
  capitalizedWordSet?: string;
  /** Common English words that are not words of this language. */
  englishMarkers: SortedLines;
  sets: Record<string, WordSet>;
  tables: Record<string, SortedLines>;
  /** In order of priority. */
  rules: ProofreadingRule[];
}

/** UTF-16 offsets; `end` is exclusive. */
export interface Span {
  start: number;
  end: number;
}

/** One edit. `start` and `end` are the offsets of `original` in the input. */
export interface Finding extends Span {
  original: string;
  replacement: string;
  reason: string;
  lessonId: string;
}

export type Proofreader = (text: string) => { corrected: string; findings: Finding[] };
