import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { parseArgs } from 'node:util';

import { Presets, SingleBar } from 'cli-progress';

import { findLanguage, LANGUAGES } from '@/content/languages';
import { createCourseLoader } from '@/functions/course-library';
import { readModelSettings } from '@/scripts/model-settings';
import { GENERATED_DIRECTORY } from '@/scripts/paths';
import type { LanguageCode } from '@/types/language';

import { correctSamples, createCorrector } from './corrector';
import { parseSamples } from './samples';
import { scoreOutcomes, type Score } from './score';

function readArguments(): { languageCode: LanguageCode; file: string } {
  const { values, positionals } = parseArgs({
    options: { lang: { type: 'string' } },
    allowPositionals: true,
  });
  const [file] = positionals;
  if (!values.lang || !file || positionals.length > 1)
    throw new Error('Usage: npm run eval -- --lang CODE FILE');
  if (!findLanguage(values.lang)) {
    const codes = LANGUAGES.map(({ code }) => code).join(', ');
    throw new Error(`Unknown language code "${values.lang}"; expected one of ${codes}.`);
  }
  return { languageCode: values.lang, file };
}

function printRatio(label: string, count: number, total: number): void {
  const percentage = total > 0 ? ` (${((100 * count) / total).toFixed(1)}%)` : '';
  console.log(`${label}: ${count} of ${total}${percentage}`);
}

function printScore(score: Score): void {
  printRatio('Errors caught', score.caughtSentenceCount, score.wrongSentenceCount);
  printRatio('Right edits', score.rightEditCount, score.editCount);
  printRatio('Right sentences changed', score.changedRightSentenceCount, score.rightSentenceCount);
}

async function runEvaluation(): Promise<void> {
  const { languageCode, file } = readArguments();
  // npm runs scripts in the project root, and keeps the caller's directory in INIT_CWD.
  const content = await readFile(path.resolve(process.env.INIT_CWD ?? '.', file), 'utf8');
  const samples = parseSamples(content, file);
  const settings = readModelSettings();
  const course = await createCourseLoader(GENERATED_DIRECTORY)(languageCode);
  const correctText = createCorrector(course, settings);

  const progressBar = new SingleBar(
    { stream: process.stderr, noTTYOutput: true },
    Presets.shades_classic,
  );
  progressBar.start(samples.length, 0);
  const { outcomes, failedCallCount } = await correctSamples(samples, correctText, () =>
    progressBar.increment(),
  );
  progressBar.stop();

  console.log(
    settings.baseUrl
      ? `Scored the model "${settings.model}" together with the proofreader.`
      : 'Scored the proofreader alone, because TUTOR_BASE_URL is not set.',
  );
  printScore(scoreOutcomes(outcomes, languageCode));
  if (settings.baseUrl) printRatio('Failed calls, not scored', failedCallCount, samples.length);
  if (outcomes.length === 0)
    throw new Error('Every call failed. Check TUTOR_BASE_URL, TUTOR_MODEL and TUTOR_API_KEY.');
}

runEvaluation().catch((error: unknown) => {
  console.error(error instanceof Error ? error.message : error);
  process.exitCode = 1;
});
