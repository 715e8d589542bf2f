import { EventEmitter, once } from 'node:events';

import { startModelServer } from '@/dev/model-server';
import { OWNER_IDENTITY } from '@/dev/test-identity';
import {
  DEADLINE_EXCEEDED,
  MARKED_CONTENT,
  MARKER,
  MODEL_FAILURES,
  STALLED_ANSWER,
} from '@/test/unit/partner/model-failures';
import { createChatRequest, createModelReply } from '@/test/unit/partner/support';
import { sleep } from '@/utils/async';

import { createIdentity, setUpEmulators } from './support';

const POLL_INTERVAL_MS = 10;

let model;

beforeAll(async () => {
  model = await startModelServer();
});
afterAll(() => model.stop());

const emulators = setUpEmulators(() => ({ model: model.settings }));
const { callOverHttp, streamOverHttp, dumpFirestore } = emulators;

/** Valid for `chatReply` and `translate`. Its grammar error also produces a proofreader hint. */
function createMarkedRequest(fields = {}) {
  const text = `Tengo tres gato y ${MARKER}.`;
  return createChatRequest(text, { text, ...fields });
}

/** The emulators' output, once every call that began has logged its end, and all of Firestore. */
async function readPersistedText() {
  const countOccurrences = (text) => emulators.backend.getOutput().split(text).length - 1;
  while (countOccurrences('Finished "') < countOccurrences('Beginning execution of "')) {
    await sleep(POLL_INTERVAL_MS);
  }
  return `${await dumpFirestore()}\n${emulators.backend.getOutput()}`;
}

function toClientError({ code, message, details }) {
  return { code: `functions/${code}`, message: expect.stringContaining(message), details };
}

beforeEach(() => model.answerWith(() => ({ content: createModelReply() })));

describe('chatReply', () => {
  test('answers a plain call with the reply and a correction', async () => {
    expect(await callOverHttp('chatReply', createChatRequest('Yo tengo 20 año'))).toMatchObject({
      reply: 'Muy bien. ¿Y tú?',
      correction: { original: 'Yo tengo 20 año', corrected: 'Yo tengo 20 años' },
    });
  });

  test('streams text to the client before the model has finished', async () => {
    const events = new EventEmitter();
    const interruption = { afterTokenCount: 4, action: once(events, 'chunk') };
    model.answerWith(() => ({ content: createModelReply(), interruption }));
    let streamedText = '';
    const { reply } = await streamOverHttp('chatReply', createChatRequest('Hola.'), ({ text }) => {
      streamedText += text;
      events.emit('chunk');
    });
    expect([streamedText, reply]).toEqual(['Muy bien. ¿Y tú?', 'Muy bien. ¿Y tú?']);
  });
});

describe.each(['chatReply', 'translate'])('%s', (name) => {
  test.each([
    ['an unowned language', 'permission-denied', { ...createIdentity(), languageCode: 'de' }],
    [
      'a wrong restoreCode',
      'permission-denied',
      { installId: OWNER_IDENTITY.installId, languageCode: 'de' },
    ],
    ['an unknown language', 'invalid-argument', { languageCode: MARKER }],
  ])('refuses %s as %s, and neither sends nor keeps the text', async (_name, code, fields) => {
    await expect(callOverHttp(name, createMarkedRequest(fields))).rejects.toMatchObject({
      code: `functions/${code}`,
    });
    expect(model.requests).toEqual([]);
    expect(await readPersistedText()).not.toContain(MARKER);
  });

  test.each([
    ['a free language', {}],
    ['an owned language', { ...OWNER_IDENTITY, languageCode: 'de' }],
  ])('in %s writes no document and logs no text', async (_name, fields) => {
    model.answerWith(() => ({ content: MARKED_CONTENT }));
    const initialDocuments = await dumpFirestore();
    expect(JSON.stringify(await callOverHttp(name, createMarkedRequest(fields)))).toContain(MARKER);
    expect(await dumpFirestore()).toBe(initialDocuments);
    expect(await readPersistedText()).not.toContain(MARKER);
  });
});

describe.each([
  ['plain chatReply', () => callOverHttp('chatReply', createMarkedRequest())],
  ['streamed chatReply', () => streamOverHttp('chatReply', createMarkedRequest())],
  ['translate', () => callOverHttp('translate', createMarkedRequest())],
])('%s gives a fixed-text error and keeps no text', (_name, sendRequest) => {
  test.each(MODEL_FAILURES)('after %s', async (_failure, answer, expectedError) => {
    model.answerWith(() => answer);
    await expect(sendRequest()).rejects.toMatchObject(toClientError(expectedError));
    expect(JSON.stringify(model.requests)).toContain(MARKER);
    expect(await readPersistedText()).not.toContain(MARKER);
  });
});

// Both calls share one test, because each lasts until the real deadline.
test('a stalled model gives a fixed-text error and keeps no text', async () => {
  model.answerWith(() => STALLED_ANSWER);
  const results = await Promise.allSettled([
    streamOverHttp('chatReply', createMarkedRequest()),
    callOverHttp('translate', createMarkedRequest()),
  ]);
  expect(results).toMatchObject(Array(2).fill({ reason: toClientError(DEADLINE_EXCEEDED) }));
  expect(model.requests).toHaveLength(2);
  expect(await readPersistedText()).not.toContain(MARKER);
});

test("the searched output includes the functions' own log", async () => {
  model.answerWith(() => ({ httpStatus: 418 }));
  await expect(callOverHttp('chatReply', createMarkedRequest())).rejects.toThrow();
  const persistedText = await readPersistedText();
  expect(persistedText).toContain('HTTP status 418');
  expect(persistedText).not.toContain(MARKER);
});
