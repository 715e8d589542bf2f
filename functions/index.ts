import path from 'node:path';

import { initializeApp } from 'firebase-admin/app';
import { getFirestore } from 'firebase-admin/firestore';
import { defineSecret, defineString } from 'firebase-functions/params';

import { getForwardedAddress } from './caller-address';
import { createFunctions } from './create-functions';
import { createModelPartner } from './partner/ModelPartner';

const baseUrl = defineString('TUTOR_BASE_URL', {
  description: 'Base URL of an OpenAI-compatible model server',
});
const model = defineString('TUTOR_MODEL', { description: 'Name of the model on that server' });
const apiKey = defineSecret('TUTOR_API_KEY');

// To sell languages, add a `billing` that implements purchases/Billing.ts.
export const { chatReply, translate, startPurchase, purchaseStatus, restore } = createFunctions({
  // Parameters can be read only while a call runs, not at deploy time.
  partner: createModelPartner(() => ({
    baseUrl: baseUrl.value(),
    model: model.value(),
    apiKey: apiKey.value(),
  })),
  partnerSecrets: [apiKey],
  firestore: getFirestore(initializeApp()),
  contentDirectory: path.join(__dirname, 'content'),
  getCallerAddress: getForwardedAddress,
});
