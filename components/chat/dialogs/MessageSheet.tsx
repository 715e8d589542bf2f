import { useState, type ReactNode } from 'react';

import { Label } from '@/components/common/Label';
import { Row } from '@/components/common/Row';
import { DividedCard } from '@/components/common/Section';
import { Sheet } from '@/components/common/Sheet';
import { VStack } from '@/components/common/Stack';
import { TargetText } from '@/components/common/TargetText';
import { usePhraseEditor } from '@/components/phrasebook/PhraseEditor';
import { useCopy } from '@/hooks/use-copy';
import { useLanguage } from '@/hooks/use-course';
import { useAddPhrase } from '@/hooks/use-phrasebook';
import { useSpeechControls } from '@/hooks/use-speech';
import { useThread } from '@/hooks/use-thread';
import { applyCorrection } from '@/rules/chat-reply';
import { formatReading } from '@/rules/reading-aid';
import type { ChatMessage } from '@/types/chat';

export function MessageSheet({
  message,
  onClose,
}: {
  message: ChatMessage;
  onClose: () => void;
}): ReactNode {
  const messages = useThread((state) => state.messages);
  const translateText = useThread((state) => state.translateText);
  const { code, isRightToLeft } = useLanguage();
  const addPhrase = useAddPhrase();
  const copyText = useCopy();
  const { play } = useSpeechControls();
  const [isEditing, setIsEditing] = useState(false);

  // A correction is stored on the reply that follows the learner's message.
  const correction = messages[messages.findIndex(({ id }) => id === message.id) + 1]?.correction;
  const text = applyCorrection(message.text, correction);

  const editorProps = usePhraseEditor({
    title: 'Save to phrasebook',
    initialFields: {
      phrase: text,
      meaning: message.translation,
      note: formatReading(text, message.reading, code),
    },
    onTranslate: (phrase) => translateText(phrase, false),
    onSave: addPhrase,
    onClose,
  });
  // The same Sheet stays mounted, since iOS can refuse a modal while another is being dismissed.
  if (isEditing) return <Sheet {...editorProps} />;

  function copyMessage(): void {
    void copyText(text);
    onClose();
  }

  function playMessage(): void {
    play(message.id, text);
    onClose();
  }

  return (
    <Sheet title="This message" onClose={onClose}>
      <VStack>
        {correction && (
          <Label variant="caption" color="help" isRightAligned={isRightToLeft}>
            As corrected
          </Label>
        )}
        <TargetText text={text} />
      </VStack>
      <DividedCard>
        <Row
          icon="bookmark-plus-outline"
          hue="teal"
          title="Save to phrasebook"
          onPress={() => setIsEditing(true)}
        />
        <Row icon="content-copy" hue="blue" title="Copy" trailing={false} onPress={copyMessage} />
        <Row icon="volume-high" title="Play" trailing={false} onPress={playMessage} />
      </DividedCard>
    </Sheet>
  );
}
