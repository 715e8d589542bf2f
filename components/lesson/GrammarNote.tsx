import type { ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';

import { usePalette } from '@/hooks/use-palette';
import type { Lesson } from '@/types/pack';

import { HtmlView } from './HtmlView';
import { createNotePage } from './note-page';

export function GrammarNote({ lesson }: { lesson: Lesson }): ReactNode {
  const palette = usePalette();
  const { fontScale } = useWindowDimensions();
  return (
    <HtmlView title="Grammar note" html={createNotePage(lesson.noteHtml, palette, fontScale)} />
  );
}
