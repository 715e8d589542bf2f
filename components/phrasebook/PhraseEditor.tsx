import { useState, type ReactNode } from 'react';
import { z } from 'zod';

import { Notice } from '@/components/common/Notice';
import { PillButton } from '@/components/common/PillButton';
import { Sheet, type SheetProps } from '@/components/common/Sheet';
import { SpecialLetters } from '@/components/common/SpecialLetters';
import { VStack } from '@/components/common/Stack';
import { TextField } from '@/components/common/TextField';
import { useAsyncAction } from '@/hooks/use-async-action';
import { useTextEntry } from '@/hooks/use-text-entry';
import { useTargetTextStyle } from '@/hooks/use-typeface';
import { phraseFieldsSchema, type PhraseFields } from '@/types/phrase';
import { cleanInput } from '@/utils/text';

import { MeaningField, type TranslatePhrase } from './MeaningField';

interface Props {
  title: string;
  initialFields: Partial<PhraseFields>;
  /** When given, the editor offers to fill in an empty meaning. */
  onTranslate?: TranslatePhrase;
  onSave: (fields: PhraseFields) => Promise<void>;
  onClose: () => void;
}

/** The editor as props for a Sheet, so that a sheet that is already open can turn into it. */
export function usePhraseEditor({
  title,
  initialFields,
  onTranslate,
  onSave,
  onClose,
}: Props): SheetProps {
  const [hasEdits, setHasEdits] = useState(false);
  const [hasTriedSaving, setHasTriedSaving] = useState(false);
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  const markEdited = (): void => setHasEdits(true);
  const phrase = useTextEntry(initialFields.phrase, markEdited);
  const meaning = useTextEntry(initialFields.meaning, markEdited);
  const note = useTextEntry(initialFields.note, markEdited);
  const phraseStyle = useTargetTextStyle(17);

  const parsed = phraseFieldsSchema.safeParse({
    phrase: cleanInput(phrase.text),
    meaning: cleanInput(meaning.text),
    note: cleanInput(note.text),
  });
  const errors = parsed.error ? z.flattenError(parsed.error).fieldErrors : {};
  const phraseError = hasTriedSaving || phrase.text !== '' ? errors.phrase?.[0] : null;

  const [save, isSaving] = useAsyncAction(async () => {
    setHasTriedSaving(true);
    if (!parsed.success) return;
    await onSave(parsed.data);
    onClose();
  });

  const footer = (
    <>
      {isConfirmingDiscard && (
        <Notice
          tone="warning"
          message="Your changes aren’t saved yet."
          action={{ label: 'Discard changes', onPress: onClose }}
        />
      )}
      <PillButton label="Save" isBusy={isSaving} onPress={save} />
    </>
  );
  const children = (
    <>
      <VStack gap="sm">
        <TextField
          label="Phrase"
          entry={phrase}
          error={phraseError}
          multiline
          autoCorrect={false}
          style={phraseStyle}
        />
        <SpecialLetters onInsert={phrase.insertText} />
      </VStack>
      <MeaningField
        phrase={cleanInput(phrase.text)}
        entry={meaning}
        error={errors.meaning?.[0]}
        onTranslate={errors.phrase ? undefined : onTranslate}
      />
      <TextField
        label="Note"
        entry={note}
        error={errors.note?.[0]}
        multiline
        placeholder="Optional"
      />
    </>
  );
  return {
    title,
    footer,
    children,
    onClose: hasEdits ? () => setIsConfirmingDiscard(true) : onClose,
  };
}

export function PhraseEditor(props: Props): ReactNode {
  return <Sheet {...usePhraseEditor(props)} />;
}
