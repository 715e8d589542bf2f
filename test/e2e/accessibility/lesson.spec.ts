import { checkAnswer, getButton, skipLessonIntro, solveExercises } from '@/dev/app-driver';
import { readPack } from '@/scripts/read-pack';
import { expect, test } from '@/test/e2e/support/fixtures';

import { applyTheme, auditScreen, listAxeFindings, THEMES } from './audit';

/** The note's page is transparent. The sheet is the lower-contrast one of its two backgrounds. */
const SHEET_COLORS = { dark: '#1E1E1E', light: '#FFFFFF' };

test('each step of a lesson is accessible', async ({ page, launchApp }) => {
  const { id, exercises } = readPack('es').lessons[0];
  await launchApp({ profile: {}, path: `/lesson/${id}` });
  await getButton(page, 'See examples').click();
  await auditScreen(page, 'Taken apart');

  await getButton(page, 'Start exercises').click();
  await page.getByRole('radio', { name: 'soy' }).click();
  await auditScreen(page, 'Choose the right answer');

  await solveExercises(page, exercises.slice(0, 4));
  await auditScreen(page, 'Fill the gap');

  await checkAnswer(page, exercises[4], 'wrong');
  await auditScreen(page, 'Not quite');

  await getButton(page, 'Continue').click();
  await solveExercises(page, exercises.slice(5, 7));
  await auditScreen(page, 'Put the words in order');

  await checkAnswer(page, exercises[7]);
  await auditScreen(page, 'Correct');

  await getButton(page, 'Continue').click();
  await solveExercises(page, [...exercises.slice(8), exercises[4]]);
  await auditScreen(page, 'Lesson complete');
});

for (const languageCode of ['es', 'ja', 'ar']) {
  test(`the page of a grammar note is accessible in "${languageCode}"`, async ({
    page,
    context,
    launchApp,
  }) => {
    await launchApp({ profile: {}, languageCode });
    await getButton(page, 'Start lesson').click();
    await skipLessonIntro(page);
    await getButton(page, 'Grammar note').click();
    // The note's frame runs no script, so axe audits a copy of its document in another page.
    const notePage = await context.newPage();

    for (const theme of THEMES) {
      await applyTheme(page, theme);
      await notePage.setContent(
        await page.getByTitle('Grammar note').evaluate((frame: HTMLIFrameElement) => frame.srcdoc),
      );
      await notePage.addStyleTag({ content: `html { background: ${SHEET_COLORS[theme]}; }` });

      await expect(notePage.getByRole('table').first()).toBeVisible();
      expect(await listAxeFindings(notePage), `axe findings, ${theme} theme`).toEqual([]);
    }
  });
}
