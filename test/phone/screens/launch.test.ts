import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { hide as hideSplashScreen } from 'expo-splash-screen';

import {
  findButton,
  launchInSpanish,
  pressButton,
  renderRoot,
} from '@/test/phone/support/launch-app';
import { createFakeServices } from '@/test/support/fake-services';

function findWordHeading() {
  return screen.findByRole('heading', { name: 'Word of the Day' });
}

/** Reports the tap as the real Notifier does: asynchronously, once a listener subscribes. */
function launchFromReminder() {
  const services = createFakeServices();
  jest.spyOn(services.notifier, 'onTap').mockImplementationOnce((listener) => {
    void Promise.resolve().then(listener);
    return () => undefined;
  });
  return launchInSpanish(services);
}

describe('the splash screen', () => {
  test('stays until the stored data is open', async () => {
    let grantLock;
    const lockPromise = new Promise((resolve) => (grantLock = resolve));
    renderRoot(createFakeServices({ storageLock: { acquire: () => lockPromise } }));
    await act(async () => undefined);
    expect(hideSplashScreen).not.toHaveBeenCalled();

    await act(async () => grantLock());

    await screen.findByText('Choose a language');
    expect(hideSplashScreen).toHaveBeenCalled();
  });

  test('is hidden when the stored data cannot be opened', async () => {
    jest.spyOn(console, 'warn').mockImplementationOnce(() => undefined);
    const services = createFakeServices();
    jest.spyOn(services.keyValueStore, 'getAllKeys').mockRejectedValue(new Error('Disk I/O error'));

    renderRoot(services);

    await screen.findByText('Your progress couldn’t be opened');
    expect(hideSplashScreen).toHaveBeenCalled();
  });
});

describe('a tap on the reminder', () => {
  test('opens the Word of the Day while the app runs', async () => {
    const services = createFakeServices();
    await launchInSpanish(services);
    await findButton('Start lesson');

    await act(async () => services.notifier.simulateTap());

    expect(await findWordHeading()).toBeVisible();
  });

  test('opens the Word of the Day above Home from a cold start', async () => {
    await launchFromReminder();

    expect(await findWordHeading()).toBeVisible();
    expect(router.canGoBack()).toBe(true);
  });
});

describe('a screen opened by a deep link', () => {
  beforeEach(async () => {
    await launchInSpanish(createFakeServices(), '/word');
    await findWordHeading();
  });

  test('returns to Home through the Back button', async () => {
    await pressButton('Back');

    expect(await findButton('Start lesson')).toBeVisible();
  });

  test('has Home beneath it for the system back gesture', async () => {
    await act(async () => router.back());

    expect(await findButton('Start lesson')).toBeVisible();
  });
});
