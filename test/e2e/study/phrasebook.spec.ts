import { getButton, getVisibleText } from '@/dev/app-driver';
import { expect, test } from '@/test/e2e/support/fixtures';
import { installVoices } from '@/test/e2e/support/speech';
import { addPhrase, getField } from '@/test/e2e/support/study';

test('a phrase plays in the voice of its language', async ({ page, launchApp }) => {
  const speech = await installVoices(page, ['en-US', 'es-MX']);
  await launchApp({ profile: {}, path: '/phrasebook' });
  await addPhrase(page, 'Buenos días', 'Good morning');

  await getButton(page, 'Play Buenos días').click();

  await expect
    .poll(speech.listUtterances)
    .toEqual([{ text: 'Buenos días', lang: 'es-MX', rate: 1 }]);
});

test.describe('the phrase list', () => {
  test.beforeEach(async ({ page, launchApp }) => {
    await launchApp({ profile: {}, path: '/phrasebook' });
    await addPhrase(page, 'Buenos días', 'Good morning');
  });

  test('search ignores case and accents', async ({ page }) => {
    await addPhrase(page, 'Hasta luego', 'See you later');

    await getField(page, 'Search phrases').fill('DIAS');

    await expect(getVisibleText(page, 'Hasta luego')).toBeHidden();
    await expect(getVisibleText(page, 'Buenos días')).toBeVisible();
  });

  test('Undo restores a deleted phrase', async ({ page }) => {
    await getButton(page, 'Delete Buenos días').click();
    await expect(getVisibleText(page, 'Buenos días')).toBeHidden();

    await getButton(page, 'Undo').click();

    await expect(getButton(page, 'Buenos días Good morning')).toBeVisible();
  });

  test('is separate for each language', async ({ page }) => {
    await getButton(page, 'Back').click();
    await getButton(page, 'Spanish, switch language').click();
    await getButton(page, /^French/).click();
    await getButton(page, /^Phrasebook/).click();

    await expect(getVisibleText(page, 'French · 0 phrases')).toBeVisible();
  });
});

test.describe('the phrase editor', () => {
  test.beforeEach(async ({ page, launchApp }) => {
    await launchApp({ profile: {}, path: '/phrasebook' });
    await getButton(page, 'Add a phrase').click();
  });

  test('rejects an empty phrase with an inline message', async ({ page }) => {
    await getButton(page, 'Save').click();

    await expect(page.getByRole('alert')).toHaveText('Type a phrase to save.');
  });

  test('limits a phrase to 200 characters', async ({ page }) => {
    await getField(page, 'Phrase').fill('a'.repeat(201));
    await getButton(page, 'Save').click();
    await expect(page.getByRole('alert')).toContainText('200');

    await getField(page, 'Phrase').fill('a'.repeat(200));
    await getButton(page, 'Save').click();
    await expect(getVisibleText(page, 'Spanish · 1 phrase')).toBeVisible();
  });

  test('asks before discarding typed text', async ({ page }) => {
    await getField(page, 'Phrase').fill('Hola');

    await getButton(page, 'Close').click();
    await expect(getField(page, 'Phrase')).toHaveValue('Hola');
    await getButton(page, 'Discard changes').click();

    await expect(page.getByRole('dialog')).toBeHidden();
    await expect(getVisibleText(page, 'Spanish · 0 phrases')).toBeVisible();
  });
});
