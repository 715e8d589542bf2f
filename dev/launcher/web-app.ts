import path from 'node:path';

import sirv from 'sirv';

import { runExpo } from '@/scripts/expo-cli';
import { ROOT_DIRECTORY } from '@/scripts/paths';

import { listenOnLoopback, type LoopbackServer } from './loopback-server';

const WEB_BUILD_DIRECTORY = path.resolve(
  ROOT_DIRECTORY,
  process.env.APP_BUILD_DIRECTORY ?? 'dev/dist',
);

/** Exports the dev entry as an optimised web build, and serves it. APP_BUILD_DIRECTORY reuses an export. */
export function startWebApp(): Promise<LoopbackServer> {
  if (!process.env.APP_BUILD_DIRECTORY)
    runExpo(['export', '--platform', 'web', '--output-dir', 'dist', 'dev']);
  return listenOnLoopback(sirv(WEB_BUILD_DIRECTORY, { single: true, etag: true }));
}
