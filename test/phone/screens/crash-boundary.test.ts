import { screen } from '@testing-library/react-native';
import { hide as hideSplashScreen } from 'expo-splash-screen';

import * as PaletteProviderModule from '@/components/providers/PaletteProvider';
import * as WordScreenModule from '@/components/word/WordScreen';
import { findButton, launchInSpanish, pressButton } from '@/test/phone/support/launch-app';
import { createFakeServices } from '@/test/support/fake-services';

function throwRenderError() {
  throw new TypeError('Simulated render error');
}

let componentSpy;

beforeAll(() => {
  // React and the boundary both log the caught error.
  jest.spyOn(console, 'error').mockImplementation(() => undefined);
  jest.spyOn(console, 'warn').mockImplementation(() => undefined);
});

afterEach(() => {
  componentSpy.mockRestore();
});

describe('a render error in a screen', () => {
  beforeEach(async () => {
    componentSpy = jest.spyOn(WordScreenModule, 'WordScreen').mockImplementation(throwRenderError);
    await launchInSpanish(createFakeServices(), '/word');
    await screen.findByText('Something went wrong');
  });

  test('leaves navigation working', async () => {
    await pressButton('Back');

    expect(await findButton('Start lesson')).toBeVisible();
  });

  test('is cleared by Try again', async () => {
    componentSpy.mockRestore();

    await pressButton('Try again');

    expect(await screen.findByRole('heading', { name: 'Word of the Day' })).toBeVisible();
  });
});

test('a render error in the root providers replaces the splash screen with a message', async () => {
  componentSpy = jest
    .spyOn(PaletteProviderModule, 'PaletteProvider')
    .mockImplementation(throwRenderError);

  await launchInSpanish(createFakeServices());

  expect(await screen.findByText('Something went wrong')).toBeVisible();
  expect(componentSpy).toHaveBeenCalled();
  expect(hideSplashScreen).toHaveBeenCalled();
});
