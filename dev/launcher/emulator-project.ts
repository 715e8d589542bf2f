import { cpSync, mkdirSync, mkdtempSync, symlinkSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { LOOPBACK_HOST } from '@/dev/emulator';
import { ROOT_DIRECTORY } from '@/scripts/paths';

import { findFreePort } from './free-port';

export interface EmulatorPorts {
  functions: number;
  firestore: number;
}

/**
 * Writes a Firebase project for the dev entry into a new temporary directory, and returns its path.
 * Each run has its own directory and ports, so tests can run beside `npm run dev` and each other.
 */
export async function createEmulatorProject(ports: EmulatorPorts): Promise<string> {
  const directory = mkdtempSync(path.join(tmpdir(), 'verbena-'));
  function writeJson(file: string, value: unknown): void {
    mkdirSync(path.dirname(path.join(directory, file)), { recursive: true });
    writeFileSync(path.join(directory, file), JSON.stringify(value));
  }
  const listenOn = async (port?: number): Promise<object> => ({
    host: LOOPBACK_HOST,
    port: port ?? (await findFreePort()),
  });

  writeJson('firebase.json', {
    functions: { source: 'functions', runtime: 'nodejs22' },
    firestore: { rules: 'firestore.rules' },
    emulators: {
      functions: await listenOn(ports.functions),
      firestore: { ...(await listenOn(ports.firestore)), websocketPort: await findFreePort() },
      hub: await listenOn(),
      logging: await listenOn(),
      eventarc: await listenOn(),
      tasks: await listenOn(),
      ui: { enabled: false },
    },
  });
  // The CLI's settings for this run: no login, no analytics, and no message of the day to fetch.
  writeJson('configstore/firebase-tools.json', { motd: { fetched: Date.now() } });
  for (const file of ['firestore.rules', 'functions/package.json']) {
    cpSync(path.join(ROOT_DIRECTORY, file), path.join(directory, file));
  }
  symlinkSync(
    path.join(ROOT_DIRECTORY, 'node_modules'),
    path.join(directory, 'node_modules'),
    'junction',
  );
  return directory;
}
