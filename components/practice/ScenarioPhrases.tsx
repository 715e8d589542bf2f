import type { ReactNode } from 'react';

import { Label } from '@/components/common/Label';
import { DividedCard, Section } from '@/components/common/Section';
import { SentenceView } from '@/components/common/SentenceView';
import { VStack } from '@/components/common/Stack';
import type { Scenario } from '@/types/pack';

export function ScenarioPhrases({
  scenario: { partner, phrases, dialogue },
}: {
  scenario: Scenario;
}): ReactNode {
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
              <Label variant="caption" color={line.role === 'learner' ? 'primary' : 'mutedText'}>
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
