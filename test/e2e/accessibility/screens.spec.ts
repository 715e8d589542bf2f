import { readdirSync } from 'node:fs';
import { join } from 'node:path';

import { getVisibleText } from '@/dev/app-driver';
import { ROOT_DIRECTORY } from '@/scripts/paths';
import { expect } from '@/test/e2e/support/fixtures';
import { SMALL_PHONE_VIEWPORT } from '@/test/e2e/support/study';
import { getReminderSwitch } from '@/test/e2e/support/word';
import { SCREEN_STATES } from '@/test/screen-states';
import { ROUTES } from '@/test/screen-states/routes';
import { test } from '@/test/screen-states/screen-state';

import { auditScreen, listClippedTexts } from './audit';

test.use({ viewport: SMALL_PHONE_VIEWPORT });

test('every route file has a screen state', () => {
  const routeNames = readdirSync(join(ROOT_DIRECTORY, 'app'), { recursive: true, encoding: 'utf8' })
    .filter((file) => file.endsWith('.tsx') && file !== '_layout.tsx')
    .map((file) => file.replace('.tsx', ''));

  expect(new Set(Object.keys(ROUTES))).toEqual(new Set(routeNames));
});

for (const [name, { open, expectedText }] of SCREEN_STATES) {
  test(`${name} is accessible`, async ({ page, stateContext }) => {
    await open(stateContext);

    await auditScreen(page, expectedText);
  });
}

test('the audit reports a title that is too long for its header', async ({ page, launchApp }) => {
  const longTitle = Array(30).fill('word').join(' ');
  await launchApp({ path: '/settings/privacy' });

  await getVisibleText(page, 'Privacy').evaluate(
    (title, text) => title.replaceChildren(text),
    longTitle,
  );

  expect(await listClippedTexts(page)).toEqual([longTitle]);
});

test('the row of a switch is part of its touch target', async ({ page, launchApp }) => {
  await launchApp({ profile: {}, path: '/settings' });

  await getVisibleText(page, 'Daily reminder').click();

  await expect(getReminderSwitch(page)).toBeChecked();
});
