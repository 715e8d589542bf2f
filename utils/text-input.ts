import { Platform, type TextInputProps, type TextStyle } from 'react-native';

/** The key code that browsers report for a key handled by an input method. */
const COMPOSITION_KEY_CODE = 229;

/** Props for a wrapping input whose Enter key submits, except while an input method is composing. */
export function getSubmitOnEnterProps(submit: () => void): TextInputProps {
  if (Platform.OS !== 'web')
    return { multiline: true, submitBehavior: 'submit', onSubmitEditing: () => submit() };
  return {
    multiline: true,
    // react-native-web ignores `submitBehavior`, and passes the DOM event through.
    onKeyPress(event) {
      const { key, shiftKey, isComposing, keyCode } = event.nativeEvent as unknown as KeyboardEvent;
      if (key !== 'Enter' || shiftKey || isComposing || keyCode === COMPOSITION_KEY_CODE) return;
      event.preventDefault();
      submit();
    },
  };
}

/** Makes a browser's input behave as a phone's does: no outline of its own, and growing with its text. */
export const BARE_INPUT_STYLE = Platform.select({
  web: { outlineStyle: 'solid', outlineWidth: 0, fieldSizing: 'content' } as TextStyle,
});
