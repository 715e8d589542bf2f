import { useState, type ReactNode } from 'react';

import { Card } from '@/components/common/Card';
import { IconAction } from '@/components/common/IconAction';
import { PillButton } from '@/components/common/PillButton';
import { Screen } from '@/components/common/Screen';
import { DividedCard, Section } from '@/components/common/Section';
import { SentenceView } from '@/components/common/SentenceView';
import type { Lesson } from '@/types/pack';

import { GrammarNote } from './GrammarNote';

/** The grammar note, then the examples and new words. */
export function LessonIntro({
  lesson,
  onStart,
}: {
  lesson: Lesson;
  onStart: () => void;
}): ReactNode {
  const [showsExamples, setShowsExamples] = useState(false);
  const headerProps = { title: lesson.title, subtitle: `${lesson.level} · Lesson ${lesson.order}` };

  if (!showsExamples) {
    return (
      <Screen
        {...headerProps}
        hasOwnScrolling
        footer={<PillButton label="See examples" onPress={() => setShowsExamples(true)} />}
      >
        <GrammarNote lesson={lesson} />
      </Screen>
    );
  }
  return (
    <Screen
      {...headerProps}
      actions={
        <IconAction
          icon="book-open-variant"
          label="Grammar note"
          color="primary"
          onPress={() => setShowsExamples(false)}
        />
      }
      footer={<PillButton label="Start exercises" onPress={onStart} />}
    >
      <Section title="Taken apart">
        {lesson.examples.map((example) => (
          <Card key={example.text}>
            <SentenceView sentence={example} parts={example.parts} />
          </Card>
        ))}
      </Section>
      {lesson.vocabulary.length > 0 && (
        <Section title="Words you’ll need">
          <DividedCard isPadded>
            {lesson.vocabulary.map((entry, index) => (
              <SentenceView key={index} sentence={entry} />
            ))}
          </DividedCard>
        </Section>
      )}
    </Screen>
  );
}
