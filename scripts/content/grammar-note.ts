import { marked, Marked } from 'marked';

import type { Language } from '@/types/language';

const MIN_WORD_COUNT = 120;
const MAX_WORD_COUNT = 300;

function checkTokens(markdown: string): void {
  marked.walkTokens(marked.lexer(markdown), (token) => {
    if (token.type === 'html') throw new Error(`raw HTML "${token.raw.trim()}"`);
    if (token.type === 'link' || token.type === 'image') {
      throw new Error(`a note cannot hold the ${token.type} "${token.raw}"`);
    }
  });
}

function createMarkdownRenderer(language: Language): Marked {
  return new Marked({
    renderer: {
      em({ tokens }) {
        // A word joiner keeps a suffix such as "-es" on one line with its hyphen.
        const html = this.parser.parseInline(tokens).replace(/^-/, '-\u2060');
        // A right-to-left phrase is an inline block, after which a full stop could wrap alone.
        const wordJoiner = language.isRightToLeft ? '\u2060' : '';
        return `<em lang="${language.voiceTags[0]}" dir="auto">${html}</em>${wordJoiner}`;
      },
    },
  });
}

/** Checks a lesson's markdown note, and renders it with its cultural tip as an HTML fragment. */
export function compileGrammarNote(
  note: string,
  tip: string | undefined,
  language: Language,
): string {
  checkTokens(note);
  checkTokens(tip ?? '');
  const markdown = createMarkdownRenderer(language);
  const noteHtml = markdown
    .parse(note, { async: false })
    .replace(/<table>[^]*?<\/table>/g, '<div class="table" tabindex="0">$&</div>');
  const wordCount = note.split(/\s+/).filter((word) => /[\p{L}\p{N}]/u.test(word)).length;
  if (wordCount < MIN_WORD_COUNT || wordCount > MAX_WORD_COUNT) {
    throw new Error(`${wordCount} words; expected ${MIN_WORD_COUNT} to ${MAX_WORD_COUNT}`);
  }
  if (!tip) return noteHtml;
  return `${noteHtml}<aside><b>Cultural tip</b>${markdown.parseInline(tip, { async: false })}</aside>`;
}
