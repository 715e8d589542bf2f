import { finishLesson, getButton } from '@/dev/app-driver';
import { SAMPLE_PROFILES } from '@/dev/profiles/sample-profiles';

import type { ScreenStates } from './screen-state';

export const START_STATES: ScreenStates = {
  'welcome-full': {
    open: ({ openFreshInstall }) => openFreshInstall('/'),
    expectedText: 'Choose a language',
  },
  'review-no-language': {
    open: ({ openFreshInstall }) => openFreshInstall('/review'),
    expectedText: 'Choose a language first',
  },
  'index-announcements': {
    async open({ page, pack, openPath }) {
      const { streak } = SAMPLE_PROFILES.missedDayWithShield;
      await openPath('/', { profile: { xp: 1990, finishedLessonCount: 19, streak } });
      await getButton(page, 'Start lesson').click();
      await finishLesson(page, pack.lessons[19]);
      await getButton(page, 'Home').click();
    },
    expectedText: 'You’ve reached A2',
  },
  'index-course-complete': {
    open: ({ pack, openPath }) =>
      openPath('/', {
        profile: {
          xp: 196_000,
          finishedLessonCount: pack.lessons.length,
          streak: { dayCount: 1412, daysSinceActive: 0, isShieldSpent: true },
        },
      }),
    expectedText: 'Course complete',
  },
};
