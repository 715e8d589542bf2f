import { getButton, sendChatMessage } from '@/dev/app-driver';
import { createSampleCorrection } from '@/dev/profiles/sample-snapshot';
import {
  getCorrection,
  getLearnerMessages,
  getMessageField,
  getStreamingReply,
  pauseModelReply,
} from '@/test/e2e/support/chat';
import { expect } from '@/test/e2e/support/fixtures';
import { goOffline, holdRequests } from '@/test/e2e/support/network';
import { installVoices } from '@/test/e2e/support/speech';
import { getField } from '@/test/e2e/support/study';
import type { Pack } from '@/types/pack';

import type { ScreenStates, StateContext } from './screen-state';

/** The reply joins two dialogue lines, so the pack has no translation of it. */
function createSampleTurn({ scenarios: [{ dialogue, goals }], lessons }: Pack) {
  const lines = [dialogue[2], dialogue[4]];
  const joinField = (field: string) =>
    lines
      .map((line) => line[field] ?? '')
      .join(' ')
      .trim();
  return {
    reply: joinField('text'),
    reading: joinField('reading'),
    translation: joinField('meaning'),
    parts: lines.flatMap((line) => line.parts),
    correction: { ...createSampleCorrection(dialogue[3].text), lessonId: lessons[0].id },
    goalsMet: [goals[0].id],
  };
}

async function openChat({ page, pack, openPath }: StateContext) {
  await installVoices(page, ['en-US']);
  await openPath(`/chat/${pack.languageCode}-sample-0`, { profile: { conversationSizes: [1] } });
  await getMessageField(page).waitFor();
}

const sendSampleMessage = ({ page, pack }: StateContext) =>
  sendChatMessage(page, createSampleTurn(pack).correction.original);

async function openCorrectedChat(context: StateContext) {
  await openChat(context);
  context.modelServer.answerWith(() => ({ content: createSampleTurn(context.pack) }));
  await sendSampleMessage(context);
  await getCorrection(context.page).waitFor();
}

/** Returns the steps that open a corrected chat, then press the newest button of each name. */
const pressAfterReply =
  (...buttonNames: (string | RegExp)[]) =>
  async (context: StateContext) => {
    await openCorrectedChat(context);
    for (const name of buttonNames) await getButton(context.page, name).first().click();
  };

async function lookUpReply({ page, pack }: StateContext) {
  await getButton(page, 'How do I say…?').click();
  await getField(page, 'In English').fill(createSampleTurn(pack).translation);
  await getButton(page, 'Look it up').click();
}

export const CHAT_STATES: ScreenStates = {
  'chat-new': { open: openChat, expectedText: 'Translate' },
  'chat-about-word': {
    async open({ page, openPath }) {
      await openPath('/word');
      await getButton(page, /^Use it in a chat/).click();
    },
    expectedText: 'Translate',
  },
  'chat-typing': {
    async open(context) {
      await openChat(context);
      await holdRequests(context.page, '**/chatReply');
      await sendSampleMessage(context);
      await context.page.getByRole('progressbar', { name: /is typing$/ }).waitFor();
    },
    expectedText: 'Translate',
  },
  'chat-streaming': {
    async open(context) {
      const { reply } = createSampleTurn(context.pack);
      await openChat(context);
      pauseModelReply(context.modelServer, reply);
      await sendSampleMessage(context);
      await expect(getStreamingReply(context.page)).toContainText(reply.slice(0, 5));
    },
    expectedText: 'Translate',
  },
  'chat-offline': {
    async open(context) {
      await openChat(context);
      await goOffline(context.page);
      await sendSampleMessage(context);
    },
    expectedText: 'Pending',
  },
  'chat-failed': {
    async open(context) {
      await openChat(context);
      context.modelServer.answerWith(() => ({ httpStatus: 400 }));
      await sendSampleMessage(context);
    },
    expectedText: 'Failed',
  },
  'chat-message-too-long': {
    async open(context) {
      await openChat(context);
      await getMessageField(context.page).fill(createSampleTurn(context.pack).reply.repeat(20));
    },
    expectedText: /too long/,
  },
  'chat-corrected': { open: openCorrectedChat, expectedText: 'Why?' },
  'chat-goals': { open: pressAfterReply(/^1 of \d goals met/), expectedText: 'Why?' },
  'chat-translated': {
    async open(context) {
      const { page } = context;
      await pressAfterReply('Translate', 'Break it down')(context);
      await page.getByTestId('translation').waitFor();
      await page.getByRole('button', { name: 'Break it down', expanded: true }).waitFor();
    },
    expectedText: 'Translate',
  },
  'chat-translation-offline': {
    async open(context) {
      await openCorrectedChat(context);
      await goOffline(context.page);
      await getButton(context.page, 'Translate').first().click();
    },
    expectedText: /^You’re offline/,
  },
  'chat-grammar-sheet': {
    async open(context) {
      await pressAfterReply('Why?')(context);
      await getButton(context.page, 'Close').waitFor();
    },
    expectedText: 'Why?',
  },
  'chat-message-actions': {
    async open(context) {
      await openCorrectedChat(context);
      await getButton(getLearnerMessages(context.page), 'Message actions').click();
    },
    expectedText: 'As corrected',
  },
  'chat-phrase-editor': {
    open: pressAfterReply('Message actions', 'Save to phrasebook'),
    expectedText: 'Meaning',
  },
  'chat-suggestions': { open: pressAfterReply('Suggest'), expectedText: 'What could I say?' },
  'chat-options': { open: pressAfterReply('Chat options'), expectedText: 'Auto-play replies' },
  'chat-no-voice': {
    open: pressAfterReply('Chat options', 'Play a sample'),
    expectedText: 'No voice installed for this language',
  },
  'chat-lookup': {
    async open(context) {
      const turn = createSampleTurn(context.pack);
      await openChat(context);
      context.modelServer.answerWith(() => ({ content: { ...turn, translation: turn.reply } }));
      await lookUpReply(context);
    },
    expectedText: 'Use this',
  },
  'chat-lookup-offline': {
    async open(context) {
      await openChat(context);
      await goOffline(context.page);
      await lookUpReply(context);
    },
    expectedText: /^You’re offline/,
  },
  'recap-empty': {
    async open(context) {
      await openChat(context);
      await getButton(context.page, 'Finish').click();
    },
    expectedText: 'Phrases to keep',
  },
  'conversations-delete-dialog': {
    async open({ page, openPath }) {
      await openPath('/conversations', { profile: { conversationSizes: [3] } });
      await getButton(page, /^Delete Meeting someone/).click();
    },
    expectedText: 'Delete this conversation?',
  },
};
