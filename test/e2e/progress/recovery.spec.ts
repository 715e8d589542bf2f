import { getButton, getVisibleText } from '@/dev/app-driver';
import { breakRouter, waitForCrash } from '@/test/e2e/support/crash';
import { expect, test } from '@/test/e2e/support/fixtures';
import { getPackUrlPattern, holdRequests } from '@/test/e2e/support/network';
import { getLanguageRow } from '@/test/e2e/support/purchase';

test.describe('Home, when its pack fails to load,', () => {
  test.beforeEach(async ({ page, launchApp }) => {
    await page.route(getPackUrlPattern('es'), (route) => route.abort());
    await launchApp({ profile: { xp: 100 } });
    await getVisibleText(page, 'This couldn’t be opened').waitFor();
  });

  test('opens on Try again once the pack is available', async ({ page }) => {
    await page.unrouteAll();

    await getButton(page, 'Try again').click();

    await expect(getVisibleText(page, '100 XP')).toBeVisible();
  });

  test('leads to another language', async ({ page }) => {
    await getButton(page, 'Languages').click();
    await getLanguageRow(page, 'French').click();

    await expect(getButton(page, 'French, switch language')).toBeVisible();
  });
});

for (const path of ['/', '/languages']) {
  test(`a language chosen on ${path} shows a spinner until its pack has loaded`, async ({
    page,
    launchApp,
  }) => {
    const releaseRequests = await holdRequests(page, getPackUrlPattern('fr'));
    await launchApp({ path });

    await getLanguageRow(page, 'French').click();
    await expect(getLanguageRow(page, 'French').getByRole('progressbar')).toBeVisible();

    releaseRequests();
    await expect(getButton(page, 'French, switch language')).toBeVisible();
  });
}

test('a crash above the screens is cleared by Try again', async ({
  page,
  pageErrors,
  launchApp,
}) => {
  const repairRouter = await breakRouter(page);
  await launchApp({ profile: { xp: 100 } });
  await waitForCrash(page, pageErrors);
  await repairRouter();

  await getButton(page, 'Try again').click();

  await expect(getVisibleText(page, '100 XP')).toBeVisible();
});
