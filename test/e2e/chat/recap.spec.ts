import { getButton, getVisibleText } from '@/dev/app-driver';
import {
  expect,
  getDialog,
  sendAndCaptureRequest,
  sendAndWaitForReply,
  setModelReply,
  startScenario,
  test,
} from '@/test/e2e/support/chat';

const PLURAL_CORRECTION = {
  original: 'Tengo tres gato.',
  corrected: 'Tengo tres gatos.',
  reason: 'Use the plural.',
  lessonId: 'es-plurals',
};
const OTHER_CORRECTIONS = [
  { ...PLURAL_CORRECTION, original: 'Tengo dos perro.', corrected: 'Tengo dos perros.' },
  {
    original: 'Yo es Ana.',
    corrected: 'Yo soy Ana.',
    reason: 'Use soy with yo.',
    lessonId: 'es-ser-and-pronouns',
  },
];

test.beforeEach(async ({ page, modelServer, openChat }) => {
  await openChat();
  setModelReply(modelServer, { correction: PLURAL_CORRECTION, goalsMet: ['give-name'] });
  await sendAndWaitForReply(page, PLURAL_CORRECTION.original);
});

test('the recap shows which goals were met', async ({ page }) => {
  await getButton(page, 'Finish').click();

  await expect(getVisibleText(page, '1 of 3 goals met')).toBeVisible();
  await expect(page.getByRole('listitem', { name: /: done$/ })).toHaveText([/Say your name/]);
});

test('the recap groups corrections by grammar point, each linked to its note', async ({
  page,
  modelServer,
}) => {
  for (const [index, correction] of OTHER_CORRECTIONS.entries()) {
    const reply = `Respuesta ${index}.`;
    setModelReply(modelServer, { reply, correction });
    await sendAndWaitForReply(page, correction.original, reply);
  }

  await getButton(page, 'Finish').click();

  const groups = getButton(page, /\d corrections?/);
  await expect(groups).toHaveText([
    /Making nouns plural.*2 corrections/,
    /Saying who you are with “ser”.*1 correction/,
  ]);
  await groups.last().click();
  await expect(getDialog(page, 'Saying who you are with “ser”')).toBeVisible();
});

test('the recap shows a point’s latest three corrections until it is expanded', async ({
  page,
  modelServer,
}) => {
  for (const reply of ['Uno.', 'Dos.', 'Tres.']) {
    setModelReply(modelServer, { reply, correction: PLURAL_CORRECTION });
    await sendAndWaitForReply(page, PLURAL_CORRECTION.original, reply);
  }
  const corrections = getVisibleText(page, 'You wrote');
  await getButton(page, 'Finish').click();
  await expect(getButton(page, /4 corrections/)).toBeVisible();
  await expect(corrections).toHaveCount(3);

  await getButton(page, 'Show all corrections').click();

  await expect(corrections).toHaveCount(4);
});

test('a phrase to keep is saved to the phrasebook', async ({ page }) => {
  await getButton(page, 'Finish').click();

  await getButton(page, 'Save Tengo tres gatos.').click();
  await getButton(page, 'Save').click();
  await expect(page.getByRole('dialog')).toBeHidden();

  await page.goto('/phrasebook');
  await expect(getVisibleText(page, 'Tengo tres gatos.')).toBeVisible();
});

test('a chat earns no XP and no streak day', async ({ page }) => {
  await getButton(page, 'Finish').click();
  await expect(getVisibleText(page, /^Chat doesn’t count towards your streak/)).toBeVisible();

  await page.goto('/');

  await expect(getVisibleText(page, '0 XP')).toBeVisible();
  await expect(getVisibleText(page, '0-day streak')).toBeVisible();
});

test('the next chat sends the corrected grammar point in focusLessonIds', async ({ page }) => {
  await getButton(page, 'Finish').click();
  await getButton(page, 'Done').click();
  await startScenario(page, 'At the café');

  const request = await sendAndCaptureRequest(page, 'Hola.');

  expect(request.focusLessonIds).toEqual(['es-plurals']);
});
