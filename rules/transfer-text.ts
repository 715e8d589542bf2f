import { base64nopad } from '@scure/base';
import { deflateSync, Inflate, strFromU8, strToU8 } from 'fflate';

import { MAX_TRANSFER_INFLATED_BYTES, MAX_TRANSFER_TEXT_LENGTH } from '@/constants/limits';
import {
  profileSnapshotSchema,
  type DecodedTransfer,
  type ProfileSnapshot,
} from '@/types/transfer';
import { hashText } from '@/utils/text';

// VERBENA:<version>:<checksum of payload>:<payload: base 64 of deflated JSON>:END
const TRANSFER_VERSION = 1;
const HEADER = /VERBENA:(\d+):/g;
const TERMINATOR = ':END';

/** What mail and chat apps insert: line breaks, padding, quote marks and soft-break signs. */
const TRANSPORT_NOISE = /[\s\p{Cf}>|=]/gu;

/** Leaves room under the import limit for what the transport adds. */
const MAX_EXPORT_LENGTH = MAX_TRANSFER_TEXT_LENGTH * 0.75;

/** Deflate expands about 1,000 times at most, so one slice yields about 1 MB. */
const INFLATE_SLICE_BYTES = 1024;

function computeChecksum(payload: string): string {
  return hashText(payload).toString(16);
}

/** Returns null for a profile over the limits that `decodeTransferText` accepts. */
export function encodeTransferText(snapshot: ProfileSnapshot): string | null {
  const bytes = strToU8(JSON.stringify(snapshot));
  const payload = base64nopad.encode(deflateSync(bytes));
  const text = `VERBENA:${TRANSFER_VERSION}:${computeChecksum(payload)}:${payload}${TERMINATOR}`;
  return bytes.length > MAX_TRANSFER_INFLATED_BYTES || text.length > MAX_EXPORT_LENGTH
    ? null
    : text;
}

/** Returns null as soon as the output passes the limit. */
function inflateWithinLimit(compressed: Uint8Array): Uint8Array | null {
  const output = new Uint8Array(MAX_TRANSFER_INFLATED_BYTES);
  let byteCount = 0;
  const inflater = new Inflate((chunk) => {
    if (byteCount + chunk.length <= output.length) output.set(chunk, byteCount);
    byteCount += chunk.length;
  });
  for (let start = 0; start < compressed.length; start += INFLATE_SLICE_BYTES) {
    const end = start + INFLATE_SLICE_BYTES;
    inflater.push(compressed.subarray(start, end), end >= compressed.length);
    if (byteCount > output.length) return null;
  }
  return output.subarray(0, byteCount);
}

function decodeBody(body: string): DecodedTransfer {
  const [checksum, payload = ''] = body.split(':');
  if (checksum !== computeChecksum(payload)) return { problem: 'altered' };
  try {
    const bytes = inflateWithinLimit(base64nopad.decode(payload));
    if (!bytes) return { problem: 'oversized' };
    return { snapshot: profileSnapshotSchema.parse(JSON.parse(strFromU8(bytes))) };
  } catch {
    return { problem: 'altered' };
  }
}

export function decodeTransferText(pastedText: string): DecodedTransfer {
  if (pastedText.length > MAX_TRANSFER_TEXT_LENGTH) return { problem: 'oversized' };
  const text = pastedText.replace(TRANSPORT_NOISE, '');
  const bodies = new Set<string>();
  for (const header of text.matchAll(HEADER)) {
    const version = Number(header[1]);
    if (version !== TRANSFER_VERSION)
      return { problem: version > TRANSFER_VERSION ? 'newer' : 'altered' };
    const bodyStart = header.index + header[0].length;
    // The search starts inside the payload, which could itself begin with "END".
    const bodyEnd = text.indexOf(TERMINATOR, text.indexOf(':', bodyStart) + 1);
    if (bodyEnd < bodyStart) return { problem: 'cut-off' };
    bodies.add(text.slice(bodyStart, bodyEnd));
    if (bodies.size > 1) return { problem: 'several' };
  }
  const [body] = bodies;
  if (body === undefined) return { problem: text.includes(TERMINATOR) ? 'cut-off' : 'not-found' };
  return decodeBody(body);
}
