import { getButton } from '@/dev/app-driver';
import { OWNER_IDENTITY, PAID_LANGUAGE_CODES } from '@/dev/test-identity';
import { goOffline, holdRequests } from '@/test/e2e/support/network';
import {
  BUY_BUTTON_NAME,
  finishCheckout,
  openCheckout,
  submitRestoreCode,
} from '@/test/e2e/support/purchase';

import type { ScreenStates, StateContext } from './screen-state';

/** German stands in for a free language, which is never locked. */
const getPaidCode = ({ pack: { languageCode } }: StateContext) =>
  PAID_LANGUAGE_CODES.includes(languageCode) ? languageCode : 'de';

const openLocked = (context: StateContext, path: string, finishedLessonCount = 0) =>
  context.openPath(path, {
    languageCode: getPaidCode(context),
    profile: { ownsEveryLanguage: false, finishedLessonCount },
  });

const openOffer = (context: StateContext) =>
  openLocked(context, `/purchase/${getPaidCode(context)}`);

const endCheckoutWith = (buttonName: 'Pay' | 'Fail') => async (context: StateContext) => {
  await openOffer(context);
  await finishCheckout(await openCheckout(context.page), buttonName);
};

async function restoreWithCode(context: StateContext, code: string) {
  await openOffer(context);
  await submitRestoreCode(context.page, code);
}

export const PURCHASE_STATES: ScreenStates = {
  'index-preview': {
    open: (context) => openLocked(context, '/'),
    expectedText: 'You’re previewing',
  },
  'index-preview-finished': {
    open: (context) => openLocked(context, '/', 1),
    expectedText: /^Locked · lesson 2/,
  },
  'course-preview': {
    open: (context) => openLocked(context, '/course'),
    expectedText: 'Available',
  },
  'practice-locked': {
    open: (context) => openLocked(context, '/practice'),
    expectedText: /is locked$/,
  },
  'languages-locked': {
    open: (context) => openLocked(context, '/languages'),
    expectedText: 'Buy once, keep for good',
  },
  'purchase-offer': { open: openOffer, expectedText: BUY_BUTTON_NAME },
  'purchase-starting': {
    async open(context) {
      await holdRequests(context.page, '**/startPurchase');
      await openOffer(context);
      await getButton(context.page, BUY_BUTTON_NAME).click();
    },
    expectedText: BUY_BUTTON_NAME,
  },
  'purchase-offline': {
    async open(context) {
      await openOffer(context);
      await getButton(context.page, BUY_BUTTON_NAME).waitFor();
      await goOffline(context.page);
      await getButton(context.page, BUY_BUTTON_NAME).click();
    },
    expectedText: /^You’re offline/,
  },
  'purchase-pending': {
    async open(context) {
      await openOffer(context);
      await openCheckout(context.page);
    },
    expectedText: 'Waiting for your payment',
  },
  'purchase-failed': {
    open: endCheckoutWith('Fail'),
    expectedText: /^The payment didn’t go through/,
  },
  'purchase-paid': { open: endCheckoutWith('Pay'), expectedText: 'Keep your restore code' },
  'restore-waiting': {
    async open(context) {
      await holdRequests(context.page, '**/us-central1/restore');
      await restoreWithCode(context, OWNER_IDENTITY.restoreCode);
    },
    expectedText: 'Restore code',
  },
  'restore-malformed-code': {
    open: (context) => restoreWithCode(context, 'ABCD-12'),
    expectedText: /12 letters and digits/,
  },
  'restore-offline': {
    async open(context) {
      await openOffer(context);
      await getButton(context.page, BUY_BUTTON_NAME).waitFor();
      await goOffline(context.page);
      await submitRestoreCode(context.page, OWNER_IDENTITY.restoreCode);
    },
    expectedText: /^You’re offline/,
  },
  'restore-done': {
    open: (context) => restoreWithCode(context, OWNER_IDENTITY.restoreCode),
    expectedText: 'Restored',
  },
};
