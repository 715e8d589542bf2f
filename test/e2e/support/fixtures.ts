import { test as base, expect, type BrowserContext, type Page } from '@playwright/test';

import { DEV_SETTINGS_KEY, type DevSettings } from '@/dev/dev-settings';
import { startBackend, type LocalBackend } from '@/dev/launcher/backend';
import { createMemoryStore } from '@/dev/memory-store';
import { startModelServer, type ModelServer } from '@/dev/model-server';
import type { SampleProfile } from '@/dev/profiles/sample-profiles';
import { writeSampleProfile } from '@/dev/profiles/write-sample-profile';
import { readPack } from '@/scripts/read-pack';

export interface LaunchOptions {
  /** Without a profile, the app starts as a fresh install. */
  profile?: SampleProfile;
  languageCode?: string;
  path?: string;
  /** Installs Playwright's clock at this time. */
  now?: Date;
  devSettings?: Partial<DevSettings>;
  /** The default is the test's own page. */
  page?: Page;
}

interface TestFixtures {
  /** Seeds a device's storage, then opens the app on it. */
  launchApp: (options?: LaunchOptions) => Promise<void>;
  /** A page in a browser context of its own. */
  secondDevice: Page;
  /** Uncaught exceptions and console errors. Any that a test leaves here fail it. */
  pageErrors: string[];
}

interface WorkerFixtures {
  modelServer: ModelServer;
  /** The real partner, connected to `modelServer`. The app uses this backend by default. */
  backend: LocalBackend;
  scriptedBackend: LocalBackend;
}

const WORKER_SCOPE = { scope: 'worker', timeout: 180_000 } as const;

function collectErrors(context: BrowserContext, errors: string[]) {
  context.on('weberror', (webError) => errors.push(String(webError.error().stack)));
  context.on('console', (message) => {
    // Chromium logs failed requests, and Playwright's own scripts being blocked in the note's frame.
    const isBrowserNotice = /^(Failed to load resource|Blocked script execution)/.test(
      message.text(),
    );
    if (message.type() === 'error' && !isBrowserNotice) errors.push(message.text());
  });
}

export const test = base.extend<TestFixtures, WorkerFixtures>({
  modelServer: [
    async ({}, provide) => {
      const server = await startModelServer();
      await provide(server);
      await server.stop();
    },
    WORKER_SCOPE,
  ],

  backend: [
    async ({ modelServer }, provide) => {
      const backend = await startBackend({ model: modelServer.settings });
      await provide(backend);
      await backend.stop();
    },
    WORKER_SCOPE,
  ],

  scriptedBackend: [
    async ({}, provide) => {
      const backend = await startBackend();
      await provide(backend);
      await backend.stop();
    },
    WORKER_SCOPE,
  ],

  pageErrors: [
    async ({ context }, provide) => {
      const errors: string[] = [];
      collectErrors(context, errors);
      await provide(errors);
      expect(errors).toEqual([]);
    },
    { auto: true },
  ],

  secondDevice: async ({ browser, pageErrors }, provide) => {
    const context = await browser.newContext();
    collectErrors(context, pageErrors);
    await provide(await context.newPage());
    await context.close();
  },

  launchApp: async ({ page: defaultPage, backend }, provide) => {
    await provide(
      async ({
        page = defaultPage,
        profile,
        languageCode = 'es',
        path = '/',
        now,
        devSettings,
      } = {}) => {
        const entries = new Map([
          [
            DEV_SETTINGS_KEY,
            JSON.stringify({ functionsPort: backend.ports.functions, ...devSettings }),
          ],
        ]);
        if (profile)
          await writeSampleProfile(
            createMemoryStore(entries),
            readPack(languageCode),
            profile,
            now ?? new Date(),
          );
        // A static file gives access to the origin's storage without starting the app.
        await page.goto('/metadata.json');
        await page.evaluate(
          (items) => items.forEach(([key, value]) => localStorage.setItem(key, value)),
          [...entries],
        );
        if (now) await page.clock.install({ time: now });
        await page.goto(path);
      },
    );
  },
});

export { expect };
