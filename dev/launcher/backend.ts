import { rmSync } from 'node:fs';
import path from 'node:path';

import { context as createBundler } from 'esbuild';
import { deleteApp, initializeApp } from 'firebase-admin/app';
import { getFirestore, type Firestore } from 'firebase-admin/firestore';

import { LOOPBACK_HOST, PROJECT_ID } from '@/dev/emulator';
import { OWNER_IDENTITY, PAID_LANGUAGE_CODES } from '@/dev/test-identity';
import type { ModelSettings } from '@/functions/partner/ModelPartner';
import { hashSecret, openRecords } from '@/functions/purchases/records';
import { prepareFunctionsBundle } from '@/scripts/bundle-functions';
import { FUNCTIONS_REGION } from '@/types/contract';

import { startChild } from './child-process';
import { createEmulatorProject, type EmulatorPorts } from './emulator-project';
import { findFreePort } from './free-port';
import { requireProgram } from './prerequisites';

// Without this, Google's auth library probes the cloud metadata address. The emulator's discovery
// process inherits no variables, so the bundle sets it as well.
process.env.METADATA_SERVER_DETECTION = 'none';
const BUNDLE_BANNER = "process.env.METADATA_SERVER_DETECTION = 'none';";

interface BackendOptions {
  /** The default is any free ports. */
  ports?: EmulatorPorts;
  /** Without a `baseUrl`, the scripted partner answers. */
  model?: ModelSettings;
  rebuildsOnChange?: boolean;
  onOutput?: (text: string) => void;
}

export interface LocalBackend {
  ports: EmulatorPorts;
  /** A callable's URL is this, a slash and its name. */
  functionsUrl: string;
  firestore: Firestore;
  exited: Promise<unknown>;
  /** All that the emulators and the functions have logged. */
  getOutput(): string;
  stop(): Promise<void>;
}

/** Runs the dev entry in the Functions and Firestore emulators, with the test identity seeded. */
export async function startBackend({
  model = {},
  rebuildsOnChange,
  onOutput,
  ...options
}: BackendOptions = {}): Promise<LocalBackend> {
  const firebasePath = requireProgram(
    'firebase',
    'Install the Firebase CLI: npm install --global firebase-tools@14',
  );
  requireProgram('java', 'The Firestore emulator needs Java 17 or later.');
  const ports = options.ports ?? {
    functions: await findFreePort(),
    firestore: await findFreePort(),
  };
  const functionsUrl = `http://${LOOPBACK_HOST}:${ports.functions}/${PROJECT_ID}/${FUNCTIONS_REGION}`;
  const directory = await createEmulatorProject(ports);

  const bundleOptions = prepareFunctionsBundle(
    'dev/functions/index.ts',
    path.join(directory, 'functions/lib'),
  );
  const bundler = await createBundler({ ...bundleOptions, banner: { js: BUNDLE_BANNER } });
  await bundler.rebuild();
  await (rebuildsOnChange ? bundler.watch() : bundler.dispose());

  const emulators = startChild(
    firebasePath,
    ['emulators:start', '--only', 'functions,firestore', '--project', PROJECT_ID],
    {
      cwd: directory,
      env: {
        ...process.env,
        TMPDIR: directory,
        XDG_CONFIG_HOME: directory,
        NO_UPDATE_NOTIFIER: '1',
        FUNCTIONS_DISCOVERY_TIMEOUT: '60',
        LOCAL_FUNCTIONS_URL: functionsUrl,
        TUTOR_BASE_URL: model.baseUrl,
        TUTOR_MODEL: model.model,
        TUTOR_API_KEY: model.apiKey,
      },
      readyPattern: /All emulators ready/,
      onOutput,
    },
  );
  await emulators.ready;

  process.env.FIRESTORE_EMULATOR_HOST = `${LOOPBACK_HOST}:${ports.firestore}`;
  const app = initializeApp({ projectId: PROJECT_ID }, directory);
  const firestore = getFirestore(app);
  await openRecords(firestore)
    .installs.doc(OWNER_IDENTITY.installId)
    .set({
      restoreCodeHash: hashSecret(OWNER_IDENTITY.restoreCode),
      languages: PAID_LANGUAGE_CODES,
    });

  return {
    ports,
    functionsUrl,
    firestore,
    exited: emulators.exited,
    getOutput: emulators.getOutput,
    async stop() {
      await firestore.terminate();
      await Promise.all([deleteApp(app), bundler.dispose(), emulators.stop()]);
      rmSync(directory, { recursive: true, force: true, maxRetries: 3 });
    },
  };
}
