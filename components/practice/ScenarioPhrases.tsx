import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Label } from '@/components/common/Label';
import { DividedCard, Section } from '@/components/common/Section';
import { SentenceView } from '@/components/common/SentenceView';
import { VStack } from '@/components/common/Stack';
import { MIN_TARGET_SIZE, SPACING } from '@/constants/theme';
import { useLanguage } from '@/hooks/use-course';
import type { Scenario } from '@/types/pack';

export function ScenarioPhrases({
  scenario: { partner, phrases, dialogue },
}: {
  scenario: Scenario;
}): ReactNode {
  const { isRightToLeft } = useLanguage();
  return (
    <>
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
              <Label
                variant="caption"
                color={line.role === 'learner' ? 'primary' : 'mutedText'}
                isRightAligned={isRightToLeft}
                style={styles.speaker}
              >
                {line.role === 'learner' ? 'You' : partner.name}
              </Label>
              <SentenceView sentence={line} />
            </VStack>
          ))}
        </DividedCard>
      </Section>
    </>
  );
}

const styles = StyleSheet.create({
  // Ends where the line's text does, before its play button.
  speaker: { marginRight: MIN_TARGET_SIZE - SPACING.xs },
});
