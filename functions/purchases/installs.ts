import type { Transaction } from 'firebase-admin/firestore';

import { createCallError } from '@/functions/call-error';
import type { Language } from '@/types/language';
import type { Identity } from '@/types/purchase';

import { countWrongGuess, isOverGuessLimit, readGuesses } from './guess-limiter';
import { hashSecret, type InstallRecord, type Records } from './records';

/**
 * The caller's record, or undefined if it has none. A wrong restore code for a known install counts
 * as a wrong guess. Past the limit, even the right code is refused for the installs that were
 * guessed at, while other learners behind the same address carry on.
 */
export async function verifyInstall(
  records: Records,
  identity: Identity,
  address: string,
): Promise<InstallRecord | undefined> {
  const [snapshot, guesses] = await Promise.all([
    records.installs.doc(identity.installId).get(),
    readGuesses(records, address),
  ]);
  const targetHash = hashSecret(identity.installId);
  if (isOverGuessLimit(guesses) && guesses.targetHashes.includes(targetHash))
    throw createCallError('too-many-guesses');

  const install = snapshot.data();
  if (!install || install.restoreCodeHash === hashSecret(identity.restoreCode)) return install;

  // The count is read again, since simultaneous guesses all saw the same one above.
  const wasOverLimit = await records.firestore.runTransaction(async (transaction) => {
    const current = await readGuesses(records, address, transaction);
    countWrongGuess(records, address, transaction, {
      ...current,
      targetHashes: [...new Set([...current.targetHashes, targetHash])],
    });
    return isOverGuessLimit(current);
  });
  throw createCallError(wasOverLimit ? 'too-many-guesses' : 'not-owned');
}

/** The caller's record inside a transaction, or the empty record that it would start with. */
export async function readOwnInstall(
  records: Records,
  identity: Identity,
  transaction: Transaction,
): Promise<InstallRecord> {
  const restoreCodeHash = hashSecret(identity.restoreCode);
  const install = (await transaction.get(records.installs.doc(identity.installId))).data();
  // Another call can create the record between `verifyInstall` and this transaction.
  if (install && install.restoreCodeHash !== restoreCodeHash) throw createCallError('not-owned');
  return install ?? { restoreCodeHash, languages: [] };
}

/** A free language needs no record, and reads none. */
export async function requireOwnership(
  records: Records,
  identity: Identity,
  address: string,
  language: Language,
): Promise<void> {
  if (language.priceCents === null) return;
  const install = await verifyInstall(records, identity, address);
  if (!install?.languages.includes(language.code)) throw createCallError('not-owned');
}
