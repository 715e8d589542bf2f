import { z } from 'zod';

import { countCodePoints } from '@/utils/text';

export const idSchema = z.string().min(1).max(200);
export const countSchema = z.int().nonnegative();
export const localDateSchema = z.iso.date();
export const timestampSchema = z.iso.datetime();

/** A string of at most `maxLength` code points. */
export function createTextSchema(maxLength: number): z.ZodString {
  return z
    .string()
    .refine((text) => text.length <= maxLength || countCodePoints(text) <= maxLength, {
      error: `expected at most ${maxLength} characters`,
    });
}
