import { getButton, getVisibleText } from '@/dev/app-driver';
import { readPack } from '@/scripts/read-pack';
import { expect, test } from '@/test/e2e/support/fixtures';
import { installVoices } from '@/test/e2e/support/speech';

test('the offer shows the price and the size of the pack', async ({ page, launchApp }) => {
  const { lessons, scenarios, words } = readPack('de');

  await launchApp({ path: '/purchase/de' });

  await expect(getButton(page, 'Buy for $9.99')).toBeInViewport();
  await expect(getVisibleText(page, `${lessons.length} grammar lessons`)).toBeVisible();
  await expect(getVisibleText(page, `${scenarios.length} conversation scenarios`)).toBeVisible();
  await expect(getVisibleText(page, `${words.length} daily words`)).toBeVisible();
});

for (const { voice, expected } of [
  { voice: 'de-DE', expected: 'This device has a voice for it' },
  { voice: 'en-US', expected: 'No voice installed for this language' },
]) {
  test(`with only the ${voice} voice, the German offer says "${expected}"`, async ({
    page,
    launchApp,
  }) => {
    await installVoices(page, [voice]);

    await launchApp({ path: '/purchase/de' });

    await expect(getVisibleText(page, expected)).toBeVisible();
  });
}
