import type { Page } from '@playwright/test';

/** A language tag stands for an on-device voice of that language. */
type VoiceDescription = string | { lang: string; localService?: boolean };

interface RecordedUtterance {
  text: string;
  /** The language tag of the voice that the app chose. */
  lang: string | undefined;
  rate: number;
}

interface FakeSpeechEngine {
  utterances: RecordedUtterance[];
  queue: SpeechSynthesisUtterance[];
  setVoices(descriptions: VoiceDescription[]): void;
  emitWordBoundary(word: string): void;
  finishUtterance(): void;
}

declare global {
  interface Window {
    fakeSpeechEngine: FakeSpeechEngine;
  }
}

/** Runs in the page, so it can use no value from this module. */
function replaceSpeechSynthesis(initialDescriptions: VoiceDescription[]) {
  let descriptions = initialDescriptions;
  const utterances: RecordedUtterance[] = [];
  const queue: SpeechSynthesisUtterance[] = [];

  const synthesis = {
    onvoiceschanged: () => {},
    getVoices: () =>
      descriptions.map((description, index) => ({
        name: `Voice ${index}`,
        voiceURI: `voice-${index}`,
        default: index === 0,
        localService: true,
        ...(typeof description === 'string' ? { lang: description } : description),
      })),
    speak(utterance: SpeechSynthesisUtterance) {
      utterances.push({ text: utterance.text, lang: utterance.voice?.lang, rate: utterance.rate });
      queue.push(utterance);
    },
    cancel() {
      // Chromium reports a cancelled utterance as an error.
      for (const utterance of queue.splice(0))
        utterance.onerror?.({ error: 'interrupted' } as SpeechSynthesisErrorEvent);
    },
  };

  Object.defineProperty(window, 'speechSynthesis', { value: synthesis });
  // The native class rejects a `voice` that the browser did not create.
  Object.defineProperty(window, 'SpeechSynthesisUtterance', { value: class {} });

  window.fakeSpeechEngine = {
    utterances,
    queue,
    setVoices(newDescriptions) {
      descriptions = newDescriptions;
      synthesis.onvoiceschanged();
    },
    emitWordBoundary(word) {
      const [utterance] = queue;
      utterance?.onboundary?.({
        charIndex: utterance.text.indexOf(word),
        charLength: word.length,
      } as SpeechSynthesisEvent);
    },
    finishUtterance: () => queue.shift()?.onend?.({} as SpeechSynthesisEvent),
  };
}

/**
 * Replaces the browser's speechSynthesis with a fake that lists `voices`. Call it before the app
 * is launched. An utterance lasts until the app cancels it or the test calls `finishUtterance`.
 */
export async function installVoices(page: Page, voices: VoiceDescription[]) {
  await page.addInitScript(replaceSpeechSynthesis, voices);
  return {
    /** Every utterance since the page loaded. Use it with `expect.poll`. */
    listUtterances: () => page.evaluate(() => window.fakeSpeechEngine.utterances),
    /** The texts that are playing or queued. */
    listQueuedTexts: () =>
      page.evaluate(() => window.fakeSpeechEngine.queue.map(({ text }) => text)),
    setVoices: (newVoices: VoiceDescription[]) =>
      page.evaluate((descriptions) => window.fakeSpeechEngine.setVoices(descriptions), newVoices),
    emitWordBoundary: (word: string) =>
      page.evaluate((text) => window.fakeSpeechEngine.emitWordBoundary(text), word),
    finishUtterance: () => page.evaluate(() => window.fakeSpeechEngine.finishUtterance()),
  };
}
