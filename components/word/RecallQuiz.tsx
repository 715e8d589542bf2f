import { useState, type ReactNode } from 'react';

import { Card } from '@/components/common/Card';
import { Label } from '@/components/common/Label';
import { Notice } from '@/components/common/Notice';
import { ReadingLine } from '@/components/common/ReadingLine';
import { Section } from '@/components/common/Section';
import { VStack } from '@/components/common/Stack';
import { TargetText } from '@/components/common/TargetText';
import { Touchable } from '@/components/common/Touchable';
import { RADIUS, SPACING } from '@/constants/theme';
import { createStyleHook } from '@/hooks/use-palette';
import { useScreenReaderAnnouncement } from '@/hooks/use-screen-reader';
import type { RecallQuestion } from '@/rules/daily-word';
import { formatHeadword } from '@/rules/pack-lookup';

export function RecallQuiz({
  question: { word, meanings },
}: {
  question: RecallQuestion;
}): ReactNode {
  const styles = useStyles();
  const [chosenMeaning, setChosenMeaning] = useState<string | null>(null);
  const isCorrect = chosenMeaning === word.meaning;
  const title = isCorrect ? 'You remembered' : 'Not this time';
  const message = `It means “${word.meaning}”.`;
  useScreenReaderAnnouncement(chosenMeaning && `${title}. ${message}`);
  return (
    <Section title="Remember this one?">
      <Card>
        <VStack>
          <TargetText text={formatHeadword(word)} size={22} isBold style={styles.centered} />
          <ReadingLine text={word.word} reading={word.reading} isCentered />
        </VStack>
        {chosenMeaning === null ? (
          <VStack role="group" aria-label="Meanings" gap="md">
            {meanings.map((meaning) => (
              <Touchable
                key={meaning}
                onPress={() => setChosenMeaning(meaning)}
                style={styles.option}
              >
                <Label isCentered>{meaning}</Label>
              </Touchable>
            ))}
          </VStack>
        ) : (
          <Notice tone={isCorrect ? 'success' : 'info'} title={title} message={message} />
        )}
      </Card>
    </Section>
  );
}

const useStyles = createStyleHook((palette) => ({
  centered: { textAlign: 'center' },
  option: {
    justifyContent: 'center',
    padding: SPACING.sm,
    borderRadius: RADIUS.base,
    backgroundColor: palette.panel,
  },
}));
