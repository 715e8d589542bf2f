import type { Page } from '@playwright/test';

import { checkAnswer, finishLesson, getButton, skipLessonIntro } from '@/dev/app-driver';
import { readPack } from '@/scripts/read-pack';
import { getGenerationPrefix, MANIFEST_KEY } from '@/storage/manifest';

/** Wednesday, 11 March 2026 at 10:00, in the time zone that Node and the browser share. */
export const NOW = new Date(2026, 2, 11, 10);

/** Launching at this static file leaves the app closed, so that its storage can be edited. */
export const APP_CLOSED_PATH = '/metadata.json';

const FONT_POLLING_MS = 200;

export const getLesson = (index: number, languageCode = 'es') =>
  readPack(languageCode).lessons[index]!;

export const getCourseLevel = (page: Page) =>
  page.getByTestId('course-level').filter({ visible: true });

export const readStorage = (page: Page) =>
  page.evaluate((): Record<string, string> => ({ ...localStorage }));

export const writeStoredText = (page: Page, key: string, text: string) =>
  page.evaluate((entry) => localStorage.setItem(entry.key, entry.text), { key, text });

/** The storage key of `name` in the profile's live generation. */
export async function getProfileKey(page: Page, name: string) {
  const manifest = JSON.parse((await readStorage(page))[MANIFEST_KEY]!);
  return getGenerationPrefix(manifest, 'profile') + name;
}

export async function writeProfileValue(page: Page, name: string, value: object) {
  await writeStoredText(page, await getProfileKey(page, name), JSON.stringify(value));
}

export async function updateProfileValue(page: Page, name: string, fields: object) {
  const storedText = (await readStorage(page))[await getProfileKey(page, name)]!;
  await writeProfileValue(page, name, { ...JSON.parse(storedText), ...fields });
}

/** Makes every write throw, as on a full device. Returns the function that lets writes succeed again. */
export async function rejectWrites(page: Page) {
  const originalSetItem = await page.evaluateHandle(() => Storage.prototype.setItem);
  await page.evaluate(() => {
    Storage.prototype.setItem = () => {
      throw new DOMException('The storage quota is exceeded', 'QuotaExceededError');
    };
  });
  return () =>
    originalSetItem.evaluate((setItem) => {
      Storage.prototype.setItem = setItem;
    });
}

/** react-native-web's AppState reports "active" on this event. */
export const returnToForeground = (page: Page) =>
  page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));

/** Waits until the fonts have loaded, and until expo-font's polling has seen them. */
async function waitForFonts(page: Page) {
  const loadFonts = () =>
    page.evaluate(async () => {
      await Promise.all(Array.from(document.fonts, (font) => font.load()));
    });
  await page.waitForFunction(() => document.fonts.size > 0);
  await loadFonts();
  await page.clock.runFor(FONT_POLLING_MS);
  await loadFonts();
}

/** Moves a clock that was installed at `NOW` past the next midnight. */
export async function advancePastMidnight(page: Page) {
  // The jump would fire expo-font's load timeout.
  await waitForFonts(page);
  await page.clock.fastForward('14:00:00');
}

export async function startExercises(page: Page) {
  await getButton(page, 'Start lesson').click();
  await skipLessonIntro(page);
}

/** Earns 10 XP in today's lesson, which is at `lessonIndex`. Starts and ends on Home. */
export async function answerFirstExercise(page: Page, lessonIndex: number) {
  await startExercises(page);
  await checkAnswer(page, getLesson(lessonIndex).exercises[0]!);
  await getButton(page, 'Back').click();
}

/** Starts and ends on Home. */
export async function finishFirstLesson(page: Page) {
  await getButton(page, 'Start lesson').click();
  await finishLesson(page, getLesson(0));
  await getButton(page, 'Home').click();
}

export async function leaveAndReturnHome(page: Page) {
  await getButton(page, 'Settings').click();
  await getButton(page, 'Back').click();
  await getButton(page, 'Settings').waitFor();
}

export const readClipboard = (page: Page) => page.evaluate(() => navigator.clipboard.readText());

export async function pressDevPanelButton(page: Page, name: string) {
  await page.getByTestId('dev-tag').click();
  await getButton(page, name).click();
}
