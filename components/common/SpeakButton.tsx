import type { ReactNode } from 'react';

import { usePlayback, useSpeechControls } from '@/hooks/use-speech';

import { IconAction } from './IconAction';

interface Props {
  sourceId: string;
  text: string;
  /** What is played, for screen readers: "word", "reply". */
  subject: string;
  isSlow?: boolean;
}

/** Plays `text`, or stops it while it plays. */
export function SpeakButton({ sourceId, text, subject, isSlow = false }: Props): ReactNode {
  const { play, stop } = useSpeechControls();
  const playback = usePlayback(sourceId);
  if (playback?.request.isSlow === isSlow) {
    return (
      <IconAction
        icon="stop-circle-outline"
        label="Stop"
        color="primary"
        isBusy={playback.isStarting}
        onPress={stop}
      />
    );
  }
  return (
    <IconAction
      icon={isSlow ? 'tortoise' : 'volume-high'}
      label={isSlow ? `Play ${subject} slowly` : `Play ${subject}`}
      onPress={() => play(sourceId, text, isSlow)}
    />
  );
}
