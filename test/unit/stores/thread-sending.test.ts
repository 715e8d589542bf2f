import { BackendError } from '@/services/Backend';

import {
  deferResponse,
  deleteConversation,
  exchangeMessages,
  listMessages,
  loadConversationState,
  sendMessage,
  startConversation,
} from './support/actions';
import { flushPromises, installTestEnvironment, launchApp, restartApp } from './support/app';

let app, backend, conversationId, thread;

installTestEnvironment();

beforeEach(async () => {
  app = await launchApp();
  backend = app.services.backend;
  ({ id: conversationId, thread } = await startConversation(app));
});

function retryMessage(threadStore, text) {
  const state = threadStore.getState();
  state.retryMessage(state.messages.find((message) => message.text === text).id);
  return flushPromises();
}

const getCallOptions = () => backend.call.mock.lastCall[2];
const reopenThread = async () => (await restartApp(app)).session.threadStores.load(conversationId);

describe('a reply', () => {
  test('is stored with its correction', async () => {
    const correction = { original: '20 año', corrected: '20 años', reason: 'Use the plural.' };

    await exchangeMessages(app, thread, 'Yo tengo 20 año', { reply: '¡Qué bien!', correction });

    const reopenedThread = await reopenThread();
    expect(listMessages(reopenedThread)).toEqual(['sent: Yo tengo 20 año', 'sent: ¡Qué bien!']);
    expect(reopenedThread.getState().messages.at(-1).correction).toEqual(correction);
  });

  test('streams in memory without a write', async () => {
    deferResponse(app);
    await sendMessage(thread, 'Hola');

    getCallOptions().onText('Buenas tar');
    await flushPromises();

    expect(thread.getState().streamedText).toBe('Buenas tar');
    expect(app.store.findKeysByValue('Buenas tar')).toEqual([]);
  });

  test('goes to its own conversation when another has been opened', async () => {
    const sendResponse = deferResponse(app);
    await sendMessage(thread, 'Hola');
    const { thread: otherThread } = await startConversation(app, 'free');

    await sendResponse({ reply: 'Buenas' });

    expect(listMessages(thread)).toEqual(['sent: Hola', 'sent: Buenas']);
    expect(listMessages(otherThread)).toEqual([]);
  });

  test('is discarded when its conversation has been deleted', async () => {
    const sendResponse = deferResponse(app);
    await sendMessage(thread, 'Hola');
    await deleteConversation(app, conversationId);

    await sendResponse({ reply: 'Buenas' });

    expect((await loadConversationState(app)).conversations).toEqual([]);
    expect((await app.store.getAllKeys()).filter((key) => key.includes('/chats/'))).toEqual([]);
  });

  test('whose write fails is stored once, without a second request', async () => {
    const sendResponse = deferResponse(app);
    await sendMessage(thread, 'Hola');
    app.store.injectFaults(2, 'error after the write');

    await sendResponse({ reply: 'Buenas' });
    await jest.advanceTimersByTimeAsync(10_000);

    expect(listMessages(await reopenThread())).toEqual(['sent: Hola', 'sent: Buenas']);
    expect(backend.call).toHaveBeenCalledTimes(1);
  });
});

describe('a message sent offline', () => {
  beforeEach(async () => {
    app.services.network.setOffline(true);
    await sendMessage(thread, 'Hola');
    app.services.network.setOffline(false);
    backend.call.mockResolvedValue({ reply: 'Buenas' });
  });

  test('stays pending until the learner retries', async () => {
    app.services.lifecycle.setForeground(true);
    await jest.advanceTimersByTimeAsync(60_000);

    expect(listMessages(thread)).toEqual(['pending: Hola']);
    expect(thread.getState().messages.at(-1).failureReason).toBe('offline');
    expect(backend.call).not.toHaveBeenCalled();
  });

  test('gets one reply when it is retried twice at once', async () => {
    await Promise.all([retryMessage(thread, 'Hola'), retryMessage(thread, 'Hola')]);

    expect(listMessages(thread)).toEqual(['sent: Hola', 'sent: Buenas']);
  });

  test('is not sent again by a retry after its reply', async () => {
    await retryMessage(thread, 'Hola');
    await retryMessage(thread, 'Hola');

    expect(backend.call).toHaveBeenCalledTimes(1);
  });

  test('gets its reply directly after it when later messages exist', async () => {
    await exchangeMessages(app, thread, 'Adiós', { reply: 'Chao' });

    await retryMessage(thread, 'Hola');

    expect(listMessages(await reopenThread())).toEqual([
      'sent: Hola',
      'sent: Buenas',
      'sent: Adiós',
      'sent: Chao',
    ]);
  });
});

describe('an unanswered message', () => {
  let sendResponse;

  beforeEach(async () => {
    sendResponse = deferResponse(app);
    await sendMessage(thread, 'Hola');
  });

  test('is pending before the 20-second timeout', async () => {
    await jest.advanceTimersByTimeAsync(19_999);

    expect(listMessages(thread)).toEqual(['pending: Hola']);
  });

  test('fails at the timeout, and its request is aborted', async () => {
    await jest.advanceTimersByTimeAsync(20_000);

    expect(listMessages(thread)).toEqual(['failed: Hola']);
    expect(thread.getState().messages.at(-1).failureReason).toBe('timeout');
    expect(getCallOptions().signal.aborted).toBe(true);
  });

  test('ignores streamed text and a response after the timeout', async () => {
    await jest.advanceTimersByTimeAsync(20_000);

    getCallOptions().onText('Tarde');
    await sendResponse({ reply: 'Tarde' });

    expect(listMessages(thread)).toEqual(['failed: Hola']);
    expect(thread.getState().streamedText).toBe('');
  });

  test('gets only the reply to its retry when the first response arrives late', async () => {
    await jest.advanceTimersByTimeAsync(20_000);
    const sendRetryResponse = deferResponse(app);
    await retryMessage(thread, 'Hola');

    await sendResponse({ reply: 'Tarde' });
    await sendRetryResponse({ reply: 'Buenas' });

    expect(listMessages(thread)).toEqual(['sent: Hola', 'sent: Buenas']);
  });

  test('reopens as pending after the app is killed, and can be retried', async () => {
    const reopenedThread = await reopenThread();
    expect(listMessages(reopenedThread)).toEqual(['pending: Hola']);

    backend.call.mockResolvedValue({ reply: 'Buenas' });
    await retryMessage(reopenedThread, 'Hola');

    expect(listMessages(reopenedThread)).toEqual(['sent: Hola', 'sent: Buenas']);
  });
});

test('a double send stores one message and one reply', async () => {
  backend.call.mockResolvedValue({ reply: 'Buenas' });

  await Promise.all([sendMessage(thread, 'Hola'), sendMessage(thread, 'Hola')]);

  expect(listMessages(thread)).toEqual(['sent: Hola', 'sent: Buenas']);
});

test.each([
  ['model-refused', new BackendError('model-refused')],
  ['rate-limited', new BackendError('rate-limited')],
  ['unreachable', new TypeError('Network request failed')],
])('a backend error fails the message with the reason "%s"', async (failureReason, error) => {
  backend.call.mockRejectedValue(error);

  await sendMessage(thread, 'Hola');
  await jest.advanceTimersByTimeAsync(500);

  expect(thread.getState().messages.at(-1)).toMatchObject({ status: 'failed', failureReason });
});
