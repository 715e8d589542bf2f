import { checkAnswer, getButton, getVisibleText, skipLessonIntro } from '@/dev/app-driver';
import { readPack } from '@/scripts/read-pack';
import { expect, test } from '@/test/e2e/support/fixtures';
import { FIRST_LESSON, getVerdict, SMALL_PHONE_VIEWPORT } from '@/test/e2e/support/study';

for (const { languageCode, lessonNumber } of [
  { languageCode: 'es', lessonNumber: 40 },
  { languageCode: 'ar', lessonNumber: 50 },
]) {
  test(`the "${languageCode}" course map opens at current lesson ${lessonNumber} on a small phone`, async ({
    page,
    launchApp,
  }) => {
    await page.setViewportSize(SMALL_PHONE_VIEWPORT);
    await launchApp({
      profile: { finishedLessonCount: lessonNumber - 1, ownsEveryLanguage: true },
      languageCode,
      path: '/course',
    });

    await expect(getButton(page, /Available$/)).toBeInViewport({ ratio: 1 });
  });
}

test('a locked lesson is listed and is not a button', async ({ page, launchApp }) => {
  await launchApp({ profile: { finishedLessonCount: 1 }, path: '/course' });

  await expect(getVisibleText(page, 'Making nouns plural')).toBeVisible();
  await expect(getButton(page, /^Making nouns plural/)).toHaveCount(0);
});

test('a completed lesson can be replayed for XP', async ({ page, launchApp }) => {
  await launchApp({ profile: { finishedLessonCount: 1 }, path: '/course' });

  await getButton(page, /^Saying who you are with “ser” Completed/).click();
  await skipLessonIntro(page);
  await checkAnswer(page, FIRST_LESSON.exercises[0]);

  await expect(getVerdict(page)).toContainText('+10 XP');
});

test('a link to a locked lesson leads to the current lesson', async ({ page, launchApp }) => {
  await launchApp({ profile: {}, path: '/lesson/es-plurals' });
  await expect(getVisibleText(page, 'This lesson isn’t open yet')).toBeVisible();

  await getButton(page, 'Go to that lesson').click();

  await expect(getVisibleText(page, 'A1 · Lesson 1')).toBeVisible();
});

test('a link past the preview of a locked language shows no lesson content', async ({
  page,
  launchApp,
}) => {
  await launchApp({
    profile: { finishedLessonCount: 1 },
    languageCode: 'de',
    path: `/lesson/${readPack('de').lessons[1].id}`,
  });

  await expect(getVisibleText(page, 'German is locked')).toBeVisible();
  await expect(page.getByTitle('Grammar note')).toHaveCount(0);
});

test('a link to an unknown lesson id leads to Home', async ({ page, launchApp }) => {
  await launchApp({ profile: {}, path: '/lesson/es-unknown' });
  await expect(getVisibleText(page, 'This lesson doesn’t exist')).toBeVisible();

  await getButton(page, 'Go to Home').click();

  await expect(getButton(page, 'Start lesson')).toBeVisible();
});

test('a level chip shows that level’s lessons', async ({ page, launchApp }) => {
  await launchApp({ profile: { finishedLessonCount: 30 }, path: '/course' });
  await expect(page.getByRole('radio', { name: 'A2' })).toBeChecked();

  await page.getByRole('radio', { name: 'A1' }).click();

  await expect(getVisibleText(page, FIRST_LESSON.title)).toBeInViewport();
});
