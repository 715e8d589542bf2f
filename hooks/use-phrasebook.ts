import { useStore } from 'zustand';

import type { PhraseState, PhraseStore } from '@/stores/phrase-store';
import type { PhraseFields } from '@/types/phrase';
import { playHaptic } from '@/utils/haptics';

import { useSession } from './use-app';
import { useLanguage } from './use-course';
import { useLoaded, type Loaded } from './use-loaded';
import { useToast } from './use-toast';

export type { PhraseStore };

export function useLoadedPhrasebook(): Loaded<PhraseStore> {
  return useLoaded(useSession().phraseStores, useLanguage().code);
}

export function usePhrasebook(store: PhraseStore): PhraseState {
  return useStore(store);
}

/** Returns the action that adds a phrase from any screen and says so. An exact repeat adds nothing. */
export function useAddPhrase(): (fields: PhraseFields) => Promise<void> {
  const { phraseStores } = useSession();
  const { code } = useLanguage();
  const showToast = useToast();
  return async (fields) => {
    const { phrases, addPhrase } = (await phraseStores.load(code)).getState();
    const isSaved = phrases.some(
      ({ phrase, meaning, note }) =>
        phrase === fields.phrase && meaning === fields.meaning && note === fields.note,
    );
    if (!isSaved) await addPhrase(fields);
    playHaptic('success');
    showToast({ message: isSaved ? 'Already in your phrasebook' : 'Saved to your phrasebook' });
  };
}
