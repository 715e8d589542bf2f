import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';

import { Label } from '@/components/common/Label';
import { MessageScreen } from '@/components/common/MessageScreen';
import { Notice } from '@/components/common/Notice';
import { PillButton } from '@/components/common/PillButton';
import { Screen } from '@/components/common/Screen';
import { TextField } from '@/components/common/TextField';
import { FAILURE_MESSAGES } from '@/constants/failure-messages';
import { LANGUAGES } from '@/content/languages';
import { useAsyncAction } from '@/hooks/use-async-action';
import { usePurchases } from '@/hooks/use-purchases';
import { useTextEntry } from '@/hooks/use-text-entry';
import { parseRestoreCode } from '@/rules/restore-code';
import type { FailureReason } from '@/types/contract';
import type { LanguageCode } from '@/types/language';

const TITLE = 'Restore purchase';

export function RestoreScreen(): ReactNode {
  const { restorePurchases } = usePurchases();
  const [error, setError] = useState<string | null>(null);
  const [failureReason, setFailureReason] = useState<FailureReason | null>(null);
  const [restoredCodes, setRestoredCodes] = useState<LanguageCode[]>([]);
  const entry = useTextEntry('', () => setError(null));

  const [restore, isRestoring] = useAsyncAction(async () => {
    setFailureReason(null);
    const parsed = parseRestoreCode(entry.text);
    if ('problem' in parsed) return setError(parsed.problem);
    const result = await restorePurchases(parsed.code);
    if (!result.ok && result.reason === 'unknown-code')
      return setError(FAILURE_MESSAGES[result.reason]);
    if (!result.ok) return setFailureReason(result.reason);
    if (result.value.length === 0) return setError('That code has no completed purchase yet.');
    setRestoredCodes(result.value);
  });

  if (restoredCodes.length > 0) {
    const names = LANGUAGES.filter(({ code }) => restoredCodes.includes(code)).map(
      ({ englishName }) => englishName,
    );
    return (
      <MessageScreen
        screenTitle={TITLE}
        icon="check"
        hue="green"
        title="Restored"
        message={`Now yours on this device: ${names.join(', ')}.`}
        action={{ label: 'See your languages', onPress: () => router.dismissTo('/languages') }}
      />
    );
  }
  return (
    <Screen
      title={TITLE}
      footer={<PillButton label="Restore" isBusy={isRestoring} onPress={restore} />}
    >
      <Label color="mutedText">
        Your restore code is in Settings on the device where you bought a language.
      </Label>
      <TextField
        label="Restore code"
        placeholder="XXXX-XXXX-XXXX"
        entry={entry}
        error={error}
        autoFocus
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        returnKeyType="done"
        onSubmitEditing={() => restore()}
      />
      {failureReason && <Notice tone="warning" message={FAILURE_MESSAGES[failureReason]} />}
    </Screen>
  );
}
