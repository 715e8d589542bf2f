import type { Page } from '@playwright/test';

import { getVisibleText } from '@/dev/app-driver';

const ERROR_MESSAGE = 'Simulated error';

/** Crashes each screen that shows a price. Call it before the app is launched. */
export async function breakPriceFormatting(page: Page) {
  await page.addInitScript((message) => {
    const { toFixed } = Number.prototype;
    Object.assign(Number.prototype, {
      toFixed(this: number, digitCount: number) {
        if (Number(this) === 9.99) throw new TypeError(message);
        return toFixed.call(this, digitCount);
      },
    });
  }, ERROR_MESSAGE);
}

/** Crashes the router, above every screen. Call it before the app is launched. Returns the repair. */
export async function breakRouter(page: Page) {
  await page.addInitScript((message) => {
    history.replaceState = () => {
      throw new TypeError(message);
    };
  }, ERROR_MESSAGE);
  return () => page.evaluate(() => delete history.replaceState);
}

/** Waits for the crash message, and removes the simulated error from `pageErrors`. */
export async function waitForCrash(page: Page, pageErrors: string[]) {
  await getVisibleText(page, 'Something went wrong').waitFor();
  const otherErrors = pageErrors.filter((error) => !error.includes(ERROR_MESSAGE));
  pageErrors.splice(0, pageErrors.length, ...otherErrors);
}
