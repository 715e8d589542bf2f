import type { ReactNode } from 'react';

import { Row } from '@/components/common/Row';
import { useApp } from '@/hooks/use-app';
import { useAsyncAction } from '@/hooks/use-async-action';
import { useDialog } from '@/hooks/use-dialog';
import { goHome } from '@/utils/navigation';

export function DeleteProgressRow(): ReactNode {
  const showDialog = useDialog();
  const deleteAllProgress = useApp((state) => state.deleteAllProgress);
  const [confirmDeletion] = useAsyncAction(async () => {
    const isConfirmed = await showDialog({
      icon: 'trash-can-outline',
      title: 'Delete all progress?',
      message:
        'XP, streak, cards, phrases, conversations and preferences are erased in every language, for good. Purchases and your restore code stay.',
      confirmLabel: 'Delete progress',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await deleteAllProgress();
    goHome();
  });
  return (
    <Row
      icon="trash-can-outline"
      hue="rose"
      title="Delete all progress"
      subtitle="Purchases are kept"
      onPress={confirmDeletion}
    />
  );
}
