import { act, fireEvent, screen } from '@testing-library/react-native';
import { setStringAsync } from 'expo-clipboard';
import { router } from 'expo-router';
import { GestureDetector } from 'react-native-gesture-handler';
import { fireGestureHandler } from 'react-native-gesture-handler/jest-utils';

import { pressButton } from '@/test/phone/support/launch-app';
import { openChat, OPENING_LINE, sendMessage } from '@/test/phone/support/open-chat';
import { describePlatform } from '@/test/phone/support/platform';

const ENGLISH_VOICE = {
  id: 'english-voice',
  languageTag: 'en-US',
  needsNetwork: false,
  quality: 0,
};

/** The native modals that are not nested in another. */
function listOutermostModals() {
  return screen.UNSAFE_root.findAllByType('Modal', { deep: false });
}

test('a long press on a message opens its actions', async () => {
  await openChat();

  act(() => fireGestureHandler(screen.UNSAFE_getByType(GestureDetector).props.gesture));

  expect(screen.getByRole('button', { name: 'Save to phrasebook' })).toBeVisible();
});

describe('message actions', () => {
  beforeEach(async () => {
    await openChat();
    await pressButton('Message actions');
  });

  test('Copy writes the message to the clipboard', async () => {
    await pressButton('Copy');

    expect(setStringAsync).toHaveBeenCalledWith(OPENING_LINE);
  });

  test('Save to phrasebook opens the editor with the message', async () => {
    await pressButton('Save to phrasebook');

    expect(screen.getByLabelText('Phrase')).toHaveDisplayValue(OPENING_LINE);
  });

  test('the system back action closes the sheet', () => {
    fireEvent(listOutermostModals()[0], 'requestClose');

    expect(screen.queryByRole('heading', { name: 'This message' })).toBeNull();
  });

  test('the system back action asks before discarding an edited phrase', async () => {
    await pressButton('Save to phrasebook');
    fireEvent.changeText(screen.getByLabelText('Meaning'), 'Hello');

    fireEvent(listOutermostModals()[0], 'requestClose');

    expect(screen.getByRole('button', { name: 'Discard changes' })).toBeVisible();
  });
});

describe('speech', () => {
  test('Play speaks the reply in a voice of its language', async () => {
    const { speech } = await openChat();

    await pressButton('Play reply');

    expect(speech.speak.mock.calls).toMatchObject([
      [{ text: OPENING_LINE, voice: { languageTag: 'es-ES' } }],
    ]);
  });

  test('leaving the chat stops playback', async () => {
    const { speech } = await openChat();
    await pressButton('Play reply');
    speech.stop.mockClear();

    await act(async () => router.navigate('/settings/privacy'));

    expect(speech.stop).toHaveBeenCalledTimes(1);
  });

  test('a missing voice is reported, and no other language is used', async () => {
    const { speech } = await openChat();
    speech.listVoices.mockResolvedValue([ENGLISH_VOICE]);

    await pressButton('Play reply');

    expect(
      await screen.findByRole('heading', { name: 'No voice installed for this language' }),
    ).toBeVisible();
    expect(speech.speak).not.toHaveBeenCalled();
  });
});

describePlatform('ios', () => {
  // A view controller presents one modal at a time, and React Native does not retry a refused one.
  test('a dialog requested while a sheet is open is not mounted as a sibling modal', async () => {
    const { backend, speech } = await openChat({ settings: { autoPlaysReplies: true } });
    let resolveCall;
    backend.call.mockReturnValue(new Promise((resolve) => (resolveCall = resolve)));
    speech.listVoices.mockResolvedValue([ENGLISH_VOICE]);
    await sendMessage('Soy Ana');
    await pressButton('Suggest');

    await act(async () => resolveCall({ reply: 'Mucho gusto, Ana.' }));

    expect(listOutermostModals().map(({ props }) => props['aria-label'])).toEqual([
      'What could I say?',
    ]);
  });
});
