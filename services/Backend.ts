import type { CallableName, FailureReason, RequestOf, ResponseOf } from '@/types/contract';

export interface CallOptions {
  signal: AbortSignal;
  /** Receives the whole reply so far, each time it grows. */
  onText?: (text: string) => void;
}

export interface Backend {
  /** Rejects with BackendError when the cause is known. */
  call<Name extends CallableName>(
    name: Name,
    request: RequestOf<Name>,
    options: CallOptions,
  ): Promise<ResponseOf<Name>>;
}

export class BackendError extends Error {
  override name = 'BackendError';

  constructor(readonly reason: FailureReason) {
    super(`Backend call failed with reason "${reason}"`);
  }
}
