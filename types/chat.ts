import { z } from 'zod';

import { correctionSchema, failureReasonSchema } from './contract';
import { countSchema, idSchema, timestampSchema } from './fields';
import { languageCodeSchema, levelSchema } from './language';
import { glossedTextSchema, sentencePartSchema, speakerSchema } from './pack';

export const conversationSchema = z.object({
  id: idSchema,
  languageCode: languageCodeSchema,
  scenarioId: idSchema,
  /** The level chosen in Practice, which can be above the earned one. */
  level: levelSchema,
  wordId: idSchema.optional(),
  createdAt: timestampSchema,
  updatedAt: timestampSchema,
  messageCount: countSchema,
  goalsMet: z.array(idSchema),
  /** A tombstone, kept until the conversation's messages are removed. */
  isDeleted: z.boolean(),
});
export type Conversation = z.infer<typeof conversationSchema>;

export const chatMessageSchema = z.object({
  id: idSchema,
  role: speakerSchema,
  text: z.string(),
  status: z.enum(['sent', 'pending', 'failed']),
  createdAt: timestampSchema,
  failureReason: failureReasonSchema.optional(),
  /** On a reply: the correction of the learner's message directly before it. */
  correction: correctionSchema.optional(),
  reading: z.string().optional(),
  translation: z.string().optional(),
  parts: z.array(sentencePartSchema).optional(),
  suggestions: z.array(glossedTextSchema).optional(),
});
export type ChatMessage = z.infer<typeof chatMessageSchema>;
