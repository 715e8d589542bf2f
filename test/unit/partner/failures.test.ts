import { EventEmitter, once } from 'node:events';
import { inspect } from 'node:util';

import { createModelPartner } from '@/functions/partner/ModelPartner';

import { DEADLINE_EXCEEDED, MARKER, MODEL_FAILED, MODEL_FAILURES } from './model-failures';
import { createCaller, createChatRequest, createModelReply, setUpModelPartner } from './support';

const fixture = setUpModelPartner();
const sendMessage = (context) =>
  fixture.callFunction('chatReply', createChatRequest(MARKER), context);

afterEach(() => jest.useRealTimers());

test.each(MODEL_FAILURES)(
  '%s gives a fixed-text error after at most one retry',
  async (_name, answer, expectedError) => {
    fixture.model.answerWith(() => answer);
    await expect(sendMessage()).rejects.toMatchObject(expectedError);
    expect([1, 2]).toContain(fixture.model.requests.length);
  },
);

test.each([429, 500])(
  'one HTTP %d is retried, and the reply is streamed once',
  async (httpStatus) => {
    const answers = [{ httpStatus }, { content: createModelReply() }];
    fixture.model.answerWith(() => answers.shift());
    let streamedText = '';
    const { reply } = await sendMessage({ sendChunk: ({ text }) => (streamedText += text) });
    expect([reply, streamedText]).toEqual(['Muy bien. ¿Y tú?', 'Muy bien. ¿Y tú?']);
  },
);

test.each(['disconnect', 'end'])(
  'there is no retry once text has been streamed (%s)',
  async (action) => {
    fixture.model.answerWith(() => ({
      content: createModelReply(),
      interruption: { afterTokenCount: 8, action },
    }));
    const sendChunk = jest.fn();
    await expect(sendMessage({ sendChunk })).rejects.toMatchObject(MODEL_FAILED);
    expect(sendChunk).toHaveBeenCalled();
    expect(fixture.model.requests).toHaveLength(1);
  },
);

test('a rejected API key is not retried', async () => {
  fixture.model.answerWith(() => ({ httpStatus: 401 }));
  await expect(sendMessage()).rejects.toMatchObject(MODEL_FAILED);
  expect(fixture.model.requests).toHaveLength(1);
});

test('a stalled partner is aborted before 20 seconds', async () => {
  jest.useFakeTimers({ doNotFake: ['nextTick'] });
  const events = new EventEmitter();
  const partner = { reply: (_turn, signal) => new Promise(() => events.emit('called', signal)) };
  const outcome = createCaller({ partner })('chatReply', createChatRequest('Hola.')).catch(
    (error) => error,
  );
  const [signal] = await once(events, 'called');

  jest.advanceTimersByTime(19_999);
  expect(signal.aborted).toBe(true);
  expect(await outcome).toMatchObject(DEADLINE_EXCEEDED);
});

test('an unexpected error reaches neither the caller nor the log', async () => {
  const partner = { reply: () => Promise.reject(new TypeError(MARKER)) };
  await expect(
    createCaller({ partner })('chatReply', createChatRequest('Hola.')),
  ).rejects.toMatchObject({
    code: 'internal',
    message: 'The call failed.',
  });
  expect(fixture.warnSpy.mock.calls).toEqual([['chatReply failed: TypeError']]);
});

test("the log names a failed call's HTTP status", async () => {
  fixture.model.answerWith(() => ({ httpStatus: 401 }));
  await expect(sendMessage()).rejects.toMatchObject(MODEL_FAILED);
  expect(inspect(fixture.warnSpy.mock.calls)).toContain('HTTP status 401');
});

test.each(['baseUrl', 'model'])(
  'an empty %s setting is reported as not configured',
  async (setting) => {
    const partner = createModelPartner(() => ({ ...fixture.model.settings, [setting]: '' }));
    await expect(
      createCaller({ partner })('chatReply', createChatRequest('Hola.')),
    ).rejects.toMatchObject({
      code: 'failed-precondition',
      details: { reason: 'not-configured' },
    });
  },
);
