import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { Card } from '@/components/common/Card';
import { Label } from '@/components/common/Label';
import { Row } from '@/components/common/Row';
import { Headword } from '@/components/word/Headword';
import { useTodaysWord } from '@/hooks/use-daily-word';

export function WordTile(): ReactNode {
  const entry = useTodaysWord();
  const title = (
    <>
      <Label variant="caption" color="mutedText">
        Word of the Day
      </Label>
      <Headword entry={entry} size={19} />
    </>
  );
  return (
    <Card isFlush>
      <Row
        icon="white-balance-sunny"
        hue="amber"
        title={title}
        subtitle={entry.meaning}
        onPress={() => router.navigate('/word')}
      />
    </Card>
  );
}
