import { getButton, skipLessonIntro } from '@/dev/app-driver';
import { expect, test } from '@/test/e2e/support/fixtures';

import { applyTheme, listAxeFindings, THEMES } from './audit';

/** The note's page is transparent. The sheet is the lower-contrast one of its two backgrounds. */
const SHEET_COLORS = { dark: '#1E1E1E', light: '#FFFFFF' };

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
