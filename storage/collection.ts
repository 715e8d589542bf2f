import { z } from 'zod';

import type { Database, Transaction } from './database';

/** In UTF-16 units of JSON. Small enough that a journal of several pages fits in one value. */
const MAX_PAGE_LENGTH = 20_000;

interface Page<T> {
  /** Orders the pages and ends the page's key. A split gives fractional positions. */
  position: number;
  records: T[];
}

interface CollectionChange<T> {
  /** Replaces the record that has the same id, or else adds the record. */
  put?: readonly T[];
  /** The id of the record that added records follow. The default is the last record. */
  insertAfterId?: string;
  removeId?: string;
}

/** Halves a page until each part fits. New parts are positioned before `nextPosition`. */
function splitPage<T>(page: Page<T>, nextPosition: number): Page<T>[] {
  const { position, records } = page;
  if (records.length < 2 || JSON.stringify(records).length <= MAX_PAGE_LENGTH) return [page];
  const middleIndex = Math.ceil(records.length / 2);
  const middlePosition = (position + nextPosition) / 2;
  return [
    ...splitPage({ position, records: records.slice(0, middleIndex) }, middlePosition),
    ...splitPage({ position: middlePosition, records: records.slice(middleIndex) }, nextPosition),
  ];
}

/** Divides records into as few pages as hold them. */
function packRecords<T>(records: T[]): T[][] {
  const pages: T[][] = [];
  let pageLength = Infinity;
  for (const record of records) {
    const recordLength = JSON.stringify(record).length + ','.length;
    if (pageLength + recordLength >= MAX_PAGE_LENGTH) {
      pages.push([]);
      pageLength = 0;
    }
    pages.at(-1)?.push(record);
    pageLength += recordLength;
  }
  return pages;
}

/**
 * An ordered list of records stored in pages of bounded size. A change rewrites only its own page,
 * and the newest records load without the older ones. Load before the first `write`.
 */
export class Collection<T> {
  private pages: Page<T>[] = [];
  private unloadedPositions: number[] | undefined;

  constructor(
    private readonly database: Database,
    private readonly keyPrefix: string,
    private readonly recordSchema: z.ZodType<T>,
    private readonly getId: (record: T) => string,
  ) {}

  /** The loaded records, oldest first. */
  getRecords(): T[] {
    return this.pages.flatMap((page) => page.records);
  }

  hasUnloadedRecords(): boolean {
    return this.unloadedPositions?.length !== 0;
  }

  /** Loads pages from the end until `minRecordCount` records, or all of them, are loaded. */
  load(minRecordCount = Infinity): Promise<T[]> {
    return this.database.transact(async () => {
      const positions = (this.unloadedPositions ??= this.listStoredPositions());
      // A full load reads all pages at once. A partial one cannot know how many it needs.
      const batchSize = minRecordCount === Infinity ? positions.length : 1;
      while (positions.length > 0 && this.getRecords().length < minRecordCount) {
        const pages = await Promise.all(
          positions.slice(-batchSize).map((position) => this.readPage(position)),
        );
        positions.splice(-batchSize);
        this.pages = [...pages.filter((page) => page.records.length > 0), ...this.pages];
      }
      return this.getRecords();
    });
  }

  /** Stages `change`. Call it once per transaction; `getRecords` shows it after the commit. */
  write(transaction: Transaction, change: CollectionChange<T>): void {
    if (!this.unloadedPositions) throw new Error(`"${this.keyPrefix}" was written before loading`);
    const editedPages = this.applyChange(change);
    const pages = editedPages.flatMap((page, index) =>
      this.pages.includes(page)
        ? [page]
        : splitPage(page, editedPages[index + 1]?.position ?? page.position + 2),
    );
    for (const page of pages.filter((candidate) => !this.pages.includes(candidate))) {
      if (page.records.length > 0) transaction.set(this.getKey(page.position), page.records);
      else transaction.remove(this.getKey(page.position));
    }
    transaction.onCommit(() => {
      this.pages = pages.filter((page) => page.records.length > 0);
    });
  }

  /** Fills an empty collection. Not atomic: use it under a prefix not yet in use. */
  fill(records: T[]): Promise<void> {
    return this.database.populate(
      packRecords(records).map((pageRecords, position) => [this.getKey(position), pageRecords]),
    );
  }

  /** Returns the pages after `change`. An untouched page keeps its identity. */
  private applyChange({ put = [], insertAfterId, removeId }: CollectionChange<T>): Page<T>[] {
    const pages = this.pages.length > 0 ? [...this.pages] : [{ position: 0, records: [] }];

    const replaceRecord = (
      id: string | undefined,
      getReplacements: (record: T) => T[],
    ): boolean => {
      if (id === undefined) return false;
      const hasId = (record: T): boolean => this.getId(record) === id;
      const index = pages.findLastIndex(({ records }) => records.some(hasId));
      const page = pages[index];
      if (!page) return false;
      pages[index] = {
        ...page,
        records: page.records.flatMap((record) =>
          hasId(record) ? getReplacements(record) : [record],
        ),
      };
      return true;
    };

    for (const record of put.map((unchecked) => this.recordSchema.parse(unchecked))) {
      if (replaceRecord(this.getId(record), () => [record])) continue;
      if (replaceRecord(insertAfterId, (anchor) => [anchor, record])) continue;
      const lastPage = pages.pop();
      if (lastPage) pages.push({ ...lastPage, records: [...lastPage.records, record] });
    }
    replaceRecord(removeId, () => []);
    return pages;
  }

  private async readPage(position: number): Promise<Page<T>> {
    const records = await this.database.read(this.getKey(position), z.array(this.recordSchema));
    return { position, records: records ?? [] };
  }

  private listStoredPositions(): number[] {
    return this.database
      .listKeys(`${this.keyPrefix}/`)
      .map((key) => Number(key.slice(this.keyPrefix.length + 1)))
      .sort((first, second) => first - second);
  }

  private getKey(position: number): string {
    return `${this.keyPrefix}/${position}`;
  }
}
