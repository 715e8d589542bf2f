import { BACKEND_TIMEOUT_MS } from '@/constants/limits';
import { BackendError } from '@/services/Backend';
import type { Services } from '@/services/Services';
import type { CallableName, CallResult, RequestOf, ResponseOf } from '@/types/contract';
import type { Identity } from '@/types/purchase';
import { runWithTimeout, sleep, TimeoutError } from '@/utils/async';

/** A request fails just before the OS reports the lost connection, or the app finishes closing. */
const DISCONNECT_GRACE_MS = 500;

/** Adds the identity, the offline check and the timeout to a call. An answer after the timeout is ignored. */
export type CallBackend = <Name extends CallableName>(
  name: Name,
  fields: Omit<RequestOf<Name>, keyof Identity>,
  onText?: (text: string) => void,
) => Promise<CallResult<ResponseOf<Name>>>;

export function createCallBackend({ backend, network }: Services, identity: Identity): CallBackend {
  return async (name, fields, onText) => {
    if (await network.isOffline()) return { ok: false, reason: 'offline' };
    const request = { ...fields, ...identity } as RequestOf<typeof name>;
    try {
      const value = await runWithTimeout(BACKEND_TIMEOUT_MS, (signal) =>
        backend.call(name, request, {
          signal,
          onText: (text) => {
            if (!signal.aborted) onText?.(text);
          },
        }),
      );
      return { ok: true, value };
    } catch (error) {
      if (error instanceof TimeoutError) return { ok: false, reason: 'timeout' };
      const reason = error instanceof BackendError ? error.reason : 'unreachable';
      if (reason !== 'unreachable') return { ok: false, reason };
      await sleep(DISCONNECT_GRACE_MS);
      return { ok: false, reason: (await network.isOffline()) ? 'offline' : reason };
    }
  };
}
