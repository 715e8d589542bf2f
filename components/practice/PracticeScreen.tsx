import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { FlatList, StyleSheet } from 'react-native';

import { Card } from '@/components/common/Card';
import { IconAction } from '@/components/common/IconAction';
import { LevelChips } from '@/components/common/LevelChips';
import { Row } from '@/components/common/Row';
import { Screen } from '@/components/common/Screen';
import { DividedCard, Section } from '@/components/common/Section';
import { VStack } from '@/components/common/Stack';
import { SPACING } from '@/constants/theme';
import { usePastConversations, useStartChat } from '@/hooks/use-conversations';
import { useCourse } from '@/hooks/use-course';
import { listScenariosUpTo } from '@/rules/pack-lookup';
import { formatNumber } from '@/utils/format';

import { ConversationRow } from './ConversationRow';
import { ScenarioCard } from './ScenarioCard';

const RECENT_CONVERSATION_COUNT = 2;

function RecentConversations(): ReactNode {
  const conversations = usePastConversations();
  if (conversations.length === 0) return null;
  return (
    <Section title="Past conversations">
      <DividedCard>
        {conversations.slice(0, RECENT_CONVERSATION_COUNT).map((conversation) => (
          <ConversationRow key={conversation.id} conversation={conversation} />
        ))}
        {conversations.length > RECENT_CONVERSATION_COUNT && (
          <IconAction
            label={`See all ${formatNumber(conversations.length)}`}
            color="primary"
            onPress={() => router.navigate('/conversations')}
          />
        )}
      </DividedCard>
    </Section>
  );
}

export function PracticeScreen(): ReactNode {
  const { language, pack, progress } = useCourse();
  const startChat = useStartChat();
  const [level, setLevel] = useState(progress.cefrLevel);
  const header = (
    <VStack gap="lg" style={styles.header}>
      <Card isFlush>
        <Row
          icon="forum-outline"
          title="Free chat"
          subtitle={`Talk about anything with ${pack.freeScenario.partner.name}`}
          onPress={() => startChat(pack.freeScenario, level)}
        />
      </Card>
      <RecentConversations />
      <Section title="Scenarios">
        <LevelChips selectedLevel={level} onSelect={setLevel} />
      </Section>
    </VStack>
  );
  return (
    <Screen title="Practice" subtitle={language.englishName} hasOwnScrolling>
      <FlatList
        data={listScenariosUpTo(pack, level)}
        keyExtractor={(scenario) => scenario.id}
        renderItem={({ item }) => (
          <ScenarioCard
            scenario={item}
            onStart={() => startChat(item, level)}
            onOpenPhrases={() => router.navigate(`/scenario/${item.id}?level=${level}`)}
          />
        )}
        ListHeaderComponent={header}
        initialNumToRender={3}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { padding: SPACING.lg, paddingBottom: SPACING.md },
});
