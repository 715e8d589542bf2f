import { getButton, getVisibleText } from '@/dev/app-driver';
import { sendAndCaptureRequest, setModelReply } from '@/test/e2e/support/chat';
import { expect, test } from '@/test/e2e/support/fixtures';
import { APP_CLOSED_PATH, NOW } from '@/test/e2e/support/progress';
import { installVoices } from '@/test/e2e/support/speech';
import { writeWordHistory } from '@/test/e2e/support/word';

test.beforeEach(async ({ page, launchApp }) => {
  await launchApp({ profile: {}, now: NOW, path: APP_CLOSED_PATH });
  await writeWordHistory(page, 'es', { '2026-03-11': 'es-word-agua' });
});

test('Home’s tile opens the word with its article, gender, meaning, plural and note', async ({
  page,
}) => {
  await page.goto('/');

  await getButton(page, 'Word of the Day el agua water').click();

  for (const text of [
    'noun · feminine',
    'el agua',
    'water',
    'aguas',
    /^Feminine, but it takes el/,
  ]) {
    await expect(getVisibleText(page, text)).toBeVisible();
  }
});

test('the example is translated and taken apart', async ({ page }) => {
  await page.goto('/word');

  for (const text of ['El agua está fría.', 'The water is cold.', 'fría.', 'cold', /^subject$/i]) {
    await expect(getVisibleText(page, text)).toBeVisible();
  }
});

test('the example’s grammar note opens before its lesson is reached', async ({ page }) => {
  await page.goto('/word');

  await getButton(page, /^The grammar here/).click();

  await expect(page.getByRole('dialog').frameLocator('iframe').locator('body')).toContainText(
    'estar',
  );
});

test('the word and its sentence play at normal and slow speed', async ({ page }) => {
  const speech = await installVoices(page, ['en-US', 'es-ES']);
  await page.goto('/word');

  for (const subject of ['word', 'El agua está fría.']) {
    for (const name of [`Play ${subject}`, `Play ${subject} slowly`]) {
      await getButton(page, name).click();
      await expect.poll(speech.listQueuedTexts).toHaveLength(1);
      await speech.finishUtterance();
    }
  }

  expect(await speech.listUtterances()).toEqual([
    { text: 'el agua', lang: 'es-ES', rate: 1 },
    { text: 'el agua', lang: 'es-ES', rate: 0.6 },
    { text: 'El agua está fría.', lang: 'es-ES', rate: 1 },
    { text: 'El agua está fría.', lang: 'es-ES', rate: 0.6 },
  ]);
});

test('a word saved twice is in the phrasebook once', async ({ page }) => {
  await page.goto('/word');

  await getButton(page, /^Save to phrasebook/).click();
  await expect(getVisibleText(page, 'Saved to your phrasebook')).toBeVisible();
  await getButton(page, /^Save to phrasebook/).click();
  await expect(getVisibleText(page, 'Already in your phrasebook')).toBeVisible();

  await page.goto('/phrasebook');
  await expect(getVisibleText(page, 'el agua')).toHaveCount(1);
});

test('"Use it in a chat" opens a free chat that sends the word to the partner', async ({
  page,
  modelServer,
}) => {
  setModelReply(modelServer);
  await page.goto('/word');

  await getButton(page, /^Use it in a chat/).click();

  expect(await sendAndCaptureRequest(page, 'Hola')).toMatchObject({
    scenarioId: 'free',
    wordId: 'es-word-agua',
  });
});

test('"Use it in a chat" names the word in the conversation', async ({ page }) => {
  await page.goto('/word');

  await getButton(page, /^Use it in a chat/).click();

  await expect(page.getByTestId('thread')).toContainText(/Try to use this word\s*el agua/);
});
