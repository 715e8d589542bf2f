import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { Root } from '@/Root';
import type { Services } from '@/services/Services';
import { createAppStore } from '@/stores/app-store';
import type { Session } from '@/stores/session';

// Queries advance the fake clock, so no timeout depends on the machine's speed.
jest.useFakeTimers();

/** Writes stored data through the real stores, as an earlier run of the app would have. */
export async function seedStorage<T>(services: Services, seed: (session: Session) => Promise<T>) {
  const appStore = createAppStore(services);
  await appStore.getState().openApp();
  const result = await seed(appStore.getState().session!);
  await appStore.getState().closeApp();
  return result;
}

function activateSpanish({ settingsStore }: Session) {
  return settingsStore.getState().updateSettings({ activeLanguageCode: 'es' });
}

/** Renders Root as a cold start from a link to `path`. */
export function renderRoot(services: Services, path = '/') {
  const url = `verbena://${path}`;
  // expo-router reads the launch URL from expo-linking on iOS, and from React Native on Android.
  jest.spyOn(jest.requireMock('expo-linking'), 'getLinkingURL').mockReturnValue(url);
  jest.spyOn(Linking, 'getInitialURL').mockResolvedValue(url);
  render(<Root services={services} />);
}

export async function launchInSpanish(services: Services, path = '/') {
  await seedStorage(services, activateSpanish);
  renderRoot(services, path);
}

export function findButton(name: string | RegExp) {
  return screen.findByRole('button', { name });
}

export async function pressButton(name: string | RegExp) {
  const button = await findButton(name);
  await act(async () => fireEvent.press(button));
}
