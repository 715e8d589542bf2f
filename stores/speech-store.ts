import { createStore, type StoreApi } from 'zustand';

import { chooseVoice, toSpeakableText, type Voice } from '@/rules/voices';
import type { Speech } from '@/services/Speech';
import type { Language } from '@/types/language';
import { runInBackground, runWithTimeout, sleep } from '@/utils/async';

import type { SettingsStore } from './settings-store';

const VOICE_LIST_TIMEOUT_MS = 5000;
const VOICE_LIST_POLL_INTERVAL_MS = 250;
const SLOW_RATE_FACTOR = 0.6;

interface SpeechRequest {
  /** Identifies the text on screen that is being spoken. */
  sourceId: string;
  text: string;
  language: Language;
  isSlow: boolean;
}

export interface Playback {
  request: SpeechRequest;
  isStarting: boolean;
  /** UTF-16 offsets of the word being spoken, where the engine reports them. */
  wordRange?: { start: number; end: number };
}

type PlaybackOutcome = 'ended' | 'no-voice' | 'failed';

interface SpeechState {
  playback: Playback | null;
  /** Stops any other playback first. */
  play(request: SpeechRequest): Promise<PlaybackOutcome>;
  stop(): void;
  /** Asks the engine each time, so that a newly installed voice is found. */
  findVoice(language: Language): Promise<Voice | undefined>;
}

export type SpeechStore = StoreApi<SpeechState>;

/** An engine that is still starting lists no voices, so an empty list is asked for again. */
async function waitForVoices(speech: Speech, signal: AbortSignal): Promise<Voice[]> {
  let voices = await speech.listVoices();
  while (voices.length === 0 && !signal.aborted) {
    await sleep(VOICE_LIST_POLL_INTERVAL_MS);
    voices = await speech.listVoices();
  }
  return voices;
}

export function createSpeechStore(speech: Speech, settingsStore: SettingsStore): SpeechStore {
  return createStore<SpeechState>((set, get) => ({
    playback: null,

    async findVoice(language) {
      const voices = await runWithTimeout(VOICE_LIST_TIMEOUT_MS, (signal) =>
        waitForVoices(speech, signal),
      ).catch(() => []);
      return chooseVoice(voices, language);
    },

    async play(request) {
      const isCurrent = (): boolean => get().playback?.request === request;
      const finish = (outcome: PlaybackOutcome): PlaybackOutcome => {
        if (!isCurrent()) return 'ended';
        set({ playback: null });
        return outcome;
      };

      set({ playback: { request, isStarting: true } });
      const [voice] = await Promise.all([get().findVoice(request.language), speech.stop()]);
      if (!isCurrent()) return 'ended';
      if (!voice) return finish('no-voice');

      set({ playback: { request, isStarting: false } });
      return new Promise((resolve) => {
        speech.speak({
          text: toSpeakableText(request.text),
          voice,
          rate:
            settingsStore.getState().settings.speechRate * (request.isSlow ? SLOW_RATE_FACTOR : 1),
          onWord(start, end) {
            if (isCurrent())
              set({ playback: { request, isStarting: false, wordRange: { start, end } } });
          },
          onEnd: (hasFailed) => resolve(finish(hasFailed ? 'failed' : 'ended')),
        });
      });
    },

    stop() {
      if (!get().playback) return;
      set({ playback: null });
      runInBackground('Stopping speech', speech.stop());
    },
  }));
}
