import { z } from 'zod';

import { idSchema, localDateSchema } from './fields';

/** The word shown on one day. Its text is copied, so the entry outlives a pack change. */
export const dailyWordSchema = z.object({
  date: localDateSchema,
  wordId: idSchema,
  word: z.string().max(200),
  meaning: z.string().max(200),
  example: z.string().max(500),
});
export type DailyWord = z.infer<typeof dailyWordSchema>;
