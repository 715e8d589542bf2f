import { Timestamp, type DocumentReference, type Transaction } from 'firebase-admin/firestore';

import { hashSecret, type GuessRecord, type Records } from './records';

// The count is in Firestore because each callable runs in processes of its own.
const MAX_WRONG_GUESS_COUNT = 10;
const WINDOW_MS = 60 * 60 * 1000;

function getReference(records: Records, address: string): DocumentReference<GuessRecord> {
  return records.guesses.doc(hashSecret(address));
}

/** The address's current window. Expiry is checked here, since TTL deletion lags by about a day. */
export async function readGuesses(
  records: Records,
  address: string,
  transaction?: Transaction,
): Promise<GuessRecord> {
  const reference = getReference(records, address);
  const stored = (await (transaction ? transaction.get(reference) : reference.get())).data();
  if (stored && stored.expiresAt.toMillis() > Date.now()) return stored;
  return {
    wrongGuessCount: 0,
    targetHashes: [],
    expiresAt: Timestamp.fromMillis(Date.now() + WINDOW_MS),
  };
}

export function isOverGuessLimit(guesses: GuessRecord): boolean {
  return guesses.wrongGuessCount >= MAX_WRONG_GUESS_COUNT;
}

export function countWrongGuess(
  records: Records,
  address: string,
  transaction: Transaction,
  guesses: GuessRecord,
): void {
  transaction.set(getReference(records, address), {
    ...guesses,
    wrongGuessCount: guesses.wrongGuessCount + 1,
  });
}
