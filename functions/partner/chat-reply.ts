import { MAX_EXPLANATION_LENGTH, MAX_MESSAGE_LENGTH, SUGGESTION_COUNT } from '@/constants/limits';
import { createCallError } from '@/functions/call-error';
import type { CallContext } from '@/functions/callable';
import type { ServerCourse } from '@/functions/course-library';
import { findScenario } from '@/rules/pack-lookup';
import type { RequestOf, ResponseOf } from '@/types/contract';
import type { Language } from '@/types/language';
import type { GlossedText } from '@/types/pack';
import type { Identity } from '@/types/purchase';
import { cleanInput } from '@/utils/text';

import { chooseCorrection } from './corrections';
import type { Partner, PartnerReply } from './Partner';
import { createChunkSender, cutToLength, keepIfFits } from './text-length';

export function checkReading(reading: string | null, language: Language): string | undefined {
  return language.readingAid ? keepIfFits(reading, MAX_EXPLANATION_LENGTH) : undefined;
}

/** Suggestions are proofread too, since the learner sends them as they are. */
function checkSuggestions(
  suggestions: PartnerReply['suggestions'],
  course: ServerCourse,
): GlossedText[] {
  const usableSuggestions = suggestions.flatMap((suggestion) => {
    const text = keepIfFits(suggestion.text, MAX_MESSAGE_LENGTH);
    const meaning = keepIfFits(suggestion.meaning, MAX_MESSAGE_LENGTH);
    if (!text || !meaning) return [];
    const { corrected } = course.proofread(text);
    const reading =
      corrected === text ? checkReading(suggestion.reading, course.language) : undefined;
    return [{ text: corrected, meaning, reading }];
  });
  return usableSuggestions.slice(0, SUGGESTION_COUNT);
}

export async function createChatReply(
  partner: Partner,
  course: ServerCourse,
  request: Omit<RequestOf<'chatReply'>, keyof Identity>,
  { signal, sendChunk }: Omit<CallContext, 'address'>,
): Promise<ResponseOf<'chatReply'>> {
  const scenario = findScenario(course.pack, request.scenarioId);
  if (!scenario) throw createCallError('invalid-request', 'scenarioId');
  const latestMessage = request.messages.at(-1)?.text ?? '';
  const { findings } = course.proofread(latestMessage);

  const answer = await partner.reply(
    { ...request, course, scenario, findings },
    signal,
    createChunkSender(sendChunk),
  );
  const fullReply = cleanInput(answer.reply);
  const reply = cutToLength(fullReply, MAX_MESSAGE_LENGTH, course.language.code);
  if (reply === '') throw createCallError('model-failed');
  return {
    reply,
    correction: chooseCorrection(course, latestMessage, answer.correction, findings),
    // The reading of a cut reply would run on past its end.
    reading: reply === fullReply ? checkReading(answer.reading, course.language) : undefined,
    suggestions: checkSuggestions(answer.suggestions, course),
    goalsMet: scenario.goals.map((goal) => goal.id).filter((id) => answer.goalsMet.includes(id)),
  };
}
