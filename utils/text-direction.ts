const LEFT_TO_RIGHT_MARK = '\u200e';
export const RIGHT_TO_LEFT_MARK = '\u200f';

const ARABIC_RUN = /[\u0600-\u06ff]+(?: +[\u0600-\u06ff]+)*/g;

/**
 * Keeps Arabic quoted in English from reordering the punctuation around it, and from setting the
 * direction of a line that it opens. Android takes that direction from the first strong letter.
 */
export function isolateRightToLeftRuns(text: string): string {
  return text.replace(ARABIC_RUN, `${LEFT_TO_RIGHT_MARK}$&${LEFT_TO_RIGHT_MARK}`);
}
