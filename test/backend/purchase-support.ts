import { randomUUID } from 'node:crypto';

import {
  createCaller,
  createChatRequest,
  createModelReply,
  createModelTranslation,
} from '@/test/unit/partner/support';

const partner = {
  reply: async () => createModelReply(),
  translate: async () => createModelTranslation(),
};

function createFakeBilling() {
  const orders = new Map();
  const statuses = new Map();
  return {
    orders,
    statuses,
    createCheckout: jest.fn(async (order) => {
      orders.set(order.paymentId, order);
      return `https://store.invalid/${order.paymentId}`;
    }),
    getStatus: jest.fn(async (paymentId) => statuses.get(paymentId) ?? 'pending'),
  };
}

/** Moves `Date` forward. Timers stay real, since the Firestore client depends on them. */
export function advanceClock(minuteCount) {
  jest.useFakeTimers({
    now: Date.now() + minuteCount * 60_000,
    doNotFake: [
      'nextTick',
      'queueMicrotask',
      'setImmediate',
      'clearImmediate',
      'setInterval',
      'clearInterval',
      'setTimeout',
      'clearTimeout',
    ],
  });
}

/** Runs the callables in-process on the Firestore emulator. Each test has its own billing and address. */
export function setUpPurchases(emulators) {
  const fixture = {};

  beforeEach(() => {
    fixture.billing = createFakeBilling();
    fixture.address = randomUUID();
    const callFunction = createCaller({
      partner,
      billing: fixture.billing,
      firestore: emulators.backend.firestore,
    });
    fixture.callFunction = (name, request, address = fixture.address) =>
      callFunction(name, request, { address });
  });
  afterEach(() => {
    jest.useRealTimers();
    jest.restoreAllMocks();
  });

  return Object.assign(fixture, {
    startPurchase: (identity, languageCode = 'de') =>
      fixture.callFunction('startPurchase', { ...identity, languageCode }),
    getStatus: async (identity, paymentId) =>
      (await fixture.callFunction('purchaseStatus', { ...identity, paymentId })).status,
    restorePurchases: (identity, code) => fixture.callFunction('restore', { ...identity, code }),
    sendMessage: (identity, languageCode = 'de') =>
      fixture.callFunction('chatReply', createChatRequest('Hallo.', { ...identity, languageCode })),
    /** Undefined when the install has no record. */
    readLanguages: async ({ installId }) =>
      (await emulators.backend.firestore.doc(`installs/${installId}`).get())
        .data()
        ?.languages.sort(),
    async buyLanguage(identity, languageCode = 'de') {
      const { paymentId } = await fixture.startPurchase(identity, languageCode);
      fixture.billing.statuses.set(paymentId, 'paid');
      await fixture.getStatus(identity, paymentId);
      return paymentId;
    },
  });
}
