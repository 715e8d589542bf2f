import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';

import { Card } from '@/components/common/Card';
import { IconAction } from '@/components/common/IconAction';
import { LoadingScreen } from '@/components/common/MessageScreen';
import { Notice } from '@/components/common/Notice';
import { PillButton } from '@/components/common/PillButton';
import { Screen } from '@/components/common/Screen';
import { DividedCard, Section } from '@/components/common/Section';
import { SentenceView } from '@/components/common/SentenceView';
import { PhraseEditor } from '@/components/phrasebook/PhraseEditor';
import { useStreakStatus } from '@/hooks/use-activity';
import { useLanguage, usePack } from '@/hooks/use-course';
import { useAddPhrase } from '@/hooks/use-phrasebook';
import { useWholeThread, type OpenConversation } from '@/hooks/use-thread';
import { formatReading } from '@/rules/reading-aid';
import { groupCorrections, listPhrasesToKeep } from '@/rules/recap';
import type { GlossedText } from '@/types/pack';

import { GoalList } from './GoalList';
import { RecapCorrections } from './RecapCorrections';

function PhrasesToKeep({ phrases }: { phrases: GlossedText[] }): ReactNode {
  const { code } = useLanguage();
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
          initialFields={{
            phrase: chosen.text,
            meaning: chosen.meaning,
            note: formatReading(chosen.text, chosen.reading, code),
          }}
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

  const hasLearnerMessage = messages.some(({ role }) => role === 'learner');
  return (
    <Screen
      title="Recap"
      subtitle={scenario.title}
      footer={<PillButton label="Done" onPress={() => router.dismissTo('/practice')} />}
    >
      {scenario.goals.length > 0 && (
        <Section title={`${conversation.goalsMet.length} of ${scenario.goals.length} goals met`}>
          <Card>
            <GoalList goals={scenario.goals} metIds={conversation.goalsMet} />
          </Card>
        </Section>
      )}
      {hasLearnerMessage && <RecapCorrections groups={groupCorrections(pack, messages)} />}
      {!isActiveToday && (
        <Notice
          tone="info"
          icon="fire"
          message="Chat doesn’t count towards your streak. A lesson or a review today does."
        />
      )}
      <PhrasesToKeep phrases={listPhrasesToKeep(scenario, messages)} />
    </Screen>
  );
}
