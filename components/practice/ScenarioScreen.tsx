import type { ReactNode } from 'react';

import { GoalList } from '@/components/chat/GoalList';
import { Card } from '@/components/common/Card';
import { Label } from '@/components/common/Label';
import { NotFoundScreen } from '@/components/common/MessageScreen';
import { PillButton } from '@/components/common/PillButton';
import { Screen } from '@/components/common/Screen';
import { useStartChat } from '@/hooks/use-conversations';
import { usePack } from '@/hooks/use-course';
import { findScenario } from '@/rules/pack-lookup';
import { levelSchema } from '@/types/language';

import { ScenarioPhrases } from './ScenarioPhrases';

interface Props {
  scenarioId: string;
  /** The level chip that was selected in Practice. */
  chosenLevel?: string;
}

export function ScenarioScreen({ scenarioId, chosenLevel }: Props): ReactNode {
  const scenario = findScenario(usePack(), scenarioId);
  const startChat = useStartChat();
  if (!scenario) return <NotFoundScreen subject="scenario" />;
  const { title, setting, partner, goals } = scenario;
  const level = levelSchema.safeParse(chosenLevel).data ?? scenario.level;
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
      <ScenarioPhrases scenario={scenario} />
    </Screen>
  );
}
