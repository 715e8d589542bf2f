import type { Locator, Page } from '@playwright/test';

import { sendChatMessage } from '@/dev/app-driver';
import type { ModelServer } from '@/dev/model-server';

import { test as base, expect } from './fixtures';

export const OPENING_LINE = '¡Hola! Soy Diego. ¿Cómo te llamas?';
/** Not a line of the pack, so translating it needs a call. */
export const REPLY = 'Encantado, Ana. ¿Vives cerca de la librería?';
export const REPLY_TRANSLATION = 'Delighted, Ana. Do you live near the bookshop?';
/** Enough tokens for `{"reply":"Encantado, Ana. ¿V`. */
const PARTIAL_REPLY_TOKEN_COUNT = 7;

interface ChatFixtures {
  /** Starts the language's introductions scenario from Practice. */
  openChat: (options?: { languageCode?: string; now?: Date }) => Promise<void>;
  /** The worker's model server is shared, so each test starts with it answering `REPLY`. */
  defaultModelAnswer: void;
}

export const test = base.extend<ChatFixtures>({
  defaultModelAnswer: [
    async ({ modelServer }, provide) => {
      setModelReply(modelServer);
      await provide();
    },
    { auto: true },
  ],

  openChat: async ({ page, launchApp }, provide) => {
    await provide(async ({ languageCode = 'es', now } = {}) => {
      // Spanish tests get an install ID of their own, and so a rate limit of their own.
      const profile = { ownsEveryLanguage: languageCode !== 'es' };
      await launchApp({ profile, languageCode, now, path: '/practice' });
      await startScenario(page, 'Meeting someone');
    });
  },
});

export { expect };

export function setModelReply(modelServer: ModelServer, fields: object = {}) {
  modelServer.answerWith(() => ({ content: { reply: REPLY, ...fields } }));
}

export function setModelTranslation(modelServer: ModelServer, fields: object = {}) {
  modelServer.answerWith(() => ({ content: { translation: REPLY_TRANSLATION, ...fields } }));
}

/** Makes the model pause `reply` after `afterTokenCount` tokens. Returns the function that resumes it. */
export function pauseModelReply(
  modelServer: ModelServer,
  reply = REPLY,
  afterTokenCount = PARTIAL_REPLY_TOKEN_COUNT,
) {
  let resumeReply = () => {};
  const action = new Promise<void>((resolve) => {
    resumeReply = resolve;
  });
  modelServer.answerWith(() => ({
    content: { reply },
    interruption: { afterTokenCount, action },
  }));
  return resumeReply;
}

export const getMessageField = (page: Page) => page.getByRole('textbox', { name: 'Message' });
export const getLearnerMessages = (page: Page) => page.getByTestId('learner-message');
const getPartnerMessages = (page: Page) => page.getByTestId('partner-message');
export const getStreamingReply = (page: Page) => page.getByTestId('streaming-reply');
export const getCorrection = (page: Page) => page.getByRole('group', { name: 'Correction' });
export const getDialog = (page: Page, name: string) => page.getByRole('dialog', { name });

/** Newest first, since the thread is an inverted list. */
export const getBubbles = (page: Page) => page.getByTestId(/^(learner|partner)-bubble$/);

export function getReply(page: Page, text = REPLY) {
  return getPartnerMessages(page).filter({ hasText: text });
}

export function getScenarioCard(page: Page, title: string) {
  const goalList = page.getByRole('list', { name: 'Goals' });
  return page.getByRole('button', { name: title }).filter({ has: goalList });
}

export function getPastConversation(page: Page, title: string) {
  return page.getByRole('button', { name: title }).filter({ hasText: /\d messages/ });
}

export async function startScenario(page: Page, title: string) {
  await getScenarioCard(page, title).click();
  await getMessageField(page).waitFor();
}

export async function sendAndWaitForReply(page: Page, text: string, reply = REPLY) {
  await sendChatMessage(page, text);
  await getReply(page, reply).waitFor();
}

/** Sends `text`, and returns the data of the resulting `chatReply` call. */
export async function sendAndCaptureRequest(page: Page, text: string) {
  const pendingRequest = page.waitForRequest('**/chatReply');
  await sendAndWaitForReply(page, text);
  return (await pendingRequest).postDataJSON().data;
}

export async function getBox(locator: Locator) {
  const box = await locator.boundingBox();
  if (!box) throw new Error(`${locator} has no bounding box`);
  return box;
}
