import { useRef, useState } from 'react';

import { SPACING } from '@/constants/theme';

import { useReplyListener } from './use-thread';

/** The padding above a correction's text, which may stay out of view. */
const TOLERANCE = SPACING.xl;

interface CorrectionCue {
  /** The scroll offset that shows the correction, or null when none is waiting to be seen. */
  correctionOffset: number | null;
  handleListLayout(height: number): void;
  handleRowLayout(messageId: string, height: number): void;
  handleScroll(offset: number): void;
  clearCue(): void;
}

/** Tracks a new correction that its own reply has pushed above the top of the thread. */
export function useCorrectionCue(): CorrectionCue {
  const listHeightRef = useRef(0);
  const unmeasuredReplyIdRef = useRef<string | null>(null);
  const [correctionOffset, setCorrectionOffset] = useState<number | null>(null);
  const clearCue = (): void => setCorrectionOffset(null);

  useReplyListener((reply) => {
    unmeasuredReplyIdRef.current = reply.id;
  });

  return {
    correctionOffset,
    clearCue,
    handleListLayout(height) {
      listHeightRef.current = height;
    },
    handleRowLayout(messageId, height) {
      if (messageId !== unmeasuredReplyIdRef.current) return;
      unmeasuredReplyIdRef.current = null;
      const hiddenHeight = height - listHeightRef.current;
      if (hiddenHeight > TOLERANCE) setCorrectionOffset(hiddenHeight);
    },
    handleScroll(offset) {
      if (correctionOffset !== null && offset >= correctionOffset - TOLERANCE) clearCue();
    },
  };
}
