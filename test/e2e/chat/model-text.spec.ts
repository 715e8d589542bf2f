import { getButton } from '@/dev/app-driver';
import {
  expect,
  getCorrection,
  getDialog,
  getReply,
  sendAndWaitForReply,
  setModelReply,
  setModelTranslation,
  test,
} from '@/test/e2e/support/chat';

const MARKUP = '<img src="/markup.png"> <a href="/markup">hola</a> [hola](/markup)';

test('markup from the model is shown as text wherever it appears', async ({
  page,
  modelServer,
  openChat,
}) => {
  await openChat();
  setModelReply(modelServer, {
    reply: `Respuesta ${MARKUP}`,
    correction: { original: 'Yo es Ana.', corrected: 'Yo soy Ana.', reason: `Reason ${MARKUP}` },
    suggestions: [{ text: `Sugerencia ${MARKUP}`, meaning: `Meaning ${MARKUP}` }],
  });

  await sendAndWaitForReply(page, 'Yo es Ana.', 'Respuesta');
  const reply = getReply(page, 'Respuesta');
  await expect(reply).toContainText(`Respuesta ${MARKUP}`);
  await expect(getCorrection(page)).toContainText(`Reason ${MARKUP}`);

  setModelTranslation(modelServer, { translation: `Translation ${MARKUP}` });
  await getButton(reply, 'Translate').click();
  await expect(reply).toContainText(`Translation ${MARKUP}`);

  await getButton(page, 'Suggest').click();
  await expect(getDialog(page, 'What could I say?')).toContainText(`Sugerencia ${MARKUP}`);
  await expect(getDialog(page, 'What could I say?')).toContainText(`Meaning ${MARKUP}`);

  await expect(page.locator('[src^="/markup"], [href^="/markup"]')).toHaveCount(0);
});
