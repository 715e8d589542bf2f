import fc from 'fast-check';

import { createRestoreCode, formatRestoreCode, parseRestoreCode } from '@/rules/restore-code';

import { PROPERTY_OPTIONS } from './support';

test('the 256 byte values map evenly onto Crockford’s base 32', () => {
  const bytes = Uint8Array.from({ length: 256 }, (_, index) => index);
  expect(createRestoreCode(bytes)).toBe('0123456789ABCDEFGHJKMNPQRSTVWXYZ'.repeat(8));
});

test('a code is shown in groups of four', () => {
  expect(formatRestoreCode('01AB23CD45EF')).toBe('01AB-23CD-45EF');
});

test('any code is parsed back from its shown form', () => {
  fc.assert(
    fc.property(fc.uint8Array({ minLength: 12, maxLength: 12 }), (bytes) => {
      const code = createRestoreCode(bytes);
      expect(parseRestoreCode(formatRestoreCode(code))).toEqual({ code });
    }),
    PROPERTY_OPTIONS,
  );
});

test.each([
  ['lower case', '01ab23cd45ef'],
  ['spaces and a line end', ' 01AB 23CD\u00a045EF\r\n'],
  ['typographic dashes', '01AB–23CD—45EF'],
  ['O for 0 and I for 1', 'OIAB-23CD-45EF'],
  ['o for 0 and l for 1', 'olab-23cd-45ef'],
  ['a Turkish İ for 1', '0İAB-23CD-45EF'],
  ['a Japanese keyboard’s characters', '０１ＡＢー２３ＣＤー４５ＥＦ'],
  ['invisible marks', '\ufeff\u200e01AB-23CD-45EF\u200b'],
  ['quotes and a full stop', '“01AB-23CD-45EF”.'],
])('a code typed with %s is accepted', (_, typed) => {
  expect(parseRestoreCode(typed)).toEqual({ code: '01AB23CD45EF' });
});

test.each([
  ['', 'A restore code has 12 letters and digits. This one has 0.'],
  ['01AB-23CD-45E', 'A restore code has 12 letters and digits. This one has 11.'],
  ['01AB-23CD-45EFG', 'A restore code has 12 letters and digits. This one has 13.'],
  ['01AB-23CD-45EU', 'A restore code never contains “U”.'],
  ['01AB-23CD-45😀', 'A restore code never contains “😀”.'],
])('"%s" is refused with its cause', (typed, problem) => {
  expect(parseRestoreCode(typed)).toEqual({ problem });
});
