import { useEffect } from 'react';

import type { SearchIndex } from '@/rules/search';

import { useTextEntry, type TextEntry } from './use-text-entry';

const INDEX_BATCH_SIZE = 250;

/** A search field's state and its matches. The index fills in batches after the first paint. */
export function useSearch<T>(
  index: SearchIndex<T>,
  items: readonly T[],
): { query: TextEntry; matches: readonly T[] } {
  const query = useTextEntry();
  useEffect(() => {
    function indexBatch(start: number): void {
      index.addItems(items.slice(start, start + INDEX_BATCH_SIZE));
      if (start < items.length) timer = setTimeout(() => indexBatch(start + INDEX_BATCH_SIZE));
    }
    let timer = setTimeout(() => indexBatch(0));
    return () => clearTimeout(timer);
  }, [index, items]);
  return { query, matches: index.filterItems(items, query.text) };
}
