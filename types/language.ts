import { z } from 'zod';

export const languageCodeSchema = z.string().regex(/^[a-z]{2,3}$/);
export type LanguageCode = z.infer<typeof languageCodeSchema>;

export const LEVELS = ['A1', 'A2', 'B1', 'B2'] as const;
export const levelSchema = z.enum(LEVELS);
export type Level = z.infer<typeof levelSchema>;

export interface Language {
  code: LanguageCode;
  englishName: string;
  nativeName: string;
  /** The form of the language that the course teaches, as a buyer would ask for it. */
  variety: string;
  /** One or two letters that stand for the language in place of a flag. */
  emblem: string;
  /** The one-time price in US cents, or null for a free language. */
  priceCents: number | null;
  /** The reading aid shown beside a non-Latin script. Absent for the Latin script. */
  readingAid?: string;
  isRightToLeft?: boolean;
  /** A bundled typeface, for a script that the system font may draw wrongly. */
  typeface?: 'japanese' | 'arabic';
  /** Acceptable voice tags, best first. A bare language subtag accepts any region. */
  voiceTags: [string, ...string[]];
  /** Tags that match `voiceTags` but name another spoken language. */
  excludedVoiceTags?: string[];
  /** Letters that an English keyboard lacks. */
  specialLetters: string;
}
