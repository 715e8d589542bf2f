import { getButton, getVisibleText, sendChatMessage } from '@/dev/app-driver';
import {
  expect,
  getBox,
  getBubbles,
  getReply,
  OPENING_LINE,
  REPLY,
  REPLY_TRANSLATION,
  sendAndWaitForReply,
  setModelTranslation,
  test,
} from '@/test/e2e/support/chat';

test('check 6: a message sent offline is Pending until Retry delivers it', async ({
  page,
  context,
  openChat,
}) => {
  await openChat();
  await context.setOffline(true);

  await sendChatMessage(page, 'Me llamo Ana.');
  await expect(getVisibleText(page, 'Pending')).toBeVisible();
  await expect(getVisibleText(page, /^You’re offline/)).toBeVisible();

  await context.setOffline(false);
  await getButton(page, 'Retry').click();
  await expect(getReply(page)).toBeVisible();
  await expect(getBubbles(page)).toHaveText([REPLY, 'Me llamo Ana.', OPENING_LINE]);
  await expect(getVisibleText(page, 'Pending')).toBeHidden();
});

test('check 7: "Yo tengo 20 año" is corrected to "años", although the model misses it', async ({
  page,
  openChat,
}) => {
  await openChat();

  await sendChatMessage(page, 'Yo tengo 20 año');

  await expect(getReply(page).getByRole('group', { name: 'Correction' })).toContainText(
    'Yo tengo 20 años',
  );
});

test('check 8: Translate shows the English below the reply', async ({
  page,
  modelServer,
  openChat,
}) => {
  await openChat();
  await sendAndWaitForReply(page, 'Me llamo Ana.');
  setModelTranslation(modelServer);

  await getButton(getReply(page), 'Translate').click();

  const translationBox = await getBox(getVisibleText(getReply(page), REPLY_TRANSLATION));
  const replyBox = await getBox(getVisibleText(getReply(page), REPLY));
  expect(translationBox.y).toBeGreaterThanOrEqual(replyBox.y + replyBox.height);
});
