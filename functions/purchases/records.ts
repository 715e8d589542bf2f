import { createHash } from 'node:crypto';

import type { CollectionReference, Firestore, Timestamp } from 'firebase-admin/firestore';

import type { PaymentStatus } from '@/types/contract';
import type { LanguageCode } from '@/types/language';

import type { CheckoutOrder } from './Billing';

/** Keyed by install ID. It exists only after a purchase was begun or restored. */
export interface InstallRecord {
  restoreCodeHash: string;
  languages: LanguageCode[];
}

/** Keyed by payment id. "expired" is reported as cancelled, but a late payment can still settle it. */
export interface PaymentRecord extends CheckoutOrder {
  installId: string;
  status: PaymentStatus | 'expired';
  checkoutUrl: string | null;
}

/** Keyed by the hash of an address. A TTL policy on `expiresAt` removes it. */
export interface GuessRecord {
  wrongGuessCount: number;
  /** Hashes of the install IDs that were named together with a wrong code. */
  targetHashes: string[];
  expiresAt: Timestamp;
}

export interface Records {
  firestore: Firestore;
  installs: CollectionReference<InstallRecord>;
  payments: CollectionReference<PaymentRecord>;
  guesses: CollectionReference<GuessRecord>;
}

export function openRecords(firestore: Firestore): Records {
  const openCollection = <T>(name: string): CollectionReference<T> =>
    firestore.collection(name) as CollectionReference<T>;
  return {
    firestore,
    installs: openCollection('installs'),
    payments: openCollection('payments'),
    guesses: openCollection('guesses'),
  };
}

export function hashSecret(secret: string): string {
  return createHash('sha256').update(`verbena:${secret}`).digest('hex');
}
