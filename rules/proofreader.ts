import type { Finding, Proofreader, ProofreadingData } from '@/types/proofreading';

import { usesWordSpaces } from './orthography';
import { compileMatchers, findIndependentEdits } from './proofreading/edits';
import { foldSentence, isEnglish, spansOverlap, splitSentences } from './proofreading/sentences';
import { createSetMatcher } from './proofreading/word-lists';

/** One edit can reveal another, as an accent restored on a noun reveals its article's number. */
const MAX_PASS_COUNT = 4;

function shiftFinding(finding: Finding, distance: number): Finding {
  return { ...finding, start: finding.start + distance, end: finding.end + distance };
}

function applyFindings(text: string, findings: Finding[]): string {
  return findings.reduceRight(
    (result, { start, end, replacement }) =>
      result.slice(0, start) + replacement + result.slice(end),
    text,
  );
}

/** The input offset of `offset` in the text that `applied` produced; undefined inside an edit. */
function toInputOffset(offset: number, applied: Finding[]): number | undefined {
  let inputOffset = offset;
  for (const { start, original, replacement } of applied) {
    if (inputOffset <= start) break;
    if (inputOffset < start + replacement.length) return undefined;
    inputOffset -= replacement.length - original.length;
  }
  return inputOffset;
}

/** Adds the `edits` of a later pass. One that covers an earlier finding replaces it. */
function mergeFindings(source: string, applied: Finding[], edits: Finding[]): Finding[] {
  const added = edits.flatMap((edit) => {
    const start = toInputOffset(edit.start, applied);
    const end = toInputOffset(edit.end, applied);
    if (start === undefined || end === undefined) return [];
    return { ...edit, start, end, original: source.slice(start, end) };
  });
  return applied
    .filter((finding) => !added.some((other) => spansOverlap(finding, other)))
    .concat(added)
    .filter(({ original, replacement }) => original !== replacement)
    .sort((first, second) => first.start - second.start);
}

export function createProofreader(data: ProofreadingData): Proofreader {
  const usesSpaces = usesWordSpaces(data.languageCode);
  const rules = data.rules.map(compileMatchers);
  // The keys of a table are also a set.
  const setEntries = Object.entries({ ...data.tables, ...data.sets });
  const sets = new Map(setEntries.map(([name, set]) => [name, createSetMatcher(set)]));
  const isCapitalizedWord = sets.get(data.capitalizedWordSet ?? '')?.hasWord ?? (() => false);

  function proofreadSentence(source: string): Finding[] {
    let findings: Finding[] = [];
    for (let passIndex = 0; passIndex < MAX_PASS_COUNT; passIndex += 1) {
      const sentence = foldSentence(applyFindings(source, findings), data, isCapitalizedWord);
      if (isEnglish(sentence, data)) break;
      const edits = findIndependentEdits(rules, { sentence, sets, usesSpaces }, data);
      if (edits.length === 0) break;
      findings = mergeFindings(source, findings, edits);
    }
    return findings;
  }

  return (text) => {
    const findings = splitSentences(text).flatMap(({ source, offset }) =>
      proofreadSentence(source).map((finding) => shiftFinding(finding, offset)),
    );
    return { corrected: applyFindings(text, findings), findings };
  };
}
