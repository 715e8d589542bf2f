import type { Page } from '@playwright/test';

import type { ModelServer } from '@/dev/model-server';
import { readPack } from '@/scripts/read-pack';
import { test as base, type LaunchOptions } from '@/test/e2e/support/fixtures';
import { NOW } from '@/test/e2e/support/progress';
import type { Pack } from '@/types/pack';

export interface StateContext {
  page: Page;
  pack: Pack;
  modelServer: ModelServer;
  pageErrors: string[];
  /** Opens `path` at `NOW` as a learner of the pack's language, who owns it unless `profile` says otherwise. */
  openPath: (path: string, options?: LaunchOptions) => Promise<void>;
  openFreshInstall: (path: string) => Promise<void>;
}

/** One thing that a learner can see, with the steps that reach it in any language. */
interface ScreenState {
  open: (context: StateContext) => Promise<unknown>;
  /** Visible once the state is reached. */
  expectedText: string | RegExp;
}

/** Keyed by `<screen>-<state>`. */
export type ScreenStates = Record<string, ScreenState>;

export const test = base.extend<{ languageCode: string; stateContext: StateContext }>({
  languageCode: ['es', { option: true }],

  stateContext: async ({ page, modelServer, pageErrors, launchApp, languageCode }, provide) => {
    await provide({
      page,
      modelServer,
      pageErrors,
      pack: readPack(languageCode),
      openPath: (path, options) =>
        launchApp({
          languageCode,
          path,
          now: NOW,
          ...options,
          profile: { ownsEveryLanguage: true, ...options?.profile },
        }),
      openFreshInstall: (path) => launchApp({ path }),
    });
  },
});
