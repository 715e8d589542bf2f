import { mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { findLanguage, LANGUAGES } from '@/content/languages';
import { GENERATED_DIRECTORY, PACKS_DIRECTORY } from '@/scripts/paths';
import { LEVELS, type Language, type Level } from '@/types/language';
import type { Pack } from '@/types/pack';

import { compilePack } from './pack';
import { ProblemList } from './problems';
import { compileProofreadingWithCache } from './proofreading/cache';

function writeGeneratedFile(name: string, contents: string): void {
  const filePath = path.join(GENERATED_DIRECTORY, name);
  mkdirSync(path.dirname(filePath), { recursive: true });
  writeFileSync(filePath, contents);
}

/** Bundlers need a literal path in each `import()` to give every pack its own chunk. */
function writePackIndex(): void {
  const rows = LANGUAGES.map(({ code }) => `  ${code}: () => import('./${code}.json'),\n`);
  writeGeneratedFile('index.js', `export const PACK_IMPORTS = {\n${rows.join('')}};\n`);
  writeGeneratedFile(
    'index.d.ts',
    "import type { Pack } from '@/types/pack';\n" +
      'export const PACK_IMPORTS: Record<string, () => Promise<{ default: Pack }>>;\n',
  );
}

function countByLevel(items: { level: Level }[]): string {
  const counts = LEVELS.map((level) => items.filter((item) => item.level === level).length);
  return `${items.length} (${counts.join('/')})`;
}

function describeCounts(pack: Pack, ruleCount: number): string {
  const exerciseCount = pack.lessons.flatMap((lesson) => lesson.exercises).length;
  return [
    `${pack.languageCode}: lessons ${countByLevel(pack.lessons)}`,
    `exercises ${exerciseCount}`,
    `words ${countByLevel(pack.words)}`,
    `scenarios ${countByLevel(pack.scenarios)}`,
    `proofreading rules ${ruleCount}`,
  ].join(', ');
}

function buildLanguage(language: Language): void {
  const directory = path.join(PACKS_DIRECTORY, language.code);
  const source = { language, directory, problems: new ProblemList() };
  const pack = compilePack(source);
  const proofreading = pack && compileProofreadingWithCache(source, pack);
  if (!pack || !proofreading || source.problems.messages.length > 0) {
    for (const message of source.problems.messages) {
      console.error(`content/packs/${language.code}/${message}`);
    }
    process.exitCode = 1;
    return;
  }
  writeGeneratedFile(`${language.code}.json`, JSON.stringify(pack));
  writeGeneratedFile(`proofreading/${language.code}.json`, JSON.stringify(proofreading));
  console.log(describeCounts(pack, proofreading.rules.length));
}

const requestedCodes = process.argv.slice(2);
const unknownCode = requestedCodes.find((code) => !findLanguage(code));
if (unknownCode) {
  console.error(`Unknown language code "${unknownCode}".`);
  process.exit(1);
}
console.log(`Counts in brackets are ${LEVELS.join('/')}.`);
LANGUAGES.filter(
  ({ code }) => requestedCodes.length === 0 || requestedCodes.includes(code),
).forEach(buildLanguage);
writePackIndex();
