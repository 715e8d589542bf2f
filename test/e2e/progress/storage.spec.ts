import { enterAnswer, getButton, getVisibleText } from '@/dev/app-driver';
import { SAMPLE_PROFILES } from '@/dev/profiles/sample-profiles';
import { MANIFEST_KEY } from '@/storage/manifest';
import { expect, test } from '@/test/e2e/support/fixtures';
import {
  answerFirstExercise,
  APP_CLOSED_PATH,
  getLesson,
  getProfileKey,
  NOW,
  readStorage,
  rejectWrites,
  startExercises,
  writeStoredText,
} from '@/test/e2e/support/progress';

const OTHER_TAB_MESSAGE = 'Verbena is open in another tab';
const TRUNCATED_JSON = '{"current":7,"longe';

test('two tabs take turns, and each sees what the other earned', async ({
  page,
  context,
  launchApp,
}) => {
  await launchApp({ profile: { xp: 100 }, now: NOW });
  await expect(getVisibleText(page, '100 XP')).toBeVisible();
  const secondTab = await context.newPage();
  await secondTab.goto('/');
  await expect(getVisibleText(page, OTHER_TAB_MESSAGE)).toBeVisible();
  await answerFirstExercise(secondTab, 0);

  await getButton(page, 'Use it here').click();

  await expect(getVisibleText(page, '110 XP')).toBeVisible();
  await expect(getVisibleText(secondTab, OTHER_TAB_MESSAGE)).toBeVisible();
});

test.describe('a corrupt value', () => {
  test.beforeEach(async ({ page, launchApp }) => {
    await launchApp({ profile: SAMPLE_PROFILES.oneWeek, now: NOW, path: APP_CLOSED_PATH });
    await writeStoredText(page, await getProfileKey(page, 'streak'), TRUNCATED_JSON);
    await page.goto('/');
  });

  test('is reported and set aside while the rest opens', async ({ page }) => {
    await expect(page.getByRole('alert')).toContainText('Some saved data couldn’t be read');
    await expect(getVisibleText(page, '700 XP')).toBeVisible();
    expect(Object.values(await readStorage(page))).toContain(TRUNCATED_JSON);
  });

  test('is not reported again after the notice is dismissed', async ({ page }) => {
    await getButton(page, 'Dismiss').click();
    await expect(page.getByRole('alert')).toBeHidden();

    await page.reload();

    await expect(getVisibleText(page, '700 XP')).toBeVisible();
    await expect(page.getByRole('alert')).toBeHidden();
  });
});

test('data from a newer version is left untouched, with a message', async ({ page, launchApp }) => {
  await launchApp({ profile: SAMPLE_PROFILES.oneWeek, now: NOW, path: APP_CLOSED_PATH });
  await writeStoredText(page, MANIFEST_KEY, '{"formatVersion":999}');
  const storageBefore = await readStorage(page);

  await page.goto('/');

  await expect(getVisibleText(page, 'Please update Verbena')).toBeVisible();
  expect(await readStorage(page)).toEqual(storageBefore);
});

test('an answer whose write fails is reported, then saved once when space is free', async ({
  page,
  launchApp,
}) => {
  await launchApp({ profile: { xp: 100 }, now: NOW });
  await startExercises(page);
  await enterAnswer(page, getLesson(0).exercises[0]!);
  const allowWrites = await rejectWrites(page);

  await getButton(page, 'Check').click();
  await expect(page.getByRole('alert')).toContainText('Couldn’t save');
  await getButton(page, 'Retry saving').click();
  await expect(getVisibleText(page, 'Correct')).toBeHidden();

  await allowWrites();
  await expect(getVisibleText(page, 'Correct')).toBeVisible();
  await expect(getVisibleText(page, 'Couldn’t save')).toBeHidden();
  await page.goto('/');
  await expect(getVisibleText(page, '110 XP')).toBeVisible();
});
