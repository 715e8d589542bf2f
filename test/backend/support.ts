import { randomBytes, randomUUID } from 'node:crypto';

import { deleteApp, initializeApp } from 'firebase/app';
import { connectFunctionsEmulator, getFunctions, httpsCallable } from 'firebase/functions';

import { LOOPBACK_HOST, PROJECT_ID } from '@/dev/emulator';
import { startBackend } from '@/dev/launcher/backend';
import { createRestoreCode } from '@/rules/restore-code';

export const NOT_OWNED = { details: { reason: 'not-owned' } };

export function createIdentity() {
  return { installId: randomUUID(), restoreCode: createRestoreCode(randomBytes(12)) };
}

/** Registers hooks that run the emulators for one test file, with a client on the app's own SDK. */
export function setUpEmulators(getOptions = () => ({})) {
  let app;
  const fixture = {
    async callOverHttp(name, request) {
      return (await httpsCallable(getFunctions(app), name)(request)).data;
    },
    async streamOverHttp(name, request, onChunk = () => undefined) {
      const { stream, data } = await httpsCallable(getFunctions(app), name).stream(request);
      async function readChunks() {
        for await (const chunk of stream) onChunk(chunk);
      }
      const [result] = await Promise.all([data, readChunks()]);
      return result;
    },
    /** Every document's path and fields, as JSON. */
    async dumpFirestore() {
      const collections = await fixture.backend.firestore.listCollections();
      const snapshots = await Promise.all(collections.map((collection) => collection.get()));
      const documents = snapshots.flatMap((snapshot) => snapshot.docs);
      return JSON.stringify(documents.map((document) => [document.ref.path, document.data()]));
    },
  };

  beforeAll(async () => {
    fixture.backend = await startBackend(getOptions());
    app = initializeApp({ projectId: PROJECT_ID });
    connectFunctionsEmulator(getFunctions(app), LOOPBACK_HOST, fixture.backend.ports.functions);
  });
  afterAll(async () => {
    await fixture.backend.stop();
    await deleteApp(app);
  });
  return fixture;
}
