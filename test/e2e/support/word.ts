import type { Page } from '@playwright/test';

import { NOTIFIER_LOG_KEY } from '@/dev/dev-settings';
import { findWord } from '@/rules/pack-lookup';
import { readPack } from '@/scripts/read-pack';

import { expect } from './fixtures';
import { readStorage, writeProfileValue } from './progress';

export const getWordCard = (page: Page) => page.getByTestId('word-card').filter({ visible: true });

export const getReminderSwitch = (page: Page) =>
  page.getByRole('switch', { name: 'Daily reminder' });

/** Stores the picks of one language, so that a test does not depend on what else its pack holds. */
export async function writeWordHistory(
  page: Page,
  languageCode: string,
  wordIdsByDate: Record<string, string>,
) {
  const pack = readPack(languageCode);
  const entries = Object.entries(wordIdsByDate).map(([date, wordId]) => {
    const { word, meaning, example } = findWord(pack, wordId)!;
    return { date, wordId, word, meaning, example: example.text };
  });
  await writeProfileValue(page, `words/${languageCode}/0`, entries);
}

export async function readNotifierCalls(page: Page): Promise<string[]> {
  return JSON.parse((await readStorage(page))[NOTIFIER_LOG_KEY] ?? '[]');
}

export const readLastNotifierCall = async (page: Page) => (await readNotifierCalls(page)).at(-1);

export async function enableReminder(page: Page) {
  await getReminderSwitch(page).click();
  await expect(getReminderSwitch(page)).toBeChecked();
}
