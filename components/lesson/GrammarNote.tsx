import type { ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';

import { LoadFailure } from '@/components/common/MessageScreen';
import { useLanguage } from '@/hooks/use-course';
import { useLoaded } from '@/hooks/use-loaded';
import { usePalette } from '@/hooks/use-palette';
import type { Lesson } from '@/types/pack';
import { createLazyMap } from '@/utils/lazy-map';

import { HtmlView } from './HtmlView';

// The markdown parser loads with the first note shown.
const rendererModules = createLazyMap(() => import('./note-html'));

export function GrammarNote({ lesson }: { lesson: Lesson }): ReactNode {
  const language = useLanguage();
  const palette = usePalette();
  const { fontScale } = useWindowDimensions();
  const { value: renderer, retry } = useLoaded(rendererModules, 'note-html');
  if (!renderer) return retry && <LoadFailure retry={retry} />;
  return (
    <HtmlView
      title="Grammar note"
      html={renderer.renderNoteHtml(lesson, language, palette, fontScale)}
    />
  );
}
