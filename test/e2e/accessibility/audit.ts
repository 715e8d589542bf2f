import { AxeBuilder } from '@axe-core/playwright';
import type { Page } from '@playwright/test';

import { getVisibleText } from '@/dev/app-driver';
import { expect } from '@/test/e2e/support/fixtures';

export const THEMES = ['dark', 'light'] as const;

const BACKGROUND_COLORS = { dark: 'rgb(18, 18, 18)', light: 'rgb(255, 255, 255)' };
const MIN_TARGET_SIZE = 44;
const CONTROL_SELECTOR =
  'a, button, input, textarea, [role=button], [role=radio], [role=slider], [tabindex="0"]';
const EXEMPT_SELECTOR = '[data-testid=dev-tag], [aria-hidden=true]';

/** Sets the system's colour scheme, and waits until the app has followed it. */
export async function applyTheme(page: Page, theme: (typeof THEMES)[number]) {
  await page.emulateMedia({ colorScheme: theme });
  await expect(page.getByRole('main')).toHaveCSS('background-color', BACKGROUND_COLORS[theme]);
}

/** Describes each serious or critical axe finding. Frames are skipped: the note's runs no script. */
export async function listAxeFindings(page: Page) {
  // AxeBuilder evaluates its source on every run, so a page that has axe gets an empty statement.
  const isAxeLoaded = await page.evaluate(() => 'axe' in window);
  const { violations } = await new AxeBuilder({ page, axeSource: isAxeLoaded ? ';' : undefined })
    // Legacy mode runs in the page itself instead of opening a second page for each audit.
    .setLegacyMode()
    .options({ iframes: false, resultTypes: ['violations'] })
    .analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.html} ${node.failureSummary}`));
}

function measureControls(page: Page) {
  return page
    .locator(`:is(${CONTROL_SELECTOR}):not(${EXEMPT_SELECTOR})`)
    .filter({ visible: true })
    .evaluateAll((controls: HTMLElement[]) =>
      controls.map((control) => {
        // A switch lies over its pressable row, which precedes the switch's wrapper element.
        const target =
          control.role === 'switch' ? control.parentElement?.previousElementSibling : control;
        // Offset sizes ignore the transform of a dialog's entrance animation.
        const { offsetWidth: width, offsetHeight: height } = target as HTMLElement;
        return { label: control.ariaLabel ?? control.innerText, width, height };
      }),
    );
}

/** Texts that are truncated, or that run past the side of an ancestor that hides its overflow. */
export function listClippedTexts(page: Page) {
  return page
    .locator('[dir=auto]:not(input, textarea)')
    .filter({ visible: true, hasText: /\S/ })
    .evaluateAll((texts: HTMLElement[]) =>
      texts
        .filter((text) => {
          if (text.closest('[role=log]')) return false;
          const isTruncated =
            getComputedStyle(text).overflowX !== 'visible' &&
            (text.scrollWidth > text.clientWidth + 1 || text.scrollHeight > text.clientHeight + 4);
          const range = document.createRange();
          range.selectNodeContents(text);
          const { left, right } = range.getBoundingClientRect();
          let container = text.parentElement;
          while (container.parentElement && getComputedStyle(container).overflowX === 'visible')
            container = container.parentElement;
          const bounds = container.getBoundingClientRect();
          const canScroll = getComputedStyle(container).overflowX === 'auto';
          return (
            isTruncated || (!canScroll && (left < bounds.left - 1 || right > bounds.right + 1))
          );
        })
        .map((text) => text.innerText),
    );
}

/** Waits for `expectedText`, then runs axe in both themes and checks the controls and texts. */
export async function auditScreen(page: Page, expectedText: string | RegExp) {
  await expect(getVisibleText(page, expectedText).first()).toBeVisible();
  for (const theme of THEMES) {
    await applyTheme(page, theme);
    expect.soft(await listAxeFindings(page), `axe findings, ${theme} theme`).toEqual([]);
  }

  const controls = await measureControls(page);
  const unlabelledControls = controls.filter(({ label }) => !/[\p{L}\p{N}]/u.test(label));
  const undersizedControls = controls.filter(
    ({ width, height }) => Math.min(width, height) < MIN_TARGET_SIZE,
  );
  expect.soft(unlabelledControls, 'controls without a label').toEqual([]);
  expect.soft(undersizedControls, `controls under ${MIN_TARGET_SIZE} points`).toEqual([]);
  expect.soft(await listClippedTexts(page), 'clipped texts').toEqual([]);
}
