import { use, useRef, useState, type RefObject } from 'react';
import { Platform, useWindowDimensions, type TextInput, type TextInputProps } from 'react-native';

import { usePalette } from './use-palette';
import { FontFamilyContext } from './use-typeface';

export interface TextEntry {
  text: string;
  inputProps: TextInputProps & { ref: RefObject<TextInput | null> };
  setText(text: string): void;
  /** Replaces the selection, or inserts at the caret. */
  insertText(text: string): void;
}

interface EntryState {
  text: string;
  /** The last text set by code rather than by typing. */
  assignedText: string;
  selection?: { start: number; end: number };
}

/**
 * State for a text input that stays uncontrolled while the learner types, because a controlled
 * `value` breaks Japanese and Chinese composition on iOS. Code can still set its text.
 */
export function useTextEntry(initialText = '', onChange?: (text: string) => void): TextEntry {
  const inputRef = useRef<TextInput>(null);
  const [{ text, assignedText, selection }, setState] = useState<EntryState>({
    text: initialText,
    assignedText: initialText,
  });
  // Offsets count from the end of the text, so they stay right while the learner types.
  const selectionFromEnd = useRef({ start: 0, end: 0 });
  const textLength = useRef(initialText.length);

  function updateState(state: EntryState): void {
    textLength.current = state.text.length;
    selectionFromEnd.current.start = selectionFromEnd.current.end;
    setState(state);
    onChange?.(state.text);
  }

  // When its text style changes, the native input falls back to `defaultValue`, which must be current.
  const styleKey = [
    usePalette().text,
    use(FontFamilyContext),
    useWindowDimensions().fontScale,
  ].join();
  const [previousStyleKey, setPreviousStyleKey] = useState(styleKey);
  if (styleKey !== previousStyleKey) {
    setPreviousStyleKey(styleKey);
    setState({ text, assignedText: text });
  }

  const isControlled = Platform.OS === 'web' || text === assignedText;

  return {
    text,
    inputProps: {
      ref: inputRef,
      ...(isControlled ? { value: text } : { defaultValue: assignedText }),
      selection,
      onChangeText: (typedText) => updateState({ text: typedText, assignedText }),
      onSelectionChange({ nativeEvent }) {
        const toOffset = (index: number): number => Math.max(0, textLength.current - index);
        selectionFromEnd.current = {
          start: toOffset(nativeEvent.selection.start),
          end: toOffset(nativeEvent.selection.end),
        };
        if (selection) setState((state) => ({ ...state, selection: undefined }));
      },
    },

    setText(newText) {
      selectionFromEnd.current = { start: 0, end: 0 };
      updateState({ text: newText, assignedText: newText });
    },

    insertText(insertedText) {
      const toIndex = (offset: number): number => Math.max(0, text.length - offset);
      const head = text.slice(0, toIndex(selectionFromEnd.current.start)) + insertedText;
      const newText = head + text.slice(toIndex(selectionFromEnd.current.end));
      updateState({
        text: newText,
        assignedText: newText,
        selection: { start: head.length, end: head.length },
      });
      inputRef.current?.focus();
    },
  };
}
