import type { Page } from '@playwright/test';

/** Matches the lazy chunk that holds a language's pack. */
export const getPackUrlPattern = (languageCode: string) => `**/web/${languageCode}-*.js`;

/** Leaves matching requests pending. Returns the function that lets them continue. */
export async function holdRequests(page: Page, urlPattern: string) {
  let releaseRequests = () => {};
  const release = new Promise<void>((resolve) => {
    releaseRequests = resolve;
  });
  await page.route(urlPattern, (route) => release.then(() => route.continue()));
  return releaseRequests;
}

/** Waits for the fonts and chunks that a phone has in its bundle, then disconnects. */
export async function goOffline(page: Page) {
  await page.waitForLoadState('networkidle');
  await page.context().setOffline(true);
}
