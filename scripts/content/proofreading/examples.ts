import { createProofreader } from '@/rules/proofreader';
import { splitList } from '@/scripts/content/notation';
import type { Proofreader, ProofreadingData, ProofreadingRule } from '@/types/proofreading';

import type { RuleEntry } from './schema';

/** Runs the examples of `rule`, alone and through the whole `proofread`, and describes each one that fails. */
export function listExampleFailures(
  entry: RuleEntry,
  rule: ProofreadingRule,
  data: ProofreadingData,
  proofread: Proofreader,
): string[] {
  const proofreadWithRule = createProofreader({ ...data, rules: [rule] });

  const wrongFailures = splitList(entry.wrong).flatMap((example) => {
    const [text, expected] = example.split(' → ');
    if (!text || !expected) return `expected "wrong → right", found "${example}"`;
    if (proofreadWithRule(text).findings.length === 0) return `the rule does not match "${text}"`;
    const { corrected } = proofread(text);
    return corrected === expected ? [] : `"${text}" became "${corrected}"; expected "${expected}"`;
  });
  const rightFailures = splitList(entry.right).flatMap((text) => {
    const { corrected } = proofread(text);
    return corrected === text ? [] : `the right example "${text}" became "${corrected}"`;
  });
  return [...wrongFailures, ...rightFailures];
}
