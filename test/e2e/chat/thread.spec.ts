import { getButton, getVisibleText, sendChatMessage } from '@/dev/app-driver';
import {
  expect,
  getBubbles,
  getReply,
  getScenarioCard,
  getStreamingReply,
  OPENING_LINE,
  pauseModelReply,
  REPLY,
  sendAndWaitForReply,
  setModelReply,
  startScenario,
  test,
} from '@/test/e2e/support/chat';

test('the partner speaks first, without the network', async ({ page, context, launchApp }) => {
  await launchApp({ profile: {}, path: '/practice' });
  await getScenarioCard(page, 'At the café').waitFor();
  await context.setOffline(true);

  await startScenario(page, 'At the café');

  await expect(getBubbles(page)).toHaveText(['¡Buenos días! ¿Qué desea tomar?']);
});

test('the AI disclosure is on screen before the first message', async ({ page, openChat }) => {
  await openChat();

  await expect(
    getVisibleText(
      page,
      'Diego is an AI and can be wrong. Your messages go to a model provider for the reply and are not stored by Verbena’s server.',
    ),
  ).toBeInViewport({ ratio: 1 });
});

test('only the goals that were met are ticked off', async ({ page, modelServer, openChat }) => {
  await openChat();
  await getButton(page, '0 of 3 goals met. Next: Say your name').click();
  setModelReply(modelServer, { goalsMet: ['give-name'] });

  await sendAndWaitForReply(page, 'Me llamo Ana.');

  await expect(getButton(page, '1 of 3 goals met. Next: Say where you are from')).toBeVisible();
  await expect(page.getByRole('listitem', { name: /: done$/ })).toHaveText([/Say your name/]);
});

test('a reply streams into one bubble', async ({ page, modelServer, openChat }) => {
  await openChat();
  const resumeReply = pauseModelReply(modelServer);

  await sendChatMessage(page, 'Me llamo Ana.');
  await expect(getStreamingReply(page)).toContainText('Encantado, Ana.');
  await expect(getStreamingReply(page)).not.toContainText('librería');

  resumeReply();
  await expect(getReply(page)).toBeVisible();
  await expect(getBubbles(page)).toHaveText([REPLY, 'Me llamo Ana.', OPENING_LINE]);
});
