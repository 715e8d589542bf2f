import path from 'node:path';
import { createInterface } from 'node:readline';

import { findLanguage, LANGUAGES } from '@/content/languages';
import { createProofreader } from '@/rules/proofreader';

import { compilePack } from './content/pack';
import { ProblemList } from './content/problems';
import { compileProofreadingWithCache } from './content/proofreading/cache';
import { PACKS_DIRECTORY } from './paths';

const [requestedCode = ''] = process.argv.slice(2);
const language = findLanguage(requestedCode);
if (!language) {
  const codes = LANGUAGES.map(({ code }) => code).join(', ');
  console.error(`Unknown language code "${requestedCode}"; expected one of ${codes}.`);
  process.exit(1);
}

// Compiled from the YAML, so that it needs no content build and reflects edited rules.
const directory = path.join(PACKS_DIRECTORY, language.code);
const source = { language, directory, problems: new ProblemList() };
const pack = compilePack(source);
const data = pack && compileProofreadingWithCache(source, pack);
for (const message of source.problems.messages) {
  console.error(`content/packs/${language.code}/${message}`);
  process.exitCode = 1;
}
if (data) {
  const proofread = createProofreader(data);
  createInterface({ input: process.stdin, crlfDelay: Infinity }).on('line', (line) => {
    console.log(proofread(line).corrected);
  });
}
