import { getForwardedAddress } from '@/functions/caller-address';

const parseHeader = (header) => getForwardedAddress({ headers: { 'x-forwarded-for': header } });

test.each([
  ['uses a single entry', '203.0.113.7', '203.0.113.7'],
  ['ignores the entries that the caller sent', '192.0.2.1, 192.0.2.2,203.0.113.7', '203.0.113.7'],
  ['reads IPv4-mapped IPv6 as IPv4', '::ffff:203.0.113.7', '203.0.113.7'],
  ['never falls back to an earlier entry', '192.0.2.1, invalid', 'unknown'],
  ['gives one shared key without the header', undefined, 'unknown'],
])('%s', (_name, header, expectedAddress) => {
  expect(parseHeader(header)).toBe(expectedAddress);
});

test('counts one IPv6 /64 network as one address', () => {
  expect(parseHeader('2001:db8:0:1::1')).toBe(parseHeader('2001:0DB8:0:1:ffff::2'));
});

test('distinguishes IPv6 /64 networks', () => {
  expect(parseHeader('2001:db8:0:1::1')).not.toBe(parseHeader('2001:db8:0:2::1'));
});
