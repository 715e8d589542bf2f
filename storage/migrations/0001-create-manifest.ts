import type { Database } from '@/storage/database';
import { getScopePrefix, type Scope } from '@/storage/manifest';

/**
 * Data exists without a manifest only when the manifest was quarantined. The lowest generation is
 * then the complete one: a higher one is an import that never finished.
 */
function findGeneration(database: Database, scope: Scope): number {
  const prefix = getScopePrefix(scope);
  const generations = database
    .listKeys(prefix)
    .map((key) => parseInt(key.slice(prefix.length), 10));
  return generations.sort((first, second) => first - second)[0] ?? 1;
}

export function createManifest(database: Database): object {
  return {
    generations: {
      profile: findGeneration(database, 'profile'),
      chats: findGeneration(database, 'chats'),
    },
  };
}
