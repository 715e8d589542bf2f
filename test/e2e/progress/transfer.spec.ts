import type { Page } from '@playwright/test';

import { getButton, getVisibleText } from '@/dev/app-driver';
import { SAMPLE_PROFILES } from '@/dev/profiles/sample-profiles';
import { createSampleSnapshot } from '@/dev/profiles/sample-snapshot';
import { encodeTransferText } from '@/rules/transfer-text';
import { readPack } from '@/scripts/read-pack';
import { expect, test } from '@/test/e2e/support/fixtures';
import { NOW, readClipboard, rejectWrites } from '@/test/e2e/support/progress';

const TRANSFER_PATH = '/settings/transfer';

/** The transfer text of a one-week learner with 700 XP. */
const createTransferText = (languageCode = 'es') =>
  encodeTransferText(createSampleSnapshot(readPack(languageCode), SAMPLE_PROFILES.oneWeek, NOW))!;

async function submitTransferText(page: Page, text: string) {
  await page.getByRole('textbox', { name: 'Transfer text' }).fill(text);
  await getButton(page, /Import$/).click();
}

test('text copied on one device and wrapped by a mail app imports on a fresh install', async ({
  page,
  secondDevice,
  launchApp,
}) => {
  await launchApp({ profile: SAMPLE_PROFILES.oneWeek, now: NOW, path: '/settings' });
  await getButton(page, /^Move to a new phone/).click();
  await expect(getVisibleText(page, /^Conversations stay behind/)).toBeVisible();
  await getButton(page, /Copy transfer text$/).click();
  await expect(getVisibleText(page, 'Copied')).toBeVisible();
  const wrappedText = (await readClipboard(page)).replace(/.{72}/g, '$&\r\n');

  await launchApp({ page: secondDevice, now: NOW });
  await getButton(secondDevice, /^Bring your progress/).click();
  await submitTransferText(secondDevice, `${wrappedText}\r\n\r\nSent from my phone`);
  await getButton(secondDevice, 'Replace').click();

  await expect(getVisibleText(secondDevice, '700 XP')).toBeVisible();
  await expect(getVisibleText(secondDevice, '7-day streak')).toBeVisible();
  await expect(getVisibleText(secondDevice, '5 cards due')).toBeVisible();
});

test.describe('on a device with 30 XP and a conversation', () => {
  test.beforeEach(({ launchApp }) =>
    launchApp({ profile: { xp: 30, conversationSizes: [2] }, now: NOW, path: TRANSFER_PATH }),
  );

  test('an import first says what the text holds and what it replaces', async ({ page }) => {
    await page.evaluate((text) => navigator.clipboard.writeText(text), createTransferText());

    await getButton(page, /Import from clipboard$/).click();

    await expect(page.getByRole('dialog')).toContainText(
      'from 11 March 2026: Spanish (700 XP) 20 cards, 50 phrases, 7 words',
    );
    await expect(page.getByRole('dialog')).toContainText('On this phone now: Spanish (30 XP)');
  });

  test('a cancelled import changes nothing', async ({ page }) => {
    await submitTransferText(page, createTransferText());

    await getButton(page, 'Cancel').click();

    await getButton(page, 'Back').click();
    await expect(getVisibleText(page, '30 XP')).toBeVisible();
  });

  test('an import keeps the conversation', async ({ page }) => {
    await submitTransferText(page, createTransferText());
    await getButton(page, 'Replace').click();
    await expect(getVisibleText(page, '700 XP')).toBeVisible();

    await page.goto('/conversations');

    await expect(getVisibleText(page, readPack('es').scenarios[0]!.title)).toBeVisible();
  });

  test('a paid language arrives with its XP and stays locked until it is restored', async ({
    page,
  }) => {
    await submitTransferText(page, createTransferText('de'));

    await getButton(page, 'Replace').click();

    await expect(getVisibleText(page, '700 XP')).toBeVisible();
    await expect(getVisibleText(page, /restore your purchase/)).toBeVisible();
    await expect(getButton(page, 'Start lesson')).toBeHidden();
  });

  test('truncated text is refused with its cause', async ({ page }) => {
    await submitTransferText(page, createTransferText().slice(0, -100));

    await expect(page.getByRole('alert')).toContainText('The text is cut off.');
    await expect(page.getByRole('alert')).toBeInViewport();
  });

  test('an import that cannot be written says so and changes nothing', async ({ page }) => {
    await submitTransferText(page, createTransferText());
    await rejectWrites(page);

    await getButton(page, 'Replace').click();

    await expect(page.getByRole('alert')).toContainText(
      'It couldn’t be saved, so nothing has changed.',
    );
    await page.goto('/');
    await expect(getVisibleText(page, '30 XP')).toBeVisible();
  });
});
