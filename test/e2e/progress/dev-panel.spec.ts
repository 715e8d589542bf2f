import { getVisibleText } from '@/dev/app-driver';
import { expect, test } from '@/test/e2e/support/fixtures';
import { getCourseLevel, NOW, pressDevPanelButton } from '@/test/e2e/support/progress';

test('a sample profile replaces the current learner', async ({ page, launchApp }) => {
  await launchApp({ profile: { xp: 30 }, languageCode: 'fr', now: NOW });
  await expect(getVisibleText(page, '30 XP')).toBeVisible();

  await pressDevPanelButton(page, 'Three-month learner');

  await expect(getVisibleText(page, '4,260 XP')).toBeVisible();
  await expect(getVisibleText(page, '23-day streak')).toBeVisible();
  await expect(getVisibleText(page, '14 cards due')).toBeVisible();
});

test('the five-year profile fits in a browser and survives a restart', async ({
  page,
  launchApp,
}) => {
  await launchApp({ now: NOW });
  await pressDevPanelButton(page, 'Five-year learner');
  // Writing 50,000 messages can exceed the timeout of an assertion, but not that of a test.
  await getVisibleText(page, '96,000 XP').waitFor();

  await page.reload();

  await expect(getVisibleText(page, '412-day streak')).toBeVisible();
  await expect(getCourseLevel(page)).toHaveText('B2');
});

test('the clock moves a day ahead and back to the real date', async ({ page, launchApp }) => {
  await launchApp({ profile: { streak: { dayCount: 5, daysSinceActive: 0 } }, now: NOW });
  await expect(getVisibleText(page, 'Done for today')).toBeVisible();

  await pressDevPanelButton(page, 'One day later');
  await expect(getVisibleText(page, 'Study to keep it')).toBeVisible();

  await pressDevPanelButton(page, 'Real date');
  await expect(getVisibleText(page, 'Done for today')).toBeVisible();
});
