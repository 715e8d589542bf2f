import { mkdirSync, mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { getLanguage } from '@/content/languages';
import { ProblemList } from '@/scripts/content/problems';
import { compileProofreading } from '@/scripts/content/proofreading/compile';
import { GENERATED_DIRECTORY } from '@/scripts/paths';
import type { Pack } from '@/types/pack';

const pack = JSON.parse(readFileSync(path.join(GENERATED_DIRECTORY, 'tr.json'), 'utf8')) as Pack;

const VALID_RULE = {
  pattern: 'iki [{noun: singular}]',
  replacement: '{singular(noun)}',
  reason: 'Use *{new}*.',
  lesson: 'numbers',
  wrong: 'iki evler → iki ev',
  right: 'iki ev',
};

function listProblems(ruleFields: object, fileFields: object = {}): string[] {
  const directory = mkdtempSync(path.join(tmpdir(), 'verbena-rules-'));
  const file = {
    ...fileFields,
    tables: { singular: 'evler>ev' },
    rules: { count: { ...VALID_RULE, ...ruleFields } },
  };
  const problems = new ProblemList();
  try {
    mkdirSync(path.join(directory, 'proofreading'));
    writeFileSync(path.join(directory, 'proofreading/nouns.yaml'), JSON.stringify(file));
    compileProofreading({ language: getLanguage('tr'), directory, problems }, pack);
  } finally {
    rmSync(directory, { recursive: true });
  }
  return problems.messages;
}

test('accepts a valid rule', () => {
  expect(listProblems({})).toEqual([]);
});

test("applies a file's exceptions to its rules", () => {
  expect(listProblems({ right: '"iki evler"' }, { unless: '" ... "' })).toEqual([]);
});

test.each([
  [{ pattern: 'iki [{noun: missing}]' }, 'unknown set "missing"'],
  [{ pattern: 'iki {noun: singular}' }, 'no [text to replace] in "iki {noun: singular}"'],
  [{ pattern: '(iki [evler]' }, 'unbalanced brackets in "(iki [evler]"'],
  [{ pattern: '@missing [evler]' }, 'unknown or circular pattern "@missing"'],
  [{ replacement: '{missing(noun)}' }, 'unknown table "missing"'],
  [{ reason: 'Use {verb}.' }, 'unknown label "verb" in "Use {verb}."'],
  [{ lesson: 'missing' }, 'dangling lesson id "missing"'],
  [{ wrong: 'üç evler → üç ev' }, 'the rule does not match "üç evler"'],
  [{ wrong: 'iki evler → iki evi' }, '"iki evler" became "iki ev"; expected "iki evi"'],
  [{ right: 'iki evler' }, 'the right example "iki evler" became "iki ev"'],
])('reports the file, rule and cause for %j', (ruleFields, cause) => {
  expect(listProblems(ruleFields)).toEqual([`proofreading/nouns.yaml: count: ${cause}`]);
});

test('reports a set that includes itself', () => {
  expect(listProblems({}, { sets: { loop: '@loop' } })).toEqual([
    'proofreading/nouns.yaml: loop: "loop" is defined in terms of itself',
  ]);
});
