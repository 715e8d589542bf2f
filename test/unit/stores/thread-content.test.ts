import {
  deleteConversation,
  exchangeMessages,
  loadProgress,
  sendMessage,
  startConversation,
} from './support/actions';
import {
  flushPromises,
  installTestEnvironment,
  launchApp,
  launchWithProfile,
  restartApp,
} from './support/app';
import { readConversations } from './support/samples';

const CORRECTION = {
  original: 'año',
  corrected: 'años',
  reason: 'Plural.',
  lessonId: 'es-plurals',
};
const ALL_GOAL_IDS = ['give-name', 'say-origin', 'say-occupation'];

let app, conversationId, thread;

installTestEnvironment();

beforeEach(async () => {
  app = await launchApp();
  ({ id: conversationId, thread } = await startConversation(app));
});

const getLastRequest = () => app.services.backend.call.mock.lastCall[1];
const readStoredConversation = async () => (await readConversations(await restartApp(app)))[0];
const receiveReply = (fields = {}) =>
  exchangeMessages(app, thread, 'Hola', { reply: '¡Qué día tan raro!', ...fields });

describe('a conversation', () => {
  test('opens with the line from the pack and no backend call', () => {
    expect(thread.getState().messages).toMatchObject([
      { role: 'partner', text: '¡Hola! Soy Diego. ¿Cómo te llamas?' },
    ]);
    expect(app.services.backend.call).not.toHaveBeenCalled();
  });

  test('is reused only until the learner writes in it', async () => {
    expect((await startConversation(app)).id).toBe(conversationId);

    await sendMessage(thread, 'Hola');

    expect((await startConversation(app)).id).not.toBe(conversationId);
  });

  test('loads its newest messages first and earlier ones on request', async () => {
    const { session } = await launchWithProfile({ conversationSizes: [2000] });
    const longThread = await session.threadStores.load('es-sample-0');
    expect(longThread.getState().messages.length).toBeLessThan(200);
    expect(longThread.getState().hasEarlierMessages).toBe(true);

    await longThread.getState().loadEarlierMessages(2000);

    expect(longThread.getState().messages).toHaveLength(2000);
    expect(longThread.getState().hasEarlierMessages).toBe(false);
  });

  test('earns no XP and no streak', async () => {
    await receiveReply({ goalsMet: ALL_GOAL_IDS });

    expect((await loadProgress(app)).xp).toBe(0);
    expect(app.session.activityStore.getState()).toMatchObject({
      streak: { current: 0 },
      activityDays: [],
    });
  });
});

describe('a request', () => {
  test('carries the identity, language, scenario and level', async () => {
    await sendMessage(thread, 'Hola');

    expect(getLastRequest()).toMatchObject({
      installId: '00000000-0000-4000-a000-000000000001',
      restoreCode: '0123456789AB',
      languageCode: 'es',
      scenarioId: 'es-introductions',
      cefrLevel: 'A1',
    });
  });

  test('holds the last 20 messages, including the newest', async () => {
    for (let turn = 1; turn <= 12; turn += 1)
      await exchangeMessages(app, thread, `Message ${turn}`, { reply: `Reply ${turn}` });

    const { messages } = getLastRequest();
    expect(messages).toHaveLength(20);
    expect(messages[0]).toEqual({ role: 'partner', text: 'Reply 2' });
    expect(messages[19]).toEqual({ role: 'learner', text: 'Message 12' });
  });

  test('in the next conversation names the corrected lesson in focusLessonIds', async () => {
    await receiveReply({ correction: CORRECTION });
    const { thread: nextThread } = await startConversation(await restartApp(app), 'free');

    await sendMessage(nextThread, 'Hola');

    expect(getLastRequest().focusLessonIds).toEqual(['es-plurals']);
  });

  test('leaves a dismissed correction out of focusLessonIds', async () => {
    await receiveReply({ correction: CORRECTION });
    await thread.getState().dismissCorrection(thread.getState().latestReply.id);

    await sendMessage(thread, 'Hola');

    expect(getLastRequest().focusLessonIds).toEqual([]);
  });
});

describe('goals', () => {
  test('stay met when a later reply omits them', async () => {
    await receiveReply({ goalsMet: ['give-name'] });
    await receiveReply({ goalsMet: ['say-origin'] });

    expect((await readStoredConversation()).goalsMet).toEqual(['give-name', 'say-origin']);
  });

  test('finish the scenario only when all are met', async () => {
    await receiveReply({ goalsMet: ['give-name', 'say-origin', 'unknown-goal'] });
    expect((await loadProgress(app)).finishedScenarioIds).toEqual([]);

    await receiveReply({ goalsMet: ALL_GOAL_IDS });

    expect((await loadProgress(app)).finishedScenarioIds).toEqual(['es-introductions']);
  });
});

describe('a translation', () => {
  test('is stored with its parts', async () => {
    const parts = [{ text: 'Qué día tan raro', gloss: 'what an odd day', role: 'expression' }];
    const response = { translation: 'What an odd day!', parts };
    await receiveReply();
    app.services.backend.call.mockResolvedValueOnce(response);

    await thread.getState().translateMessage(thread.getState().latestReply, true);

    expect((await readStoredConversation()).messages.at(-1)).toMatchObject(response);
  });

  test('of a line from the pack works offline', async () => {
    app.services.network.setOffline(true);

    await thread.getState().translateMessage(thread.getState().messages[0], false);

    expect(thread.getState().messages[0].translation).toBe("Hi! I'm Diego. What's your name?");
  });

  test('that fails resolves to the reason', async () => {
    await receiveReply();
    app.services.network.setOffline(true);

    const { translateMessage, latestReply } = thread.getState();

    expect(await translateMessage(latestReply, false)).toBe('offline');
  });
});

describe('a draft', () => {
  test('is stored within a second of typing', async () => {
    thread.getState().draft.setText('Me');
    thread.getState().draft.setText('Me llamo');

    await jest.advanceTimersByTimeAsync(1000);

    expect((await readStoredConversation()).draft).toBe('Me llamo');
  });

  test('is stored at once by a flush, also when it is over the message limit', async () => {
    thread.getState().draft.setText('ñ'.repeat(600));

    thread.getState().draft.flush();
    await flushPromises();

    expect((await readStoredConversation()).draft).toBe('ñ'.repeat(600));
  });

  test('is cleared by the write that stores its message', async () => {
    thread.getState().draft.setText('Me llamo Ana');
    thread.getState().draft.flush();

    await sendMessage(thread, 'Me llamo Ana');

    expect((await readStoredConversation()).draft).toBe('');
  });

  test('is not stored after its conversation is deleted', async () => {
    app.store.exhaustCapacity();
    thread.getState().draft.setText('Me llamo Ana');
    thread.getState().draft.flush();

    await deleteConversation(app, conversationId);
    await jest.advanceTimersByTimeAsync(10_000);

    expect(app.store.findKeysByValue('Me llamo Ana')).toEqual([]);
  });
});
