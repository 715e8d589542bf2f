import { fireEvent, screen } from '@testing-library/react-native';

import { findScenario } from '@/rules/pack-lookup';
import { createFakeServices } from '@/test/support/fake-services';

import { pressButton, renderRoot, seedStorage } from './launch-app';

export const OPENING_LINE = '¡Hola! Soy Diego. ¿Cómo te llamas?';

/** Launches the app in a new conversation of the language's introductions scenario. */
export async function openChat({ languageCode = 'es', settings = {} } = {}) {
  const services = createFakeServices();
  const purchaseBackend = { call: jest.fn().mockResolvedValue({ languages: ['ar'] }) };
  const conversationId = await seedStorage(
    { ...services, backend: purchaseBackend },
    async (session) => {
      await session.purchaseStore.getState().restorePurchases('ABCDEFGH2345');
      await session.settingsStore
        .getState()
        .updateSettings({ activeLanguageCode: languageCode, ...settings });
      const { courseStore } = await session.languageStores.load(languageCode);
      const scenario = findScenario(
        courseStore.getState().course.pack,
        `${languageCode}-introductions`,
      );
      const conversationStore = await session.conversationStores.load(languageCode);
      return conversationStore.getState().startConversation(scenario!, 'A1');
    },
  );
  renderRoot(services, `/chat/${conversationId}`);
  await screen.findByLabelText('Message');
  return services;
}

export function getMessageField() {
  return screen.getByLabelText('Message');
}

export function typeMessage(text: string) {
  fireEvent.changeText(getMessageField(), text);
}

export async function sendMessage(text: string) {
  typeMessage(text);
  await pressButton('Send');
}
