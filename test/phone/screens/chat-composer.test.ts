import { fireEvent, screen, act } from '@testing-library/react-native';
import { Dimensions } from 'react-native';

import { findButton, pressButton } from '@/test/phone/support/launch-app';
import {
  getMessageField,
  openChat,
  sendMessage,
  typeMessage,
} from '@/test/phone/support/open-chat';

const INITIAL_WINDOW = Dimensions.get('window');

async function insertLetter(letter, { text, selection }) {
  fireEvent(getMessageField(), 'focus');
  typeMessage(text);
  fireEvent(getMessageField(), 'selectionChange', { nativeEvent: { selection } });
  await pressButton(`Insert ${letter}`);
}

beforeEach(async () => {
  Dimensions.set({ window: INITIAL_WINDOW });
  await openChat();
});

test.each(['value', 'selection', 'maxLength'])(
  'typing leaves the %s prop unset, since it would interrupt composition',
  async (propName) => {
    await insertLetter('ñ', { text: '', selection: { start: 0, end: 0 } });

    typeMessage('ñにほn');

    expect(getMessageField().props[propName]).toBeUndefined();
  },
);

test('sending clears the field', async () => {
  await sendMessage('Soy Ana');

  expect(getMessageField()).toHaveProp('value', '');
});

test('the return key sends', async () => {
  typeMessage('Soy Ana');

  await act(async () => fireEvent(getMessageField(), 'submitEditing'));

  expect(await screen.findByText('Soy Ana')).toBeVisible();
});

test('a special letter is inserted at the caret, which moves past it', async () => {
  await insertLetter('ñ', { text: 'maana', selection: { start: 2, end: 2 } });

  expect(getMessageField()).toHaveProp('value', 'mañana');
  expect(getMessageField()).toHaveProp('selection', { start: 3, end: 3 });
});

test('a special letter replaces the selection', async () => {
  await insertLetter('ñ', { text: 'manyana', selection: { start: 2, end: 4 } });

  expect(getMessageField()).toHaveProp('value', 'mañana');
});

// iOS emits no selection event for a change made from JavaScript.
test('consecutive special letters keep their order without a selection event', async () => {
  await insertLetter('ñ', { text: 'compaa', selection: { start: 5, end: 5 } });

  await pressButton('Insert í');

  expect(getMessageField()).toHaveProp('value', 'compañía');
});

test('500 code points can be sent although they are 1,000 code units', async () => {
  typeMessage('😊'.repeat(500));

  expect(await findButton('Send')).toBeEnabled();
});

test('501 code points cannot be sent', async () => {
  typeMessage('a'.repeat(501));

  expect(await findButton('Send')).toBeDisabled();
});

// The native view reverts to a non-empty `defaultValue` when its text attributes change.
test('text typed after an insertion survives a change of font scale', async () => {
  await insertLetter('¿', { text: '', selection: { start: 0, end: 0 } });
  typeMessage('¿Y tú?');

  act(() => Dimensions.set({ window: { ...INITIAL_WINDOW, fontScale: 1.3 } }));

  const { value, defaultValue } = getMessageField().props;
  expect(['', '¿Y tú?']).toContain(value ?? defaultValue ?? '');
});
