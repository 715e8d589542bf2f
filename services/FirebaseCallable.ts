import { initializeApp } from 'firebase/app';
import {
  connectFunctionsEmulator,
  getFunctions,
  httpsCallable,
  type Functions,
} from 'firebase/functions';
import { z } from 'zod';

import {
  CALLABLES,
  failureReasonSchema,
  FUNCTIONS_REGION,
  replyChunkSchema,
  type CallableName,
  type RequestOf,
  type ResponseOf,
} from '@/types/contract';

import { BackendError, type CallOptions } from './Backend';

export interface FirebaseTarget {
  projectId: string;
  emulator?: { host: string; port: number };
}

const serverErrorSchema = z.object({ details: z.object({ reason: failureReasonSchema }) });

/** The SDK returns the same instances for the same options, so this can run for each call. */
function connectFunctions({ projectId, emulator }: FirebaseTarget): Functions {
  const functions = getFunctions(initializeApp({ projectId }), FUNCTIONS_REGION);
  if (emulator) connectFunctionsEmulator(functions, emulator.host, emulator.port);
  return functions;
}

/** Every call uses `stream()`, since only that form of the SDK can be aborted. */
export async function callFunction<Name extends CallableName>(
  target: FirebaseTarget,
  name: Name,
  request: RequestOf<Name>,
  { signal, onText }: CallOptions,
): Promise<ResponseOf<Name>> {
  try {
    const { stream, data } = await httpsCallable(connectFunctions(target), name).stream(request, {
      signal,
    });
    // A stream error also rejects `data`. It is handled once, from the loop.
    data.catch(() => undefined);
    let text = '';
    for await (const chunk of stream) {
      text += replyChunkSchema.parse(chunk).text;
      onText?.(text);
    }
    // `data` never settles when the stream ends without a result, as a gateway's error page does.
    const result = await Promise.race([data, Promise.resolve(null)]);
    return CALLABLES[name].response.parse(result) as ResponseOf<Name>;
  } catch (error) {
    throw new BackendError(
      serverErrorSchema.safeParse(error).data?.details.reason ?? 'unreachable',
    );
  }
}
