import { LANGUAGES } from '@/content/languages';
import { getButton } from '@/dev/app-driver';
import { expect, test } from '@/test/e2e/support/fixtures';
import { APP_CLOSED_PATH, NOW } from '@/test/e2e/support/progress';
import { getLanguageRow } from '@/test/e2e/support/purchase';
import { getWordCard, writeWordHistory } from '@/test/e2e/support/word';

test.use({ viewport: { width: 320, height: 568 } });

test('each of the twelve languages has its own word, which fits a small phone', async ({
  page,
  launchApp,
}) => {
  await launchApp({ profile: { ownsEveryLanguage: true }, now: NOW });
  const cardTexts = new Set();

  for (const { englishName } of LANGUAGES) {
    await getButton(page, /switch language$/).click();
    await getLanguageRow(page, englishName).click();
    await getButton(page, /^Word of the Day/).click();
    await expect(getWordCard(page), englishName).toBeInViewport({ ratio: 1 });
    cardTexts.add(await getWordCard(page).textContent());
    await getButton(page, 'Back').click();
  }

  expect(cardTexts.size).toBe(12);
});

test('a long headword stays on one line on a small phone', async ({ page, launchApp }) => {
  await launchApp({
    profile: { ownsEveryLanguage: true },
    languageCode: 'de',
    now: NOW,
    path: APP_CLOSED_PATH,
  });
  await writeWordHistory(page, 'de', { '2026-03-11': 'de-word-entschuldigung' });
  await page.goto('/word');

  const lineCount = await getWordCard(page)
    .getByText('Entschuldigung')
    .evaluate((element) => {
      const range = document.createRange();
      range.selectNodeContents(element);
      return range.getClientRects().length;
    });

  expect(lineCount).toBe(1);
});
