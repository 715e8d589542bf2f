import { getStringAsync } from 'expo-clipboard';
import { useState, type ReactNode } from 'react';

import { Card } from '@/components/common/Card';
import { Label } from '@/components/common/Label';
import { PillButton } from '@/components/common/PillButton';
import { TextField } from '@/components/common/TextField';
import { useAsyncAction } from '@/hooks/use-async-action';
import { useDialog } from '@/hooks/use-dialog';
import { useTextEntry } from '@/hooks/use-text-entry';
import { useToast } from '@/hooks/use-toast';
import { useTransfer } from '@/hooks/use-transfer';
import { formatDate, toLocalDate } from '@/utils/dates';
import { logFailure } from '@/utils/logger';
import { goHome } from '@/utils/navigation';

import { describeProfile, TRANSFER_PROBLEM_MESSAGES } from './transfer-wording';

export function ImportCard(): ReactNode {
  const { parseTransferText, readCurrentProfile, importProfile } = useTransfer();
  const showDialog = useDialog();
  const showToast = useToast();
  const [error, setError] = useState<string | null>(null);
  const entry = useTextEntry('', () => setError(null));
  const usesClipboard = entry.text === '';

  const [startImport, isImporting] = useAsyncAction(async () => {
    setError(null);
    const decoded = await parseTransferText(usesClipboard ? await getStringAsync() : entry.text);
    if ('problem' in decoded) return setError(TRANSFER_PROBLEM_MESSAGES[decoded.problem]);

    const { snapshot } = decoded;
    const exportDate = formatDate(toLocalDate(snapshot.exportedAt), 'D MMMM YYYY');
    const isConfirmed = await showDialog({
      icon: 'cellphone-arrow-down',
      title: 'Replace this phone’s progress?',
      message: `In the text, from ${exportDate}:\n${describeProfile(snapshot)}\n\nOn this phone now:\n${describeProfile(await readCurrentProfile())}\n\nConversations and purchases stay.`,
      confirmLabel: 'Replace',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    try {
      await importProfile(snapshot);
    } catch (cause) {
      logFailure('Importing', cause);
      return setError(
        'It couldn’t be saved, so nothing has changed. Free some space and try again.',
      );
    }
    showToast({ message: 'Your progress is here' });
    goHome();
  });

  return (
    <Card>
      <Label>
        Paste the text from your old phone. You’ll see what it holds before anything changes.
      </Label>
      <TextField
        label="Transfer text"
        entry={entry}
        error={error}
        multiline
        autoCapitalize="none"
        autoCorrect={false}
        spellCheck={false}
        placeholder="VERBENA:…"
      />
      <PillButton
        label={usesClipboard ? 'Import from clipboard' : 'Import'}
        icon="import"
        emphasis="secondary"
        isBusy={isImporting}
        onPress={startImport}
      />
    </Card>
  );
}
