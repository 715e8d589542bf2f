import type { Page } from '@playwright/test';

import { getButton } from '@/dev/app-driver';
import { readPack } from '@/scripts/read-pack';

/** Wednesday noon in the local time zone. */
export const NOW = new Date(2026, 2, 11, 12);

export const SMALL_PHONE_VIEWPORT = { width: 360, height: 640 };

/** Four choice, three gap, two order and three translate exercises, in that order. */
export const [FIRST_LESSON] = readPack('es').lessons;

export const getPrompt = (page: Page) => page.getByTestId('exercise-prompt');

export const getVerdict = (page: Page) => page.getByRole('alert');

export const getAnswerField = (page: Page) => page.getByRole('textbox', { name: /^Your answer/ });

export const getField = (page: Page, name: string) =>
  page.getByRole('textbox', { name, exact: true });

export async function addPhrase(page: Page, phrase: string, meaning: string) {
  await getButton(page, 'Add a phrase').click();
  await getField(page, 'Phrase').fill(phrase);
  await getField(page, 'Meaning').fill(meaning);
  await getButton(page, 'Save').click();
  await page.getByRole('dialog').waitFor({ state: 'hidden' });
}
