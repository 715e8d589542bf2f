import type { IncomingMessage } from 'node:http';

import ipaddr from 'ipaddr.js';

const IPV6_NETWORK_PART_COUNT = 4;

/**
 * Google's front end appends the address that connected to it to X-Forwarded-For. Earlier entries
 * are whatever the caller sent. An IPv6 caller controls a whole /64, so that counts as one address.
 */
export function getForwardedAddress(request: Pick<IncomingMessage, 'headers'>): string {
  const lastEntry = String(request.headers['x-forwarded-for']).split(',').at(-1)?.trim() ?? '';
  if (!ipaddr.isValid(lastEntry)) return 'unknown';
  const address = ipaddr.process(lastEntry);
  return address instanceof ipaddr.IPv6
    ? address.parts.slice(0, IPV6_NETWORK_PART_COUNT).join(':')
    : address.toString();
}
