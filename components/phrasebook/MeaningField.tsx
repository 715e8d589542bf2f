import { useState, type ReactNode } from 'react';

import { IconAction } from '@/components/common/IconAction';
import { Notice } from '@/components/common/Notice';
import { HStack, VStack } from '@/components/common/Stack';
import { TextField } from '@/components/common/TextField';
import { FAILURE_MESSAGES } from '@/constants/failure-messages';
import { useAsyncAction } from '@/hooks/use-async-action';
import type { TextEntry } from '@/hooks/use-text-entry';
import type { CallResult, FailureReason, ResponseOf } from '@/types/contract';

export type TranslatePhrase = (phrase: string) => Promise<CallResult<ResponseOf<'translate'>>>;

interface Props {
  phrase: string;
  entry: TextEntry;
  error: string | undefined;
  onTranslate: TranslatePhrase | undefined;
}

export function MeaningField({ phrase, entry, error, onTranslate }: Props): ReactNode {
  const [failureReason, setFailureReason] = useState<FailureReason | null>(null);
  const [fillMeaning, isTranslating] = useAsyncAction(async (translate: TranslatePhrase) => {
    const result = await translate(phrase);
    setFailureReason(result.ok ? null : result.reason);
    if (result.ok) entry.setText(result.value.translation);
  });
  return (
    <VStack>
      {/* Read-only during the call, so that its result overwrites nothing typed. */}
      <TextField
        label="Meaning"
        entry={entry}
        error={error}
        multiline
        placeholder="Optional"
        readOnly={isTranslating}
      />
      {onTranslate && entry.text === '' && (
        <>
          <HStack>
            <IconAction
              icon="translate"
              label="Translate it for me"
              showsLabel
              color="primary"
              isBusy={isTranslating}
              onPress={() => fillMeaning(onTranslate)}
            />
          </HStack>
          {failureReason && <Notice tone="warning" message={FAILURE_MESSAGES[failureReason]} />}
        </>
      )}
    </VStack>
  );
}
