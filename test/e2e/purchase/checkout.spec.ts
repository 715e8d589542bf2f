import { getButton, getVisibleText } from '@/dev/app-driver';
import { expect, test } from '@/test/e2e/support/fixtures';
import { readClipboard, returnToForeground } from '@/test/e2e/support/progress';
import {
  BUY_BUTTON_NAME,
  finishCheckout,
  getLanguageRow,
  openCheckout,
  readRestoreCode,
} from '@/test/e2e/support/purchase';

test.beforeEach(async ({ page, launchApp }) => {
  await launchApp({ profile: {}, path: '/languages' });
  await getLanguageRow(page, 'German').click();
  await getButton(page, BUY_BUTTON_NAME).waitFor();
});

test('after paying, the learner is prompted to keep the restore code and can copy it', async ({
  page,
}) => {
  await finishCheckout(await openCheckout(page), 'Pay');

  await expect(getVisibleText(page, 'Keep your restore code')).toBeInViewport();
  await getButton(page, 'Copy').click();
  await expect.poll(() => readClipboard(page)).toBe(await readRestoreCode(page));
});

test('a failed payment locks the language again, and a second attempt can succeed', async ({
  page,
}) => {
  await finishCheckout(await openCheckout(page), 'Fail');
  await expect(page.getByRole('alert')).toContainText('The payment didn’t go through.');
  await expect(getVisibleText(page, /^Locked/)).toBeVisible();

  await finishCheckout(await openCheckout(page), 'Pay');

  await getButton(page, 'Learn German').click();
  await expect(getButton(page, 'German, switch language')).toBeVisible();
});

test('a cancelled checkout locks the language again', async ({ page }) => {
  await finishCheckout(await openCheckout(page), 'Cancel');

  await expect(page.getByRole('alert')).toContainText('The checkout was cancelled.');
  await expect(getVisibleText(page, /^Locked/)).toBeVisible();
});

test('closing the browser leaves the purchase pending, and the same checkout reopens', async ({
  page,
}) => {
  const checkout = await openCheckout(page);
  const checkoutUrl = checkout.url();
  await checkout.close();
  await page.waitForResponse(/purchaseStatus$/);
  await expect(getVisibleText(page, 'Pending')).toBeVisible();

  const reopenedCheckout = await openCheckout(page, 'Open checkout');

  expect(reopenedCheckout.url()).toBe(checkoutUrl);
});

test('a payment made after leaving the screen is found on return to the foreground', async ({
  page,
}) => {
  const checkout = await openCheckout(page);
  await getButton(page, 'Back').click();
  await expect(getLanguageRow(page, 'German')).toContainText('Pending');
  await finishCheckout(checkout, 'Pay');

  await returnToForeground(page);

  await expect(getLanguageRow(page, 'German')).toContainText('Owned');
});

test('buying while offline says so and leaves the language locked', async ({ page, context }) => {
  await context.setOffline(true);

  await getButton(page, BUY_BUTTON_NAME).click();

  await expect(page.getByRole('alert')).toContainText('You’re offline.');
  await expect(getVisibleText(page, /^Locked/)).toBeVisible();
});

test('a paid purchase stays pending while offline and is confirmed at the next launch', async ({
  page,
  context,
  secondDevice,
}) => {
  const checkout = await openCheckout(page);
  await context.setOffline(true);
  await expect(page.getByRole('alert')).toContainText('Your payment will be checked');
  // The app's browser context is offline, so the payment is made from another one.
  await secondDevice.goto(checkout.url());
  await finishCheckout(secondDevice, 'Pay');
  await expect(getVisibleText(page, 'Pending')).toBeVisible();

  await page.goto('about:blank');
  await context.setOffline(false);
  await page.goto('/languages');

  await expect(getLanguageRow(page, 'German')).toContainText('Owned');
});
