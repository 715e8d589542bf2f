import { getLanguage } from '@/content/languages';
import { SPANISH_VOICE } from '@/test/support/fake-services';

import { updateSettings } from './support/actions';
import { createDeferred, flushPromises, installTestEnvironment, launchApp } from './support/app';

const ENGLISH_VOICE = { ...SPANISH_VOICE, id: 'english-voice', languageTag: 'en-US' };

let app, speech;

installTestEnvironment();

beforeEach(async () => {
  app = await launchApp();
  speech = app.services.speech;
});

const getSpeechState = () => app.session.speechStore.getState();
const listUtterances = () => speech.speak.mock.calls.map(([utterance]) => utterance);

/** Resolves once playback has started or is waiting for voices. `outcome` settles when it ends. */
async function startPlayback(text, isSlow = false) {
  const request = { sourceId: text, text, language: getLanguage('es'), isSlow };
  const outcome = getSpeechState().play(request);
  await flushPromises();
  return { outcome };
}

describe('playback', () => {
  test('uses the voice of the language and the stored rate', async () => {
    speech.listVoices.mockResolvedValue([ENGLISH_VOICE, SPANISH_VOICE]);
    await updateSettings(app, { speechRate: 1.2 });

    await startPlayback('Hola');

    expect(listUtterances()).toMatchObject([{ text: 'Hola', voice: SPANISH_VOICE, rate: 1.2 }]);
  });

  test('is slower in a slow replay', async () => {
    await startPlayback('Hola', true);

    expect(listUtterances()[0].rate).toBe(0.6);
  });

  test('omits emoji and markup', async () => {
    await startPlayback('*Hola* 👋');

    expect(listUtterances()[0].text.trim()).toBe('Hola');
  });

  test('publishes the range of the spoken word', async () => {
    await startPlayback('Buenos días');

    listUtterances()[0].onWord(7, 11);

    expect(getSpeechState().playback.wordRange).toEqual({ start: 7, end: 11 });
  });

  test.each([
    ['ended', false],
    ['failed', true],
  ])('resolves to "%s" when the engine ends with hasFailed %s', async (expected, hasFailed) => {
    const { outcome } = await startPlayback('Hola');

    listUtterances()[0].onEnd(hasFailed);

    expect(await outcome).toBe(expected);
    expect(getSpeechState().playback).toBeNull();
  });

  test('stops when the app leaves the foreground', async () => {
    await startPlayback('Hola');
    speech.stop.mockClear();

    app.services.lifecycle.setForeground(false);

    expect(speech.stop).toHaveBeenCalledTimes(1);
    expect(getSpeechState().playback).toBeNull();
  });
});

describe('one voice at a time', () => {
  test('a second utterance starts only after the engine has stopped the first', async () => {
    await startPlayback('Uno');
    const stopping = createDeferred();
    speech.stop.mockReturnValue(stopping.promise);
    await startPlayback('Dos');
    expect(listUtterances()).toMatchObject([{ text: 'Uno' }]);

    stopping.resolve();
    await flushPromises();

    expect(listUtterances()).toMatchObject([{ text: 'Uno' }, { text: 'Dos' }]);
  });

  test('late events of a replaced utterance do not change the current playback', async () => {
    await startPlayback('Uno');
    await startPlayback('Dos');

    listUtterances()[0].onWord(0, 3);
    listUtterances()[0].onEnd(false);

    expect(getSpeechState().playback.request.text).toBe('Dos');
    expect(getSpeechState().playback.wordRange).toBeUndefined();
  });

  test('of two simultaneous requests only the later one is spoken', async () => {
    await Promise.all([startPlayback('Uno'), startPlayback('Dos')]);

    expect(listUtterances()).toMatchObject([{ text: 'Dos' }]);
  });

  test('a request stopped during the voice lookup is not spoken', async () => {
    const starting = startPlayback('Hola');

    getSpeechState().stop();
    await starting;

    expect(listUtterances()).toEqual([]);
  });
});

describe('the voice list', () => {
  test('may take three seconds to arrive', async () => {
    const listing = createDeferred();
    speech.listVoices.mockReturnValue(listing.promise);
    await startPlayback('Hola');
    await jest.advanceTimersByTimeAsync(3000);

    listing.resolve([SPANISH_VOICE]);
    await flushPromises();

    expect(listUtterances()).toMatchObject([{ text: 'Hola' }]);
  });

  test('may be empty at first', async () => {
    speech.listVoices.mockResolvedValueOnce([]).mockResolvedValueOnce([]);

    await startPlayback('Hola');
    await jest.advanceTimersByTimeAsync(3000);

    expect(listUtterances()).toMatchObject([{ text: 'Hola' }]);
  });

  test.each([
    ['stays empty', Promise.resolve([])],
    ['never arrives', createDeferred().promise],
    ['has only another language', Promise.resolve([ENGLISH_VOICE])],
  ])('that %s gives the outcome "no-voice"', async (_description, listing) => {
    speech.listVoices.mockReturnValue(listing);

    const { outcome } = await startPlayback('Hola');
    await jest.advanceTimersByTimeAsync(10_000);

    expect(await outcome).toBe('no-voice');
    expect(listUtterances()).toEqual([]);
  });

  test('is read again, so a newly installed voice is found without a restart', async () => {
    speech.listVoices.mockResolvedValueOnce([ENGLISH_VOICE]);
    await startPlayback('Uno');

    await startPlayback('Dos');

    expect(listUtterances()).toMatchObject([{ text: 'Dos', voice: SPANISH_VOICE }]);
  });
});
