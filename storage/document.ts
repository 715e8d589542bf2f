import type { z } from 'zod';

import type { Database, Transaction } from './database';

/** One value under one key. */
export interface Document<T> {
  read(): Promise<T | undefined>;
  write(transaction: Transaction, value: T): void;
  remove(transaction: Transaction): void;
}

export function createDocument<T>(
  database: Database,
  key: string,
  schema: z.ZodType<T>,
): Document<T> {
  return {
    read: () => database.read(key, schema),
    // Validating on the way in keeps a bad value from being quarantined at the next start.
    write: (transaction, value) => transaction.set(key, schema.parse(value)),
    remove: (transaction) => transaction.remove(key),
  };
}
