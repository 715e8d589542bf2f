import { z } from 'zod';

function describeError(error: unknown): string {
  if (error instanceof z.ZodError) {
    return error.issues.map((issue) => `${issue.path.join('.')}: ${issue.message}`).join('; ');
  }
  return error instanceof Error ? error.message : String(error);
}

/** Collects every fault of a pack, so that one run reports them all. */
export class ProblemList {
  readonly messages: string[] = [];

  add(location: string, cause: string): void {
    this.messages.push(`${location}: ${cause}`);
  }

  /** Returns what `compile` returns, or records what it throws under `location`. */
  attempt<T>(location: string, compile: () => T): T | undefined {
    try {
      return compile();
    } catch (error) {
      this.add(location, describeError(error));
      return undefined;
    }
  }
}

export function findDuplicates<T>(items: readonly T[], getKey: (item: T) => string): T[] {
  const seenKeys = new Set<string>();
  return items.filter((item) => {
    const key = getKey(item);
    const isDuplicate = seenKeys.has(key);
    seenKeys.add(key);
    return isDuplicate;
  });
}
