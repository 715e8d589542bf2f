import { useEffect, useState } from 'react';

import type { LazyMap } from '@/utils/lazy-map';
import { logFailure } from '@/utils/logger';

export interface Loaded<T> {
  value: T | undefined;
  /** Present after a failed load. */
  retry?: () => void;
}

interface Outcome<T> {
  map: LazyMap<T>;
  key: string;
  value: T | undefined;
}

/** Loads one value of a lazy map. A value that is already loaded is there on the first render. */
export function useLoaded<T>(map: LazyMap<T>, key: string): Loaded<T> {
  const [outcome, setOutcome] = useState<Outcome<T> | null>(null);
  const isSettled = outcome?.map === map && outcome.key === key;
  const value = isSettled ? outcome.value : map.peek(key);
  const needsLoad = !isSettled && value === undefined;

  useEffect(() => {
    if (!needsLoad) return;
    let isCurrent = true;
    const settle = (loadedValue?: T): void => {
      if (isCurrent) setOutcome({ map, key, value: loadedValue });
    };
    map.load(key).then(settle, (error: unknown) => {
      logFailure('Loading a screen', error);
      settle();
    });
    return () => {
      isCurrent = false;
    };
  }, [map, key, needsLoad]);

  return { value, retry: isSettled && value === undefined ? () => setOutcome(null) : undefined };
}
