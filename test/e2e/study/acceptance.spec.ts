import { checkAnswer, getButton, getVisibleText, skipLessonIntro } from '@/dev/app-driver';
import { expect, test } from '@/test/e2e/support/fixtures';
import { addPhrase, FIRST_LESSON, getField, NOW } from '@/test/e2e/support/study';

const EMPTY_PHRASEBOOK_TEXT = 'Your phrasebook is empty — save phrases from chats or add your own';

test('check 1: a fresh install lists two languages as Free and ten as Locked with a price', async ({
  page,
  launchApp,
}) => {
  await launchApp({ path: '/languages' });

  for (const name of [
    'Spanish Español Free',
    'French Français Free',
    'Japanese 日本語 · Preview Locked · $9.99',
    'German Deutsch · Preview Locked · $9.99',
    'Italian Italiano · Preview Locked · $9.99',
    'Mandarin 中文 · Preview Locked · $9.99',
    'Korean 한국어 · Preview Locked · $9.99',
    'Portuguese Português · Preview Locked · $9.99',
    /^Arabic .?العربية.? · Preview Locked · \$9\.99$/,
    'Hindi हिन्दी · Preview Locked · $9.99',
    'Turkish Türkçe · Preview Locked · $9.99',
    'Greek Ελληνικά · Preview Locked · $9.99',
  ]) {
    await expect(getButton(page, name)).toBeVisible();
  }
  await expect(getButton(page, /Free|Locked|Owned|Pending/)).toHaveCount(12);
});

test('check 3: a wrong answer adds a review card that is due tomorrow', async ({
  page,
  launchApp,
}) => {
  await launchApp({ profile: {}, now: NOW });
  await getButton(page, 'Start lesson').click();
  await skipLessonIntro(page);

  await checkAnswer(page, FIRST_LESSON.exercises[0], 'wrong');
  await getButton(page, 'Back').click();
  await getButton(page, /^Review/).click();

  await expect(page.getByRole('heading', { name: 'Coming up' })).toBeVisible();
  await expect(getVisibleText(page, 'Yo ___ Ana.')).toBeVisible();
  await expect(getVisibleText(page, 'Tomorrow')).toBeVisible();
});

test('check 11: adding, editing and deleting a phrase returns to the empty state', async ({
  page,
  launchApp,
}) => {
  await launchApp({ profile: {}, path: '/phrasebook' });
  await expect(getVisibleText(page, EMPTY_PHRASEBOOK_TEXT)).toBeVisible();

  await addPhrase(page, '¿Dónde está la estación?', 'Where is it?');
  await expect(getVisibleText(page, EMPTY_PHRASEBOOK_TEXT)).toBeHidden();

  await getButton(page, '¿Dónde está la estación? Where is it?').click();
  await getField(page, 'Meaning').fill('Where is the station?');
  await getButton(page, 'Save').click();
  await expect(getButton(page, '¿Dónde está la estación? Where is the station?')).toBeVisible();

  await getButton(page, 'Delete ¿Dónde está la estación?').click();
  await expect(getVisibleText(page, EMPTY_PHRASEBOOK_TEXT)).toBeVisible();
});
