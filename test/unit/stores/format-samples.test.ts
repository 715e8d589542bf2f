import { createHash } from 'node:crypto';

import { decodeTransferText, encodeTransferText } from '@/rules/transfer-text';
import { FORMAT_VERSION } from '@/storage/migrations';

import { installTestEnvironment, launchApp } from './support/app';
import { createSampleStore, readAllData, readFixture, readProfile } from './support/samples';

/** Released apps wrote data like these samples. A new format adds a sample and edits none. */
const SAMPLE_CHECKSUMS = {
  'format-1.json': '5b41e7791c94eac6f2557551f305868441c0b2de3427787441f0207c4c9cda65',
  'transfer-1.txt': '80366c51ea820937169d29ed80d092948eb68a9945a673e0327cf3119658ae5f',
};
const FORMAT_VERSIONS = Array.from({ length: FORMAT_VERSION }, (_, index) => index + 1);
/** The samples' learner in the current types. Unlike the samples, this file follows migrations. */
const EXPECTED_DATA = JSON.parse(readFixture('expected-data.json'));

installTestEnvironment();

test.each(Object.entries(SAMPLE_CHECKSUMS))('the sample %s is unchanged', (fileName, checksum) => {
  expect(createHash('sha256').update(readFixture(fileName)).digest('hex')).toBe(checksum);
});

describe.each(FORMAT_VERSIONS)('storage format version %i', (version) => {
  test('has a frozen sample', () => {
    expect(Object.keys(SAMPLE_CHECKSUMS)).toContain(`format-${version}.json`);
  });

  test('opens with every record and field', async () => {
    const app = await launchApp(createSampleStore(version));

    expect(await readAllData(app)).toEqual(EXPECTED_DATA);
    expect(app.state.hasQuarantinedData).toBe(false);
  });
});

test('the transfer version that the app writes has a frozen sample', async () => {
  const app = await launchApp();

  const [, version] = encodeTransferText(await app.state.exportProfile()).split(':');

  expect(Object.keys(SAMPLE_CHECKSUMS)).toContain(`transfer-${version}.txt`);
});

test('transfer text version 1 imports with every record and field', async () => {
  const app = await launchApp();
  const { settings } = EXPECTED_DATA.profile;

  await app.state.importProfile(decodeTransferText(readFixture('transfer-1.txt')).snapshot);

  expect(await readProfile(app)).toEqual({
    ...EXPECTED_DATA.profile,
    settings: { ...settings, reminder: { ...settings.reminder, isEnabled: false } },
  });
});
