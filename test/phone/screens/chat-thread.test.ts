import { act, screen, within, fireEvent } from '@testing-library/react-native';
import { AccessibilityInfo, Platform } from 'react-native';

import { BackendError } from '@/services/Backend';
import { findButton, pressButton } from '@/test/phone/support/launch-app';
import { openChat, OPENING_LINE, sendMessage } from '@/test/phone/support/open-chat';
import { describePlatform } from '@/test/phone/support/platform';

const CORRECTED_REPLY = {
  reply: '¡Qué joven!',
  correction: {
    original: 'Yo tengo 20 año',
    corrected: 'Yo tengo 20 años',
    reason: 'The noun is plural after 20.',
  },
};

async function receiveCorrection() {
  const { backend } = await openChat();
  backend.call.mockResolvedValue(CORRECTED_REPLY);
  await sendMessage('Yo tengo 20 año');
  return within(await screen.findByLabelText('Correction'));
}

/** Sends a message whose call stays in flight until the test calls `resolveCall`. */
async function startReply() {
  const { backend } = await openChat();
  let resolveCall;
  backend.call.mockReturnValue(new Promise((resolve) => (resolveCall = resolve)));
  await sendMessage('Soy Ana');
  await screen.findByRole('progressbar', { name: 'Diego is typing' });
  return { onText: backend.call.mock.lastCall[2].onText, resolveCall };
}

test('the partner speaks first, with no backend call', async () => {
  const { backend } = await openChat();

  expect(screen.getByText(OPENING_LINE)).toBeVisible();
  expect(backend.call).not.toHaveBeenCalled();
});

test('a reply streams into one bubble', async () => {
  const { onText, resolveCall } = await startReply();

  act(() => onText('Mucho'));
  expect(screen.getByText('Mucho')).toBeVisible();

  await act(async () => resolveCall({ reply: 'Mucho gusto, Ana.' }));
  expect(screen.getByText(/^Mucho/)).toHaveTextContent('Mucho gusto, Ana.');
});

test('the correction block shows both forms and the reason', async () => {
  const block = await receiveCorrection();

  expect(block.getByText('Yo tengo 20 año')).toBeVisible();
  expect(block.getByText('Yo tengo 20 años')).toBeVisible();
  expect(block.getByText('The noun is plural after 20.')).toBeVisible();
});

test('the correction block marks the changed word without relying on colour', async () => {
  const block = await receiveCorrection();

  expect(block.getByText('año')).toHaveStyle({ textDecorationLine: 'line-through' });
  expect(block.getByText('años')).toHaveStyle({ textDecorationLine: 'underline' });
});

test('a reply and its correction are announced to the screen reader', async () => {
  await receiveCorrection();

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
    'Diego says: ¡Qué joven! Corrected: Yo tengo 20 años',
  );
});

test('a line from the pack is translated with no backend call', async () => {
  const { backend } = await openChat();

  await pressButton('Translate');

  expect(await screen.findByText("Hi! I'm Diego. What's your name?")).toBeVisible();
  expect(backend.call).not.toHaveBeenCalled();
});

test('a message sent offline is Pending until Retry delivers it', async () => {
  const { backend, network } = await openChat();
  backend.call.mockResolvedValue({ reply: 'Mucho gusto, Ana.' });
  network.setOffline(true);
  await sendMessage('Soy Ana');
  await screen.findByText('Pending');

  network.setOffline(false);
  await pressButton('Retry');

  expect(await screen.findByText('Mucho gusto, Ana.')).toBeVisible();
  expect(screen.queryByText('Pending')).toBeNull();
});

test('a backend error marks the message Failed, with Retry', async () => {
  const { backend } = await openChat();
  backend.call.mockRejectedValue(new BackendError('model-failed'));

  await sendMessage('Soy Ana');

  expect(await screen.findByText('Failed')).toBeVisible();
  expect(await findButton('Retry')).toBeEnabled();
});

test('Arabic is right-aligned, and starts with a right-to-left mark on Android only', async () => {
  const expectedPrefix = Platform.select({ android: '\u200f', ios: '' });

  await openChat({ languageCode: 'ar' });

  expect(screen.getByText(`${expectedPrefix}مرحبًا! اسمي عمر. ما اسمك؟`)).toHaveStyle({
    textAlign: 'right',
    writingDirection: 'rtl',
  });
});

describePlatform('ios', () => {
  // RCTScrollViewComponentView records its anchor only while the prop is set. Setting the prop a
  // second time applies the stale anchor, which shifts the list by all that was added in between.
  test('scrolling up does not toggle maintainVisibleContentPosition', async () => {
    await openChat();
    const thread = screen.getByTestId('thread');
    const wasSet = thread.props.maintainVisibleContentPosition !== undefined;

    fireEvent.scroll(thread, {
      nativeEvent: {
        contentOffset: { x: 0, y: 300 },
        contentSize: { width: 390, height: 2000 },
        layoutMeasurement: { width: 390, height: 600 },
      },
    });

    expect(thread.props.maintainVisibleContentPosition !== undefined).toBe(wasSet);
  });
});
