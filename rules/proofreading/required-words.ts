import type { Pattern, PatternElement } from '@/types/proofreading';

const LETTERS = /^[\p{L}\p{M}]+$/u;

function isWordEdge(neighbor: PatternElement | undefined): boolean {
  return neighbor === undefined || neighbor.type === 'boundary';
}

/** The words of which every match of `element` contains one; undefined when they are unknown. */
function listRequiredWords(element: PatternElement): string[] | undefined {
  if (element.type === 'literal') return LETTERS.test(element.text) ? [element.text] : undefined;
  if (element.type !== 'group') return undefined;
  const wordLists = element.alternatives.map((pattern) => listRequiredWordLists(pattern)[0]);
  return wordLists.every((words) => words !== undefined) ? wordLists.flat() : undefined;
}

/** In a language with spaces, `pattern` matches only a sentence that has a word of each list. */
export function listRequiredWordLists(pattern: Pattern): string[][] {
  return pattern
    .filter((_, index) => isWordEdge(pattern[index - 1]) && isWordEdge(pattern[index + 1]))
    .map(listRequiredWords)
    .filter((words) => words !== undefined);
}
