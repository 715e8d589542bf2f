import { createProofreader } from '@/rules/proofreader';
import { toSortedLines } from '@/rules/proofreading/word-lists';
import { findDuplicates } from '@/scripts/content/problems';
import { listYamlSlugs, readYaml, type PackSource } from '@/scripts/content/source';
import type { Pack } from '@/types/pack';
import type { ProofreadingData } from '@/types/proofreading';

import { DefinitionResolver } from './definitions';
import { listExampleFailures } from './examples';
import { Lexicon } from './lexicon';
import { ENGLISH_MARKERS } from './lexicons/english';
import { LEXICON_LOADERS } from './lexicons/loaders';
import { addPackLexicon } from './pack-lexicon';
import { compileRule, includeWordLists } from './rules';
import { fileSchema, ruleSchema, type ProofreadingFile } from './schema';

type Section = 'sets' | 'tables' | 'paradigms' | 'patterns' | 'rules';
type NamedFile = ProofreadingFile & { fileName: string };

interface Entry {
  name: string;
  value: unknown;
  location: string;
}

const WORD_LIST_SECTIONS: Section[] = ['sets', 'tables', 'paradigms'];

function readFiles(source: PackSource): NamedFile[] {
  return listYamlSlugs(source, 'proofreading').flatMap((slug) => {
    const fileName = `proofreading/${slug}.yaml`;
    const file = readYaml(source, fileName, fileSchema);
    return file ? { ...file, fileName } : [];
  });
}

function listEntries(files: NamedFile[], sections: Section[]): Entry[] {
  return files.flatMap((file) =>
    sections
      .flatMap((section) => Object.entries<unknown>(file[section]))
      .map(([name, value]) => ({ name, value, location: `${file.fileName}: ${name}` })),
  );
}

function mergeFiles(source: PackSource, files: NamedFile[]): ProofreadingFile {
  const namespaces: Section[][] = [WORD_LIST_SECTIONS, ['patterns'], ['rules']];
  for (const sections of namespaces) {
    for (const entry of findDuplicates(listEntries(files, sections), ({ name }) => name)) {
      source.problems.add(entry.location, `duplicate name "${entry.name}"`);
    }
  }
  return files.reduce<ProofreadingFile>(
    (merged, file) => ({
      ...merged,
      ...file,
      unless: [...merged.unless, ...file.unless],
      sets: { ...merged.sets, ...file.sets },
      tables: { ...merged.tables, ...file.tables },
      paradigms: { ...merged.paradigms, ...file.paradigms },
      patterns: { ...merged.patterns, ...file.patterns },
      rules: { ...merged.rules, ...file.rules },
    }),
    fileSchema.parse({}),
  );
}

/** Compiles the rules and runs their examples. Faults are recorded in `source.problems`. */
export function compileProofreading(source: PackSource, pack: Pack): ProofreadingData {
  const { problems } = source;
  const files = readFiles(source);
  const definitions = mergeFiles(source, files);
  const { ignoredCharacters = '', capitalizedWords, patterns } = definitions;

  const lexicon = new Lexicon();
  addPackLexicon(lexicon, pack, ignoredCharacters);
  const packWords = lexicon.sets.get('pack.text') ?? new Set();
  LEXICON_LOADERS[pack.languageCode]?.(lexicon, packWords);
  const resolver = new DefinitionResolver(definitions, lexicon);
  for (const { name, location } of listEntries(files, WORD_LIST_SECTIONS)) {
    problems.attempt(location, () => resolver.resolveName(name));
  }

  const data: ProofreadingData = {
    languageCode: pack.languageCode,
    ignoredCharacters,
    capitalizedWordSet: capitalizedWords,
    englishMarkers: toSortedLines(ENGLISH_MARKERS.filter((word) => !packWords.has(word))),
    sets: {},
    tables: {},
    rules: [],
  };
  const compiledRules = listEntries(files, ['rules']).flatMap(
    ({ location, value }) =>
      problems.attempt(location, () => {
        const entry = ruleSchema.parse(value);
        const unless = [...entry.unless, ...definitions.unless];
        const rule = compileRule(source, pack, { ...entry, unless }, patterns);
        includeWordLists(data, rule, resolver);
        return { location, entry, rule };
      }) ?? [],
  );
  data.rules = compiledRules.map(({ rule }) => rule);
  const proofread = createProofreader(data);
  for (const { location, entry, rule } of compiledRules) {
    for (const cause of listExampleFailures(entry, rule, data, proofread))
      problems.add(location, cause);
  }
  return data;
}
