import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { FlatList } from 'react-native';
import { Divider } from 'react-native-paper';

import { MessageScreen } from '@/components/common/MessageScreen';
import { Screen } from '@/components/common/Screen';
import { usePastConversations } from '@/hooks/use-conversations';

import { ConversationRow } from './ConversationRow';

const TITLE = 'Past conversations';

export function ConversationsScreen(): ReactNode {
  const conversations = usePastConversations();
  if (conversations.length === 0) {
    return (
      <MessageScreen
        screenTitle={TITLE}
        icon="forum-outline"
        title="No conversations yet"
        action={{ label: 'Choose a scenario', onPress: () => router.dismissTo('/practice') }}
      />
    );
  }
  return (
    <Screen title={TITLE} hasOwnScrolling>
      {/* On the web, FlashList renders every row once a chat has hidden this screen. */}
      <FlatList
        data={conversations}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => <ConversationRow conversation={item} />}
        ItemSeparatorComponent={Divider}
        windowSize={3}
      />
    </Screen>
  );
}
