import { getLanguage } from '@/content/languages';
import { enterAnswer, getButton } from '@/dev/app-driver';
import { MANIFEST_KEY } from '@/storage/manifest';
import { breakPriceFormatting, breakRouter, waitForCrash } from '@/test/e2e/support/crash';
import { getPackUrlPattern, holdRequests } from '@/test/e2e/support/network';
import {
  APP_CLOSED_PATH,
  getProfileKey,
  rejectWrites,
  startExercises,
  writeStoredText,
} from '@/test/e2e/support/progress';
import { getLanguageRow } from '@/test/e2e/support/purchase';

import type { ScreenStates, StateContext } from './screen-state';

async function chooseLanguage({ page, pack }: StateContext) {
  await getLanguageRow(page, getLanguage(pack.languageCode).englishName).click();
}

/** Loading, and the failures that any screen can meet. */
export const FAILURE_STATES: ScreenStates = {
  'welcome-loading': {
    async open(context) {
      await holdRequests(context.page, getPackUrlPattern(context.pack.languageCode));
      await context.openFreshInstall('/');
      await chooseLanguage(context);
    },
    expectedText: 'Choose a language',
  },
  'welcome-load-failed': {
    async open(context) {
      await context.page.route(getPackUrlPattern(context.pack.languageCode), (route) =>
        route.abort(),
      );
      await context.openFreshInstall('/');
      await chooseLanguage(context);
    },
    expectedText: 'The course couldn’t be loaded',
  },
  'index-load-failed': {
    async open({ page, pack, openPath }) {
      await page.route(getPackUrlPattern(pack.languageCode), (route) => route.abort());
      await openPath('/');
    },
    expectedText: 'This couldn’t be opened',
  },
  'languages-loading': {
    async open({ page, openPath }) {
      await holdRequests(page, getPackUrlPattern('fr'));
      await openPath('/languages');
      await getLanguageRow(page, 'French').click();
    },
    expectedText: 'Yours',
  },
  'purchase-loading': {
    async open({ page, openPath }) {
      await holdRequests(page, getPackUrlPattern('de'));
      await openPath('/languages', { profile: { ownsEveryLanguage: false } });
      await getLanguageRow(page, 'German').click();
      await page.getByRole('progressbar', { name: 'Loading' }).waitFor();
    },
    expectedText: 'Purchase',
  },
  'purchase-load-failed': {
    async open({ page, openPath }) {
      await page.route(getPackUrlPattern('de'), (route) => route.abort());
      await openPath('/purchase/de');
    },
    expectedText: 'This couldn’t be opened',
  },
  'languages-crashed': {
    async open({ page, pageErrors, openPath }) {
      await breakPriceFormatting(page);
      await openPath('/languages', { profile: { ownsEveryLanguage: false } });
      await waitForCrash(page, pageErrors);
    },
    expectedText: 'Your saved progress is safe.',
  },
  'app-crashed': {
    async open({ page, pageErrors, openPath }) {
      await breakRouter(page);
      await openPath('/');
      await waitForCrash(page, pageErrors);
    },
    expectedText: 'Your saved progress is safe.',
  },
  'startup-unreadable': {
    async open({ page, openPath }) {
      await page.addInitScript((manifestKey) => {
        const { getItem } = Storage.prototype;
        Storage.prototype.getItem = function (key) {
          if (key === manifestKey) throw new DOMException('Simulated read error');
          return getItem.call(this, key);
        };
      }, MANIFEST_KEY);
      await openPath('/');
    },
    expectedText: 'Your progress couldn’t be opened',
  },
  'startup-newer-format': {
    async open({ page, openPath }) {
      await openPath(APP_CLOSED_PATH);
      await writeStoredText(page, MANIFEST_KEY, '{"formatVersion":999}');
      await page.goto('/');
    },
    expectedText: 'Please update Verbena',
  },
  'startup-other-tab': {
    async open({ page, openPath }) {
      await openPath('/');
      await getButton(page, 'Start lesson').waitFor();
      await (await page.context().newPage()).goto('/');
    },
    expectedText: 'Verbena is open in another tab',
  },
  'index-corrupt-value': {
    async open({ page, openPath }) {
      await openPath(APP_CLOSED_PATH);
      await writeStoredText(page, await getProfileKey(page, 'streak'), '{"current":');
      await page.goto('/');
    },
    expectedText: 'Some saved data couldn’t be read',
  },
  'lesson-save-failed': {
    async open({ page, pack, openPath }) {
      await openPath('/');
      await startExercises(page);
      await enterAnswer(page, pack.lessons[0].exercises[0]);
      await rejectWrites(page);
      await getButton(page, 'Check').click();
    },
    expectedText: 'Retry saving',
  },
};
