import { finishLesson, getButton, getVisibleText } from '@/dev/app-driver';
import { expect, test } from '@/test/e2e/support/fixtures';
import { getLesson } from '@/test/e2e/support/progress';
import {
  blockBackend,
  BUY_BUTTON_NAME,
  finishCheckout,
  openCheckout,
} from '@/test/e2e/support/purchase';

test('what Preview earns is kept after buying', async ({ page, launchApp }) => {
  await launchApp({ profile: {}, path: '/purchase/de' });
  await getButton(page, /^Preview/).click();
  await finishLesson(page, getLesson(0, 'de'));

  await getButton(page, 'Unlock German').click();
  await finishCheckout(await openCheckout(page), 'Pay');
  await getButton(page, 'Learn German').click();

  await expect(getVisibleText(page, '120 XP')).toBeVisible();
  await expect(getVisibleText(page, /^Today’s lesson · 2 of/)).toBeVisible();
});

test('a paid language chosen on Welcome opens as a preview of its first lesson', async ({
  page,
  launchApp,
}) => {
  await launchApp();

  await getButton(page, /German.*\$9\.99 Preview/).click();

  await expect(page.getByRole('status')).toContainText('You’re previewing');
  await expect(getButton(page, 'Start lesson')).toBeVisible();
});

test('the lesson after the preview leads to the Purchase screen', async ({ page, launchApp }) => {
  await launchApp({
    profile: { finishedLessonCount: 1 },
    languageCode: 'de',
    path: `/lesson/${getLesson(1, 'de').id}`,
  });
  await expect(getVisibleText(page, 'German is locked')).toBeVisible();

  await getButton(page, 'Unlock German').click();

  await expect(getButton(page, BUY_BUTTON_NAME)).toBeVisible();
});

test('Practice, Review and Phrasebook are locked during a preview', async ({ page, launchApp }) => {
  await launchApp({ profile: {}, languageCode: 'de' });

  for (const title of ['Practice', 'Review', 'Phrasebook']) {
    await getButton(page, `${title} Locked`).click();
    await expect(getVisibleText(page, 'German is locked')).toBeVisible();
    await getButton(page, 'Back').click();
  }
});

test('an owned language opens past its preview with the backend unreachable', async ({
  page,
  launchApp,
  backend,
}) => {
  await blockBackend(page, backend);
  await launchApp({
    profile: { finishedLessonCount: 1, ownsEveryLanguage: true },
    languageCode: 'de',
  });

  await getButton(page, 'Start lesson').click();

  await expect(getButton(page, 'See examples')).toBeVisible();
});

test('a link to buy a free language shows no price', async ({ page, launchApp }) => {
  await launchApp({ path: '/purchase/fr' });

  await expect(getButton(page, 'Learn French')).toBeVisible();
  await expect(getVisibleText(page, /\$/)).toHaveCount(0);
});
