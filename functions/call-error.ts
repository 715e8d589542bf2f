import { HttpsError, type FunctionsErrorCode } from 'firebase-functions/https';

import type { FailureReason } from '@/types/contract';

type ServerFailureReason = Exclude<FailureReason, 'offline' | 'unreachable'>;

/** Every message is fixed text, so that no error can carry what a learner wrote. */
const ERRORS: Record<ServerFailureReason, [FunctionsErrorCode, string]> = {
  'invalid-request': ['invalid-argument', 'The request is invalid.'],
  'not-owned': ['permission-denied', 'This installId and restoreCode do not own the language.'],
  'rate-limited': ['resource-exhausted', 'Too many calls in one minute.'],
  'too-many-guesses': ['resource-exhausted', 'Too many wrong restore codes in one hour.'],
  'not-configured': ['failed-precondition', 'TUTOR_BASE_URL or TUTOR_MODEL is not set.'],
  timeout: ['deadline-exceeded', 'The call did not finish before its deadline.'],
  'model-refused': ['unavailable', 'The model refused to answer.'],
  'model-failed': ['unavailable', 'The model gave no usable answer.'],
  'billing-unavailable': ['failed-precondition', 'Buying is not available.'],
  'unknown-payment': ['not-found', 'This install has no payment with that paymentId.'],
  'unknown-code': ['not-found', 'No purchase matches that restore code.'],
  internal: ['internal', 'The call failed.'],
};

/** `field` names the request field at fault. It must come from the schema, never from the caller. */
export function createCallError(reason: ServerFailureReason, field?: string): HttpsError {
  const [code, message] = ERRORS[reason];
  return new HttpsError(code, field ? `${message} Check "${field}".` : message, { reason });
}
