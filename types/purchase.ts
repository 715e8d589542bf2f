import { z } from 'zod';

import { idSchema, timestampSchema } from './fields';
import { languageCodeSchema } from './language';

/** Crockford's base 32, which leaves out I, L, O and U. */
export const RESTORE_CODE_ALPHABET = '0123456789ABCDEFGHJKMNPQRSTVWXYZ';
export const RESTORE_CODE_LENGTH = 12;

export const identitySchema = z.object({
  installId: z.guid(),
  restoreCode: z.string().regex(new RegExp(`^[${RESTORE_CODE_ALPHABET}]{${RESTORE_CODE_LENGTH}}$`)),
});
export type Identity = z.infer<typeof identitySchema>;

const purchaseSchema = z.discriminatedUnion('state', [
  z.object({ state: z.literal('pending'), paymentId: idSchema, checkoutUrl: z.string() }),
  z.object({ state: z.literal('owned'), ownedAt: timestampSchema }),
]);
export type Purchase = z.infer<typeof purchaseSchema>;

/** Purchases by language. A language without an entry is free or locked, by its price. */
export const ownershipSchema = z.record(languageCodeSchema, purchaseSchema);
export type Ownership = z.infer<typeof ownershipSchema>;

export type OwnershipState = 'free' | 'locked' | Purchase['state'];
