import { logFailure } from '@/utils/logger';

import { Database, parseStoredValue } from './database';
import type { KeyValueStore } from './key-value-store';
import {
  formatVersionSchema,
  getGenerationPrefix,
  getScopePrefix,
  MANIFEST_KEY,
  type Manifest,
  type Scope,
} from './manifest';
import { FORMAT_VERSION, migrateDatabase } from './migrations';
import {
  createConversationRepositories,
  type ConversationRepositories,
} from './repositories/chats';
import { createDeviceRepositories, type DeviceRepositories } from './repositories/device';
import { createProfileRepositories, type ProfileRepositories } from './repositories/profile';

export interface AppStorage {
  database: Database;
  manifest: Manifest;
  device: DeviceRepositories;
  profile: ProfileRepositories;
  chats: ConversationRepositories;
}

export class NewerFormatError extends Error {
  override name = 'NewerFormatError';
}

function createStorage(database: Database, manifest: Manifest): AppStorage {
  return {
    database,
    manifest,
    device: createDeviceRepositories(database),
    profile: createProfileRepositories(database, getGenerationPrefix(manifest, 'profile')),
    chats: createConversationRepositories(database, getGenerationPrefix(manifest, 'chats')),
  };
}

async function purgeOtherGenerations({ database, manifest }: AppStorage): Promise<void> {
  for (const scope of ['profile', 'chats'] as const) {
    const livePrefix = getGenerationPrefix(manifest, scope);
    await database.purge(
      database.listKeys(getScopePrefix(scope)).filter((key) => !key.startsWith(livePrefix)),
    );
  }
}

function logPurgeFailure(error: unknown): void {
  logFailure('Purging unused generations', error);
}

/** Rejects with NewerFormatError, having written nothing, when a newer app stored the data. */
export async function openStorage(
  store: KeyValueStore,
  onQuarantine: (key: string) => void,
): Promise<AppStorage> {
  const manifestText = (await store.getItem(MANIFEST_KEY)) ?? '';
  const storedVersion = parseStoredValue(manifestText, formatVersionSchema)?.formatVersion ?? 0;
  if (storedVersion > FORMAT_VERSION) {
    throw new NewerFormatError(`Stored format version ${storedVersion} is above ${FORMAT_VERSION}`);
  }
  const database = await Database.open(store, onQuarantine);
  const storage = createStorage(database, await migrateDatabase(database));
  await purgeOtherGenerations(storage).catch(logPurgeFailure);
  return storage;
}

/**
 * Replaces whole scopes, all or nothing: `fill` writes a new generation, then one write switches
 * the manifest to it. On success `storage` is closed and must be opened again, which purges the
 * old generation.
 */
export async function replaceScopes(
  storage: AppStorage,
  scopes: readonly Scope[],
  fill?: (nextStorage: AppStorage) => Promise<void>,
): Promise<void> {
  const { database, manifest } = storage;
  const nextManifest = { ...manifest, generations: { ...manifest.generations } };
  for (const scope of scopes) nextManifest.generations[scope] += 1;
  try {
    await purgeOtherGenerations(storage);
    await fill?.(createStorage(database, nextManifest));
    await database.transact((transaction) => transaction.set(MANIFEST_KEY, nextManifest));
  } catch (error) {
    await purgeOtherGenerations(storage).catch(logPurgeFailure);
    throw error;
  }
  await database.close();
}
