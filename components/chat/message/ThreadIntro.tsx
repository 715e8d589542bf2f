import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Card } from '@/components/common/Card';
import { Label } from '@/components/common/Label';
import { Section } from '@/components/common/Section';
import { SentenceView } from '@/components/common/SentenceView';
import { VStack } from '@/components/common/Stack';
import { SPACING } from '@/constants/theme';
import { formatHeadword } from '@/rules/pack-lookup';
import type { Scenario, Word } from '@/types/pack';

export interface ThreadIntroProps {
  scenario: Scenario;
  /** The Word of the Day that this conversation practises. */
  word: Word | undefined;
}

export function ThreadIntro({ scenario, word }: ThreadIntroProps): ReactNode {
  return (
    <VStack gap="sm" style={styles.intro}>
      <Label variant="small" isCentered>
        {scenario.setting}
      </Label>
      <Label color="mutedText" isCentered style={styles.disclosure}>
        {`${scenario.partner.name} is an AI and can be wrong. Your messages go to a model provider for the reply and are not stored by Verbena’s server.`}
      </Label>
      {word && (
        <Section title="Try to use this word">
          <Card>
            <SentenceView
              sentence={{
                text: formatHeadword(word),
                reading: word.reading,
                meaning: word.meaning,
              }}
            />
          </Card>
        </Section>
      )}
    </VStack>
  );
}

const styles = StyleSheet.create({
  intro: { paddingVertical: SPACING.md },
  disclosure: { fontSize: 12, lineHeight: 17 },
});
