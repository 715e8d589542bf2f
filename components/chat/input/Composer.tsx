import { useImperativeHandle, useState, type ReactNode, type Ref } from 'react';
import { View } from 'react-native';

import type { OpenSheet } from '@/components/chat/dialogs/ChatSheet';
import { IconAction } from '@/components/common/IconAction';
import { SpecialLetters } from '@/components/common/SpecialLetters';
import { HStack } from '@/components/common/Stack';
import { MAX_MESSAGE_LENGTH } from '@/constants/limits';
import { RADIUS, SPACING } from '@/constants/theme';
import { useAsyncAction } from '@/hooks/use-async-action';
import { useLanguage } from '@/hooks/use-course';
import { createStyleHook } from '@/hooks/use-palette';
import { useTextEntry } from '@/hooks/use-text-entry';
import { useDraft, useThread } from '@/hooks/use-thread';
import { joinWords } from '@/rules/orthography';
import { cleanInput, countCodePoints } from '@/utils/text';

import { LengthCounter } from './LengthCounter';
import { MessageField } from './MessageField';
import { SendButton } from './SendButton';

export interface ComposerHandle {
  appendText(text: string): void;
}

interface Props {
  ref: Ref<ComposerHandle>;
  onOpenSheet: OpenSheet;
  onSent: () => void;
}

export function Composer({ ref, onOpenSheet, onSent }: Props): ReactNode {
  const styles = useStyles();
  const { code } = useLanguage();
  const draft = useDraft();
  const entry = useTextEntry(draft.getText(), draft.setText);
  const sendMessage = useThread((state) => state.sendMessage);
  const isAwaitingReply = useThread((state) => state.inFlightMessageId !== null);
  // The letter keys appear with the first focus and then stay, since tapping one blurs the field.
  const [hasBeenFocused, setHasBeenFocused] = useState(false);
  const message = cleanInput(entry.text);
  const canSend =
    message !== '' && countCodePoints(message) <= MAX_MESSAGE_LENGTH && !isAwaitingReply;

  useImperativeHandle(ref, () => ({
    appendText: (text) => entry.setText(joinWords([entry.text.trimEnd(), text], code).trimStart()),
  }));

  const [send] = useAsyncAction(async () => {
    const sentText = entry.text;
    if (!canSend || !(await sendMessage(message))) return;
    // Whatever was typed while the message was being saved stays in the field.
    entry.setText(draft.getText().replace(sentText, ''));
    onSent();
  });

  return (
    <View style={styles.area}>
      {hasBeenFocused && <SpecialLetters onInsert={entry.insertText} />}
      <View style={styles.composer}>
        <MessageField entry={entry} onFocus={() => setHasBeenFocused(true)} onSubmit={send} />
        <LengthCounter message={message} />
        <HStack style={styles.toolbar}>
          <HStack fills wraps>
            <IconAction
              icon="lightbulb-on-outline"
              label="Suggest"
              showsLabel
              onPress={() => onOpenSheet({ kind: 'suggestions' })}
            />
            <IconAction
              icon="translate"
              label="How do I say…?"
              showsLabel
              onPress={() => onOpenSheet({ kind: 'lookup' })}
            />
          </HStack>
          <SendButton isDisabled={!canSend} onPress={send} />
        </HStack>
      </View>
    </View>
  );
}

const useStyles = createStyleHook((palette) => ({
  area: {
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
    paddingTop: SPACING.xs,
    paddingBottom: SPACING.sm,
  },
  composer: {
    borderRadius: RADIUS.composer,
    borderWidth: 1,
    borderColor: palette.border,
    backgroundColor: palette.card,
    boxShadow: `0 4px 16px ${palette.shadow}`,
  },
  toolbar: { paddingHorizontal: SPACING.xs, paddingBottom: SPACING.xs },
}));
