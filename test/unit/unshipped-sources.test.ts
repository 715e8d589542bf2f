import { findUnshippedSource } from '@/scripts/unshipped-sources';

test.each([
  '/dev/DevRoot.tsx',
  '/test/support/fake-services.ts',
  '../../dev/functions/LocalBilling.ts',
])('the release build refuses the source %s', (source) => {
  expect(findUnshippedSource(['/Root.tsx', source])).toBe(source);
});

test('the release build allows a dev directory inside a package', () => {
  expect(findUnshippedSource(['/node_modules/expo/src/dev/index.ts'])).toBeUndefined();
});
