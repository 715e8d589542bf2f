import { useRef, useState } from 'react';

import { useReplyListener, useThread } from './use-thread';

/** The part of a correction that may stay out of view: its padding and what the learner wrote. */
const MAX_HIDDEN_HEIGHT = 60;

interface CorrectionCue {
  /** The scroll offset that shows the correction, or null when none is waiting to be seen. */
  correctionOffset: number | null;
  handleListLayout(height: number): void;
  handleRowLayout(messageId: string, height: number): void;
  handleScroll(offset: number): void;
  clearCue(): void;
}

interface HiddenRow {
  messageId: string;
  /** How much of the row lies above the top of the thread. */
  hiddenHeight: number;
}

const keepIfHidden = (row: HiddenRow): HiddenRow | null =>
  row.hiddenHeight > MAX_HIDDEN_HEIGHT ? row : null;

/** Tracks a new correction that its own reply has pushed above the top of the thread. */
export function useCorrectionCue(): CorrectionCue {
  const listHeightRef = useRef(0);
  const unmeasuredReplyIdRef = useRef<string | null>(null);
  const [hiddenRow, setHiddenRow] = useState<HiddenRow | null>(null);
  const hasCorrection = useThread(
    ({ messages }) =>
      hiddenRow !== null &&
      messages.some(({ id, correction }) => id === hiddenRow.messageId && correction),
  );

  useReplyListener((reply) => {
    unmeasuredReplyIdRef.current = reply.id;
  });

  function handleListLayout(height: number): void {
    const addedHeight = height - listHeightRef.current;
    listHeightRef.current = height;
    setHiddenRow(
      (row) => row && keepIfHidden({ ...row, hiddenHeight: row.hiddenHeight - addedHeight }),
    );
  }

  function handleRowLayout(messageId: string, height: number): void {
    if (messageId !== unmeasuredReplyIdRef.current) return;
    unmeasuredReplyIdRef.current = null;
    setHiddenRow(keepIfHidden({ messageId, hiddenHeight: height - listHeightRef.current }));
  }

  function handleScroll(offset: number): void {
    if (hiddenRow && hiddenRow.hiddenHeight - offset <= MAX_HIDDEN_HEIGHT) setHiddenRow(null);
  }

  return {
    correctionOffset: hiddenRow && hasCorrection ? hiddenRow.hiddenHeight : null,
    handleListLayout,
    handleRowLayout,
    handleScroll,
    clearCue: () => setHiddenRow(null),
  };
}
