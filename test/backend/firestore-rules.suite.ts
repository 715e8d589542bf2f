import { initializeTestEnvironment } from '@firebase/rules-unit-testing';
import {
  collection,
  deleteDoc,
  doc,
  getDoc,
  getDocs,
  setDoc,
  setLogLevel,
  updateDoc,
} from 'firebase/firestore';

import { LOOPBACK_HOST, PROJECT_ID } from '@/dev/emulator';
import { OWNER_IDENTITY } from '@/dev/test-identity';

const COLLECTIONS = [
  'installs',
  'payments',
  'guesses',
  'localCheckouts',
  'installs/any/nested',
  'unknown',
];
const { installId } = OWNER_IDENTITY;
const FIELDS = { installId, languages: ['de'], status: 'paid' };

const OPERATIONS = {
  get: (firestore, path) => getDoc(doc(firestore, path, installId)),
  list: (firestore, path) => getDocs(collection(firestore, path)),
  create: (firestore, path) => setDoc(doc(firestore, path, 'new'), FIELDS),
  update: (firestore, path) => updateDoc(doc(firestore, path, installId), FIELDS),
  delete: (firestore, path) => deleteDoc(doc(firestore, path, installId)),
};

// The emulator loads the project's firestore.rules when it starts.
export function defineRulesTests(emulators) {
  let environment;

  beforeAll(async () => {
    setLogLevel('silent');
    environment = await initializeTestEnvironment({
      projectId: PROJECT_ID,
      firestore: { host: LOOPBACK_HOST, port: emulators.backend.ports.firestore },
    });
    for (const path of COLLECTIONS) {
      await emulators.backend.firestore.doc(`${path}/${installId}`).set({ installId });
    }
  });

  describe.each([
    ['an anonymous client', () => environment.unauthenticatedContext()],
    [
      "a client signed in with the owner's id",
      () => environment.authenticatedContext(installId, OWNER_IDENTITY),
    ],
    [
      'a client that claims a role',
      () => environment.authenticatedContext('admin', { admin: true, role: 'admin' }),
    ],
  ])('%s', (_name, createContext) => {
    let firestore;

    beforeAll(() => {
      firestore = createContext().firestore();
    });
    afterAll(() => firestore.terminate());

    describe.each(Object.entries(OPERATIONS))('is refused %s', (_operation, runOperation) => {
      test.each(COLLECTIONS)('on %s', async (path) => {
        await expect(runOperation(firestore, path)).rejects.toMatchObject({
          code: 'permission-denied',
        });
      });
    });
  });

  afterAll(() => environment.cleanup());
}
