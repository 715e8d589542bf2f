import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconAction } from '@/components/common/IconAction';
import { Label } from '@/components/common/Label';
import { Notice } from '@/components/common/Notice';
import { ReadingLine } from '@/components/common/ReadingLine';
import { SentenceParts } from '@/components/common/SentenceParts';
import { SpeakButton } from '@/components/common/SpeakButton';
import { SpokenText } from '@/components/common/SpokenText';
import { HStack } from '@/components/common/Stack';
import { FAILURE_MESSAGES } from '@/constants/failure-messages';
import { SPACING } from '@/constants/theme';
import { useAsyncAction } from '@/hooks/use-async-action';
import { createStyleHook } from '@/hooks/use-palette';
import { usePreference } from '@/hooks/use-preference';
import { useThread } from '@/hooks/use-thread';
import type { FailureReason } from '@/types/contract';

import { Bubble, PartnerName } from './Bubble';
import { CorrectionBlock } from './CorrectionBlock';
import type { MessageProps } from './LearnerMessage';

export function PartnerMessage({ message, partnerName, onOpenSheet }: MessageProps): ReactNode {
  const styles = useStyles();
  const { id, text, reading, correction, translation, parts } = message;
  const [showsReadings] = usePreference('showsChatReadings');
  const translateMessage = useThread((state) => state.translateMessage);
  const [showsTranslation, setShowsTranslation] = useState(translation !== undefined);
  const [showsParts, setShowsParts] = useState(false);
  const [failureReason, setFailureReason] = useState<FailureReason | null>(null);

  /** Resolves to whether the requested text is now saved on the message. */
  async function requestTranslation(withParts: boolean): Promise<boolean> {
    setFailureReason(null);
    const reason = await translateMessage(message, withParts);
    setFailureReason(reason);
    return reason === null;
  }

  const [toggleTranslation, isTranslating] = useAsyncAction(async () => {
    if (translation !== undefined || (await requestTranslation(false)))
      setShowsTranslation(!showsTranslation);
  });
  const [toggleParts, isLoadingParts] = useAsyncAction(async () => {
    if (parts !== undefined || (await requestTranslation(true))) setShowsParts(!showsParts);
  });
  const openMenu = (): void => onOpenSheet({ kind: 'message', message });

  return (
    <View testID="partner-message">
      {correction && (
        <CorrectionBlock messageId={id} correction={correction} onOpenSheet={onOpenSheet} />
      )}
      <PartnerName name={partnerName} />
      <Bubble speaker="partner" onLongPress={openMenu}>
        <SpokenText sourceId={id} text={text} />
        {showsReadings && <ReadingLine text={text} reading={reading} />}
        {showsTranslation && (
          <Label testID="translation" color="mutedText" style={styles.translation}>
            {translation}
          </Label>
        )}
      </Bubble>
      {showsParts && parts && (
        <View style={styles.parts}>
          <SentenceParts text={text} parts={parts} />
        </View>
      )}
      <HStack wraps style={styles.actions}>
        <SpeakButton sourceId={id} text={text} subject="reply" />
        <SpeakButton sourceId={id} text={text} subject="reply" isSlow />
        <IconAction
          label="Translate"
          color={showsTranslation ? 'primary' : 'mutedText'}
          isExpanded={showsTranslation}
          isBusy={isTranslating}
          onPress={toggleTranslation}
        />
        <IconAction
          label="Break it down"
          color={showsParts ? 'primary' : 'mutedText'}
          isExpanded={showsParts}
          isBusy={isLoadingParts}
          onPress={toggleParts}
        />
        <IconAction icon="dots-horizontal" label="Message actions" onPress={openMenu} />
      </HStack>
      {failureReason && (
        <View style={styles.failure}>
          <Notice tone="warning" message={FAILURE_MESSAGES[failureReason]} />
        </View>
      )}
    </View>
  );
}

const useStyles = createStyleHook((palette) => ({
  translation: {
    marginTop: SPACING.xs,
    paddingTop: SPACING.sm,
    borderTopWidth: StyleSheet.hairlineWidth,
    borderColor: palette.bubbleDivider,
    fontSize: 15,
  },
  parts: { marginTop: SPACING.sm },
  failure: { marginBottom: SPACING.sm },
  actions: { marginLeft: -SPACING.xs },
}));
