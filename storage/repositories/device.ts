import type { Database } from '@/storage/database';
import { createDocument, type Document } from '@/storage/document';
import { identitySchema, ownershipSchema, type Identity, type Ownership } from '@/types/purchase';

/** What purchases hang on. Neither an import nor "Delete all progress" touches it. */
export interface DeviceRepositories {
  identity: Document<Identity>;
  ownership: Document<Ownership>;
}

export function createDeviceRepositories(database: Database): DeviceRepositories {
  return {
    identity: createDocument(database, 'verbena/identity', identitySchema),
    ownership: createDocument(database, 'verbena/ownership', ownershipSchema),
  };
}
