import type { ReactNode } from 'react';

import { GoalList } from '@/components/chat/GoalList';
import { Card } from '@/components/common/Card';
import { Label } from '@/components/common/Label';
import { NotFoundScreen } from '@/components/common/MessageScreen';
import { PillButton } from '@/components/common/PillButton';
import { Screen } from '@/components/common/Screen';
import { DividedCard, Section } from '@/components/common/Section';
import { SentenceView } from '@/components/common/SentenceView';
import { VStack } from '@/components/common/Stack';
import { useStartChat } from '@/hooks/use-conversations';
import { usePack } from '@/hooks/use-course';
import { findScenario } from '@/rules/pack-lookup';

export function ScenarioScreen({ scenarioId }: { scenarioId: string }): ReactNode {
  const scenario = findScenario(usePack(), scenarioId);
  const startChat = useStartChat();
  if (!scenario) return <NotFoundScreen subject="scenario" />;
  const { title, level, setting, partner, goals, phrases, dialogue } = scenario;
  return (
    <Screen
      title={title}
      subtitle={`${partner.name}, ${partner.role}`}
      footer={<PillButton label="Start chat" onPress={() => startChat(scenario, level)} />}
    >
      <Card>
        <Label>{setting}</Label>
        {goals.length > 0 && <GoalList goals={goals} metIds={[]} />}
      </Card>
      <Section title="Useful phrases">
        <DividedCard isPadded>
          {phrases.map((phrase) => (
            <SentenceView key={phrase.text} sentence={phrase} parts={phrase.parts} />
          ))}
        </DividedCard>
      </Section>
      <Section title="Sample dialogue">
        <DividedCard isPadded>
          {dialogue.map((line, index) => (
            <VStack key={index}>
              <Label variant="caption" color={line.role === 'learner' ? 'primary' : 'mutedText'}>
                {line.role === 'learner' ? 'You' : partner.name}
              </Label>
              <SentenceView sentence={line} />
            </VStack>
          ))}
        </DividedCard>
      </Section>
    </Screen>
  );
}
