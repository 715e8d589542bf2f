import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { TargetText } from '@/components/common/TargetText';
import { MIN_TARGET_SIZE, SPACING } from '@/constants/theme';
import { useThread } from '@/hooks/use-thread';

import { Bubble, PartnerName } from './Bubble';
import { TypingDots } from './TypingDots';

/** The only component that subscribes to the streamed text, so nothing else re-renders as it grows. */
export function StreamingReply({ partnerName }: { partnerName: string }): ReactNode {
  const text = useThread((state) => state.streamedText);
  return (
    <View testID="streaming-reply" style={styles.reply}>
      <PartnerName name={partnerName} />
      <Bubble speaker="partner">
        {text === '' ? (
          <TypingDots label={`${partnerName} is typing`} />
        ) : (
          <TargetText text={text} />
        )}
      </Bubble>
    </View>
  );
}

// The space below is the action row's, so the bubble stays put when the saved reply replaces it.
const styles = StyleSheet.create({
  reply: { marginTop: SPACING.sm, marginBottom: MIN_TARGET_SIZE },
});
