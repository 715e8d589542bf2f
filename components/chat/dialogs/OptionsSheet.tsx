import { useState, type ReactNode } from 'react';

import { Row } from '@/components/common/Row';
import { DividedCard } from '@/components/common/Section';
import { Sheet } from '@/components/common/Sheet';
import { SwitchRow } from '@/components/common/SwitchRow';
import { ScenarioPhrases } from '@/components/practice/ScenarioPhrases';
import { SpeechRateRow } from '@/components/settings/SpeechRateRow';
import { useLanguage } from '@/hooks/use-course';
import { usePreference } from '@/hooks/use-preference';
import type { Scenario } from '@/types/pack';

export function OptionsSheet({
  scenario,
  onClose,
}: {
  scenario: Scenario;
  onClose: () => void;
}): ReactNode {
  const { readingAid } = useLanguage();
  const [autoPlaysReplies, setAutoPlaysReplies] = usePreference('autoPlaysReplies');
  const [showsReadings, setShowsReadings] = usePreference('showsChatReadings');
  const [showsPhrases, setShowsPhrases] = useState(false);

  if (showsPhrases) {
    return (
      <Sheet title={scenario.title} onClose={onClose}>
        <ScenarioPhrases scenario={scenario} />
      </Sheet>
    );
  }

  return (
    <Sheet title="Chat options" onClose={onClose}>
      <DividedCard>
        <SwitchRow
          icon="volume-high"
          title="Auto-play replies"
          subtitle="Hear each reply as it arrives"
          isOn={autoPlaysReplies}
          onChange={setAutoPlaysReplies}
        />
        {readingAid && (
          <SwitchRow
            icon="alphabetical"
            hue="blue"
            title="Show readings"
            subtitle="How to say each reply"
            isOn={showsReadings}
            onChange={setShowsReadings}
          />
        )}
        <SpeechRateRow />
        <Row
          icon="script-text-outline"
          hue="teal"
          title="Phrases and sample dialogue"
          onPress={() => setShowsPhrases(true)}
        />
      </DividedCard>
    </Sheet>
  );
}
