import { memoizeLoad } from './async';

/** Values that load on first use, once per key. */
export interface LazyMap<T> {
  load(key: string): Promise<T>;
  /** The value if it has loaded, so that a screen can render without waiting. */
  peek(key: string): T | undefined;
}

export function createLazyMap<T>(loadValue: (key: string) => Promise<T>): LazyMap<T> {
  const values = new Map<string, T>();
  return {
    peek: (key) => values.get(key),
    load: memoizeLoad(async (key) => {
      const value = await loadValue(key);
      values.set(key, value);
      return value;
    }),
  };
}
