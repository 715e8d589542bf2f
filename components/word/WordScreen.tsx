import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { IconAction } from '@/components/common/IconAction';
import { Screen } from '@/components/common/Screen';
import { Section } from '@/components/common/Section';
import { usePack } from '@/hooks/use-course';
import { useTodaysWord, useWordHistory } from '@/hooks/use-daily-word';
import { createRecallQuestion } from '@/rules/daily-word';
import { formatDate } from '@/utils/dates';

import { RecallQuiz } from './RecallQuiz';
import { ReminderRows } from './ReminderRows';
import { WordDetails } from './WordDetails';

export function WordScreen(): ReactNode {
  const entry = useTodaysWord();
  const question = createRecallQuestion(usePack(), useWordHistory(), entry.date);
  return (
    <Screen
      title="Word of the Day"
      subtitle={formatDate(entry.date, 'dddd, D MMMM')}
      actions={
        <IconAction
          icon="history"
          label="Past words"
          color="primary"
          onPress={() => router.navigate('/word/past')}
        />
      }
    >
      <WordDetails entry={entry} />
      {question && <RecallQuiz key={entry.date} question={question} />}
      <Section title="Reminder">
        <ReminderRows />
      </Section>
    </Screen>
  );
}
