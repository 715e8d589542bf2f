import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { Row } from '@/components/common/Row';
import { DividedCard } from '@/components/common/Section';
import { Sheet } from '@/components/common/Sheet';
import { SwitchRow } from '@/components/common/SwitchRow';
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

  function openScenario(): void {
    onClose();
    router.navigate(`/scenario/${scenario.id}`);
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
          onPress={openScenario}
        />
      </DividedCard>
    </Sheet>
  );
}
