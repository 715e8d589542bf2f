import { checkAnswer, getButton, sendChatMessage, skipLessonIntro } from '@/dev/app-driver';
import { readPack } from '@/scripts/read-pack';
import { expect, REPLY, sendAndWaitForReply, test } from '@/test/e2e/support/chat';
import { rejectWrites } from '@/test/e2e/support/progress';
import { finishCheckout, openCheckout } from '@/test/e2e/support/purchase';

test.describe('a verdict', () => {
  const { id, exercises } = readPack('es').lessons[0];

  test.beforeEach(async ({ page, launchApp }) => {
    await launchApp({ profile: {}, path: `/lesson/${id}` });
    await skipLessonIntro(page);
  });

  test('on a right answer is text in a live region', async ({ page }) => {
    await checkAnswer(page, exercises[0]);

    await expect(page.getByRole('alert')).toMatchAriaSnapshot(
      `
      - alert:
        - text: Correct +10 XP
        - button "Play the answer"
        - text: With yo, the form of ser is soy.`,
    );
  });

  test('on a wrong answer is text in a live region, with the right answer', async ({ page }) => {
    await checkAnswer(page, exercises[0], 'wrong');

    await expect(page.getByRole('alert')).toMatchAriaSnapshot(
      `
      - alert:
        - text: Not quite
        - button "Play the answer"
        - text: Your answer es Right answer soy With yo, the form of ser is soy.`,
    );
  });
});

test('a denied reminder permission is announced', async ({ page, launchApp }) => {
  await launchApp({
    profile: {},
    path: '/settings',
    devSettings: { notificationPermission: 'denied' },
  });

  await page.getByRole('switch', { name: 'Daily reminder' }).click();

  await expect(page.getByRole('alert')).toContainText('Reminders are off in system settings');
});

test('a pending and a confirmed payment are announced', async ({ page, launchApp }) => {
  await launchApp({ profile: {}, path: '/purchase/de' });
  const checkout = await openCheckout(page);
  await expect(page.getByRole('status')).toContainText('Waiting for your payment');

  await finishCheckout(checkout, 'Pay');
  await expect(page.getByRole('status')).toContainText('German is yours');
});

test('a failed save is announced', async ({ page, launchApp }) => {
  await launchApp({ profile: {}, path: '/lesson/es-ser-and-pronouns' });
  await skipLessonIntro(page);
  await page.getByRole('radio', { name: 'soy' }).click();
  await rejectWrites(page);

  await getButton(page, 'Check').click();

  await expect(page.getByRole('alert')).toContainText('Couldn’t save');
});

test.describe('a chat', () => {
  test.beforeEach(({ openChat }) => openChat());

  test('has an empty live region before the first reply', async ({ page }) => {
    await expect(page.getByRole('log')).toHaveAttribute('aria-live', 'polite');
    await expect(page.getByRole('log')).toBeEmpty();
  });

  test('announces a reply with its correction', async ({ page }) => {
    await sendAndWaitForReply(page, 'Yo tengo 20 año');

    await expect(page.getByRole('log')).toHaveText(
      `Diego says: ${REPLY} Corrected: Yo tengo 20 años`,
    );
  });

  test('announces a failed message', async ({ page, modelServer }) => {
    modelServer.answerWith(() => ({ httpStatus: 400 }));

    await sendChatMessage(page, 'Hola');

    await expect(page.getByRole('alert')).toContainText('Failed');
  });
});
