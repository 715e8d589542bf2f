import { getButton, getVisibleText } from '@/dev/app-driver';
import { expect, test } from '@/test/e2e/support/fixtures';
import { APP_CLOSED_PATH, NOW } from '@/test/e2e/support/progress';
import { getWordCard, writeWordHistory } from '@/test/e2e/support/word';

test('on the first day there are no past words', async ({ page, launchApp }) => {
  await launchApp({ profile: {}, now: NOW, path: '/word' });

  await getButton(page, 'Past words').click();

  await expect(getVisibleText(page, 'No past words yet')).toBeVisible();
});

test.describe('past words', () => {
  test.beforeEach(async ({ page, launchApp }) => {
    await launchApp({
      profile: { ownsEveryLanguage: true },
      languageCode: 'ja',
      now: NOW,
      path: APP_CLOSED_PATH,
    });
    await writeWordHistory(page, 'ja', {
      '2026-03-02': 'ja-word-neko',
      '2026-03-10': 'ja-word-mizu',
    });
    await page.goto('/word/past');
  });

  test('are listed newest first, with their dates', async ({ page }) => {
    await expect(getButton(page, /^[水猫]/)).toHaveText([/water.*Yesterday/, /cat.*2 Mar/]);
  });

  test('are found by a reading typed in Latin letters', async ({ page }) => {
    await page.getByRole('textbox', { name: 'Search past words' }).fill('neko');

    await expect(getButton(page, /^[水猫]/)).toHaveText([/cat/]);
  });

  test('open as a full card', async ({ page }) => {
    await getButton(page, /^猫/).click();

    await expect(getVisibleText(page, 'Monday, 2 March 2026')).toBeVisible();
    await expect(getWordCard(page)).toContainText(/猫.*ねこ.*cat/s);
  });
});

test.describe('the recall question', () => {
  test.beforeEach(async ({ page, launchApp }) => {
    await launchApp({ profile: {}, now: NOW, path: APP_CLOSED_PATH });
    await writeWordHistory(page, 'es', { '2026-03-10': 'es-word-agua' });
    await page.goto('/word');
  });

  test('confirms the right meaning without giving XP or streak', async ({ page }) => {
    await getButton(page, 'water').click();

    await expect(page.getByRole('status')).toContainText('You remembered');
    await getButton(page, 'Back').click();
    await expect(getVisibleText(page, '0 XP')).toBeVisible();
    await expect(getVisibleText(page, '0-day streak')).toBeVisible();
  });

  test('answers a wrong choice with the right meaning', async ({ page }) => {
    const options = page.getByRole('group', { name: 'Meanings' }).getByRole('button');

    await options.filter({ hasNotText: 'water' }).first().click();

    await expect(page.getByRole('status')).toContainText('Not this time');
    await expect(page.getByRole('status')).toContainText('It means “water”.');
  });
});
