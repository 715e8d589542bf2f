import type { ChatMessage, Conversation } from '@/types/chat';
import type { Correction, ResponseOf } from '@/types/contract';
import type { GlossedText, Scenario } from '@/types/pack';
import type { Course, LanguageProgress } from '@/types/progress';

import { adjustCorrectionCount, markScenarioFinished } from './course-progress';
import { findScenario } from './pack-lookup';

/** What a reply changes besides the thread. A goal stays met, and chat earns no XP. */
export function applyReply(
  { pack, progress }: Course,
  conversation: Conversation,
  { goalsMet: reportedGoalIds = [], correction }: ResponseOf<'chatReply'>,
): { goalsMet: string[]; progress: LanguageProgress } {
  const goalIds = findScenario(pack, conversation.scenarioId)?.goals.map((goal) => goal.id) ?? [];
  const goalsMet = goalIds.filter(
    (id) => conversation.goalsMet.includes(id) || reportedGoalIds.includes(id),
  );
  const isFinished = goalIds.length > 0 && goalsMet.length === goalIds.length;
  const countedProgress = adjustCorrectionCount(progress, correction?.lessonId, 1);
  return {
    goalsMet,
    progress: isFinished
      ? markScenarioFinished(countedProgress, conversation.scenarioId)
      : countedProgress,
  };
}

/** A learner's whole message with `correction` applied. */
export function applyCorrection(text: string, correction: Correction | undefined): string {
  if (!correction) return text;
  const { original, corrected } = correction;
  return text.includes(original) ? text.replace(original, () => corrected) : corrected;
}

/** The latest reply's suggestions. The pack supplies them for the opening line, with no call. */
export function listSuggestions(
  scenario: Scenario,
  messages: readonly ChatMessage[],
): GlossedText[] {
  const latestReply = messages.findLast((message) => message.role === 'partner');
  if (latestReply?.suggestions) return latestReply.suggestions;
  return latestReply?.text === scenario.dialogue[0]?.text ? scenario.dialogue.slice(1, 2) : [];
}
