import type { CollectionReference, Firestore } from 'firebase-admin/firestore';
import { onRequest, type HttpsFunction } from 'firebase-functions/https';
import { z } from 'zod';

import { getLanguage } from '@/content/languages';
import type { Billing, CheckoutOrder } from '@/functions/purchases/Billing';
import type { PaymentStatus } from '@/types/contract';
import { formatPrice } from '@/utils/format';

interface Checkout extends CheckoutOrder {
  outcome?: PaymentStatus;
}

const formSchema = z.object({ outcome: z.enum(['paid', 'failed', 'cancelled']) });

const FORM_HTML = `<form method="post">
  <button name="outcome" value="paid">Pay</button>
  <button name="outcome" value="failed">Fail</button>
  <button name="outcome" value="cancelled">Cancel</button>
</form>`;

const isOpen = (checkout: Checkout): boolean =>
  !checkout.outcome && Date.now() <= checkout.expiresAt;

function renderPage(checkout: Checkout): string {
  const closedHtml = `<p role="status">This checkout is ${checkout.outcome ?? 'expired'}. You can return to Verbena.</p>`;
  return `<!doctype html>
<html lang="en">
<meta name="viewport" content="width=device-width, initial-scale=1">
<link rel="icon" href="data:,">
<title>Test checkout</title>
<style>
  body { font: 17px system-ui; max-width: 24rem; margin: 3rem auto; padding: 0 1rem; }
  button { display: block; width: 100%; margin: 0.75rem 0; padding: 0.9rem; font: inherit; }
</style>
<h1>Test checkout</h1>
<p>${getLanguage(checkout.languageCode).englishName}, ${formatPrice(checkout.priceCents)}. No money moves.</p>
${isOpen(checkout) ? FORM_HTML : closedHtml}`;
}

/** A store that lives in the emulator: a `Billing`, and the checkout page served at `pageUrl`. */
export function createLocalBilling(
  firestore: Firestore,
  pageUrl: string,
): { billing: Billing; checkoutPage: HttpsFunction } {
  const checkouts = firestore.collection('localCheckouts') as CollectionReference<Checkout>;

  const billing: Billing = {
    async createCheckout(order) {
      await checkouts.doc(order.paymentId).set(order, { merge: true });
      return `${pageUrl}?paymentId=${order.paymentId}`;
    },
    async getStatus(paymentId) {
      return (await checkouts.doc(paymentId).get()).data()?.outcome ?? 'pending';
    },
  };

  const checkoutPage = onRequest(async (request, response) => {
    const paymentId = z.uuid().safeParse(request.query.paymentId).data;
    const checkout = paymentId && (await checkouts.doc(paymentId).get()).data();
    if (!checkout) {
      response.status(404).send('Unknown checkout.');
      return;
    }
    const form = formSchema.safeParse(request.body).data;
    if (form && isOpen(checkout)) {
      checkout.outcome = form.outcome;
      await checkouts.doc(paymentId).update(form);
    }
    response.send(renderPage(checkout));
  });

  return { billing, checkoutPage };
}
