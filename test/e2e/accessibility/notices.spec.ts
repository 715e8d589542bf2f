import { checkAnswer, getButton, getVisibleText, skipLessonIntro } from '@/dev/app-driver';
import { readPack } from '@/scripts/read-pack';
import { expect, test } from '@/test/e2e/support/fixtures';
import { rejectWrites } from '@/test/e2e/support/progress';
import { finishCheckout, openCheckout } from '@/test/e2e/support/purchase';

import { auditScreen } from './audit';

test.describe('a verdict', () => {
  const { id, exercises } = readPack('es').lessons[0];

  test.beforeEach(async ({ page, launchApp }) => {
    await launchApp({ profile: {}, path: `/lesson/${id}` });
    await skipLessonIntro(page);
  });

  test('on a right answer is text in a live region', async ({ page }) => {
    await checkAnswer(page, exercises[0]);

    await expect(page.getByRole('alert')).toMatchAriaSnapshot(
      '- alert: Correct +10 XP With yo, the form of ser is soy.',
    );
  });

  test('on a wrong answer is text in a live region, with the right answer', async ({ page }) => {
    await checkAnswer(page, exercises[0], 'wrong');

    await expect(page.getByRole('alert')).toMatchAriaSnapshot(
      '- alert: Not quite Your answer es Right answer soy With yo, the form of ser is soy.',
    );
  });
});

test('the row of a switch is part of its touch target', async ({ page, launchApp }) => {
  await launchApp({ profile: {}, path: '/settings' });

  await getVisibleText(page, 'Daily reminder').click();

  await expect(page.getByRole('switch', { name: 'Daily reminder' })).toBeChecked();
});

test('a denied reminder permission is announced and accessible', async ({ page, launchApp }) => {
  await launchApp({
    profile: {},
    path: '/settings',
    devSettings: { notificationPermission: 'denied' },
  });

  await page.getByRole('switch', { name: 'Daily reminder' }).click();

  await expect(page.getByRole('alert')).toContainText('Reminders are off in system settings');
  await auditScreen(page, 'Open settings');
});

test('a pending and a confirmed payment are announced and accessible', async ({
  page,
  launchApp,
}) => {
  await launchApp({ profile: {}, path: '/purchase/de' });
  const checkout = await openCheckout(page);
  await expect(page.getByRole('status')).toContainText('Waiting for your payment');
  await auditScreen(page, 'Pending');

  await finishCheckout(checkout, 'Pay');
  await expect(page.getByRole('status')).toContainText('Keep your restore code');
  await auditScreen(page, 'Owned');
});

test('a failed save is announced and accessible', async ({ page, launchApp }) => {
  await launchApp({ profile: {}, path: '/lesson/es-ser-and-pronouns' });
  await skipLessonIntro(page);
  await page.getByRole('radio', { name: 'soy' }).click();
  await rejectWrites(page);

  await getButton(page, 'Check').click();

  await expect(page.getByRole('alert')).toContainText('Couldn’t save');
  await auditScreen(page, 'Retry saving');
});

test('the start-up message for a second tab is accessible', async ({
  page,
  context,
  launchApp,
}) => {
  await launchApp({ profile: {} });
  await expect(getButton(page, 'Start lesson')).toBeVisible();

  await launchApp({ page: await context.newPage() });

  await auditScreen(page, 'Verbena is open in another tab');
});
