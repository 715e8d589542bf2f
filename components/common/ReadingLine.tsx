import { use, type ReactNode } from 'react';

import { useLanguage } from '@/hooks/use-course';
import { FontFamilyContext } from '@/hooks/use-typeface';
import { formatReading } from '@/rules/reading-aid';

import { Label } from './Label';

interface Props {
  text: string;
  reading: string | undefined;
  isCentered?: boolean;
}

/** The reading aid under `text`. Renders nothing without a reading. */
export function ReadingLine({ text, reading, isCentered }: Props): ReactNode {
  const { code, isRightToLeft, typeface } = useLanguage();
  const fontFamily = use(FontFamilyContext);
  if (!reading) return null;
  return (
    <Label
      variant="small"
      color="mutedText"
      isCentered={isCentered}
      isRightAligned={isRightToLeft}
      style={typeface === 'japanese' && { fontFamily }}
    >
      {formatReading(text, reading, code)}
    </Label>
  );
}
