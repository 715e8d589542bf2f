import { getButton, getVisibleText } from '@/dev/app-driver';
import { OWNER_IDENTITY } from '@/dev/test-identity';
import { expect, test } from '@/test/e2e/support/fixtures';
import { buyLanguage, readRestoreCode, submitRestoreCode } from '@/test/e2e/support/purchase';

const OWNED_ROW_NAME = /Owned$/;

test.beforeEach(({ launchApp }) => launchApp({ profile: {}, path: '/languages' }));

test('a device that restores keeps its own language, and its own code then restores both', async ({
  page,
  secondDevice,
  launchApp,
}) => {
  await launchApp({ page: secondDevice, profile: {}, path: '/languages' });
  await Promise.all([buyLanguage(page, 'German'), buyLanguage(secondDevice, 'Italian')]);
  const firstCode = await readRestoreCode(page);
  const secondCode = await readRestoreCode(secondDevice);

  await getButton(secondDevice, 'Back').click();
  await submitRestoreCode(secondDevice, firstCode);
  await getButton(secondDevice, 'See your languages').click();
  await expect(getButton(secondDevice, OWNED_ROW_NAME)).toHaveText([/German/, /Italian/]);

  await page.goto('/languages');
  await expect(getButton(page, OWNED_ROW_NAME)).toHaveText([/German/]);
  await submitRestoreCode(page, secondCode);
  await expect(getVisibleText(page, 'Now yours on this device: German, Italian.')).toBeVisible();
});

test('a code is accepted in lower case with spaces and dashes', async ({ page }) => {
  await submitRestoreCode(page, ' test test-test ');

  await getButton(page, 'See your languages').click();

  await expect(getButton(page, OWNED_ROW_NAME)).toHaveCount(10);
});

test('an unknown code is explained and unlocks nothing', async ({ page }) => {
  await submitRestoreCode(page, 'AAAA-BBBB-CCCC');

  await expect(page.getByRole('alert')).toContainText('No purchase matches that code.');
  await getButton(page, 'Back').click();
  await expect(getButton(page, /Locked/)).toHaveCount(10);
});

test('a short code is explained and stays in the field', async ({ page }) => {
  await submitRestoreCode(page, 'AAAA-BBBB');

  await expect(page.getByRole('alert')).toHaveText(
    'A restore code has 12 letters and digits. This one has 8.',
  );
  await expect(page.getByRole('textbox', { name: 'Restore code' })).toHaveValue('AAAA-BBBB');
});

test('a restore that failed offline succeeds when repeated online', async ({ page, context }) => {
  await getButton(page, /^Restore purchase/).waitFor();
  await context.setOffline(true);
  await submitRestoreCode(page, OWNER_IDENTITY.restoreCode);
  await expect(page.getByRole('alert')).toContainText('You’re offline.');

  await context.setOffline(false);
  await getButton(page, 'Restore').click();

  await expect(getVisibleText(page, 'Restored')).toBeVisible();
});
