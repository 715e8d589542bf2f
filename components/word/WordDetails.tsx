import { useState, type ReactNode } from 'react';

import { Card } from '@/components/common/Card';
import { Row } from '@/components/common/Row';
import { DividedCard, Section } from '@/components/common/Section';
import { SentenceView } from '@/components/common/SentenceView';
import { GrammarSheet } from '@/components/lesson/GrammarSheet';
import { useAsyncAction } from '@/hooks/use-async-action';
import { useStartChat } from '@/hooks/use-conversations';
import { useCourse } from '@/hooks/use-course';
import { useAddPhrase } from '@/hooks/use-phrasebook';
import { findLesson, findWord, formatHeadword } from '@/rules/pack-lookup';
import { formatReading } from '@/rules/reading-aid';
import type { DailyWord } from '@/types/daily-word';

import { WordCard } from './WordCard';

export function WordDetails({ entry }: { entry: DailyWord }): ReactNode {
  const { pack, progress } = useCourse();
  const startChat = useStartChat();
  const [addPhrase] = useAsyncAction(useAddPhrase());
  const [isNoteOpen, setIsNoteOpen] = useState(false);

  const word = findWord(pack, entry.wordId);
  // A word imported from a newer pack has only the text that its entry copied.
  if (!word) {
    return (
      <DividedCard isPadded>
        <SentenceView sentence={{ text: entry.word, meaning: entry.meaning }} />
        <SentenceView sentence={{ text: entry.example, meaning: '' }} />
      </DividedCard>
    );
  }

  const lesson = findLesson(pack, word.lessonId);
  return (
    <>
      <WordCard word={word} />
      <Section title="In a sentence">
        <Card>
          <SentenceView sentence={word.example} parts={word.example.parts} hasSlowReplay />
        </Card>
      </Section>
      <DividedCard>
        {lesson && (
          <Row
            icon="book-open-variant"
            hue="blue"
            title="The grammar here"
            subtitle={lesson.title}
            onPress={() => setIsNoteOpen(true)}
          />
        )}
        <Row
          icon="forum-outline"
          title="Use it in a chat"
          subtitle={`Practise it with ${pack.freeScenario.partner.name}`}
          onPress={() => startChat(pack.freeScenario, progress.cefrLevel, word.id)}
        />
        <Row
          icon="bookmark-plus-outline"
          hue="teal"
          title="Save to phrasebook"
          subtitle="With its example"
          trailing={false}
          onPress={() =>
            addPhrase({
              phrase: formatHeadword(word),
              meaning: word.meaning,
              note: `${formatReading(word.word, word.reading, pack.languageCode)}\n${word.example.text}`.trim(),
            })
          }
        />
      </DividedCard>
      {isNoteOpen && lesson && (
        <GrammarSheet lesson={lesson} onClose={() => setIsNoteOpen(false)} />
      )}
    </>
  );
}
