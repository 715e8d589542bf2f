import { z } from 'zod';

import { slugSchema, textSchema } from '@/scripts/content/source';

/** Accepts one item in place of a list of one. */
function createListSchema<T>(itemSchema: z.ZodType<T>): z.ZodType<T[]> {
  return z.preprocess((value) => (Array.isArray(value) ? value : [value]), z.array(itemSchema));
}

/** Accepts text in place of a mapping with only `key`. */
function createShorthandSchema<T>(key: string, schema: z.ZodType<T>): z.ZodType<T> {
  return z.preprocess((value) => (typeof value === 'string' ? { [key]: value } : value), schema);
}

const setPartSchema = z.strictObject({
  words: textSchema.optional(),
  only: textSchema.optional(),
  except: textSchema.optional(),
  matching: textSchema.optional(),
  decomposed: z.stringbool().optional(),
  valuesOf: textSchema.optional(),
});
export type SetPart = z.infer<typeof setPartSchema>;

const tablePartSchema = setPartSchema.extend({
  pairs: textSchema.optional(),
  inverseOf: textSchema.optional(),
  value: textSchema.optional(),
  rewrite: textSchema.optional(),
});
export type TablePart = z.infer<typeof tablePartSchema>;

const paradigmSchema = z.strictObject({
  columns: textSchema,
  rows: z.array(textSchema).default([]),
  words: textSchema.optional(),
  endings: z.array(textSchema).default([]),
});
export type ParadigmEntry = z.infer<typeof paradigmSchema>;

export const ruleSchema = z.strictObject({
  pattern: createListSchema(textSchema),
  unless: createListSchema(textSchema).default([]),
  replacement: textSchema,
  reason: textSchema,
  lesson: slugSchema,
  skipsUpperCase: z.stringbool().default(false),
  wrong: textSchema,
  right: textSchema,
});
export type RuleEntry = z.infer<typeof ruleSchema>;

export const fileSchema = z.strictObject({
  ignoredCharacters: textSchema.optional(),
  capitalizedWords: slugSchema.optional(),
  /** Exceptions that apply to every rule of the language. */
  unless: createListSchema(textSchema).default([]),
  sets: z
    .record(slugSchema, createListSchema(createShorthandSchema('words', setPartSchema)))
    .default({}),
  tables: z
    .record(slugSchema, createListSchema(createShorthandSchema('pairs', tablePartSchema)))
    .default({}),
  paradigms: z.record(slugSchema, paradigmSchema).default({}),
  patterns: z.record(slugSchema, textSchema).default({}),
  rules: z.record(slugSchema, z.unknown()).default({}),
});
export type ProofreadingFile = z.infer<typeof fileSchema>;
