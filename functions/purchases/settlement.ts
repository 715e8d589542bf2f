import { FieldValue } from 'firebase-admin/firestore';

import type { Billing } from './Billing';
import type { PaymentRecord, Records } from './records';

/** Asks the store about a payment and records the answer. Paid is final, and grants the language. */
export async function settlePayment(
  records: Records,
  billing: Billing,
  payment: PaymentRecord,
): Promise<PaymentRecord['status']> {
  if (payment.status === 'paid') return 'paid';
  const storeStatus = await billing.getStatus(payment.paymentId);
  const reference = records.payments.doc(payment.paymentId);

  return records.firestore.runTransaction(async (transaction) => {
    const storedStatus = (await transaction.get(reference)).data()?.status ?? payment.status;
    const canChange =
      storedStatus === 'pending' || (storedStatus !== 'paid' && storeStatus === 'paid');
    if (!canChange) return storedStatus;

    const status =
      storeStatus === 'pending' && Date.now() > payment.expiresAt ? 'expired' : storeStatus;
    if (status !== storedStatus) transaction.update(reference, { status });
    if (status === 'paid') {
      transaction.update(records.installs.doc(payment.installId), {
        languages: FieldValue.arrayUnion(payment.languageCode),
      });
    }
    return status;
  });
}

/** Honours payments that completed while no app was asking, or after their checkout expired. */
export async function settleOpenPayments(
  records: Records,
  billing: Billing,
  installId: string,
): Promise<void> {
  const openPayments = await records.payments
    .where('installId', '==', installId)
    .where('status', 'in', ['pending', 'expired'])
    .get();
  await Promise.all(
    openPayments.docs.map((document) => settlePayment(records, billing, document.data())),
  );
}
