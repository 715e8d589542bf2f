import { getButton, sendChatMessage } from '@/dev/app-driver';
import {
  expect,
  getDialog,
  getPastConversation,
  getReply,
  getStreamingReply,
  OPENING_LINE,
  pauseModelReply,
  REPLY,
  sendAndWaitForReply,
  setModelReply,
  test,
} from '@/test/e2e/support/chat';
import { installVoices } from '@/test/e2e/support/speech';

const NO_VOICE_TITLE = 'No voice installed for this language';

test.describe('with a Spanish voice', () => {
  let speech: Awaited<ReturnType<typeof installVoices>>;

  test.beforeEach(async ({ page, openChat }) => {
    speech = await installVoices(page, ['es-MX']);
    await openChat();
  });

  test('a tap plays a reply and a second tap stops it', async ({ page }) => {
    await getButton(page, 'Play reply').click();
    await expect.poll(speech.listQueuedTexts).toEqual([OPENING_LINE]);

    await getButton(page, 'Stop').click();

    await expect.poll(speech.listQueuedTexts).toEqual([]);
    await expect(getButton(page, 'Play reply')).toBeVisible();
    await expect(page.getByRole('dialog')).toBeHidden();
  });

  test('the slow replay lowers the rate', async ({ page }) => {
    await getButton(page, 'Play reply slowly').click();

    await expect.poll(speech.listUtterances).toMatchObject([{ text: OPENING_LINE, rate: 0.6 }]);
  });

  test('the spoken word is highlighted until playback ends', async ({ page }) => {
    await getButton(page, 'Play reply').click();
    await expect.poll(speech.listQueuedTexts).toEqual([OPENING_LINE]);

    await speech.emitWordBoundary('Diego');
    await expect(page.getByTestId('marked-text')).toHaveText('Diego');

    await speech.finishUtterance();
    await expect(page.getByTestId('marked-text')).toBeHidden();
  });

  test('playing another reply stops the first', async ({ page }) => {
    await sendAndWaitForReply(page, 'Me llamo Ana.');
    await getButton(getReply(page, OPENING_LINE), 'Play reply').click();
    await expect.poll(speech.listQueuedTexts).toEqual([OPENING_LINE]);

    await getButton(getReply(page), 'Play reply').click();

    await expect.poll(speech.listQueuedTexts).toEqual([REPLY]);
    await expect(getButton(page, 'Stop')).toHaveCount(1);
  });

  test('leaving the chat stops playback', async ({ page }) => {
    await getButton(page, 'Play reply').click();
    await expect.poll(speech.listQueuedTexts).toEqual([OPENING_LINE]);

    await getButton(page, 'Back').click();

    await expect.poll(speech.listQueuedTexts).toEqual([]);
  });

  test('emoji and markup are not read', async ({ page, modelServer }) => {
    setModelReply(modelServer, { reply: 'Muy 😀 **bien** <b>Ana</b>' });
    await sendAndWaitForReply(page, 'Me llamo Ana.', 'Muy');

    await getButton(getReply(page, 'Muy'), 'Play reply').click();

    await expect
      .poll(speech.listQueuedTexts)
      .toEqual([expect.stringMatching(/^Muy +bien +Ana *$/)]);
  });

  test.describe('and auto-play on', () => {
    test.beforeEach(async ({ page }) => {
      await getButton(page, 'Chat options').click();
      await page.getByRole('switch', { name: 'Auto-play replies', checked: false }).click();
      await getButton(page, 'Close').click();
    });

    test('a new reply is spoken once', async ({ page }) => {
      await sendAndWaitForReply(page, 'Me llamo Ana.');

      await expect.poll(speech.listUtterances).toMatchObject([{ text: REPLY }]);
    });

    test('a reply that arrives after leaving is not spoken', async ({ page, modelServer }) => {
      const resumeReply = pauseModelReply(modelServer);
      await sendChatMessage(page, 'Me llamo Ana.');
      await getStreamingReply(page).waitFor();
      await getButton(page, 'Back').click();

      resumeReply();

      await expect(getPastConversation(page, 'Meeting someone new')).toContainText('3 messages');
      expect(await speech.listUtterances()).toEqual([]);
    });
  });
});

test('the on-device voice of the course’s region is chosen', async ({ page, openChat }) => {
  const speech = await installVoices(page, [
    'en-US',
    'es-ES',
    { lang: 'es-MX', localService: false },
    'es-US',
  ]);
  await openChat();

  await getButton(page, 'Play reply').click();

  await expect
    .poll(speech.listUtterances)
    .toEqual([{ text: OPENING_LINE, lang: 'es-US', rate: 1 }]);
});

test('Mandarin is never read by a Cantonese or English voice', async ({ page, openChat }) => {
  const speech = await installVoices(page, ['en-US', 'zh-HK', 'yue-HK']);
  await openChat({ languageCode: 'zh' });

  await getButton(page, 'Play reply').click();

  await expect(getDialog(page, NO_VOICE_TITLE)).toBeVisible();
  expect(await speech.listUtterances()).toEqual([]);
});

test('a voice list that is empty at first gives no warning', async ({ page, openChat }) => {
  const speech = await installVoices(page, []);
  await openChat();
  await getButton(page, 'Play reply').click();

  await speech.setVoices(['es-MX']);

  await expect.poll(speech.listQueuedTexts).toEqual([OPENING_LINE]);
  await expect(getDialog(page, NO_VOICE_TITLE)).toBeHidden();
});

test('a voice installed as the warning advises is found without a restart', async ({
  page,
  openChat,
}) => {
  const speech = await installVoices(page, ['en-US']);
  await openChat();
  await getButton(page, 'Play reply').click();
  await expect(getDialog(page, NO_VOICE_TITLE)).toContainText('Download a voice for Spanish');
  await getButton(page, 'OK').click();

  await speech.setVoices(['en-US', 'es-MX']);
  await getButton(page, 'Play reply').click();

  await expect.poll(speech.listUtterances).toMatchObject([{ text: OPENING_LINE, lang: 'es-MX' }]);
});
