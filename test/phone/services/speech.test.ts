import * as ExpoSpeech from 'expo-speech';
import { Platform } from 'react-native';

import { findLanguage } from '@/content/languages';
import { chooseVoice } from '@/rules/voices';
import { createExpoSpeech } from '@/services/Speech';
import { SPANISH_VOICE } from '@/test/support/fake-services';

jest.mock('expo-speech', () => ({
  ...jest.createMockFromModule('expo-speech'),
  maxSpeechInputLength: 4000,
}));

const engine = jest.mocked(ExpoSpeech);

function createEngineVoice(identifier, quality = 'Default') {
  return { identifier, name: identifier, language: 'es-ES', quality };
}

async function chooseSpanishVoiceId(engineVoices) {
  engine.getAvailableVoicesAsync.mockResolvedValue(engineVoices);
  return chooseVoice(await createExpoSpeech().listVoices(), findLanguage('es'))?.id;
}

function speakText(text = 'Hola') {
  const utterance = { text, voice: SPANISH_VOICE, rate: 0.6, onWord: jest.fn(), onEnd: jest.fn() };
  createExpoSpeech().speak(utterance);
  const [spokenText, options] = engine.speak.mock.lastCall;
  return { utterance, spokenText, options };
}

describe('listVoices', () => {
  test('a network voice of Android is never chosen', async () => {
    expect(await chooseSpanishVoiceId([createEngineVoice('es-es-x-eea-network')])).toBeUndefined();
  });

  test('a standard voice of iOS ranks above an Eloquence one', async () => {
    const voiceId = await chooseSpanishVoiceId([
      createEngineVoice('com.apple.eloquence.es-ES.Eddy'),
      createEngineVoice('com.apple.voice.compact.es-ES.Monica'),
    ]);

    expect(voiceId).toBe('com.apple.voice.compact.es-ES.Monica');
  });

  test.each([
    ['com.apple.voice.enhanced.es-ES.Jorge', 'Enhanced'],
    ['com.apple.voice.premium.es-ES.Marisol', 'Default'],
  ])('%s, listed as %s, ranks above the standard voice', async (identifier, quality) => {
    const voiceId = await chooseSpanishVoiceId([
      createEngineVoice('com.apple.voice.compact.es-ES.Monica'),
      createEngineVoice(identifier, quality),
    ]);

    expect(voiceId).toBe(identifier);
  });

  test('concurrent calls share one lookup', async () => {
    const speech = createExpoSpeech();
    engine.getAvailableVoicesAsync.mockResolvedValue([]);

    await Promise.all([speech.listVoices(), speech.listVoices()]);

    expect(engine.getAvailableVoicesAsync).toHaveBeenCalledTimes(1);
  });

  test('a newly installed voice is listed without a restart', async () => {
    const speech = createExpoSpeech();
    engine.getAvailableVoicesAsync.mockResolvedValue([]);
    await speech.listVoices();

    engine.getAvailableVoicesAsync.mockResolvedValue([createEngineVoice('new-voice')]);

    expect(await speech.listVoices()).toMatchObject([{ id: 'new-voice', languageTag: 'es-ES' }]);
  });

  test('a failed lookup is not cached', async () => {
    const speech = createExpoSpeech();
    engine.getAvailableVoicesAsync.mockRejectedValue(new Error('Engine not bound'));
    await expect(speech.listVoices()).rejects.toThrow('Engine not bound');

    engine.getAvailableVoicesAsync.mockResolvedValue([createEngineVoice('new-voice')]);

    expect(await speech.listVoices()).toHaveLength(1);
  });
});

describe('speak', () => {
  test('passes the voice id and the rate', () => {
    expect(speakText().options).toMatchObject({ voice: 'spanish-voice', rate: 0.6 });
  });

  test('passes a bare language code on Android and the full tag on iOS', () => {
    expect(speakText().options.language).toBe(Platform.select({ android: 'es', ios: 'es-ES' }));
  });

  test('uses the system audio session', () => {
    expect(speakText().options.useApplicationAudioSession).toBe(false);
  });

  test('truncates text to maxSpeechInputLength', () => {
    expect(speakText('a'.repeat(4001)).spokenText).toHaveLength(4000);
  });

  test('reports a word boundary as start and end offsets', () => {
    const { utterance, options } = speakText('Hola, Diego');

    options.onBoundary({ charIndex: 6, charLength: 5 });

    expect(utterance.onWord).toHaveBeenCalledWith(6, 11);
  });

  test.each([
    ['onDone', false],
    ['onStopped', false],
    ['onError', true],
  ])('%s ends the utterance with hasFailed=%s', (callbackName, hasFailed) => {
    const { utterance, options } = speakText();

    options[callbackName]();

    expect(utterance.onEnd.mock.calls).toEqual([[hasFailed]]);
  });
});
