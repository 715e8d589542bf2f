import { bindPunctuation } from '@/components/common/bind-punctuation';
import { RADIUS, SPACING, type Palette } from '@/constants/theme';

function createStyleSheet(palette: Palette, fontScale: number): string {
  return `
html { font-size: ${16 * fontScale}px; -webkit-text-size-adjust: 100%; scrollbar-color: ${palette.outline} transparent; }
body { margin: 0; padding: 0 ${SPACING.lg}px ${SPACING.sm}px; color: ${palette.text}; font: 1rem/1.55 -apple-system, Roboto, system-ui, sans-serif; word-break: keep-all; overflow-wrap: break-word; }
h1, h2, h3 { font-size: 1.1rem; }
ul, ol { padding-left: 1.25rem; }
em { color: ${palette.onPrimarySoft}; font-style: normal; font-weight: 600; }
em:lang(ar) { display: inline-block; max-width: 100%; font-size: 1.25em; font-weight: 500; font-family: 'Geeza Pro', 'Noto Sans Arabic', sans-serif; }
.table { overflow-x: auto; border: 1px solid ${palette.border}; border-radius: ${RADIUS.base}px; }
.table + .table { margin-top: ${SPACING.md}px; }
table { width: 100%; border-collapse: collapse; font-size: 0.92rem; line-height: 1.4; }
th, td { padding: ${SPACING.sm}px 10px; text-align: left; }
th { background: ${palette.panel}; color: ${palette.mutedText}; font-size: 0.8rem; }
td { border-top: 1px solid ${palette.border}; }
th[align='center'], td[align='center'] { padding: ${SPACING.sm}px 0; text-align: center; }
td[align='center'] > em { display: block; font-size: 2rem; font-weight: 500; line-height: 1.2; }
aside { padding: ${SPACING.md}px ${SPACING.lg}px; border-radius: ${RADIUS.base}px; background: ${palette.primarySoft}; }
aside > b { display: block; color: ${palette.onPrimarySoft}; font-size: 0.85rem; }`;
}

/** A themed page around `bodyHtml`. Its content policy lets it load and run nothing. */
export function createNotePage(bodyHtml: string, palette: Palette, fontScale: number): string {
  return `<!doctype html>
<html lang="en">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<meta http-equiv="Content-Security-Policy" content="default-src 'none'; style-src 'unsafe-inline'">
<title>Grammar note</title>
<style>${createStyleSheet(palette, fontScale)}</style>
<body>${bindPunctuation(bodyHtml)}</body>
</html>`;
}
