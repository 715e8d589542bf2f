/** French puts a space before some marks, which must not wrap onto a line of their own. */
export function bindPunctuation(text: string): string {
  return text.replace(/ (?=[?!;:»])/g, '\u00a0');
}

/** Keeps a quoted ending such as “-ar” from breaking after its hyphen. */
export function bindQuotedEndings(text: string): string {
  return text.replaceAll('“-', '“-\u2060');
}
