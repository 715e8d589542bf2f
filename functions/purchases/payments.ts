import { randomUUID } from 'node:crypto';

import { createCallError } from '@/functions/call-error';
import { requireLanguage } from '@/functions/course-library';
import type { RequestOf, ResponseOf } from '@/types/contract';

import type { Billing } from './Billing';
import { readOwnInstall, verifyInstall } from './installs';
import type { PaymentRecord, Records } from './records';
import { settleOpenPayments, settlePayment } from './settlement';

const CHECKOUT_LIFETIME_MS = 30 * 60 * 1000;

/** The install's pending payment for the language, made if there is none. Null if it owns the language. */
function openPayment(
  records: Records,
  request: RequestOf<'startPurchase'>,
  priceCents: number,
): Promise<PaymentRecord | null> {
  const { installId, languageCode } = request;
  return records.firestore.runTransaction(async (transaction) => {
    const install = await readOwnInstall(records, request, transaction);
    if (install.languages.includes(languageCode)) return null;
    const pendingPayments = await transaction.get(
      records.payments
        .where('installId', '==', installId)
        .where('languageCode', '==', languageCode)
        .where('status', '==', 'pending'),
    );
    const pendingPayment = pendingPayments.docs[0]?.data();
    if (pendingPayment) return pendingPayment;

    const payment: PaymentRecord = {
      paymentId: randomUUID(),
      installId,
      languageCode,
      priceCents,
      status: 'pending',
      checkoutUrl: null,
      expiresAt: Date.now() + CHECKOUT_LIFETIME_MS,
    };
    // Writing the install as well makes simultaneous calls conflict, so only one creates a payment.
    transaction.set(records.installs.doc(installId), install);
    transaction.create(records.payments.doc(payment.paymentId), payment);
    return payment;
  });
}

export async function startPurchase(
  records: Records,
  billing: Billing | undefined,
  request: RequestOf<'startPurchase'>,
  address: string,
): Promise<ResponseOf<'startPurchase'>> {
  const language = requireLanguage(request.languageCode);
  if (language.priceCents === null) throw createCallError('invalid-request', 'languageCode');
  if (!billing) throw createCallError('billing-unavailable');
  if (await verifyInstall(records, request, address))
    await settleOpenPayments(records, billing, request.installId);

  const payment = await openPayment(records, request, language.priceCents);
  if (!payment) return { alreadyOwned: true };
  const { paymentId, languageCode, priceCents, expiresAt } = payment;
  if (payment.checkoutUrl) return { checkoutUrl: payment.checkoutUrl, paymentId };

  const checkoutUrl = await billing.createCheckout({
    paymentId,
    languageCode,
    priceCents,
    expiresAt,
  });
  await records.payments.doc(paymentId).update({ checkoutUrl });
  return { checkoutUrl, paymentId };
}

export async function getPurchaseStatus(
  records: Records,
  billing: Billing | undefined,
  request: RequestOf<'purchaseStatus'>,
  address: string,
): Promise<ResponseOf<'purchaseStatus'>> {
  if (!billing) throw createCallError('billing-unavailable');
  const [install, snapshot] = await Promise.all([
    verifyInstall(records, request, address),
    records.payments.doc(request.paymentId).get(),
  ]);
  const payment = snapshot.data();
  if (!install || payment?.installId !== request.installId)
    throw createCallError('unknown-payment');
  const status = await settlePayment(records, billing, payment);
  return { status: status === 'expired' ? 'cancelled' : status };
}
