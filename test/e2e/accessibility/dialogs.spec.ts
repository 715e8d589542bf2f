import { getButton } from '@/dev/app-driver';
import { expect, test } from '@/test/e2e/support/fixtures';

import { auditScreen } from './audit';

test('the phrase editor is accessible with an error and a warning', async ({ page, launchApp }) => {
  await launchApp({ profile: {}, path: '/phrasebook' });

  await getButton(page, 'Add a phrase').click();
  await page.getByRole('textbox', { name: 'Meaning' }).fill('Hello');
  await getButton(page, 'Save').click();
  await getButton(page, 'Close').click();

  await auditScreen(page, 'Discard changes');
});

test('the Undo toast is accessible', async ({ page, launchApp }) => {
  await launchApp({ profile: { phraseCount: 1 }, path: '/phrasebook' });

  await getButton(page, /^Delete/).click();

  const toast = page.locator('[aria-live=polite]', { hasText: 'Phrase deleted' });
  await expect(toast).toHaveCSS('opacity', '1');
  await auditScreen(page, 'Undo');
});

test('the dialog that deletes a conversation is accessible', async ({ page, launchApp }) => {
  await launchApp({ profile: { conversationSizes: [3] }, path: '/conversations' });

  await getButton(page, 'Delete Meeting someone new').click();

  await auditScreen(page, 'Delete this conversation?');
});

test('the dialog that deletes all data is accessible', async ({ page, launchApp }) => {
  await launchApp({ profile: {}, path: '/settings' });

  await getButton(page, /^Delete all progress/).click();

  await auditScreen(page, 'Delete all progress?');
});

test('the import dialog is accessible', async ({ page, launchApp }) => {
  await launchApp({ profile: { xp: 100 }, path: '/settings/transfer' });
  await getButton(page, 'Copy transfer text').click();
  await expect(page.getByText('Copied')).toBeVisible();

  await getButton(page, 'Import from clipboard').click();

  await auditScreen(page, 'Replace this phone’s progress?');
});

test('the reminder time picker is accessible', async ({ page, launchApp }) => {
  await launchApp({ profile: {}, path: '/settings' });

  await getButton(page, /^Reminder time/).click();

  await auditScreen(page, 'Set');
});
