import * as ExpoSpeech from 'expo-speech';
import { Platform } from 'react-native';

import type { Voice } from '@/rules/voices';

interface Utterance {
  text: string;
  voice: Voice;
  rate: number;
  /** Reports the word being spoken, as UTF-16 offsets. Not every engine does. */
  onWord(start: number, end: number): void;
  onEnd(hasFailed: boolean): void;
}

export interface Speech {
  /** May be empty at first, and never settles in a browser that has no voices. */
  listVoices(): Promise<Voice[]>;
  /** Utterances queue, so call `stop` first. */
  speak(utterance: Utterance): void;
  stop(): Promise<void>;
}

function rateQuality(voice: ExpoSpeech.Voice): number {
  // iOS lists robotic Eloquence voices for most languages, often ahead of the standard one.
  if (voice.identifier.includes('.eloquence.')) return -1;
  // expo-speech reports iOS's premium voices as `VoiceQuality.Default`.
  if (voice.identifier.includes('.premium.')) return 2;
  return voice.quality === ExpoSpeech.VoiceQuality.Enhanced ? 1 : 0;
}

function toVoice(voice: ExpoSpeech.Voice | ExpoSpeech.WebVoice): Voice {
  return {
    id: voice.identifier,
    languageTag: voice.language,
    needsNetwork: 'localService' in voice ? !voice.localService : voice.name.endsWith('-network'),
    quality: rateQuality(voice),
  };
}

export function createExpoSpeech(): Speech {
  // On the web, a second waiting call strands the first, so callers share one lookup.
  let pendingLookup: Promise<ExpoSpeech.Voice[]> | null = null;

  return {
    async listVoices() {
      pendingLookup ??= ExpoSpeech.getAvailableVoicesAsync().finally(() => {
        pendingLookup = null;
      });
      return (await pendingLookup).map(toVoice);
    },

    speak({ text, voice, rate, onWord, onEnd }) {
      ExpoSpeech.speak(text.slice(0, ExpoSpeech.maxSpeechInputLength), {
        voice: voice.id,
        // Android reads a whole tag as a language name, then falls back to the phone's language.
        language:
          Platform.OS === 'android' ? voice.languageTag.split(/[-_]/)[0] : voice.languageTag,
        rate,
        useApplicationAudioSession: false,
        onBoundary: ({ charIndex, charLength }: { charIndex: number; charLength: number }) =>
          onWord(charIndex, charIndex + charLength),
        onDone: () => onEnd(false),
        onStopped: () => onEnd(false),
        onError: () => onEnd(true),
      });
    },

    stop: () => ExpoSpeech.stop(),
  };
}
