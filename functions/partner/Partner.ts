import { z } from 'zod';

import type { ServerCourse } from '@/functions/course-library';
import type { RequestOf } from '@/types/contract';
import { sentencePartSchema, type Scenario } from '@/types/pack';
import type { Finding } from '@/types/proofreading';

// Strict structured output allows null but no optional fields. `catch` drops a malformed extra
// instead of failing a usable answer.
const optionalText = z.string().nullable().catch(null);

/** `reply` comes first, so that it can be streamed while the model writes the rest. */
export const partnerReplySchema = z.object({
  reply: z.string(),
  correction: z
    .object({
      original: z.string(),
      corrected: z.string(),
      reason: z.string(),
      lessonId: optionalText,
    })
    .nullable()
    .catch(null),
  reading: optionalText,
  suggestions: z
    .array(z.object({ text: z.string(), meaning: z.string(), reading: optionalText }))
    .catch([]),
  goalsMet: z.array(z.string()).catch([]),
});
export type PartnerReply = z.infer<typeof partnerReplySchema>;

export const partnerTranslationSchema = z.object({
  translation: z.string(),
  reading: optionalText,
  parts: z.array(sentencePartSchema).catch([]),
});
type PartnerTranslation = z.infer<typeof partnerTranslationSchema>;

export interface Turn extends Pick<
  RequestOf<'chatReply'>,
  'cefrLevel' | 'messages' | 'lessonId' | 'focusLessonIds' | 'wordId'
> {
  course: ServerCourse;
  scenario: Scenario;
  /** What the proofreader found in the last message. */
  findings: Finding[];
}

export interface TranslationTask {
  course: ServerCourse;
  text: string;
  into: 'en' | 'target';
  withParts: boolean;
}

/** Whatever a partner returns is checked before it reaches the learner. */
export interface Partner {
  /** `onText` receives the whole reply so far, each time it grows. */
  reply(turn: Turn, signal: AbortSignal, onText: (text: string) => void): Promise<PartnerReply>;
  translate(task: TranslationTask, signal: AbortSignal): Promise<PartnerTranslation>;
}
