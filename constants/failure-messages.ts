import type { FailureReason } from '@/types/contract';

export const FAILURE_MESSAGES: Record<FailureReason, string> = {
  offline: 'You’re offline. Try again when you have a connection.',
  unreachable: 'Verbena’s server couldn’t be reached.',
  'not-configured': 'Chat and purchases are unavailable in this version. Lessons still work.',
  timeout: 'The answer took too long to arrive.',
  'invalid-request': 'The server didn’t accept this. Updating Verbena may help.',
  'rate-limited': 'That’s a lot at once. Wait a minute, then try again.',
  'not-owned': 'The server has no record of this purchase. Restore it with your code.',
  'model-refused': 'The AI wouldn’t answer that. Try other words.',
  'model-failed': 'The AI didn’t give a usable answer this time.',
  'billing-unavailable': 'Buying is not available yet. You haven’t been charged.',
  'unknown-payment': 'The server has no record of this payment.',
  'unknown-code': 'No purchase matches that code. Check it in Settings on your other device.',
  'too-many-guesses': 'Too many wrong codes were tried. Try again in an hour.',
  internal: 'Something went wrong on Verbena’s server.',
};

export const COURSE_LOAD_FAILURE_TITLE = 'The course couldn’t be loaded';
