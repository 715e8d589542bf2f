import { createFirebaseBackend } from '@/services/FirebaseBackend';

// The real Firebase SDK runs over a mocked `fetch`, with Expo's TextDecoder as on a phone.
const TARGET = { projectId: 'demo-verbena', emulator: { host: '127.0.0.1', port: 1 } };
const REQUEST = {
  installId: '00000000-0000-4000-a000-000000000001',
  restoreCode: '0123456789AB',
  languageCode: 'ja',
  scenarioId: 'free',
  cefrLevel: 'A1',
  messages: [{ role: 'learner', text: 'こんにちは' }],
};

const fetchMock = jest.fn();

/** Delivers `body` one byte per read, which splits every multi-byte character. */
function setResponseBody(body) {
  const chunks = Array.from(new TextEncoder().encode(body), (byte) => Uint8Array.of(byte)).values();
  const reader = { read: async () => chunks.next(), cancel: async () => undefined };
  fetchMock.mockResolvedValue({ body: { getReader: () => reader } });
}

function setResponseEvents(events) {
  setResponseBody(events.map((event) => `data: ${JSON.stringify(event)}\n\n`).join(''));
}

function requestReply({ target = TARGET, signal = new AbortController().signal, onText } = {}) {
  return createFirebaseBackend(target).call('chatReply', REQUEST, { signal, onText });
}

beforeAll(() => {
  globalThis.fetch = fetchMock;
});

test('fails as "not-configured", with no request, when there is no project id', async () => {
  await expect(requestReply({ target: {} })).rejects.toMatchObject({ reason: 'not-configured' });
  expect(fetchMock).not.toHaveBeenCalled();
});

test('reports the growing text, then resolves to the result', async () => {
  const onText = jest.fn();
  setResponseEvents([
    { message: { text: 'お元気' } },
    { message: { text: 'ですか😊' } },
    { result: { reply: 'お元気ですか😊' } },
  ]);

  expect(await requestReply({ onText })).toEqual({ reply: 'お元気ですか😊' });
  expect(onText.mock.calls).toEqual([['お元気'], ['お元気ですか😊']]);
});

test('sends no heartbeat or identifying header', async () => {
  setResponseEvents([{ result: { reply: 'はい' } }]);

  await requestReply();

  expect(fetchMock.mock.lastCall[1].headers).toEqual({
    Accept: 'text/event-stream',
    'Content-Type': 'application/json',
  });
});

test('passes the abort signal to fetch', async () => {
  const { signal } = new AbortController();
  setResponseEvents([{ result: { reply: 'はい' } }]);

  await requestReply({ signal });

  expect(fetchMock.mock.lastCall[1].signal).toBe(signal);
});

test('fails with the reason that the server gives', async () => {
  setResponseEvents([
    { error: { status: 'RESOURCE_EXHAUSTED', details: { reason: 'rate-limited' } } },
  ]);

  await expect(requestReply()).rejects.toMatchObject({ reason: 'rate-limited' });
});

test.each([
  ['a gateway error page', '<html>502 Bad Gateway</html>'],
  ['a stream that ends before the result', 'data: {"message":{"text":"お元気"}}\n\n'],
  ['a result that violates the schema', 'data: {"result":{"reply":""}}\n\n'],
])('fails as "unreachable" on %s', async (_description, body) => {
  setResponseBody(body);

  await expect(requestReply()).rejects.toMatchObject({ reason: 'unreachable' });
});

test('fails as "unreachable" when fetch rejects', async () => {
  fetchMock.mockRejectedValue(new TypeError('Network request failed'));

  await expect(requestReply()).rejects.toMatchObject({ reason: 'unreachable' });
});
