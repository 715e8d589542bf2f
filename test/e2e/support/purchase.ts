import type { Page } from '@playwright/test';

import { getButton, getVisibleText } from '@/dev/app-driver';
import type { LocalBackend } from '@/dev/launcher/backend';

import { expect } from './fixtures';

export const BUY_BUTTON_NAME = /^Buy for/;

export const getLanguageRow = (page: Page, englishName: string) =>
  page.getByRole('button', { name: englishName });

/** Presses a button on the Purchase screen and returns the checkout page that it opens. */
export async function openCheckout(page: Page, buttonName: string | RegExp = BUY_BUTTON_NAME) {
  const [checkout] = await Promise.all([
    page.context().waitForEvent('page'),
    getButton(page, buttonName).click(),
  ]);
  await checkout.getByRole('heading', { name: 'Test checkout' }).waitFor();
  return checkout;
}

export async function finishCheckout(checkout: Page, buttonName: 'Pay' | 'Fail' | 'Cancel') {
  await getButton(checkout, buttonName).click();
  await checkout.getByRole('status').waitFor();
  await checkout.close();
}

/** Starts on the Languages screen and ends on the Purchase screen. */
export async function buyLanguage(page: Page, englishName: string) {
  await getLanguageRow(page, englishName).click();
  await finishCheckout(await openCheckout(page), 'Pay');
  await expect(getVisibleText(page, 'Owned')).toBeVisible();
}

export const readRestoreCode = (page: Page) => page.getByTestId('restore-code').innerText();

/** Starts on any screen that offers "Restore purchase". */
export async function submitRestoreCode(page: Page, code: string) {
  await getButton(page, /^Restore purchase/).click();
  await page.getByRole('textbox', { name: 'Restore code' }).fill(code);
  await getButton(page, 'Restore').click();
}

/** Refuses every request to `backend`. The returned list collects their URLs. */
export async function blockBackend(page: Page, backend: LocalBackend) {
  const blockedUrls: string[] = [];
  await page.route(
    ({ port }) => Number(port) === backend.ports.functions,
    (route) => {
      blockedUrls.push(route.request().url());
      return route.abort('connectionrefused');
    },
  );
  return blockedUrls;
}
