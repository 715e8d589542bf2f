import { z } from 'zod';

import { MAX_STORED_VALUE_BYTES } from '@/constants/limits';
import { createTaskQueue } from '@/utils/async';
import { logFailure } from '@/utils/logger';
import { hashText } from '@/utils/text';

import type { KeyValueStore } from './key-value-store';

const JOURNAL_KEY = 'verbena/journal';
export const QUARANTINE_PREFIX = 'verbena/quarantine/';

/** Keys with their values, where null stands for "absent". */
const entriesSchema = z.array(z.tuple([z.string(), z.string().nullable()]));
type Entries = z.infer<typeof entriesSchema>;

export interface Transaction {
  set(key: string, value: unknown): void;
  remove(key: string): void;
  /** Runs once the changes are stored, before any later transaction starts. */
  onCommit(callback: () => void): void;
}

/** The store refused a write. Nothing changed, and the same transaction may succeed later. */
export class WriteError extends Error {
  override name = 'WriteError';
}

class DatabaseClosedError extends Error {
  override name = 'DatabaseClosedError';
}

export function parseStoredValue<T>(text: string, schema: z.ZodType<T>): T | undefined {
  try {
    return schema.parse(JSON.parse(text));
  } catch {
    return undefined;
  }
}

function serializeValue(key: string, value: unknown): string {
  const text = JSON.stringify(value);
  const byteCount = new TextEncoder().encode(text).length;
  if (byteCount > MAX_STORED_VALUE_BYTES) {
    throw new RangeError(
      `Value of "${key}" is ${byteCount} bytes; the limit is ${MAX_STORED_VALUE_BYTES}`,
    );
  }
  return text;
}

/**
 * Validated reads and serialised, all-or-nothing transactions over a key-value store. A transaction
 * that changes several keys first saves their old values in a rollback journal, because
 * async-storage's `multiSet` is atomic only on Android.
 */
export class Database {
  private readonly enqueueTask = createTaskQueue();
  /** The old value of each uncommitted write, oldest first. It outlasts a rollback that fails. */
  private undoLog: Entries = [];
  private isClosed = false;

  private constructor(
    private readonly store: KeyValueStore,
    private readonly keys: Set<string>,
    private readonly onQuarantine: (key: string) => void,
  ) {}

  /** Rolls back the transaction, if any, that was in flight when the app last stopped. */
  static async open(store: KeyValueStore, onQuarantine: (key: string) => void): Promise<Database> {
    const database = new Database(store, new Set(await store.getAllKeys()), onQuarantine);
    const journal = await database.read(JOURNAL_KEY, entriesSchema);
    if (journal) database.undoLog = [[JOURNAL_KEY, null], ...journal];
    await database.rollBack();
    return database;
  }

  listKeys(prefix: string): string[] {
    return [...this.keys].filter((key) => key.startsWith(prefix));
  }

  /**
   * Resolves to undefined for an absent key, and for an invalid value once it is quarantined.
   * Rejects when the store fails, so that a failed read is never taken for an empty one.
   */
  async read<T>(key: string, schema: z.ZodType<T>): Promise<T | undefined> {
    const undoEntry = this.undoLog.find(([undoKey]) => undoKey === key);
    const text = undoEntry ? undoEntry[1] : await this.store.getItem(key);
    if (text === null) return undefined;
    const value = parseStoredValue(text, schema);
    if (value === undefined) {
      await this.writeEntries([
        [`${QUARANTINE_PREFIX}${key}/${hashText(text)}`, text],
        [key, null],
      ]);
      this.onQuarantine(key);
    }
    return value;
  }

  /** Runs `work` after all earlier transactions and stores its changes atomically. */
  transact<T>(work: (transaction: Transaction) => T | Promise<T>): Promise<T> {
    return this.enqueue(async () => {
      const changes = new Map<string, string | null>();
      const callbacks: (() => void)[] = [];
      const result = await work({
        set: (key, value) => changes.set(key, serializeValue(key, value)),
        remove: (key) => changes.set(key, null),
        onCommit: (callback) => callbacks.push(callback),
      });
      if (changes.size > 0) await this.commit([...changes]);
      for (const callback of callbacks) callback();
      return result;
    });
  }

  /** Removes keys that nothing refers to any more. Not atomic, and needs no free space. */
  purge(keys: readonly string[]): Promise<void> {
    return this.enqueue(async () => {
      // Until it is rolled back, an uncommitted write may still refer to `keys`.
      await this.rollBack();
      await this.writeConcurrently(keys.map((key) => [key, null]));
    });
  }

  /** Stores values under keys that nothing refers to yet. Not atomic. */
  populate(values: [key: string, value: unknown][]): Promise<void> {
    return this.enqueue(async () => {
      // A rejected write may still have been applied, so its key must be listed for the purge.
      for (const [key] of values) this.keys.add(key);
      await this.writeConcurrently(values.map(([key, value]) => [key, serializeValue(key, value)]));
    });
  }

  /** Resolves when the queued transactions have ended. Later ones reject. */
  close(): Promise<void> {
    return this.enqueueTask(async () => {
      this.isClosed = true;
    });
  }

  private enqueue<T>(task: () => Promise<T>): Promise<T> {
    return this.enqueueTask(() => {
      if (this.isClosed) throw new DatabaseClosedError('The database is closed');
      return task();
    });
  }

  private async commit(changes: Entries): Promise<void> {
    try {
      await this.rollBack();
      const oldEntries: Entries = await Promise.all(
        changes.map(async ([key]): Promise<Entries[number]> => [
          key,
          await this.store.getItem(key),
        ]),
      );
      const writes: Entries =
        changes.length === 1
          ? changes
          : [
              [JOURNAL_KEY, serializeValue(JOURNAL_KEY, oldEntries)],
              ...changes,
              [JOURNAL_KEY, null],
            ];
      await this.writeWithUndoLog(writes, oldEntries);
      this.undoLog = [];
    } catch (cause) {
      // A rollback that fails here is repeated before the next commit, or at the next start.
      await this.rollBack().catch((error: unknown) => logFailure('Rollback', error));
      throw new WriteError(`Could not store ${changes.length} key(s)`, { cause });
    }
  }

  private async writeWithUndoLog(writes: Entries, oldEntries: Entries): Promise<void> {
    const storedTexts = new Map(oldEntries);
    for (const [key, text] of writes) {
      const oldText = storedTexts.get(key) ?? null;
      this.undoLog.push([key, oldText]);
      try {
        await this.writeEntries([[key, text]]);
      } catch (error) {
        // A rejected write may still have been applied. It needs no undo only if it was not.
        if ((await this.store.getItem(key)) === oldText) this.undoLog.pop();
        throw error;
      }
      storedTexts.set(key, text);
    }
  }

  private async rollBack(): Promise<void> {
    // In reverse order, each step restores a state that has already fitted in the store, and a
    // removed journal is back before any key changes.
    for (const entry of [...this.undoLog].reverse()) {
      await this.writeEntries([entry]);
      this.undoLog.pop();
    }
  }

  /** Rejects only once every write has settled, so that none overlaps the next task. */
  private async writeConcurrently(entries: Entries): Promise<void> {
    const writes = entries.map((entry) => this.writeEntries([entry]));
    await Promise.allSettled(writes);
    await Promise.all(writes);
  }

  private async writeEntries(entries: Entries): Promise<void> {
    for (const [key, text] of entries) {
      if (text === null) {
        await this.store.removeItem(key);
        this.keys.delete(key);
      } else {
        await this.store.setItem(key, text);
        this.keys.add(key);
      }
    }
  }
}
