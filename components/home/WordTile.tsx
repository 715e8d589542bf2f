import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Card } from '@/components/common/Card';
import { Label } from '@/components/common/Label';
import { Row } from '@/components/common/Row';
import { TargetText } from '@/components/common/TargetText';
import { usePack } from '@/hooks/use-course';
import { useTodaysWord } from '@/hooks/use-daily-word';
import { findWord, formatHeadword } from '@/rules/pack-lookup';

export function WordTile(): ReactNode {
  const entry = useTodaysWord();
  const word = findWord(usePack(), entry.wordId);
  const title = (
    <>
      <Label variant="caption" color="mutedText">
        Word of the Day
      </Label>
      <TargetText
        text={word ? formatHeadword(word) : entry.word}
        size={19}
        isBold
        style={styles.word}
      />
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

const styles = StyleSheet.create({ word: { alignSelf: 'flex-start' } });
