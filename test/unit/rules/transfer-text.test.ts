import { constants, deflateRawSync } from 'node:zlib';

import fc from 'fast-check';

import { EMPTY_STREAK } from '@/rules/streak';
import { decodeTransferText, encodeTransferText } from '@/rules/transfer-text';
import { DEFAULT_SETTINGS } from '@/types/settings';
import { hashText } from '@/utils/text';

import { createCourse, PROPERTY_OPTIONS, TIMESTAMP, TODAY } from './support';

function createSnapshot(phrases) {
  return {
    exportedAt: TIMESTAMP,
    settings: DEFAULT_SETTINGS,
    streak: { ...EMPTY_STREAK, current: 5, longest: 9, lastActiveDate: TODAY },
    activityDays: [{ date: TODAY, streakStatus: 'active', xpByLanguage: { es: 120 } }],
    languages: {
      es: {
        progress: createCourse({ progress: { xp: 120 } }).progress,
        cards: [],
        lessonResults: [],
        phrases: phrases.map((phrase) => ({ phrase, meaning: '', note: '', createdAt: TIMESTAMP })),
        dailyWords: [],
      },
    },
  };
}

/** Frames deflated bytes with a valid checksum, independently of the encoder. */
function frameBytes(deflatedBytes) {
  const payload = deflatedBytes.toString('base64').replace(/=/g, '');
  return `VERBENA:1:${hashText(payload).toString(16)}:${payload}:END`;
}

const frameJson = (value) => frameBytes(deflateRawSync(JSON.stringify(value)));

const SNAPSHOT = createSnapshot(['¿Dónde está?', 'こんにちは', 'مَرْحَبًا', '👩\u200d🍳']);
const TEXT = encodeTransferText(SNAPSHOT);
const LINES = TEXT.match(/.{1,72}/g);

test('a profile with any phrases survives the round trip', () => {
  const phraseLists = fc.array(fc.string({ unit: 'binary', minLength: 1, maxLength: 200 }));
  fc.assert(
    fc.property(phraseLists, (phrases) => {
      const snapshot = createSnapshot(phrases);
      expect(decodeTransferText(encodeTransferText(snapshot))).toEqual({ snapshot });
    }),
    { ...PROPERTY_OPTIONS, numRuns: 30 },
  );
});

test.each([
  ['wrapped', LINES.join('\n')],
  ['wrapped with CRLF', LINES.join('\r\n')],
  ['wrapped inside its header and terminator', [...TEXT].join('\n')],
  ['wrapped with soft line breaks', LINES.join('=\r\n')],
  ['broken by invisible characters', LINES.join('\u200b\u00ad')],
  ['quoted twice in a reply', LINES.map((line) => `> > ${line}`).join('\n')],
  ['in quotation marks', `“${TEXT}”`],
  ['padded', `\ufeff \n\t${TEXT}\u00a0\n\n`],
  ['inside a message', `My Verbena progress:\n${TEXT}\nSent from my phone`],
  ['pasted twice', TEXT + TEXT],
])('text that is %s still imports', (_, text) => {
  expect(decodeTransferText(text)).toEqual({ snapshot: SNAPSHOT });
});

test.each([
  ['empty text', 'not-found', ''],
  ['unrelated text', 'not-found', 'See you at 10:30'],
  ['text without its start', 'cut-off', TEXT.slice(30)],
  ['text without one of its lines', 'altered', LINES.toSpliced(2, 1).join('\n')],
  ['a payload that is not deflate data', 'altered', frameBytes(Buffer.from([0xff, 0xff, 0xff]))],
  ['a payload that is not JSON', 'altered', frameBytes(deflateRawSync('{'))],
  ['an invalid profile', 'altered', frameJson({ ...SNAPSHOT, streak: { current: -1 } })],
  ['a later format version', 'newer', TEXT.replace('VERBENA:1:', 'VERBENA:2:')],
  ['two different exports', 'several', `${TEXT}\n${encodeTransferText(createSnapshot([]))}`],
  ['text over 4,000,000 characters', 'oversized', TEXT.padEnd(4_000_001, 'A')],
])('%s is refused as %s', (_, problem, text) => {
  expect(decodeTransferText(text)).toEqual({ problem });
});

test('text truncated anywhere after its header is refused as cut-off', () => {
  for (let length = 'VERBENA:1:'.length; length < TEXT.length; length += 1) {
    expect(decodeTransferText(TEXT.slice(0, length))).toEqual({ problem: 'cut-off' });
  }
});

test('a change to any payload character is refused as altered', () => {
  const payloadStart = TEXT.indexOf(':', 'VERBENA:1:'.length) + 1;
  for (let index = payloadStart; index < TEXT.lastIndexOf(':END'); index += 1) {
    const text = [...TEXT].with(index, TEXT[index] === 'A' ? 'B' : 'A').join('');
    expect(decodeTransferText(text)).toEqual({ problem: 'altered' });
  }
});

test('a deflate bomb is refused at the limit, without inflating the rest', () => {
  const megabyteBlock = deflateRawSync(Buffer.alloc(1_000_000), {
    finishFlush: constants.Z_FULL_FLUSH,
  });
  // A decoder that reached this invalid block would report "altered".
  const invalidBlock = Buffer.from([0xff, 0xff]);
  const text = frameBytes(Buffer.concat([...Array(100).fill(megabyteBlock), invalidBlock]));
  expect(decodeTransferText(text)).toEqual({ problem: 'oversized' });
});

test('ownership and a restore code added to the text are not imported', () => {
  const text = frameJson({
    ...SNAPSHOT,
    restoreCode: '01AB23CD45EF',
    ownership: { de: { state: 'owned', ownedAt: TIMESTAMP } },
  });
  expect(decodeTransferText(text)).toEqual({ snapshot: SNAPSHOT });
});
