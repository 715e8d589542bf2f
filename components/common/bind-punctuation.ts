/** French puts a space before some marks, which must not wrap onto a line of their own. */
export function bindPunctuation(text: string): string {
  return text.replace(/ (?=[?!;:»])/g, '\u00a0');
}
