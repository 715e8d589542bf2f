import type { ReactNode } from 'react';

import { usePlayback, useSpeechControls } from '@/hooks/use-speech';
import type { IconName } from '@/types/icon';

import { IconAction } from './IconAction';
import { PillButton, type ButtonAction } from './PillButton';

interface Props {
  sourceId: string;
  text: string;
  /** What is played, for screen readers: "word", "reply". */
  subject: string;
  isSlow?: boolean;
  /** Makes it a labelled main action. */
  isProminent?: boolean;
}

/** Plays `text`, or stops it while it plays. */
export function SpeakButton({
  sourceId,
  text,
  subject,
  isSlow = false,
  isProminent,
}: Props): ReactNode {
  const { play, stop } = useSpeechControls();
  const playback = usePlayback(sourceId);
  const isPlaying = playback?.request.isSlow === isSlow;
  const action: ButtonAction & { icon: IconName; isBusy?: boolean } = isPlaying
    ? { icon: 'stop-circle-outline', label: 'Stop', isBusy: playback.isStarting, onPress: stop }
    : {
        icon: isSlow ? 'tortoise' : 'volume-high',
        label: isSlow ? `Play ${subject} slowly` : `Play ${subject}`,
        onPress: () => play(sourceId, text, isSlow),
      };
  if (isProminent) return <PillButton {...action} />;
  return <IconAction {...action} color={isPlaying ? 'primary' : 'mutedText'} />;
}
