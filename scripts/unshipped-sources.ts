/** Metro's sources start at the project root ("/dev/…"); esbuild's are relative ("../../dev/…"). */
const UNSHIPPED_SOURCE = /^(\/|(\.\.\/)+)(dev|test)\//;

/** The first of a source map's `sources` that comes from dev/ or test/. */
export function findUnshippedSource(sources: readonly string[]): string | undefined {
  return sources.find((source) => UNSHIPPED_SOURCE.test(source));
}
