import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { OpenSheet } from '@/components/chat/dialogs/ChatSheet';
import { Badge } from '@/components/common/Badge';
import { IconAction } from '@/components/common/IconAction';
import { RichText } from '@/components/common/RichText';
import { HStack, VStack } from '@/components/common/Stack';
import { TextDifference } from '@/components/common/TextDifference';
import { MIN_TARGET_SIZE, RADIUS, SPACING } from '@/constants/theme';
import { useAsyncAction } from '@/hooks/use-async-action';
import { useCourseActions, useHasActiveCard, usePack } from '@/hooks/use-course';
import { createStyleHook } from '@/hooks/use-palette';
import { useThread } from '@/hooks/use-thread';
import { findLesson } from '@/rules/pack-lookup';
import type { Correction } from '@/types/contract';
import { playHaptic } from '@/utils/haptics';

interface Props {
  messageId: string;
  correction: Correction;
  onOpenSheet: OpenSheet;
}

export function CorrectionBlock({ messageId, correction, onOpenSheet }: Props): ReactNode {
  const styles = useStyles();
  const lesson = findLesson(usePack(), correction.lessonId);
  const hasCard = useHasActiveCard(correction);
  const { addCorrectionCard } = useCourseActions();
  const [addCard] = useAsyncAction(() =>
    addCorrectionCard(correction).then(() => playHaptic('success')),
  );
  const [dismissCorrection] = useAsyncAction(useThread((state) => state.dismissCorrection));
  return (
    <View role="group" aria-label="Correction" style={styles.block}>
      <HStack style={styles.top}>
        <VStack fills style={styles.difference}>
          <TextDifference
            before={correction.original}
            after={correction.corrected}
            beforeLabel="You wrote"
            afterLabel="Corrected"
          />
        </VStack>
        <IconAction
          icon="close"
          label="Dismiss correction"
          color="help"
          onPress={() => dismissCorrection(messageId)}
        />
      </HStack>
      <RichText variant="small" style={styles.reason}>
        {correction.reason}
      </RichText>
      <HStack wraps gap="xs" style={styles.actions}>
        {lesson && (
          <IconAction
            icon="book-open-variant"
            label="Why?"
            showsLabel
            color="help"
            onPress={() => onOpenSheet({ kind: 'grammar', lesson })}
          />
        )}
        {hasCard ? (
          <Badge label="In your review deck" hue="amber" icon="check" />
        ) : (
          <IconAction
            icon="cards-outline"
            label="Practise this"
            showsLabel
            color="help"
            onPress={addCard}
          />
        )}
      </HStack>
    </View>
  );
}

const useStyles = createStyleHook((palette) => ({
  block: {
    alignSelf: 'flex-end',
    width: '85%',
    marginBottom: SPACING.md,
    borderRadius: RADIUS.card,
    backgroundColor: palette.helpSoft,
  },
  top: { alignItems: 'flex-start' },
  difference: { paddingTop: SPACING.md, paddingLeft: 14 },
  reason: { paddingTop: SPACING.sm, paddingHorizontal: 14 },
  actions: { minHeight: MIN_TARGET_SIZE, alignContent: 'center', paddingHorizontal: 6 },
}));
