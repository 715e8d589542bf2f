import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { IconAction } from '@/components/common/IconAction';
import { Row } from '@/components/common/Row';
import { useToday } from '@/hooks/use-activity';
import { useAsyncAction } from '@/hooks/use-async-action';
import { useConversations } from '@/hooks/use-conversations';
import { usePack } from '@/hooks/use-course';
import { useDialog } from '@/hooks/use-dialog';
import { findScenario } from '@/rules/pack-lookup';
import type { Conversation } from '@/types/chat';
import { formatRelativeDate, toLocalDate } from '@/utils/dates';
import { formatCount } from '@/utils/format';

export function ConversationRow({ conversation }: { conversation: Conversation }): ReactNode {
  const today = useToday();
  const showDialog = useDialog();
  const { deleteConversation } = useConversations();
  const title = findScenario(usePack(), conversation.scenarioId)?.title ?? 'Conversation';

  const [confirmDeletion] = useAsyncAction(async () => {
    const isConfirmed = await showDialog({
      icon: 'trash-can-outline',
      title: 'Delete this conversation?',
      message: 'Its messages are removed for good. Phrases and review cards from it stay.',
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (isConfirmed) await deleteConversation(conversation);
  });

  return (
    <Row
      icon="history"
      hue="slate"
      title={title}
      subtitle={`${formatRelativeDate(toLocalDate(conversation.updatedAt), today)} · ${formatCount(conversation.messageCount, 'message')}`}
      onPress={() => router.navigate(`/chat/${conversation.id}`)}
      control={
        <IconAction icon="trash-can-outline" label={`Delete ${title}`} onPress={confirmDeletion} />
      }
    />
  );
}
