import { MAX_CONTEXT_MESSAGE_COUNT } from '@/constants/limits';
import type { ChatMessage, Conversation } from '@/types/chat';
import type { RequestOf } from '@/types/contract';
import type { Course } from '@/types/progress';
import type { Identity } from '@/types/purchase';

import { isLessonFinished } from './course-progress';
import { listFocusLessonIds } from './grammar-map';
import { isAtOrBelow } from './level';

/** The request that answers the last of `messages`. Earlier unsent messages are left out. */
export function buildChatRequest(
  course: Course,
  conversation: Conversation,
  messages: readonly ChatMessage[],
): Omit<RequestOf<'chatReply'>, keyof Identity> {
  const { pack, progress } = course;
  const isAboveEarnedLevel = !isAtOrBelow(conversation.level, progress.cefrLevel);
  const lastTaughtLesson =
    pack.lessons.findLast(({ id }) => isLessonFinished(progress, id)) ?? pack.lessons[0];
  return {
    languageCode: pack.languageCode,
    scenarioId: conversation.scenarioId,
    cefrLevel: isAboveEarnedLevel ? conversation.level : progress.cefrLevel,
    messages: messages
      .filter((message) => message.status === 'sent' || message === messages.at(-1))
      .slice(-MAX_CONTEXT_MESSAGE_COUNT)
      .map(({ role, text }) => ({ role, text })),
    // A learner who chose a higher level knows grammar that the course has not taught yet.
    lessonId: isAboveEarnedLevel ? undefined : lastTaughtLesson?.id,
    focusLessonIds: listFocusLessonIds(course),
    wordId: conversation.wordId,
  };
}
