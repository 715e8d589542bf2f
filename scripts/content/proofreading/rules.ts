import { createId, type PackSource } from '@/scripts/content/source';
import type { Pack } from '@/types/pack';
import {
  BUILT_IN_SETS,
  ORIGINAL_LABEL,
  REPLACEMENT_LABEL,
  type Pattern,
  type ProofreadingData,
  type ProofreadingRule,
  type Template,
} from '@/types/proofreading';

import type { DefinitionResolver } from './definitions';
import { listElements, listExpressions, parsePattern, parseTemplate } from './notation';
import type { RuleEntry } from './schema';

function listLabels(pattern: Pattern): string[] {
  return listElements(pattern).flatMap((element) => ('label' in element && element.label) || []);
}

function parseBoundedPattern(text: string, namedPatterns: Record<string, string>): Pattern {
  const pattern = parsePattern(text, namedPatterns);
  const gapCount = listElements(pattern).filter(({ type }) => type === 'gap').length;
  if (gapCount > 1) throw new Error(`more than one "..." in "${text}"`);
  return pattern;
}

function parseCheckedTemplate(text: string, labels: string[]): Template {
  const template = parseTemplate(text);
  for (const expression of listExpressions(template)) {
    if ('label' in expression && !labels.includes(expression.label)) {
      throw new Error(`unknown label "${expression.label}" in "${text}"`);
    }
  }
  return template;
}

export function compileRule(
  source: PackSource,
  pack: Pack,
  entry: RuleEntry,
  namedPatterns: Record<string, string>,
): ProofreadingRule {
  const lessonId = createId(source, entry.lesson);
  if (!pack.lessons.some(({ id }) => id === lessonId)) {
    throw new Error(`dangling lesson id "${entry.lesson}"`);
  }
  const alternatives = entry.pattern.map((text) => {
    const pattern = parseBoundedPattern(text, namedPatterns);
    if (listLabels(pattern).includes(ORIGINAL_LABEL)) return pattern;
    throw new Error(`no [text to replace] in "${text}"`);
  });
  const labels = alternatives.flatMap(listLabels);
  return {
    pattern: [{ type: 'group', alternatives }],
    exceptions: entry.unless.map((text) => parseBoundedPattern(text, namedPatterns)),
    replacement: parseCheckedTemplate(entry.replacement, labels),
    reason: parseCheckedTemplate(entry.reason, [...labels, REPLACEMENT_LABEL]),
    lessonId,
    skipsUpperCase: entry.skipsUpperCase,
  };
}

/** Copies into `data` the sets and tables that `rule` reads, so that nothing unused is shipped. */
export function includeWordLists(
  data: ProofreadingData,
  rule: ProofreadingRule,
  resolver: DefinitionResolver,
): void {
  const setNames = [rule.pattern, ...rule.exceptions]
    .flatMap(listElements)
    .flatMap((slot) => (slot.type === 'slot' ? [...slot.requiredSets, ...slot.excludedSets] : []))
    .concat(data.capitalizedWordSet ?? [])
    .filter((name) => !BUILT_IN_SETS.some((builtInName) => builtInName === name));
  const tableNames = listExpressions([...rule.replacement, ...rule.reason]).flatMap((expression) =>
    'table' in expression ? expression.table : [],
  );
  for (const name of setNames) {
    if (resolver.isKeySet(name)) tableNames.push(name);
    else data.sets[name] ??= resolver.serializeSet(name);
  }
  for (const name of tableNames) data.tables[name] ??= resolver.serializeTable(name);
}
