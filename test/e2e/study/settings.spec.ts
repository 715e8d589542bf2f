import { getButton, getVisibleText } from '@/dev/app-driver';
import { expect, test } from '@/test/e2e/support/fixtures';
import { installVoices } from '@/test/e2e/support/speech';

test('the Dark appearance overrides a light system theme after a restart', async ({
  page,
  launchApp,
}) => {
  await launchApp({ profile: {}, path: '/settings' });
  const darkOption = page.getByRole('radio', { name: 'Dark' });
  await darkOption.click();
  await expect(darkOption).toBeChecked();

  await page.reload();

  await expect(page.getByRole('main')).toHaveCSS('background-color', 'rgb(18, 18, 18)');
});

test('the speech sample plays at the rate set with the slider', async ({ page, launchApp }) => {
  const speech = await installVoices(page, ['es-MX']);
  await launchApp({ profile: {}, path: '/settings' });
  const slider = page.getByRole('slider', { name: 'Speech rate' });

  await slider.dragTo(slider, { targetPosition: { x: 1, y: 22 } });
  await expect(getVisibleText(page, '0.5×')).toBeVisible();
  await getButton(page, 'Play a sample').click();

  await expect.poll(speech.listUtterances).toMatchObject([{ lang: 'es-MX', rate: 0.5 }]);
});
