import { useId, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { SPACING } from '@/constants/theme';
import { useLanguage } from '@/hooks/use-course';
import type { GlossedText, SentencePart } from '@/types/pack';

import { Label } from './Label';
import { ReadingLine } from './ReadingLine';
import { SentenceParts } from './SentenceParts';
import { SpeakButton } from './SpeakButton';
import { SpokenText } from './SpokenText';
import { HStack, VStack } from './Stack';

interface Props {
  sentence: GlossedText;
  parts?: SentencePart[];
  hasSlowReplay?: boolean;
  /** Shown after the play button. */
  action?: ReactNode;
}

/** Target-language text over its reading and meaning. */
export function GlossedLines({
  sentence: { text, reading, meaning },
  sourceId,
}: {
  sentence: GlossedText;
  sourceId: string;
}): ReactNode {
  const { isRightToLeft } = useLanguage();
  return (
    <>
      <SpokenText sourceId={sourceId} text={text} size={18} isBold />
      <ReadingLine text={text} reading={reading} />
      {meaning !== '' && (
        <Label color={reading ? 'text' : 'mutedText'} isRightAligned={isRightToLeft}>
          {meaning}
        </Label>
      )}
    </>
  );
}

/** A sentence with its play button, and its parts when given. */
export function SentenceView({ sentence, parts, hasSlowReplay, action }: Props): ReactNode {
  const sourceId = useId();
  const { text } = sentence;
  return (
    <VStack gap="md">
      <HStack gap="xs">
        <VStack fills>
          <GlossedLines sentence={sentence} sourceId={sourceId} />
        </VStack>
        <HStack style={styles.actions}>
          <SpeakButton sourceId={sourceId} text={text} subject={text} />
          {hasSlowReplay && <SpeakButton sourceId={sourceId} text={text} subject={text} isSlow />}
          {action}
        </HStack>
      </HStack>
      {parts && <SentenceParts text={text} parts={parts} />}
    </VStack>
  );
}

const styles = StyleSheet.create({
  actions: { alignSelf: 'flex-start', marginRight: -SPACING.sm, marginVertical: -SPACING.sm },
});
