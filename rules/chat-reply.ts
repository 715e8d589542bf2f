import type { Conversation } from '@/types/chat';
import type { ResponseOf } from '@/types/contract';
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
