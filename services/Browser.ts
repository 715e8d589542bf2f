import { openBrowserAsync } from 'expo-web-browser';

export interface Browser {
  /** Resolves on opening (Android, web) or on closing (iOS), so it says nothing of the outcome. */
  open(url: string): Promise<unknown>;
}

export const inAppBrowser: Browser = { open: (url) => openBrowserAsync(url) };
