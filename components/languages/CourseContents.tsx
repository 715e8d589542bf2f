import type { ReactNode } from 'react';

import { Row, type RowProps } from '@/components/common/Row';
import { DividedCard, Section } from '@/components/common/Section';
import { usePack } from '@/hooks/use-course';
import { useHasVoice } from '@/hooks/use-speech';
import { formatCount } from '@/utils/format';

function describeVoice(hasVoice: boolean | undefined): RowProps {
  if (hasVoice === undefined)
    return {
      icon: 'volume-medium',
      title: 'Spoken replies',
      subtitle: 'Looking for a voice on this device…',
    };
  if (hasVoice)
    return {
      icon: 'volume-high',
      title: 'Spoken replies',
      subtitle: 'This device has a voice for it',
    };
  return {
    icon: 'volume-off',
    title: 'No voice installed for this language',
    subtitle: 'You can add one in system settings',
  };
}

export function CourseContents(): ReactNode {
  const { lessons, scenarios, words } = usePack();
  const exerciseCount = lessons.flatMap((lesson) => lesson.exercises).length;
  return (
    <Section title="What it includes">
      <DividedCard>
        <Row
          icon="book-open-variant"
          title={formatCount(lessons.length, 'grammar lesson')}
          subtitle={`${lessons[0]?.level} to ${lessons.at(-1)?.level}, with ${formatCount(exerciseCount, 'exercise')}`}
        />
        <Row
          icon="forum-outline"
          hue="blue"
          title={formatCount(scenarios.length, 'conversation scenario')}
          subtitle="And free chat, all with corrections"
        />
        <Row
          icon="white-balance-sunny"
          hue="amber"
          title={formatCount(words.length, 'daily word')}
          subtitle="Each with an example taken apart"
        />
        <Row hue="teal" {...describeVoice(useHasVoice())} />
      </DividedCard>
    </Section>
  );
}
