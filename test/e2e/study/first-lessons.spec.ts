import type { Page } from '@playwright/test';

import { LANGUAGES } from '@/content/languages';
import { enterAnswer, getButton, getVisibleText, skipLessonIntro } from '@/dev/app-driver';
import { readPack } from '@/scripts/read-pack';
import { expect, test } from '@/test/e2e/support/fixtures';
import { getAnswerField } from '@/test/e2e/support/study';

/** Types each ASCII run of `text`, and taps the special-letter key of every other character. */
async function typeOnEnglishKeyboard(page: Page, text: string) {
  await expect(getAnswerField(page)).toBeFocused();
  for (const [segment, asciiRun] of text.matchAll(/(\p{ASCII}+)|./gu)) {
    if (asciiRun) await page.keyboard.type(asciiRun);
    else await getButton(page, `Insert ${segment}`).click();
  }
}

for (const { code, englishName } of LANGUAGES) {
  test(`a beginner finishes the first ${englishName} lesson with an English keyboard`, async ({
    page,
    launchApp,
  }) => {
    await launchApp();
    await getButton(page, new RegExp(`^${englishName}`)).click();
    await getButton(page, 'Start lesson').click();
    await skipLessonIntro(page);

    for (const exercise of readPack(code).lessons[0].exercises) {
      if (exercise.options ?? exercise.tiles) await enterAnswer(page, exercise);
      else await typeOnEnglishKeyboard(page, exercise.answers[0]);
      await getButton(page, 'Check').click();
      await getButton(page, 'Continue').click();
    }

    await expect(getVisibleText(page, '12 of 12 right first time')).toBeVisible();
  });
}
