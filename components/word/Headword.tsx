import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ReadingLine } from '@/components/common/ReadingLine';
import { TargetText } from '@/components/common/TargetText';
import { usePack } from '@/hooks/use-course';
import { findWord, formatHeadword } from '@/rules/pack-lookup';
import type { DailyWord } from '@/types/daily-word';

/** A daily word as the title of a row, with its article and reading. */
export function Headword({ entry, size }: { entry: DailyWord; size?: number }): ReactNode {
  const word = findWord(usePack(), entry.wordId);
  return (
    <View style={styles.lines}>
      <TargetText text={word ? formatHeadword(word) : entry.word} size={size} isBold />
      <ReadingLine text={entry.word} reading={word?.reading} />
    </View>
  );
}

const styles = StyleSheet.create({ lines: { alignItems: 'flex-start' } });
