import { useState, type ReactNode } from 'react';
import { Platform, Share } from 'react-native';

import { Card } from '@/components/common/Card';
import { Label } from '@/components/common/Label';
import { Notice } from '@/components/common/Notice';
import { PillButton } from '@/components/common/PillButton';
import { useAsyncAction } from '@/hooks/use-async-action';
import { useCopy } from '@/hooks/use-copy';
import { useTransfer } from '@/hooks/use-transfer';

import { TRANSFER_PROBLEM_MESSAGES } from './transfer-wording';

const HAS_SHARE_SHEET = Platform.OS !== 'web' || 'share' in navigator;

export function ExportCard(): ReactNode {
  const { createTransferText } = useTransfer();
  const copyText = useCopy();
  const [isOversized, setIsOversized] = useState(false);

  async function deliverText(deliver: (text: string) => Promise<unknown>): Promise<void> {
    const text = await createTransferText();
    setIsOversized(text === null);
    if (text !== null) await deliver(text);
  }
  const [share, isSharing] = useAsyncAction(() =>
    deliverText((message) => Share.share({ message })),
  );
  const [copy, isCopying] = useAsyncAction(() => deliverText(copyText));

  return (
    <Card>
      <Label>
        Your progress, cards, phrases, past words and preferences become one text that you send to
        yourself.
      </Label>
      <Label variant="small" color="mutedText">
        Conversations stay behind. Purchases come back with your restore code, which isn’t in the
        text.
      </Label>
      {isOversized && <Notice tone="warning" message={TRANSFER_PROBLEM_MESSAGES.oversized} />}
      {HAS_SHARE_SHEET && (
        <PillButton
          label="Share transfer text"
          icon="export-variant"
          isBusy={isSharing}
          onPress={share}
        />
      )}
      <PillButton
        label="Copy transfer text"
        icon="content-copy"
        emphasis="secondary"
        isBusy={isCopying}
        onPress={copy}
      />
    </Card>
  );
}
