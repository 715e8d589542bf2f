import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/common/Card';
import { IconAction } from '@/components/common/IconAction';
import { LoadingScreen } from '@/components/common/MessageScreen';
import { Notice } from '@/components/common/Notice';
import { PillButton } from '@/components/common/PillButton';
import { Row } from '@/components/common/Row';
import { Screen } from '@/components/common/Screen';
import { DividedCard, Section } from '@/components/common/Section';
import { SentenceView } from '@/components/common/SentenceView';
import { TextDifference } from '@/components/common/TextDifference';
import { GrammarSheet } from '@/components/lesson/GrammarSheet';
import { PhraseEditor } from '@/components/phrasebook/PhraseEditor';
import { SPACING } from '@/constants/theme';
import { useStreakStatus } from '@/hooks/use-activity';
import { usePack } from '@/hooks/use-course';
import { useAddPhrase } from '@/hooks/use-phrasebook';
import { useWholeThread, type OpenConversation } from '@/hooks/use-thread';
import { groupCorrections, listPhrasesToKeep, type CorrectionGroup } from '@/rules/recap';
import type { GlossedText } from '@/types/pack';
import { formatCount } from '@/utils/format';

import { GoalList } from './GoalList';

function CorrectionGroupCard({
  group: { lesson, corrections },
}: {
  group: CorrectionGroup;
}): ReactNode {
  const [isNoteOpen, setIsNoteOpen] = useState(false);
  return (
    <>
      <DividedCard>
        <Row
          icon="book-open-variant"
          hue="amber"
          title={lesson?.title ?? 'Other points'}
          subtitle={formatCount(corrections.length, 'correction')}
          onPress={lesson && (() => setIsNoteOpen(true))}
        />
        {corrections.map(({ original, corrected }, index) => (
          <View key={index} style={styles.correction}>
            <TextDifference
              before={original}
              after={corrected}
              beforeLabel="You wrote"
              afterLabel="Corrected"
            />
          </View>
        ))}
      </DividedCard>
      {isNoteOpen && lesson && (
        <GrammarSheet lesson={lesson} onClose={() => setIsNoteOpen(false)} />
      )}
    </>
  );
}

function PhrasesToKeep({ phrases }: { phrases: GlossedText[] }): ReactNode {
  const addPhrase = useAddPhrase();
  const [chosen, setChosen] = useState<GlossedText | null>(null);
  return (
    <Section title="Phrases to keep">
      <DividedCard isPadded>
        {phrases.map((phrase) => (
          <SentenceView
            key={phrase.text}
            sentence={phrase}
            action={
              <IconAction
                icon="bookmark-plus-outline"
                label={`Save ${phrase.text}`}
                color="primary"
                onPress={() => setChosen(phrase)}
              />
            }
          />
        ))}
      </DividedCard>
      {chosen && (
        <PhraseEditor
          title="Save to phrasebook"
          initialFields={{ phrase: chosen.text, meaning: chosen.meaning }}
          onSave={addPhrase}
          onClose={() => setChosen(null)}
        />
      )}
    </Section>
  );
}

export function RecapScreen({ conversation, scenario }: OpenConversation): ReactNode {
  const pack = usePack();
  const { isActiveToday } = useStreakStatus();
  const { value: messages, retry } = useWholeThread();
  if (!messages) return <LoadingScreen title="Recap" retry={retry} />;

  const groups = groupCorrections(pack, messages);
  return (
    <Screen
      title="Recap"
      subtitle={scenario.title}
      footer={<PillButton label="Done" onPress={() => router.dismissTo('/practice')} />}
    >
      {!isActiveToday && (
        <Notice
          tone="info"
          icon="fire"
          message="Chat doesn’t count towards your streak. Finish a lesson or a review today for that."
        />
      )}
      {scenario.goals.length > 0 && (
        <Section title={`${conversation.goalsMet.length} of ${scenario.goals.length} goals met`}>
          <Card>
            <GoalList goals={scenario.goals} metIds={conversation.goalsMet} />
          </Card>
        </Section>
      )}
      <Section title="Corrections">
        {groups.length === 0 && (
          <Notice tone="success" message="No corrections in this conversation." />
        )}
        {groups.map((group) => (
          <CorrectionGroupCard key={group.lesson?.id ?? 'other'} group={group} />
        ))}
      </Section>
      <PhrasesToKeep phrases={listPhrasesToKeep(scenario, messages)} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  correction: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
});
