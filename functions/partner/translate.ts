import {
  MAX_EXPLANATION_LENGTH,
  MAX_MESSAGE_LENGTH,
  MAX_PART_COUNT,
  MAX_PHRASE_LENGTH,
} from '@/constants/limits';
import { createCallError } from '@/functions/call-error';
import type { ServerCourse } from '@/functions/course-library';
import { partsJoinToText } from '@/rules/sentence-parts';
import type { RequestOf, ResponseOf } from '@/types/contract';
import type { SentencePart } from '@/types/pack';
import { cleanInput } from '@/utils/text';

import { checkReading } from './chat-reply';
import type { Partner } from './Partner';
import { cutToLength } from './text-length';

function checkParts(parts: SentencePart[], text: string): SentencePart[] | undefined {
  const wordParts = parts.filter((part) => /[\p{L}\p{N}]/u.test(part.text));
  const isBounded =
    wordParts.length <= MAX_PART_COUNT &&
    wordParts.every((part) => part.text.length + part.gloss.length <= MAX_PHRASE_LENGTH);
  return isBounded && partsJoinToText(wordParts, text) ? wordParts : undefined;
}

export async function translateText(
  partner: Partner,
  course: ServerCourse,
  request: RequestOf<'translate'>,
  signal: AbortSignal,
): Promise<ResponseOf<'translate'>> {
  const task = {
    course,
    text: request.text,
    into: request.into ?? 'en',
    withParts: request.withParts ?? false,
  };
  const answer = await partner.translate(task, signal);
  const fullTranslation = cleanInput(answer.translation);
  // Target-language text can be sent as a message. English can be far longer than its source.
  const translation =
    task.into === 'en'
      ? cutToLength(fullTranslation, MAX_EXPLANATION_LENGTH, 'en')
      : cutToLength(fullTranslation, MAX_MESSAGE_LENGTH, course.language.code);
  if (translation === '') throw createCallError('model-failed');
  const targetText = task.into === 'en' ? task.text : translation;
  return {
    translation,
    parts: task.withParts ? checkParts(answer.parts, targetText) : undefined,
    reading:
      translation === fullTranslation ? checkReading(answer.reading, course.language) : undefined,
  };
}
