import type { ReactNode } from 'react';

import { usePalette } from '@/hooks/use-palette';
import { usePlayback } from '@/hooks/use-speech';

import { TargetText, type TargetTextProps } from './TargetText';

interface Props extends TargetTextProps {
  text: string;
  sourceId: string;
}

/** Target text that highlights the word being spoken while `sourceId` plays. */
export function SpokenText({ text, sourceId, ...textProps }: Props): ReactNode {
  const palette = usePalette();
  const range = usePlayback(sourceId)?.wordRange;
  const spans = range && [
    { text: text.slice(0, range.start), isMarked: false },
    { text: text.slice(range.start, range.end), isMarked: true },
    { text: text.slice(range.end), isMarked: false },
  ];
  return (
    <TargetText
      {...textProps}
      text={spans ?? text}
      markStyle={{ backgroundColor: palette.spokenWord }}
    />
  );
}
