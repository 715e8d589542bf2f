import type { Database, Transaction } from '@/storage/database';
import {
  formatVersionSchema,
  MANIFEST_KEY,
  manifestSchema,
  type Manifest,
} from '@/storage/manifest';

import { createManifest } from './0001-create-manifest';

/** Stages its changes in `transaction` and returns the manifest fields that it changes. */
type Migration = (database: Database, transaction: Transaction) => object | Promise<object>;

/** The migration at index n turns format version n into n + 1. Released entries never change. */
const MIGRATIONS: readonly Migration[] = [createManifest];

export const FORMAT_VERSION = MIGRATIONS.length;

/** Each migration commits together with its version number, so none is applied twice or in part. */
export async function migrateDatabase(database: Database): Promise<Manifest> {
  let stored = (await database.read(MANIFEST_KEY, formatVersionSchema)) ?? { formatVersion: 0 };
  for (const migration of MIGRATIONS.slice(stored.formatVersion)) {
    stored = await database.transact(async (transaction) => {
      const changedFields = await migration(database, transaction);
      const migrated = { ...stored, ...changedFields, formatVersion: stored.formatVersion + 1 };
      transaction.set(MANIFEST_KEY, migrated);
      return migrated;
    });
  }
  // An invalid manifest is quarantined by this read, and rebuilt by the first migration.
  return (await database.read(MANIFEST_KEY, manifestSchema)) ?? migrateDatabase(database);
}
