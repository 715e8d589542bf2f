import path from 'node:path';

import sirv from 'sirv';

import { runExpo } from '@/scripts/expo-cli';
import { ROOT_DIRECTORY } from '@/scripts/paths';

import { listenOnLoopback, type LoopbackServer } from './loopback-server';

/** Exports the dev entry as an optimised web build, and serves it. APP_BUILD_DIRECTORY reuses an export. */
export function startWebApp(): Promise<LoopbackServer> {
  const existingDirectory = process.env.APP_BUILD_DIRECTORY;
  if (!existingDirectory) runExpo(['export', '--platform', 'web', '--output-dir', 'dist', 'dev']);
  return listenOnLoopback(
    sirv(existingDirectory ?? path.join(ROOT_DIRECTORY, 'dev/dist'), { single: true, etag: true }),
  );
}
