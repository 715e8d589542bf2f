import type { ReactNode } from 'react';

import { NotFoundScreen } from '@/components/common/MessageScreen';
import { Screen } from '@/components/common/Screen';
import { useWordHistory } from '@/hooks/use-daily-word';
import { formatDate } from '@/utils/dates';

import { WordDetails } from './WordDetails';

export function PastWordScreen({ date }: { date: string }): ReactNode {
  const entry = useWordHistory().find((candidate) => candidate.date === date);
  if (!entry) return <NotFoundScreen subject="page" />;
  return (
    <Screen title="Word of the Day" subtitle={formatDate(date, 'dddd, D MMMM YYYY')}>
      <WordDetails entry={entry} />
    </Screen>
  );
}
