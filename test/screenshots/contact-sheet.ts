import type { BrowserContext } from '@playwright/test';

const SHEET_STYLE = `
  body {
    display: flex; flex-flow: column wrap; align-content: start; align-items: start; gap: 12px;
    width: 2268px; height: 932px; margin: 0; padding: 12px; background: #808080;
  }
  img { max-width: 640px; }`;

/** Writes the PNGs side by side as one. Desktop windows are scaled down. */
export async function writeContactSheet(
  context: BrowserContext,
  images: Buffer[],
  outputPath: string,
) {
  const imageTags = images.map(
    (png) => `<img src="data:image/png;base64,${png.toString('base64')}">`,
  );
  const page = await context.newPage();
  await page.setContent(`<style>${SHEET_STYLE}</style>${imageTags.join('')}`);
  await page.locator('body').screenshot({ path: outputPath });
  await page.close();
}
