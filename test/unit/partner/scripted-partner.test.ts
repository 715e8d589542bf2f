import { LANGUAGES } from '@/content/languages';
import { scriptedPartner } from '@/dev/functions/ScriptedPartner';
import { createChatReply } from '@/functions/partner/chat-reply';
import { cleanInput } from '@/utils/text';

import { createChatRequest, loadCourse } from './support';

// Removes the delay between chunks.
jest.mock('@/utils/async', () => ({
  ...jest.requireActual('@/utils/async'),
  sleep: async () => undefined,
}));

/** Sends the sample dialogue's learner lines one by one, and returns the result of each turn. */
async function playDialogue(course, { id, dialogue }) {
  const messages = [dialogue[0]];
  const results = [];
  for (const line of dialogue.slice(0, -1).filter(({ role }) => role === 'learner')) {
    messages.push(line);
    const request = createChatRequest('', { scenarioId: id, messages: messages.slice(-20) });
    const context = { signal: new AbortController().signal, sendChunk: () => undefined };
    const result = await createChatReply(scriptedPartner, course, request, context);
    messages.push({ role: 'partner', text: result.reply });
    results.push(result);
  }
  return results;
}

test.each(LANGUAGES)(
  'follows every $englishName sample dialogue to its last goal, with no correction',
  async ({ code }) => {
    const course = await loadCourse(code);
    for (const scenario of [course.pack.freeScenario, ...course.pack.scenarios]) {
      const results = await playDialogue(course, scenario);
      const partnerLines = scenario.dialogue.slice(1).filter(({ role }) => role === 'partner');
      expect(results).toMatchObject(
        partnerLines.map(({ text }) => ({ reply: cleanInput(text), correction: undefined })),
      );
      expect(results.at(-1).goalsMet).toEqual(scenario.goals.map((goal) => goal.id));
    }
  },
);
