import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { OpenSheet } from '@/components/chat/dialogs/ChatSheet';
import { Badge } from '@/components/common/Badge';
import { IconAction } from '@/components/common/IconAction';
import { Label } from '@/components/common/Label';
import { HStack, VStack } from '@/components/common/Stack';
import { TargetText } from '@/components/common/TargetText';
import { FAILURE_MESSAGES } from '@/constants/failure-messages';
import { SPACING } from '@/constants/theme';
import { useScreenReaderAnnouncement } from '@/hooks/use-screen-reader';
import { usePlayback, useSpeechControls } from '@/hooks/use-speech';
import { useThread } from '@/hooks/use-thread';
import type { ChatMessage } from '@/types/chat';

import { Bubble } from './Bubble';
import { StreamingReply } from './StreamingReply';

export interface MessageProps {
  message: ChatMessage;
  partnerName: string;
  onOpenSheet: OpenSheet;
}

function DeliveryProblem({
  message: { id, status, failureReason },
}: {
  message: ChatMessage;
}): ReactNode {
  const retryMessage = useThread((state) => state.retryMessage);
  const isBusy = useThread((state) => state.inFlightMessageId !== null);
  const cause = failureReason
    ? FAILURE_MESSAGES[failureReason]
    : 'Verbena closed before the reply arrived.';
  useScreenReaderAnnouncement(cause);
  return (
    <VStack role="alert" style={styles.problem}>
      <HStack gap="xs">
        {status === 'failed' ? (
          <Badge label="Failed" hue="rose" icon="alert-circle-outline" />
        ) : (
          <Badge label="Pending" hue="slate" icon="clock-outline" />
        )}
        <IconAction
          icon="refresh"
          label="Retry"
          showsLabel
          color="primary"
          isDisabled={isBusy}
          onPress={() => retryMessage(id)}
        />
      </HStack>
      <Label variant="small" color="mutedText" style={styles.cause}>
        {cause}
      </Label>
    </VStack>
  );
}

export function LearnerMessage({ message, partnerName, onOpenSheet }: MessageProps): ReactNode {
  const isInFlight = useThread((state) => state.inFlightMessageId === message.id);
  const isPlaying = usePlayback(message.id) !== null;
  const { stop } = useSpeechControls();
  const isUnanswered = message.status !== 'sent';
  const openMenu = (): void => onOpenSheet({ kind: 'message', message });
  return (
    <View testID="learner-message">
      <HStack style={styles.line}>
        {isPlaying ? (
          <IconAction icon="stop-circle-outline" label="Stop" color="primary" onPress={stop} />
        ) : (
          <IconAction icon="dots-horizontal" label="Message actions" onPress={openMenu} />
        )}
        <Bubble speaker="learner" onLongPress={openMenu}>
          <TargetText text={message.text} color="onLearnerBubble" />
        </Bubble>
      </HStack>
      {isUnanswered &&
        (isInFlight ? (
          <StreamingReply partnerName={partnerName} />
        ) : (
          <DeliveryProblem message={message} />
        ))}
    </View>
  );
}

const styles = StyleSheet.create({
  line: { justifyContent: 'flex-end' },
  problem: { alignItems: 'flex-end', paddingBottom: SPACING.sm },
  cause: { maxWidth: '85%', textAlign: 'right' },
});
