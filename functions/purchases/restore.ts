import type { QueryDocumentSnapshot } from 'firebase-admin/firestore';

import { createCallError } from '@/functions/call-error';
import { parseRestoreCode } from '@/rules/restore-code';
import type { RequestOf, ResponseOf } from '@/types/contract';

import type { Billing } from './Billing';
import { countWrongGuess, isOverGuessLimit, readGuesses } from './guess-limiter';
import { readOwnInstall, verifyInstall } from './installs';
import { hashSecret, type InstallRecord, type Records } from './records';
import { settleOpenPayments } from './settlement';

/** The lookup and its count share a transaction, so that parallel guesses cannot pass the limit. */
function findInstallsByCode(
  records: Records,
  code: string,
  address: string,
): Promise<QueryDocumentSnapshot<InstallRecord>[]> {
  return records.firestore.runTransaction(async (transaction) => {
    const guesses = await readGuesses(records, address, transaction);
    if (isOverGuessLimit(guesses)) throw createCallError('too-many-guesses');
    const matches = await records.installs.where('restoreCodeHash', '==', hashSecret(code)).get();
    if (matches.empty) countWrongGuess(records, address, transaction, guesses);
    return matches.docs;
  });
}

/** Copies the typed code's languages to the caller's own record, one way. */
export async function restorePurchases(
  records: Records,
  billing: Billing | undefined,
  request: RequestOf<'restore'>,
  address: string,
): Promise<ResponseOf<'restore'>> {
  const parsedCode = parseRestoreCode(request.code);
  if ('problem' in parsedCode) throw createCallError('invalid-request', 'code');
  await verifyInstall(records, request, address);
  const sources = await findInstallsByCode(records, parsedCode.code, address);
  if (sources.length === 0) throw createCallError('unknown-code');
  if (billing)
    await Promise.all(sources.map((source) => settleOpenPayments(records, billing, source.id)));

  return records.firestore.runTransaction(async (transaction) => {
    const install = await readOwnInstall(records, request, transaction);
    const settledSources = await transaction.getAll(...sources.map((source) => source.ref));
    const languages = [
      ...new Set(settledSources.flatMap((source) => source.data()?.languages ?? [])),
    ];
    if (languages.length > 0) {
      transaction.set(records.installs.doc(request.installId), {
        ...install,
        languages: [...new Set([...install.languages, ...languages])],
      });
    }
    return { languages };
  });
}
