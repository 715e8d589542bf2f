import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { Label } from '@/components/common/Label';
import { MessageScreen } from '@/components/common/MessageScreen';
import { Row } from '@/components/common/Row';
import { Screen } from '@/components/common/Screen';
import { SearchableList } from '@/components/common/SearchableList';
import { useToday } from '@/hooks/use-activity';
import { usePack } from '@/hooks/use-course';
import { useWordHistory } from '@/hooks/use-daily-word';
import { listPastWords } from '@/rules/daily-word';
import { findWord } from '@/rules/pack-lookup';
import { formatReading } from '@/rules/reading-aid';
import { createSearchIndex } from '@/rules/search';
import type { DailyWord } from '@/types/daily-word';
import type { Pack } from '@/types/pack';
import { formatRelativeDate } from '@/utils/dates';

import { Headword } from './Headword';

const TITLE = 'Past words';

/** Includes the reading, so that a word in another script can be found from an English keyboard. */
function getSearchText(pack: Pack, entry: DailyWord): string {
  const word = findWord(pack, entry.wordId);
  const reading = formatReading(entry.word, word?.reading, pack.languageCode);
  return [word?.article, entry.word, entry.meaning, reading].join(' ');
}

export function PastWordsScreen(): ReactNode {
  const pack = usePack();
  const today = useToday();
  const entries = listPastWords(useWordHistory(), today);
  if (entries.length === 0) {
    return (
      <MessageScreen
        screenTitle={TITLE}
        icon="history"
        title="No past words yet"
        message="Today’s word will be here tomorrow."
      />
    );
  }
  return (
    <Screen title={TITLE} hasOwnScrolling>
      <SearchableList
        searchLabel="Search past words"
        index={createSearchIndex((entry: DailyWord) => getSearchText(pack, entry))}
        items={entries}
        renderItem={(entry) => (
          <Row
            title={<Headword entry={entry} />}
            subtitle={entry.meaning}
            detail={
              <Label variant="small" color="mutedText">
                {formatRelativeDate(entry.date, today)}
              </Label>
            }
            onPress={() => router.navigate(`/word/${entry.date}`)}
          />
        )}
      />
    </Screen>
  );
}
