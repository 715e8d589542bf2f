import { getButton, getVisibleText } from '@/dev/app-driver';
import {
  expect,
  getBox,
  getDialog,
  getLearnerMessages,
  getMessageField,
  getReply,
  sendAndWaitForReply,
  setModelReply,
  setModelTranslation,
  test,
} from '@/test/e2e/support/chat';

test('the opening line has a suggested reply, also offline', async ({
  page,
  context,
  openChat,
}) => {
  await openChat();
  await context.setOffline(true);

  await getButton(page, 'Suggest').click();
  await getButton(page, /^Hola\. Me llamo Alex\./).click();

  await expect(getMessageField(page)).toHaveValue('Hola. Me llamo Alex.');
});

test('a suggestion from the model is appended to the typed text', async ({
  page,
  modelServer,
  openChat,
}) => {
  await openChat();
  setModelReply(modelServer, {
    suggestions: [{ text: 'Vivo lejos.', meaning: 'I live far away.' }],
  });
  await sendAndWaitForReply(page, 'Me llamo Ana.');
  await getMessageField(page).fill('No.');

  await getButton(page, 'Suggest').click();
  await getButton(page, /^Vivo lejos\. I live far away\./).click();

  await expect(getMessageField(page)).toHaveValue('No. Vivo lejos.');
});

test('"How do I say…?" puts the translation in the message field', async ({
  page,
  modelServer,
  openChat,
}) => {
  await openChat();
  setModelTranslation(modelServer, { translation: 'Soy piloto.' });

  await getButton(page, 'How do I say…?').click();
  await page.getByRole('textbox', { name: 'In English' }).fill('I am a pilot.');
  await getButton(page, 'Look it up').click();
  await expect(getDialog(page, 'How do I say…?')).toContainText('Soy piloto.');
  await getButton(page, 'Use this').click();

  await expect(getMessageField(page)).toHaveValue('Soy piloto.');
});

test('the sample dialogue opens over the chat, which keeps its draft', async ({
  page,
  openChat,
}) => {
  await openChat();
  await getMessageField(page).fill('Me llamo');

  await getButton(page, 'Chat options').click();
  await getButton(page, /Phrases and sample dialogue/).click();
  await expect(getDialog(page, 'Meeting someone new')).toContainText('No, soy dentista.');
  await getButton(page, 'Close').click();

  await expect(getMessageField(page)).toHaveValue('Me llamo');
});

test('a special letter is inserted at the caret, and typing continues after it', async ({
  page,
  openChat,
}) => {
  await openChat();
  await getMessageField(page).pressSequentially('20 as');
  await page.keyboard.press('ArrowLeft');

  await getButton(page, 'Insert ñ').click();
  await page.keyboard.type('o');

  await expect(getMessageField(page)).toHaveValue('20 años');
});

test('the reading line of a non-Latin script can be hidden', async ({ page, openChat }) => {
  await openChat({ languageCode: 'ja' });
  const reading = getReply(page, 'お名前は？').getByText('おなまえ');
  await expect(reading).toBeVisible();

  await getButton(page, 'Chat options').click();
  await page.getByRole('switch', { name: 'Show readings' }).click();
  await getButton(page, 'Close').click();

  await expect(getReply(page, 'お名前は？')).toBeVisible();
  await expect(reading).toBeHidden();
});

test.describe('Arabic runs right to left', () => {
  test.beforeEach(({ openChat }) => openChat({ languageCode: 'ar' }));

  test('in a message that starts with a Latin word', async ({ page }) => {
    await sendAndWaitForReply(page, 'Sara اسمي');

    await expect(getMessageField(page)).toHaveCSS('direction', 'rtl');
    await expect(getVisibleText(getLearnerMessages(page), 'Sara اسمي')).toHaveCSS(
      'direction',
      'rtl',
    );
  });

  test('beside its English translation and glosses', async ({ page }) => {
    await getButton(page, 'Translate').click();
    await getButton(page, 'Break it down').click();

    await expect(getVisibleText(page, 'مرحبًا! اسمي عمر. ما اسمك؟')).toHaveCSS('direction', 'rtl');
    await expect(page.getByTestId('translation')).toHaveCSS('direction', 'ltr');
    const parts = page.getByRole('list', { name: 'Sentence parts' }).getByRole('listitem');
    const firstPartBox = await getBox(parts.nth(0));
    const secondPartBox = await getBox(parts.nth(1));
    expect(firstPartBox.x).toBeGreaterThan(secondPartBox.x);
  });
});
