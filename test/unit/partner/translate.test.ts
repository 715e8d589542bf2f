import { translateText } from '@/functions/partner/translate';

import {
  createModelTranslation,
  createTranslateRequest,
  loadCourse,
  setUpModelPartner,
} from './support';

const VERB = { text: 'Tengo', gloss: 'I have', role: 'verb' };
const OBJECT = { text: 'un gato', gloss: 'a cat', role: 'object' };

const fixture = setUpModelPartner();

function requestTranslation(modelFields = {}, requestFields = {}) {
  fixture.model.answerWith(() => ({ content: createModelTranslation(modelFields) }));
  return fixture.callFunction('translate', createTranslateRequest('Tengo un gato.', requestFields));
}

test('returns only the translation by default', async () => {
  expect(await requestTranslation({ parts: [VERB, OBJECT] })).toEqual({
    translation: 'I have a cat.',
  });
});

test.each([
  [null, 'from Spanish into natural English'],
  ['en', 'from Spanish into natural English'],
  ['target', 'into simple, natural Spanish'],
])('into: %s asks for a translation %s', async (into, expectedText) => {
  await requestTranslation({}, { into });
  expect(fixture.model.requests[0].messages[0].content).toContain(expectedText);
});

test('sends the text only as a user message', async () => {
  await requestTranslation();
  expect(fixture.model.requests[0].messages).toEqual([
    { role: 'system', content: expect.not.stringContaining('gato') },
    { role: 'user', content: 'Tengo un gato.' },
  ]);
});

test('withParts returns parts that join to the text', async () => {
  const { parts } = await requestTranslation({ parts: [VERB, OBJECT] }, { withParts: true });
  expect(parts).toEqual([VERB, OBJECT]);
});

test.each([
  ['omit a word', [VERB]],
  ['are out of order', [OBJECT, VERB]],
  ['change a word', [VERB, { ...OBJECT, text: 'un perro' }]],
  ['repeat a word', [VERB, OBJECT, OBJECT]],
  ['have an unknown role', [VERB, { ...OBJECT, role: 'unknown' }]],
])('parts that %s are dropped, and the translation stays', async (_name, parts) => {
  expect(await requestTranslation({ parts }, { withParts: true })).toEqual({
    translation: 'I have a cat.',
  });
});

test('into: target checks the parts against the translation', async () => {
  const result = await requestTranslation(
    { translation: 'Tengo un gato.', parts: [VERB, OBJECT] },
    { text: 'I have a cat.', into: 'target', withParts: true },
  );
  expect(result).toEqual({ translation: 'Tengo un gato.', parts: [VERB, OBJECT] });
});

test('into: target returns no more than a message may hold, and then no reading', async () => {
  const content = createModelTranslation({
    translation: '我很喜欢喝茶。'.repeat(80),
    reading: 'Wǒ',
  });
  fixture.model.answerWith(() => ({ content }));
  const request = createTranslateRequest('I like tea.', { into: 'target' });
  const result = await translateText(
    fixture.partner,
    await loadCourse('zh'),
    request,
    new AbortController().signal,
  );
  expect(result).toEqual({ translation: '我很喜欢喝茶。'.repeat(71) });
});

test('returns the reading for a non-Latin script', async () => {
  const content = createModelTranslation({ translation: '你好', reading: 'nǐ hǎo' });
  fixture.model.answerWith(() => ({ content }));
  const request = createTranslateRequest('Hello', { into: 'target' });
  const result = await translateText(
    fixture.partner,
    await loadCourse('zh'),
    request,
    new AbortController().signal,
  );
  expect(result).toEqual({ translation: '你好', reading: 'nǐ hǎo' });
});
