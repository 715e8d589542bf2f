import { uniformInt } from 'pure-rand/distribution/uniformInt';
import { mersenne } from 'pure-rand/generator/mersenne';

import { hashText } from '@/utils/text';

/** The same items and seed always give the same order. */
export function shuffleWithSeed<T>(items: readonly T[], seed: string): T[] {
  const generator = mersenne(hashText(seed));
  const remaining = [...items];
  return items.flatMap(() => remaining.splice(uniformInt(generator, 0, remaining.length - 1), 1));
}
