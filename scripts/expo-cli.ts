import { execFileSync } from 'node:child_process';

import { ROOT_DIRECTORY } from './paths';

export const EXPO_CLI_PATH = require.resolve('expo/bin/cli');

/** Keeps the Expo CLI off the network. Headless mode stops its download of React Native DevTools. */
export const EXPO_ENVIRONMENT = {
  ...process.env,
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  EXPO_UNSTABLE_HEADLESS: '1',
};

export function runExpo(args: string[]): void {
  execFileSync(process.execPath, [EXPO_CLI_PATH, ...args], {
    cwd: ROOT_DIRECTORY,
    env: EXPO_ENVIRONMENT,
    stdio: ['ignore', 'ignore', 'inherit'],
  });
}
