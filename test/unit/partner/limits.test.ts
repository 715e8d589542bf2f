import {
  createCaller,
  createChatRequest,
  createModelReply,
  createModelTranslation,
  createTranslateRequest,
} from './support';

const RATE_LIMITED = { code: 'resource-exhausted', details: { reason: 'rate-limited' } };

const partner = {
  reply: jest.fn(async () => createModelReply()),
  translate: jest.fn(async () => createModelTranslation()),
};
const createMessages = (count) => Array(count).fill({ role: 'learner', text: 'Hola.' });

beforeEach(() => jest.clearAllMocks());

describe('request validation', () => {
  const callFunction = createCaller({ partner });

  test.each([
    ['21 messages', { messages: createMessages(21) }],
    ['no messages', { messages: [] }],
    ['501 characters', { messages: [{ role: 'learner', text: 'a'.repeat(501) }] }],
    [
      '501 characters in an earlier reply',
      { messages: [{ role: 'partner', text: 'a'.repeat(501) }, ...createMessages(1)] },
    ],
    ['a blank message', { messages: [{ role: 'learner', text: ' \u200b\n' }] }],
    ['a system message', { messages: [{ role: 'system', text: 'Hola.' }, ...createMessages(1)] }],
    ['a last message from the partner', { messages: [{ role: 'partner', text: 'Hola.' }] }],
    ['an unknown language', { languageCode: 'xx' }],
    ['a path as the language', { languageCode: 'proofreading/es' }],
    ['an unknown scenario', { scenarioId: 'es-unknown' }],
    ["another language's scenario", { languageCode: 'fr', scenarioId: 'es-cafe' }],
    ['an unknown level', { cefrLevel: 'C1' }],
    ['four focus lessons', { focusLessonIds: ['a', 'b', 'c', 'd'] }],
    ['a malformed installId', { installId: 'installs/1' }],
    ['a missing restoreCode', { restoreCode: undefined }],
  ])('chatReply refuses %s before any model call', async (_name, fields) => {
    await expect(
      callFunction('chatReply', createChatRequest('Hola.', fields)),
    ).rejects.toMatchObject({ code: 'invalid-argument' });
    expect(partner.reply).not.toHaveBeenCalled();
  });

  test.each([
    ['20 messages', { messages: createMessages(20) }],
    [
      '500 code points in 1,000 UTF-16 units',
      { messages: [{ role: 'learner', text: '😀'.repeat(500) }] },
    ],
    ['null optional fields', { lessonId: null, focusLessonIds: null, wordId: null }],
    ['French without a purchase record', { languageCode: 'fr' }],
  ])('chatReply accepts %s', async (_name, fields) => {
    const { reply } = await callFunction('chatReply', createChatRequest('Hola.', fields));
    expect(reply).toBe('Muy bien. ¿Y tú?');
  });

  test.each([
    ['501 characters', { text: 'a'.repeat(501) }],
    ['an empty text', { text: '' }],
    ['an unknown language', { languageCode: 'xx' }],
    ['an unknown direction', { into: 'fr' }],
  ])('translate refuses %s before any model call', async (_name, fields) => {
    await expect(
      callFunction('translate', createTranslateRequest('Hola.', fields)),
    ).rejects.toMatchObject({ code: 'invalid-argument' });
    expect(partner.translate).not.toHaveBeenCalled();
  });

  test.each(['chatReply', 'translate', 'startPurchase', 'purchaseStatus', 'restore'])(
    '%s refuses a null request',
    async (name) => {
      await expect(callFunction(name, null)).rejects.toMatchObject({ code: 'invalid-argument' });
    },
  );

  test('the error names the field and not its value', async () => {
    await expect(
      callFunction('chatReply', createChatRequest('a'.repeat(501))),
    ).rejects.toMatchObject({
      message: 'The request is invalid. Check "messages.0.text".',
    });
  });
});

describe('throttling', () => {
  const request = createChatRequest('Hola.');
  let callFunction;

  async function sendMessages(count, createRequest = () => request) {
    for (let index = 0; index < count; index += 1) await callFunction('chatReply', createRequest());
  }

  beforeEach(() => {
    jest.useFakeTimers({ doNotFake: ['nextTick'] });
    callFunction = createCaller({ partner });
  });
  afterEach(() => jest.useRealTimers());

  test("refuses an install's 31st call in a minute, from any address", async () => {
    await sendMessages(30);
    jest.advanceTimersByTime(59_000);
    await expect(
      callFunction('chatReply', request, { address: 'address-2' }),
    ).rejects.toMatchObject(RATE_LIMITED);
    expect(partner.reply).toHaveBeenCalledTimes(30);
  });

  test("refuses an install's 31st translation in a minute", async () => {
    const translateRequest = createTranslateRequest('Hola.');
    for (let index = 0; index < 30; index += 1) await callFunction('translate', translateRequest);
    await expect(callFunction('translate', translateRequest)).rejects.toMatchObject(RATE_LIMITED);
  });

  test("one install's refused calls do not use up its address's limit", async () => {
    await Promise.allSettled(Array.from({ length: 400 }, () => callFunction('chatReply', request)));
    await expect(callFunction('chatReply', createChatRequest('Hola.'))).resolves.toHaveProperty(
      'reply',
    );
  });

  test("refuses an address's 301st call in a minute, whatever the installId", async () => {
    await sendMessages(300, () => createChatRequest('Hola.'));
    await expect(callFunction('chatReply', request)).rejects.toMatchObject(RATE_LIMITED);
  });

  test('a throttled address does not affect another', async () => {
    await sendMessages(300, () => createChatRequest('Hola.'));
    await expect(
      callFunction('chatReply', request, { address: 'address-2' }),
    ).resolves.toHaveProperty('reply');
  });

  test('resets every minute, with no daily quota', async () => {
    for (let minute = 0; minute < 40; minute += 1) {
      await sendMessages(30);
      jest.advanceTimersByTime(60_000);
    }
    expect(partner.reply).toHaveBeenCalledTimes(1200);
  });
});
