import { HttpsError } from 'firebase-functions/https';

import {
  CALLABLES,
  type CallableName,
  type ReplyChunk,
  type RequestOf,
  type ResponseOf,
} from '@/types/contract';
import { runWithTimeout, TimeoutError } from '@/utils/async';
import { logFailure } from '@/utils/logger';

import { createCallError } from './call-error';

/** Below the app's 20-second timeout, so that the app hears the cause. */
export const DEADLINE_MS = 18_000;

export interface CallContext {
  address: string;
  /** Aborts at the deadline. */
  signal: AbortSignal;
  sendChunk(chunk: ReplyChunk): void;
}

export type Handler<Name extends CallableName> = (
  request: RequestOf<Name>,
  context: CallContext,
) => Promise<ResponseOf<Name>>;

/**
 * Validates a request and runs its handler under the deadline. Only fixed-text errors leave it:
 * the Functions SDK logs any other error with its fields, and a model's errors hold the prompt.
 */
export async function runHandler<Name extends CallableName>(
  name: Name,
  handler: Handler<Name>,
  data: unknown,
  context: Omit<CallContext, 'signal'>,
): Promise<unknown> {
  const parsed = CALLABLES[name].request.safeParse(data);
  if (!parsed.success)
    throw createCallError('invalid-request', parsed.error.issues[0]?.path.join('.'));
  try {
    const request = parsed.data as RequestOf<Name>;
    const response = await runWithTimeout(DEADLINE_MS, (signal) =>
      handler(request, { ...context, signal }),
    );
    // The SDK would send an undefined field as null; the contract leaves such fields out.
    return JSON.parse(JSON.stringify(response));
  } catch (error) {
    if (error instanceof HttpsError) throw error;
    logFailure(name, error);
    throw createCallError(error instanceof TimeoutError ? 'timeout' : 'internal');
  }
}
