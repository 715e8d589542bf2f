import getPort from 'get-port';

import { LOOPBACK_HOST } from '@/dev/emulator';

const FIRST_PORT = 12_000;
const BLOCK_COUNT = 1000;
const BLOCK_SIZE = 20;

/**
 * A port for an emulator, which binds it seconds later. It is below the ephemeral range and in a
 * block chosen by process id, so that neither the system nor another test worker takes it meanwhile.
 */
export function findFreePort(): Promise<number> {
  const blockStart = FIRST_PORT + (process.pid % BLOCK_COUNT) * BLOCK_SIZE;
  return getPort({
    host: LOOPBACK_HOST,
    port: getPort.makeRange(blockStart, blockStart + BLOCK_SIZE - 1),
  });
}
