import { z } from 'zod';

import { MAX_PHRASE_LENGTH, MAX_PHRASE_NOTE_LENGTH } from '@/constants/limits';
import { describeExcessLength } from '@/utils/format';

import { idSchema, timestampSchema } from './fields';

function createFieldSchema(maxLength: number): z.ZodString {
  return z.string().superRefine((text, context) => {
    const message = describeExcessLength(text, maxLength);
    if (message) context.addIssue(message);
  });
}

/** The phrase editor shows these messages beside its fields. */
export const phraseFieldsSchema = z.object({
  phrase: createFieldSchema(MAX_PHRASE_LENGTH).min(1, 'Type a phrase to save.'),
  meaning: createFieldSchema(MAX_PHRASE_LENGTH),
  note: createFieldSchema(MAX_PHRASE_NOTE_LENGTH),
});
export type PhraseFields = z.infer<typeof phraseFieldsSchema>;

export const phraseEntrySchema = phraseFieldsSchema.extend({
  id: idSchema,
  createdAt: timestampSchema,
});
export type PhraseEntry = z.infer<typeof phraseEntrySchema>;
