import { Marked } from 'marked';

import { RADIUS, SPACING, type Palette } from '@/constants/theme';
import type { Language } from '@/types/language';
import type { Lesson } from '@/types/pack';

function createStyleSheet(palette: Palette, fontScale: number): string {
  return `
html { font-size: ${16 * fontScale}px; -webkit-text-size-adjust: 100%; scrollbar-color: ${palette.outline} transparent; }
body { margin: 0; padding: 0 ${SPACING.lg}px ${SPACING.sm}px; color: ${palette.text}; font: 1rem/1.55 -apple-system, Roboto, system-ui, sans-serif; overflow-wrap: break-word; }
h1, h2, h3 { font-size: 1.1rem; }
ul, ol { padding-left: 1.25rem; }
em { color: ${palette.onPrimarySoft}; font-style: normal; font-weight: 600; }
em:lang(ar) { font-size: 1.25em; font-weight: 500; font-family: 'Geeza Pro', 'Noto Naskh Arabic', sans-serif; }
.table { overflow-x: auto; border: 1px solid ${palette.border}; border-radius: ${RADIUS.base}px; }
.table + .table { margin-top: ${SPACING.md}px; }
table { width: 100%; border-collapse: collapse; font-size: 0.92rem; line-height: 1.4; }
th, td { padding: ${SPACING.sm}px 10px; text-align: left; }
th { background: ${palette.panel}; color: ${palette.mutedText}; font-size: 0.8rem; }
td { border-top: 1px solid ${palette.border}; }
aside { padding: ${SPACING.md}px ${SPACING.lg}px; border-radius: ${RADIUS.base}px; background: ${palette.primarySoft}; }
aside > b { display: block; color: ${palette.onPrimarySoft}; font-size: 0.85rem; }`;
}

/** A complete page for a lesson's note and tip. Its content policy lets it load and run nothing. */
export function renderNoteHtml(
  lesson: Lesson,
  language: Language,
  palette: Palette,
  fontScale: number,
): string {
  const markdown = new Marked({
    renderer: {
      html: () => '',
      em({ tokens }) {
        return `<em lang="${language.voiceTags[0]}" dir="auto">${this.parser.parseInline(tokens)}</em>`;
      },
    },
  });
  const noteHtml = markdown
    .parse(lesson.grammarNote, { async: false })
    .replace(/<table>[^]*?<\/table>/g, '<div class="table" tabindex="0">$&</div>');
  const tipHtml = lesson.culturalTip
    ? `<aside><b>Cultural tip</b>${markdown.parseInline(lesson.culturalTip, { async: false })}</aside>`
    : '';
  return `<!doctype html>
<html lang="en">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<meta http-equiv="Content-Security-Policy" content="default-src 'none'; style-src 'unsafe-inline'">
<title>Grammar note</title>
<style>${createStyleSheet(palette, fontScale)}</style>
<body>${noteHtml}${tipHtml}</body>
</html>`;
}
