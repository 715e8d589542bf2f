import type { Page } from '@playwright/test';

import { getButton, sendChatMessage } from '@/dev/app-driver';
import {
  expect,
  getBubbles,
  getLearnerMessages,
  getPastConversation,
  getReply,
  getStreamingReply,
  OPENING_LINE,
  pauseModelReply,
  REPLY,
  setModelReply,
  startScenario,
  test,
} from '@/test/e2e/support/chat';

const MESSAGE = 'Me llamo Ana.';

const getDeliveryStatus = (page: Page) => getLearnerMessages(page).getByRole('alert');

async function expectSingleReply(page: Page) {
  await expect(getReply(page)).toBeVisible();
  await expect(getBubbles(page)).toHaveText([REPLY, MESSAGE, OPENING_LINE]);
  await expect(getDeliveryStatus(page)).toBeHidden();
}

for (const { failure, answer, cause } of [
  {
    failure: 'a model error',
    answer: { httpStatus: 400 },
    cause: 'The AI didn’t give a usable answer this time.',
  },
  {
    failure: 'a refusal',
    answer: { finishReason: 'content_filter' },
    cause: 'The AI wouldn’t answer that. Try other words.',
  },
]) {
  test(`${failure} shows Failed with its cause until Retry succeeds`, async ({
    page,
    modelServer,
    openChat,
  }) => {
    await openChat();
    modelServer.answerWith(() => answer);

    await sendChatMessage(page, MESSAGE);
    await expect(getDeliveryStatus(page)).toContainText('Failed');
    await expect(getDeliveryStatus(page)).toContainText(cause);

    setModelReply(modelServer);
    await getButton(page, 'Retry').click();
    await expectSingleReply(page);
  });
}

test('a reply times out after 20 seconds, and its late answer is discarded', async ({
  page,
  modelServer,
  openChat,
}) => {
  await openChat({ now: new Date('2026-03-11T12:00:00Z') });
  const resumeLateReply = pauseModelReply(modelServer, 'Encantado, Ana. Perdón por la demora.');
  await sendChatMessage(page, MESSAGE);
  await expect(getStreamingReply(page)).toContainText('Encantado');

  await page.clock.fastForward(20_000);
  await expect(getDeliveryStatus(page)).toContainText('Failed');
  await expect(getDeliveryStatus(page)).toContainText('The answer took too long to arrive.');

  resumeLateReply();
  setModelReply(modelServer);
  await getButton(page, 'Retry').click();
  await expectSingleReply(page);
});

test('a message in flight when the app closed reopens as Pending, with Retry', async ({
  page,
  modelServer,
  openChat,
}) => {
  await openChat();
  pauseModelReply(modelServer);
  await sendChatMessage(page, MESSAGE);
  await expect(getStreamingReply(page)).toContainText('Encantado');

  await page.reload();
  await expect(getDeliveryStatus(page)).toContainText('Pending');

  setModelReply(modelServer);
  await getButton(page, 'Retry').click();
  await expectSingleReply(page);
});

test('a reply that arrives after leaving is saved in its own conversation', async ({
  page,
  modelServer,
  openChat,
}) => {
  await openChat();
  const resumeReply = pauseModelReply(modelServer);
  await sendChatMessage(page, MESSAGE);
  await expect(getStreamingReply(page)).toContainText('Encantado');
  await getButton(page, 'Back').click();
  await startScenario(page, 'At the café');
  await expect(getBubbles(page)).toHaveText(['¡Buenos días! ¿Qué desea tomar?']);

  const finishedRequest = page.waitForEvent('requestfinished', (request) =>
    request.url().endsWith('/chatReply'),
  );
  resumeReply();
  await finishedRequest;
  await getButton(page, 'Back').click();

  await expect(getButton(page, /\d messages/)).toHaveText([/Meeting someone new.*3 messages/]);
  await getPastConversation(page, 'Meeting someone new').click();
  await expectSingleReply(page);
});
