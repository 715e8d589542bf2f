import { useState, type ReactNode } from 'react';

import { Card } from '@/components/common/Card';
import { Notice } from '@/components/common/Notice';
import { PillButton } from '@/components/common/PillButton';
import { SentenceView } from '@/components/common/SentenceView';
import { Sheet } from '@/components/common/Sheet';
import { TextField } from '@/components/common/TextField';
import { FAILURE_MESSAGES } from '@/constants/failure-messages';
import { MAX_MESSAGE_LENGTH } from '@/constants/limits';
import { useAsyncAction } from '@/hooks/use-async-action';
import { useTextEntry } from '@/hooks/use-text-entry';
import { useTranslateIntoTarget } from '@/hooks/use-thread';
import type { CallResult, ResponseOf } from '@/types/contract';
import { describeExcessLength } from '@/utils/format';
import { cleanInput } from '@/utils/text';
import { getSubmitOnEnterProps } from '@/utils/text-input';

interface Props {
  onPick: (text: string) => void;
  onClose: () => void;
}

interface Lookup {
  english: string;
  result: CallResult<ResponseOf<'translate'>>;
}

export function LookupSheet({ onPick, onClose }: Props): ReactNode {
  const translateIntoTarget = useTranslateIntoTarget();
  const entry = useTextEntry();
  const [lookup, setLookup] = useState<Lookup | null>(null);
  const english = cleanInput(entry.text);
  const lengthError = describeExcessLength(english, MAX_MESSAGE_LENGTH);
  const canLookUp = english !== '' && lengthError === null;
  const result = lookup?.english === english ? lookup.result : null;

  const [lookUp, isLookingUp] = useAsyncAction(async () => {
    if (canLookUp) setLookup({ english, result: await translateIntoTarget(english) });
  });

  const footer = result?.ok ? (
    <PillButton label="Use this" onPress={() => onPick(result.value.translation)} />
  ) : (
    <PillButton label="Look it up" isDisabled={!canLookUp} isBusy={isLookingUp} onPress={lookUp} />
  );
  return (
    <Sheet title="How do I say…?" footer={footer} onClose={onClose}>
      <TextField
        label="In English"
        entry={entry}
        error={lengthError}
        autoFocus
        returnKeyType="search"
        {...getSubmitOnEnterProps(lookUp)}
      />
      {result?.ok === false && <Notice tone="warning" message={FAILURE_MESSAGES[result.reason]} />}
      {result?.ok && (
        <Card>
          <SentenceView
            sentence={{
              text: result.value.translation,
              reading: result.value.reading,
              meaning: '',
            }}
            parts={result.value.parts}
          />
        </Card>
      )}
    </Sheet>
  );
}
