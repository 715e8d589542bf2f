import { memo, useImperativeHandle, useRef, type ReactNode, type Ref } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';

import type { OpenSheet } from '@/components/chat/dialogs/ChatSheet';
import { SPACING } from '@/constants/theme';
import { useAsyncAction } from '@/hooks/use-async-action';
import { useCorrectionCue } from '@/hooks/use-correction-cue';
import { useThread } from '@/hooks/use-thread';
import type { ChatMessage } from '@/types/chat';

import { CorrectionCue } from './CorrectionCue';
import { LearnerMessage, type MessageProps } from './LearnerMessage';
import { PartnerMessage } from './PartnerMessage';
import { ThreadIntro, type ThreadIntroProps } from './ThreadIntro';

const PAGE_MESSAGE_COUNT = 40;
/**
 * Holds the view still once the learner has scrolled up, and follows new text within the threshold.
 * Row 0 grows while a reply streams, so the anchor is an older row.
 */
const SCROLL_ANCHORING = { minIndexForVisible: 1, autoscrollToTopThreshold: 120 };

export interface ThreadHandle {
  scrollToLatest(): void;
}

interface Props extends ThreadIntroProps {
  ref: Ref<ThreadHandle>;
  onOpenSheet: OpenSheet;
}

interface RowProps extends MessageProps {
  onCorrectedRowLayout: (messageId: string, height: number) => void;
}

const ThreadRow = memo(function ThreadRow({ onCorrectedRowLayout, ...props }: RowProps): ReactNode {
  const { id, role, correction } = props.message;
  return (
    <View
      onLayout={
        correction && (({ nativeEvent }) => onCorrectedRowLayout(id, nativeEvent.layout.height))
      }
      style={styles.row}
    >
      {role === 'learner' ? <LearnerMessage {...props} /> : <PartnerMessage {...props} />}
    </View>
  );
});

/** An inverted list: offset 0 is the latest message, so it follows new text and the keyboard by itself. */
export function Thread({ ref, scenario, word, onOpenSheet }: Props): ReactNode {
  const listRef = useRef<FlatList<ChatMessage>>(null);
  const messages = useThread((state) => state.messages);
  const hasEarlierMessages = useThread((state) => state.hasEarlierMessages);
  const [loadEarlierMessages] = useAsyncAction(useThread((state) => state.loadEarlierMessages));
  const { correctionOffset, handleListLayout, handleRowLayout, handleScroll, clearCue } =
    useCorrectionCue();
  useImperativeHandle(ref, () => ({
    scrollToLatest() {
      clearCue();
      listRef.current?.scrollToOffset({ offset: 0, animated: false });
    },
  }));

  return (
    <View style={styles.thread}>
      {correctionOffset !== null && (
        <CorrectionCue
          onPress={() =>
            listRef.current?.scrollToOffset({ offset: correctionOffset, animated: false })
          }
        />
      )}
      <FlatList
        ref={listRef}
        testID="thread"
        inverted
        data={[...messages].reverse()}
        keyExtractor={(message) => message.id}
        renderItem={({ item }) => (
          <ThreadRow
            message={item}
            partnerName={scenario.partner.name}
            onOpenSheet={onOpenSheet}
            onCorrectedRowLayout={handleRowLayout}
          />
        )}
        ListFooterComponent={
          hasEarlierMessages ? null : <ThreadIntro scenario={scenario} word={word} />
        }
        onEndReached={
          hasEarlierMessages ? () => loadEarlierMessages(PAGE_MESSAGE_COUNT) : undefined
        }
        onLayout={({ nativeEvent }) => handleListLayout(nativeEvent.layout.height)}
        onScroll={({ nativeEvent }) => handleScroll(nativeEvent.contentOffset.y)}
        maintainVisibleContentPosition={SCROLL_ANCHORING}
        initialNumToRender={10}
        windowSize={5}
        keyboardDismissMode="interactive"
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  thread: { flex: 1 },
  content: { flexGrow: 1, justifyContent: 'flex-end', paddingHorizontal: SPACING.md },
  row: { paddingTop: SPACING.sm },
});
