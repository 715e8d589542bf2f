import { execFile } from 'node:child_process';
import path from 'node:path';

import { ROOT_DIRECTORY } from '@/scripts/paths';

import { createModelReply, setUpModelPartner } from './support';

const SAMPLE_FILE = path.join(__dirname, 'eval-samples.jsonl');

const fixture = setUpModelPartner();

function runEvalCommand(args, { baseUrl = '', model = '', apiKey = '' } = {}) {
  const env = {
    ...process.env,
    TUTOR_BASE_URL: baseUrl,
    TUTOR_MODEL: model,
    TUTOR_API_KEY: apiKey,
  };
  return new Promise((resolve) => {
    execFile(
      process.execPath,
      ['--import', 'tsx', 'scripts/eval/main.ts', ...args],
      { cwd: ROOT_DIRECTORY, env },
      (error, stdout, stderr) =>
        resolve({ exitCode: error?.code ?? 0, lines: stdout.trim().split('\n'), stderr }),
    );
  });
}

test('without a model, scores the proofreader alone, with the progress bar on stderr', async () => {
  expect(await runEvalCommand(['--lang', 'es', SAMPLE_FILE])).toEqual({
    exitCode: 0,
    lines: [
      'Scored the proofreader alone, because TUTOR_BASE_URL is not set.',
      'Errors caught: 1 of 2 (50.0%)',
      'Right edits: 1 of 1 (100.0%)',
      'Right sentences changed: 0 of 2 (0.0%)',
    ],
    stderr: expect.stringContaining('4/4'),
  });
});

test('with a model, scores its checked corrections and counts failed calls separately', async () => {
  const proposals = {
    'Atendí la fiesta.': 'Asistí a la fiesta.',
    'Tengo un perro.': 'Yo tengo un perro.',
  };
  fixture.model.answerWith(({ messages }) => {
    const original = messages.at(-1).content;
    if (original === 'Vivo en Lima.') return { httpStatus: 400 };
    const correction = {
      original,
      corrected: proposals[original] ?? original,
      reason: 'A reason.',
    };
    return { content: createModelReply({ correction }) };
  });
  const { lines } = await runEvalCommand(['--lang', 'es', SAMPLE_FILE], fixture.model.settings);
  expect(lines).toEqual([
    'Scored the model "loopback-model" together with the proofreader.',
    'Errors caught: 2 of 2 (100.0%)',
    'Right edits: 2 of 3 (66.7%)',
    'Right sentences changed: 1 of 1 (100.0%)',
    'Failed calls, not scored: 1 of 4 (25.0%)',
  ]);
});

test('exits with an error when every call fails', async () => {
  fixture.model.answerWith(() => ({ httpStatus: 401 }));
  expect(await runEvalCommand(['--lang', 'es', SAMPLE_FILE], fixture.model.settings)).toMatchObject(
    {
      exitCode: 1,
      stderr: expect.stringContaining('Every call failed.'),
    },
  );
});

test.each([
  ['Usage: npm run eval -- --lang CODE FILE', [SAMPLE_FILE]],
  ['Unknown language code "xx"', ['--lang', 'xx', SAMPLE_FILE]],
])('reports invalid arguments: %s', async (expectedMessage, args) => {
  expect(await runEvalCommand(args)).toMatchObject({
    exitCode: 1,
    stderr: expect.stringContaining(expectedMessage),
  });
});
