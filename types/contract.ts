import { z } from 'zod';

import {
  MAX_ANSWER_LENGTH,
  MAX_CONTEXT_MESSAGE_COUNT,
  MAX_EXPLANATION_LENGTH,
  MAX_FOCUS_LESSON_COUNT,
  MAX_MESSAGE_LENGTH,
} from '@/constants/limits';
import { cleanInput } from '@/utils/text';

import { createTextSchema, idSchema } from './fields';
import { languageCodeSchema, levelSchema } from './language';
import { glossedTextSchema, sentencePartSchema, speakerSchema } from './pack';
import { identitySchema } from './purchase';

export const FUNCTIONS_REGION = 'us-central1';

/** Why a call failed. The server sends its reasons as `details.reason` of the error. */
export const failureReasonSchema = z.enum([
  'offline',
  'unreachable',
  'not-configured',
  'timeout',
  'invalid-request',
  'rate-limited',
  'not-owned',
  'model-refused',
  'model-failed',
  'billing-unavailable',
  'unknown-payment',
  'unknown-code',
  'too-many-guesses',
  'internal',
]);
export type FailureReason = z.infer<typeof failureReasonSchema>;

export type CallResult<T> = { ok: true; value: T } | { ok: false; reason: FailureReason };

const messageTextSchema = createTextSchema(MAX_MESSAGE_LENGTH)
  .transform(cleanInput)
  .pipe(z.string().min(1));

export const correctionSchema = z.object({
  original: createTextSchema(MAX_ANSWER_LENGTH),
  corrected: createTextSchema(MAX_ANSWER_LENGTH),
  reason: createTextSchema(MAX_EXPLANATION_LENGTH),
  lessonId: idSchema.optional(),
});
export type Correction = z.infer<typeof correctionSchema>;

const paymentStatusSchema = z.enum(['pending', 'paid', 'failed', 'cancelled']);
export type PaymentStatus = z.infer<typeof paymentStatusSchema>;

/** Optional request fields are nullish because the Firebase SDK sends `undefined` as null. */
export const CALLABLES = {
  chatReply: {
    request: identitySchema.extend({
      languageCode: languageCodeSchema,
      scenarioId: idSchema,
      cefrLevel: levelSchema,
      // The length is checked first, so that an oversized list is refused without being parsed.
      messages: z
        .array(z.unknown())
        .max(MAX_CONTEXT_MESSAGE_COUNT)
        .pipe(z.array(z.object({ role: speakerSchema, text: messageTextSchema })))
        .refine((messages) => messages.at(-1)?.role === 'learner', {
          error: 'expected the last message to have the role "learner"',
        }),
      lessonId: idSchema.nullish(),
      focusLessonIds: z.array(idSchema).max(MAX_FOCUS_LESSON_COUNT).nullish(),
      wordId: idSchema.nullish(),
    }),
    response: z.object({
      reply: z.string().min(1),
      correction: correctionSchema.optional(),
      reading: z.string().optional(),
      suggestions: z.array(glossedTextSchema).optional(),
      goalsMet: z.array(idSchema).optional(),
    }),
  },
  translate: {
    request: identitySchema.extend({
      languageCode: languageCodeSchema,
      text: messageTextSchema,
      into: z.enum(['en', 'target']).nullish(),
      withParts: z.boolean().nullish(),
    }),
    response: z.object({
      translation: z.string().min(1),
      parts: z.array(sentencePartSchema).optional(),
      reading: z.string().optional(),
    }),
  },
  startPurchase: {
    request: identitySchema.extend({ languageCode: languageCodeSchema }),
    response: z.union([
      z.object({ checkoutUrl: z.url({ protocol: /^https?$/ }), paymentId: idSchema }),
      z.object({ alreadyOwned: z.literal(true) }),
    ]),
  },
  purchaseStatus: {
    request: identitySchema.extend({ paymentId: z.uuid() }),
    response: z.object({ status: paymentStatusSchema }),
  },
  restore: {
    request: identitySchema.extend({ code: z.string().max(100) }),
    response: z.object({ languages: z.array(languageCodeSchema) }),
  },
};

export type CallableName = keyof typeof CALLABLES;
export type RequestOf<Name extends CallableName> = z.output<(typeof CALLABLES)[Name]['request']>;
export type ResponseOf<Name extends CallableName> = z.output<(typeof CALLABLES)[Name]['response']>;

/** One piece of a streamed reply. The pieces, joined, are the reply so far. */
export const replyChunkSchema = z.object({ text: z.string() });
export type ReplyChunk = z.infer<typeof replyChunkSchema>;
