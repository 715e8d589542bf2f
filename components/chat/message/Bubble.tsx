import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { IconDisc } from '@/components/common/IconDisc';
import { Label } from '@/components/common/Label';
import { HStack } from '@/components/common/Stack';
import { RADIUS, SPACING } from '@/constants/theme';
import { createStyleHook } from '@/hooks/use-palette';
import type { ChatMessage } from '@/types/chat';

interface Props {
  speaker: ChatMessage['role'];
  onLongPress?: () => void;
  children: ReactNode;
}

export function Bubble({ speaker, onLongPress, children }: Props): ReactNode {
  const styles = useStyles();
  const longPress = Gesture.LongPress()
    .runOnJS(true)
    .onStart(() => onLongPress?.());
  return (
    <GestureDetector gesture={longPress} touchAction="pan-y">
      <View testID={`${speaker}-bubble`} style={[styles.bubble, styles[speaker]]}>
        {children}
      </View>
    </GestureDetector>
  );
}

export function PartnerName({ name }: { name: string }): ReactNode {
  const styles = useStyles();
  return (
    <HStack gap="sm" style={styles.name}>
      <IconDisc letter={name.charAt(0)} size={36} isRound />
      <Label variant="caption" color="mutedText">
        {name}
      </Label>
    </HStack>
  );
}

const useStyles = createStyleHook((palette) => ({
  bubble: {
    flexShrink: 1,
    maxWidth: '85%',
    gap: SPACING.xs,
    paddingHorizontal: 14,
    paddingVertical: 10,
    borderRadius: RADIUS.card,
  },
  learner: { backgroundColor: palette.learnerBubble },
  partner: { alignSelf: 'flex-start', backgroundColor: palette.partnerBubble },
  name: { marginBottom: 6 },
}));
