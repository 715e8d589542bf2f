import { SAMPLE_PROFILES } from '@/dev/profiles/sample-profiles';
import type { Pack } from '@/types/pack';

import type { ScreenStates } from './screen-state';

type Route = [
  getPath: (pack: Pack) => string,
  expectedText: string | RegExp,
  emptyText?: string | RegExp,
];

/** For each route file: its path, a text that it shows with data, and one that it shows without. */
export const ROUTES: Record<string, Route> = {
  '+not-found': [() => '/unknown', 'This page doesn’t exist'],
  'chat/[id]': [
    (pack) => `/chat/${pack.languageCode}-sample-0`,
    'Break it down',
    'This conversation doesn’t exist',
  ],
  conversations: [() => '/conversations', /^Meeting someone/, 'No conversations yet'],
  course: [() => '/course', 'Available', 'Available'],
  index: [() => '/', 'Start lesson', 'Study to start it'],
  languages: [() => '/languages', 'Greek'],
  'lesson/[id]': [
    (pack) => `/lesson/${pack.lessons[30].id}`,
    'See examples',
    'This lesson isn’t open yet',
  ],
  phrasebook: [() => '/phrasebook', /240 phrases$/, /^Your phrasebook is empty/],
  practice: [() => '/practice', 'Past conversations', 'Start chat'],
  progress: [() => '/progress', 'Longest streak', /^Finish a lesson/],
  'purchase/[code]': [(pack) => `/purchase/${pack.languageCode}`, 'What it includes'],
  'recap/[id]': [(pack) => `/recap/${pack.languageCode}-sample-0`, 'Phrases to keep'],
  restore: [() => '/restore', 'Restore code'],
  review: [() => '/review', 'Coming up', 'No mistakes to review yet'],
  'scenario/[id]': [(pack) => `/scenario/${pack.scenarios.at(-1).id}`, 'Sample dialogue'],
  'settings/index': [() => '/settings', 'Speech rate'],
  'settings/privacy': [() => '/settings/privacy', 'What a chat sends'],
  'settings/transfer': [() => '/settings/transfer', 'On your old phone'],
  'word/[date]': [() => '/word/2026-03-10', 'In a sentence', 'This page doesn’t exist'],
  'word/index': [() => '/word', 'Remember this one?', 'In a sentence'],
  'word/past': [() => '/word/past', 'Yesterday', 'No past words yet'],
};

export const ROUTE_STATES: ScreenStates = {};

for (const [file, [getPath, expectedText, emptyText]] of Object.entries(ROUTES)) {
  const screenName = file.match(/[a-z]+/g).join('-');
  ROUTE_STATES[`${screenName}-full`] = {
    open: ({ openPath, pack }) => openPath(getPath(pack), { profile: SAMPLE_PROFILES.threeMonths }),
    expectedText,
  };
  if (emptyText) {
    ROUTE_STATES[`${screenName}-empty`] = {
      open: ({ openPath, pack }) => openPath(getPath(pack)),
      expectedText: emptyText,
    };
  }
}
