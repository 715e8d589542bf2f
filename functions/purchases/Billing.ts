import type { PaymentStatus } from '@/types/contract';
import type { LanguageCode } from '@/types/language';

export interface CheckoutOrder {
  paymentId: string;
  languageCode: LanguageCode;
  priceCents: number;
  /** Epoch milliseconds. The store must start no payment for this checkout afterwards. */
  expiresAt: number;
}

/** The store's billing. It is the only source of "paid". */
export interface Billing {
  /** Resolves to the checkout's URL. `paymentId` is the idempotency key: a repeat makes no second checkout. */
  createCheckout(order: CheckoutOrder): Promise<string>;
  /** "pending" for a checkout that is open or that the store does not know. */
  getStatus(paymentId: string): Promise<PaymentStatus>;
}
