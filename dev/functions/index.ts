import path from 'node:path';

import { initializeApp } from 'firebase-admin/app';
import { getFirestore } from 'firebase-admin/firestore';

import { createFunctions } from '@/functions/create-functions';
import { createModelPartner } from '@/functions/partner/ModelPartner';
import { readModelSettings } from '@/scripts/model-settings';

import { createLocalBilling } from './LocalBilling';
import { scriptedPartner } from './ScriptedPartner';

const firestore = getFirestore(initializeApp());
const { billing, checkoutPage } = createLocalBilling(
  firestore,
  `${process.env.LOCAL_FUNCTIONS_URL}/checkout`,
);

export const checkout = checkoutPage;

export const { chatReply, translate, startPurchase, purchaseStatus, restore } = createFunctions({
  partner: readModelSettings().baseUrl ? createModelPartner(readModelSettings) : scriptedPartner,
  firestore,
  billing,
  contentDirectory: path.join(__dirname, 'content'),
  // The emulator listens on loopback alone, and no front end vouches for X-Forwarded-For.
  getCallerAddress: () => 'loopback',
});
