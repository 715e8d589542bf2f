import { createContext } from 'react';
import { useStore } from 'zustand';

import { buildDeck, findCard, type Deck } from '@/rules/cards';
import type { CourseActions } from '@/stores/course-store';
import type { LanguageStores } from '@/stores/session';
import type { Correction } from '@/types/contract';
import type { Language, LanguageCode } from '@/types/language';
import type { Pack } from '@/types/pack';
import type { Course } from '@/types/progress';

import { useToday } from './use-activity';
import { useSession } from './use-app';
import { useLoaded, type Loaded } from './use-loaded';
import { useRequiredContext } from './use-required-context';

export const LanguageStoresContext = createContext<LanguageStores | null>(null);

export function useLoadedLanguage(code: LanguageCode): Loaded<LanguageStores> {
  return useLoaded(useSession().languageStores, code);
}

export function useLanguageStores(): LanguageStores {
  return useRequiredContext(LanguageStoresContext, 'CourseGate');
}

export function useCourse(): Course {
  return useStore(useLanguageStores().courseStore, (state) => state.course);
}

export function useLanguage(): Language {
  return useStore(useLanguageStores().courseStore, (state) => state.course.language);
}

export function usePack(): Pack {
  return useStore(useLanguageStores().courseStore, (state) => state.course.pack);
}

export function useCourseActions(): CourseActions {
  return useLanguageStores().courseStore.getState();
}

export function useDeck(): Deck {
  const { pack, cards } = useCourse();
  const today = useToday();
  return buildDeck(pack, cards, today);
}

/** Returns the action that makes a language the active one, starting its course if it is new. */
export function useChooseLanguage(): (code: LanguageCode) => Promise<void> {
  const { languageStores, settingsStore } = useSession();
  return async (code) => {
    const { courseStore } = await languageStores.load(code);
    await courseStore.getState().startCourse();
    await settingsStore.getState().updateSettings({ activeLanguageCode: code });
  };
}

export function useHasActiveCard(correction: Correction): boolean {
  const cards = useStore(useLanguageStores().courseStore, (state) => state.course.cards);
  return findCard(cards, correction)?.isRetired === false;
}
