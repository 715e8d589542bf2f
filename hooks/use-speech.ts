import { usePathname } from 'expo-router';
import { useEffect, useState } from 'react';
import { Platform } from 'react-native';
import { useStore } from 'zustand';

import type { Playback } from '@/stores/speech-store';
import { runInBackground } from '@/utils/async';

import { useSession } from './use-app';
import { useLanguage } from './use-course';
import { useDialog } from './use-dialog';

const VOICE_SETTINGS_LOCATION = Platform.select({
  ios: 'Settings › Accessibility › Spoken Content › Voices',
  android: 'Settings › Accessibility › Text-to-speech output',
  default: 'your system’s speech settings',
});

interface SpeechControls {
  play(sourceId: string, text: string, isSlow?: boolean): void;
  stop(): void;
}

export function useSpeechControls(): SpeechControls {
  const { play, stop } = useSession().speechStore.getState();
  const language = useLanguage();
  const showDialog = useDialog();

  async function playAndReport(sourceId: string, text: string, isSlow: boolean): Promise<void> {
    const outcome = await play({ sourceId, text, language, isSlow });
    if (outcome === 'ended') return;
    await showDialog({
      icon: 'volume-off',
      title:
        outcome === 'no-voice' ? 'No voice installed for this language' : 'The voice couldn’t play',
      message: `Download a voice for ${language.englishName} in ${VOICE_SETTINGS_LOCATION}, then tap play again.`,
    });
  }

  return {
    play: (sourceId, text, isSlow = false) =>
      runInBackground('Speaking', playAndReport(sourceId, text, isSlow)),
    stop,
  };
}

/** The current playback if it belongs to `sourceId`. Other texts do not re-render as it advances. */
export function usePlayback(sourceId: string): Playback | null {
  return useStore(useSession().speechStore, ({ playback }) =>
    playback?.request.sourceId === sourceId ? playback : null,
  );
}

/** Undefined until the device has answered. */
export function useHasVoice(): boolean | undefined {
  const { speechStore } = useSession();
  const language = useLanguage();
  const [hasVoice, setHasVoice] = useState<boolean>();
  useEffect(() => {
    runInBackground(
      'Listing voices',
      speechStore
        .getState()
        .findVoice(language)
        .then((voice) => setHasVoice(voice !== undefined)),
    );
  }, [speechStore, language]);
  return hasVoice;
}

/** Stops speech whenever the learner moves to another screen. */
export function useStopSpeechOnNavigation(): void {
  const { speechStore } = useSession();
  const pathname = usePathname();
  useEffect(() => () => speechStore.getState().stop(), [speechStore, pathname]);
}
