import { getButton, sendChatMessage } from '@/dev/app-driver';
import { expect, test } from '@/test/e2e/support/fixtures';
import { installVoices } from '@/test/e2e/support/speech';

import { auditScreen } from './audit';

const MODEL_REPLY = {
  reply: '¿De dónde eres?',
  correction: {
    original: 'Yo tengo 20 año',
    corrected: 'Yo tengo 20 años',
    reason: 'After a number above one, use the plural *años*.',
    lessonId: 'es-plurals',
  },
  goalsMet: ['give-name'],
};
const MODEL_TRANSLATION = {
  translation: 'Where are you from?',
  parts: [
    { text: 'De dónde', gloss: 'from where', role: 'question' },
    { text: 'eres', gloss: 'are you', role: 'verb' },
  ],
};

test.beforeEach(async ({ page, launchApp }) => {
  await installVoices(page, ['en-US']);
  await launchApp({ profile: { conversationSizes: [1] }, path: '/chat/es-sample-0' });
  await expect(getButton(page, 'Play reply')).toBeVisible();
});

test.describe('a corrected message', () => {
  test.beforeEach(async ({ page, modelServer }) => {
    modelServer.answerWith(() => ({ content: MODEL_REPLY }));
    await sendChatMessage(page, 'Yo tengo 20 año');
    await expect(page.getByRole('group', { name: 'Correction' })).toBeVisible();
  });

  test('is announced with its reply in a live region', async ({ page }) => {
    await expect(page.getByRole('log')).toHaveText(
      'Diego says: ¿De dónde eres? Corrected: Yo tengo 20 años',
    );
  });

  test('has an accessible correction, translation and grammar sheet', async ({
    page,
    modelServer,
  }) => {
    modelServer.answerWith(() => ({ content: MODEL_TRANSLATION }));
    const reply = page.getByTestId('partner-message').filter({ hasText: MODEL_REPLY.reply });
    await getButton(reply, 'Translate').click();
    await expect(reply).toContainText('Where are you from?');
    await getButton(reply, 'Break it down').click();
    await getButton(page, /^1 of 3 goals met/).click();
    await auditScreen(page, 'from where');

    await getButton(page, 'Why?').click();
    await auditScreen(page, 'Making nouns plural');
  });

  test('has an accessible action sheet and phrase editor', async ({ page }) => {
    await getButton(page.getByTestId('learner-message'), 'Message actions').click();
    await auditScreen(page, 'As corrected');

    await getButton(page, 'Save to phrasebook').click();
    await auditScreen(page, 'Meaning');
  });

  test('has an accessible recap', async ({ page }) => {
    await getButton(page, 'Finish').click();

    await auditScreen(page, '1 correction');
  });
});

test('the live region exists and is empty before the first reply', async ({ page }) => {
  await expect(page.getByRole('log')).toHaveAttribute('aria-live', 'polite');
  await expect(page.getByRole('log')).toBeEmpty();
});

test('the typing indicator is accessible', async ({ page }) => {
  // The handler leaves the request pending.
  await page.route('**/chatReply', () => {});

  await sendChatMessage(page, 'Hola');

  await expect(page.getByRole('progressbar', { name: 'Diego is typing' })).toBeVisible();
  await auditScreen(page, 'Hola');
});

test('a failed message is announced and accessible', async ({ page, modelServer }) => {
  modelServer.answerWith(() => ({ httpStatus: 400 }));

  await sendChatMessage(page, 'Hola');

  await expect(page.getByRole('alert')).toContainText('Failed');
  await auditScreen(page, 'Failed');
});

test('the suggestions sheet is accessible', async ({ page }) => {
  await getButton(page, 'Suggest').click();

  await auditScreen(page, 'What could I say?');
});

test('the lookup sheet is accessible', async ({ page, modelServer }) => {
  modelServer.answerWith(() => ({
    content: { ...MODEL_TRANSLATION, translation: '¿De dónde eres?' },
  }));

  await getButton(page, 'How do I say…?').click();
  await page.getByRole('textbox', { name: 'In English' }).fill('Where are you from?');
  await getButton(page, 'Look it up').click();

  await auditScreen(page, 'Use this');
});

test('the options sheet and the missing-voice dialog above it are accessible', async ({ page }) => {
  await getButton(page, 'Chat options').click();
  await auditScreen(page, 'Auto-play replies');

  await getButton(page, 'Play a sample').click();
  await auditScreen(page, 'No voice installed for this language');
});
