import { memo, useImperativeHandle, useRef, type ReactNode, type Ref } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';

import type { OpenSheet } from '@/components/chat/dialogs/ChatSheet';
import { Label } from '@/components/common/Label';
import { Notice } from '@/components/common/Notice';
import { VStack } from '@/components/common/Stack';
import { SPACING } from '@/constants/theme';
import { useAsyncAction } from '@/hooks/use-async-action';
import { useThread } from '@/hooks/use-thread';
import { formatHeadword } from '@/rules/pack-lookup';
import type { ChatMessage } from '@/types/chat';
import type { Scenario, Word } from '@/types/pack';

import { LearnerMessage, type MessageProps } from './LearnerMessage';
import { PartnerMessage } from './PartnerMessage';

const PAGE_MESSAGE_COUNT = 40;
/**
 * Holds the view still once the learner has scrolled up, and follows new text within the threshold.
 * Row 0 grows while a reply streams, so the anchor is an older row.
 */
const SCROLL_ANCHORING = { minIndexForVisible: 1, autoscrollToTopThreshold: 120 };

export interface ThreadHandle {
  scrollToLatest(): void;
}

interface Props {
  ref: Ref<ThreadHandle>;
  scenario: Scenario;
  /** The Word of the Day that this conversation practises. */
  word: Word | undefined;
  onOpenSheet: OpenSheet;
}

const ThreadRow = memo(function ThreadRow(props: MessageProps): ReactNode {
  return (
    <View style={styles.row}>
      {props.message.role === 'learner' ? (
        <LearnerMessage {...props} />
      ) : (
        <PartnerMessage {...props} />
      )}
    </View>
  );
});

function ThreadIntro({ scenario, word }: Pick<Props, 'scenario' | 'word'>): ReactNode {
  return (
    <VStack gap="sm" style={styles.intro}>
      <Label variant="small" isCentered>
        {scenario.setting}
      </Label>
      <Label color="mutedText" isCentered style={styles.disclosure}>
        {`${scenario.partner.name} is an AI and can be wrong. Your messages go to a model provider for the reply and are not stored by Verbena’s server.`}
      </Label>
      {word && (
        <Notice
          tone="info"
          icon="white-balance-sunny"
          message={`Try to use “${formatHeadword(word)}”: ${word.meaning}`}
        />
      )}
    </VStack>
  );
}

/** An inverted list: offset 0 is the latest message, so it follows new text and the keyboard by itself. */
export function Thread({ ref, scenario, word, onOpenSheet }: Props): ReactNode {
  const listRef = useRef<FlatList<ChatMessage>>(null);
  const messages = useThread((state) => state.messages);
  const hasEarlierMessages = useThread((state) => state.hasEarlierMessages);
  const [loadEarlierMessages] = useAsyncAction(useThread((state) => state.loadEarlierMessages));
  useImperativeHandle(ref, () => ({
    scrollToLatest: () => listRef.current?.scrollToOffset({ offset: 0, animated: false }),
  }));

  return (
    <FlatList
      ref={listRef}
      testID="thread"
      inverted
      data={[...messages].reverse()}
      keyExtractor={(message) => message.id}
      renderItem={({ item }) => (
        <ThreadRow message={item} partnerName={scenario.partner.name} onOpenSheet={onOpenSheet} />
      )}
      ListFooterComponent={
        hasEarlierMessages ? null : <ThreadIntro scenario={scenario} word={word} />
      }
      onEndReached={hasEarlierMessages ? () => loadEarlierMessages(PAGE_MESSAGE_COUNT) : undefined}
      maintainVisibleContentPosition={SCROLL_ANCHORING}
      initialNumToRender={10}
      windowSize={5}
      keyboardDismissMode="interactive"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, justifyContent: 'flex-end', paddingHorizontal: SPACING.md },
  row: { paddingTop: SPACING.sm },
  intro: { padding: SPACING.md },
  disclosure: { fontSize: 12, lineHeight: 17 },
});
