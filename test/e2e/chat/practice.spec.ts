import { getButton, getVisibleText } from '@/dev/app-driver';
import {
  expect,
  getBubbles,
  getDialog,
  getPastConversation,
  getScenarioCard,
  OPENING_LINE,
  REPLY,
  sendAndCaptureRequest,
  sendAndWaitForReply,
  setModelReply,
  startScenario,
  test,
} from '@/test/e2e/support/chat';
import { installVoices } from '@/test/e2e/support/speech';

test('a scenario card shows its setting, partner and goals', async ({ page, launchApp }) => {
  await launchApp({ profile: {}, path: '/practice' });

  const card = getScenarioCard(page, 'At the café');
  await expect(card).toContainText('A busy café in Coyoacán');
  await expect(card).toContainText('Lucía, barista');
  await expect(card.getByRole('listitem')).toContainText([
    'Order a drink',
    'Ask for something to eat',
    'Ask how much it is',
  ]);
});

test('a scenario is marked Done once all its goals are met', async ({
  page,
  modelServer,
  openChat,
}) => {
  await openChat();
  setModelReply(modelServer, { goalsMet: ['give-name', 'say-origin', 'say-occupation'] });
  await sendAndWaitForReply(page, 'Soy Ana, dentista de Canadá.');

  await getButton(page, 'Back').click();

  await expect(getScenarioCard(page, 'Meeting someone new')).toContainText('Done');
  await expect(getScenarioCard(page, 'At the café')).not.toContainText('Done');
});

test('a higher level chip offers its scenarios and sets the level of the chat', async ({
  page,
  launchApp,
}) => {
  await launchApp({ profile: {}, path: '/practice' });
  await expect(page.getByRole('radio', { name: 'A1' })).toBeChecked();
  await expect(getScenarioCard(page, 'Viewing an apartment')).toBeHidden();

  await page.getByRole('radio', { name: 'B1' }).click();
  await startScenario(page, 'Viewing an apartment');

  expect(await sendAndCaptureRequest(page, 'Hola.')).toMatchObject({
    scenarioId: 'es-renting-an-apartment',
    cefrLevel: 'B1',
  });
});

test('a chat started from a scenario’s phrases keeps the chosen level', async ({
  page,
  launchApp,
}) => {
  // The list is virtualized, and the A1 cards follow the A2 ones.
  await page.setViewportSize({ width: 390, height: 3000 });
  await launchApp({ profile: {}, path: '/practice' });
  await page.getByRole('radio', { name: 'A2' }).click();

  await getButton(getScenarioCard(page, 'Meeting someone new').locator('..'), 'Phrases').click();
  await getVisibleText(page, 'Sample dialogue').waitFor();
  await getButton(page, 'Start chat').click();

  expect(await sendAndCaptureRequest(page, 'Hola.')).toMatchObject({
    scenarioId: 'es-introductions',
    cefrLevel: 'A2',
  });
});

test('Free chat starts an open conversation', async ({ page, launchApp }) => {
  await launchApp({ profile: {}, path: '/practice' });

  await getButton(page, /Free chat/).click();

  expect(await sendAndCaptureRequest(page, 'Hola.')).toMatchObject({
    scenarioId: 'free',
    cefrLevel: 'A1',
  });
});

test('a past conversation resumes after its last message', async ({ page, launchApp }) => {
  await launchApp({ profile: { conversationSizes: [3] }, path: '/practice' });

  await getPastConversation(page, 'Meeting someone new').click();
  await sendAndWaitForReply(page, 'Soy de Canadá.');

  await expect(getBubbles(page)).toHaveText([
    REPLY,
    'Soy de Canadá.',
    'Mucho gusto. ¿De dónde eres?',
    'Hola. Me llamo Alex.',
    OPENING_LINE,
  ]);
});

test('deleting a conversation removes only that one, permanently', async ({ page, launchApp }) => {
  await launchApp({ profile: { conversationSizes: [3, 3, 3] }, path: '/practice' });
  await getButton(page, 'See all 3').click();

  await getButton(page, 'Delete Asking the way').click();
  await getButton(getDialog(page, 'Delete this conversation?'), 'Delete').click();
  await expect(getPastConversation(page, 'Asking the way')).toBeHidden();

  await page.reload();
  await expect(getButton(page, /3 messages/)).toHaveText([/Meeting someone new/, /At the café/]);
});

test('a scenario’s phrases and sample dialogue can be read and heard offline', async ({
  page,
  context,
  launchApp,
}) => {
  const speech = await installVoices(page, ['es-MX']);
  await launchApp({ profile: {}, path: '/practice' });
  await getScenarioCard(page, 'Meeting someone new').waitFor();
  await context.setOffline(true);

  await getButton(page, 'Phrases').first().click();

  await expect(getVisibleText(page, 'My name is Alex.')).toBeVisible();
  await getButton(page, 'Play Me llamo Alex.').click();
  await expect.poll(speech.listQueuedTexts).toEqual(['Me llamo Alex.']);

  await expect(getVisibleText(page, "No, I'm a dentist.")).toBeVisible();
  await getButton(page, 'Play No, soy dentista.').click();
  await expect.poll(speech.listQueuedTexts).toEqual(['No, soy dentista.']);
});
