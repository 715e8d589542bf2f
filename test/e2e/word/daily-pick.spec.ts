import { getButton, getVisibleText } from '@/dev/app-driver';
import { SAMPLE_PROFILES } from '@/dev/profiles/sample-profiles';
import { expect, test } from '@/test/e2e/support/fixtures';
import {
  advancePastMidnight,
  answerFirstExercise,
  getCourseLevel,
  NOW,
} from '@/test/e2e/support/progress';
import { blockBackend } from '@/test/e2e/support/purchase';
import { enableReminder, getWordCard } from '@/test/e2e/support/word';

test('the day’s word holds through a level-up and a restart', async ({ page, launchApp }) => {
  const profile = SAMPLE_PROFILES.nearA2;
  await launchApp({ profile, now: NOW });
  const wordTile = getButton(page, /^Word of the Day/);
  const textBefore = await wordTile.textContent();

  await answerFirstExercise(page, profile.finishedLessonCount);
  await expect(getCourseLevel(page)).toHaveText('A2');
  await page.goto('/');

  await expect(wordTile).toHaveText(textBefore!);
});

test('at midnight the open screen shows a new word, and the old one becomes a past word', async ({
  page,
  launchApp,
}) => {
  await launchApp({ profile: {}, now: NOW, path: '/word' });
  const textBefore = await getWordCard(page).textContent();

  await advancePastMidnight(page);

  await expect(getVisibleText(page, 'Thursday, 12 March')).toBeVisible();
  await expect(getWordCard(page)).not.toHaveText(textBefore!);
  await getButton(page, 'Past words').click();
  await getButton(page, /Yesterday$/).click();
  await expect(getWordCard(page)).toHaveText(textBefore!);
});

test('the word, its history and its reminder work with the backend unreachable', async ({
  page,
  launchApp,
  backend,
}) => {
  const blockedUrls = await blockBackend(page, backend);
  await launchApp({ profile: { historyDayCount: 1 }, now: NOW });

  await getButton(page, /^Word of the Day/).click();
  await expect(getWordCard(page)).toBeVisible();
  await enableReminder(page);
  await getButton(page, 'Past words').click();
  await getButton(page, /Yesterday$/).click();

  await expect(getWordCard(page)).toBeVisible();
  expect(blockedUrls).toEqual([]);
});

test('a locked language offers its purchase in place of a word', async ({ page, launchApp }) => {
  await launchApp({ profile: {}, languageCode: 'de', now: NOW, path: '/word' });

  await expect(getButton(page, 'Unlock German')).toBeVisible();
  await expect(getWordCard(page)).toBeHidden();
});
