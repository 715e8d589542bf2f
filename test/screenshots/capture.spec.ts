import path from 'node:path';

import type { Page } from '@playwright/test';

import { getVisibleText } from '@/dev/app-driver';
import { ROOT_DIRECTORY } from '@/scripts/paths';
import { applyTheme, listClippedTexts, THEMES } from '@/test/e2e/accessibility/audit';
import { expect } from '@/test/e2e/support/fixtures';
import { SMALL_PHONE_VIEWPORT } from '@/test/e2e/support/study';
import { SCREEN_STATES } from '@/test/screen-states';
import { test } from '@/test/screen-states/screen-state';

import { writeContactSheet } from './contact-sheet';

const OUTPUT_DIRECTORY = path.join(ROOT_DIRECTORY, 'screenshots');
/** One language each for Latin, unspaced and right-to-left text. */
const LANGUAGE_CODES = ['es', 'ja', 'ar'];
const VIEWPORTS = [SMALL_PHONE_VIEWPORT, { width: 430, height: 932 }, { width: 1280, height: 800 }];
const ANIMATION_DURATION_MS = 300;
const FRAME_RELOAD_MS = 100;

async function captureEachViewport(page: Page, prepareCapture = async (_page: Page) => {}) {
  const images = [];
  for (const viewport of VIEWPORTS) {
    await page.setViewportSize(viewport);
    await page.waitForTimeout(ANIMATION_DURATION_MS);
    expect.soft(await listClippedTexts(page), `clipped at ${viewport.width} points`).toEqual([]);
    for (const theme of THEMES) {
      await applyTheme(page, theme);
      await prepareCapture(page);
      images.push(await page.screenshot());
    }
  }
  return images;
}

/** Scrolls the content at the window's centre, even inside a frame or a sheet. */
async function scrollToEnd(page: Page) {
  const { width, height } = page.viewportSize();
  // A theme change reloads the frame of a grammar note.
  await page.waitForTimeout(FRAME_RELOAD_MS);
  await page.mouse.move(width / 2, height / 2);
  await page.mouse.wheel(0, 100_000);
  await page.waitForTimeout(ANIMATION_DURATION_MS);
}

async function canScrollDown(page: Page) {
  await page.setViewportSize(SMALL_PHONE_VIEWPORT);
  await page.waitForTimeout(ANIMATION_DURATION_MS);
  const imageBefore = await page.screenshot({ animations: 'disabled' });
  await scrollToEnd(page);
  return !imageBefore.equals(await page.screenshot({ animations: 'disabled' }));
}

for (const languageCode of LANGUAGE_CODES) {
  test.describe(languageCode, () => {
    test.use({ languageCode, viewport: SMALL_PHONE_VIEWPORT });

    for (const [name, { open, expectedText }] of SCREEN_STATES) {
      test(name, async ({ page, context, stateContext }) => {
        await open(stateContext);
        await expect(getVisibleText(page, expectedText).first()).toBeVisible();

        const outputPrefix = path.join(OUTPUT_DIRECTORY, languageCode, name);
        await writeContactSheet(context, await captureEachViewport(page), `${outputPrefix}.png`);
        if (await canScrollDown(page)) {
          const images = await captureEachViewport(page, scrollToEnd);
          await writeContactSheet(context, images, `${outputPrefix}.scrolled.png`);
        }
      });
    }
  });
}
