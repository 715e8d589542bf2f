import { spawnSync } from 'node:child_process';

import { ROOT_DIRECTORY } from '@/scripts/paths';

function runProofread(code: string, input: string) {
  const options = { cwd: ROOT_DIRECTORY, input, encoding: 'utf8' } as const;
  return spawnSync('npm', ['run', '--silent', 'proofread', '--', code], options);
}

test('prints one line for each line of input', () => {
  expect(runProofread('tr', 'iki kitaplar\r\n\nMerhaba')).toMatchObject({
    status: 0,
    stdout: 'iki kitap\n\nMerhaba\n',
    stderr: '',
  });
});

test('rejects an unknown language code in one line', () => {
  expect(runProofread('xx', '')).toMatchObject({
    status: 1,
    stdout: '',
    stderr: expect.stringMatching(/^Unknown language code "xx".*\n$/),
  });
});
