import { mkdtempSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { build } from 'esbuild';

import { PROJECT_ID } from '@/dev/emulator';
import { OWNER_IDENTITY } from '@/dev/test-identity';
import { prepareFunctionsBundle } from '@/scripts/bundle-functions';
import { ROOT_DIRECTORY } from '@/scripts/paths';
import { createChatRequest, setUpModelPartner } from '@/test/unit/partner/support';

import { createIdentity, NOT_OWNED } from './support';

const BILLING_UNAVAILABLE = { code: 'failed-precondition', message: 'Buying is not available.' };

export function defineProductionEntryTests(emulators) {
  const modelFixture = setUpModelPartner();
  let outputDirectory;
  let entry;

  /** `run` is the Functions SDK's entry point for tests. `forwardedFor` is only a header value. */
  function callProduction(name, data, forwardedFor = '203.0.113.1') {
    return entry[name].run({ data, rawRequest: { headers: { 'x-forwarded-for': forwardedFor } } });
  }

  beforeAll(async () => {
    outputDirectory = mkdtempSync(path.join(tmpdir(), 'verbena-'));
    symlinkSync(
      path.join(ROOT_DIRECTORY, 'node_modules'),
      path.join(outputDirectory, 'node_modules'),
      'junction',
    );
    await build(prepareFunctionsBundle('functions/index.ts', outputDirectory));

    const { baseUrl, model, apiKey } = modelFixture.model.settings;
    Object.assign(process.env, {
      FIREBASE_CONFIG: JSON.stringify({ projectId: PROJECT_ID }),
      TUTOR_BASE_URL: baseUrl,
      TUTOR_MODEL: model,
      TUTOR_API_KEY: apiKey,
    });
    // The entry opens Firestore when it loads, so FIRESTORE_EMULATOR_HOST must be set by then.
    entry = await import(path.join(outputDirectory, 'index.js'));
  });
  afterAll(() => rmSync(outputDirectory, { recursive: true }));

  test('exports the five callables and no checkout page', () => {
    expect(Object.keys(entry).sort()).toEqual([
      'chatReply',
      'purchaseStatus',
      'restore',
      'startPurchase',
      'translate',
    ]);
  });

  test.each([
    ['chatReply', [{ key: 'TUTOR_API_KEY' }]],
    ['translate', [{ key: 'TUTOR_API_KEY' }]],
    ['startPurchase', []],
    ['purchaseStatus', []],
    ['restore', []],
  ])('deploys %s with capped instances and the secrets %j', (name, secretEnvironmentVariables) => {
    expect(entry[name].__endpoint).toMatchObject({ maxInstances: 10, secretEnvironmentVariables });
  });

  test('calls the model that its parameters name', async () => {
    const { reply } = await callProduction('chatReply', createChatRequest('Hola.'));
    expect(reply).toBe('Muy bien. ¿Y tú?');
    expect(modelFixture.model.requests).toMatchObject([
      { model: 'loopback-model', authorization: 'Bearer loopback-key' },
    ]);
  });

  test('answers that buying is not available, and stores nothing', async () => {
    const buyer = createIdentity();
    await expect(
      callProduction('startPurchase', { ...buyer, languageCode: 'de' }),
    ).rejects.toMatchObject(BILLING_UNAVAILABLE);
    expect(await emulators.dumpFirestore()).not.toContain(buyer.installId);
  });

  test('never answers paid, even for a payment made on the local checkout page', async () => {
    const buyer = { ...createIdentity(), languageCode: 'de' };
    const { checkoutUrl, paymentId } = await emulators.callOverHttp('startPurchase', buyer);
    const page = await fetch(checkoutUrl, {
      method: 'POST',
      body: new URLSearchParams({ outcome: 'paid' }),
    });
    expect(await page.text()).toContain('This checkout is paid.');

    await expect(callProduction('purchaseStatus', { ...buyer, paymentId })).rejects.toMatchObject(
      BILLING_UNAVAILABLE,
    );
    expect(await callProduction('restore', { ...buyer, code: buyer.restoreCode })).toEqual({
      languages: [],
    });
    await expect(
      callProduction('chatReply', createChatRequest('Hallo.', buyer)),
    ).rejects.toMatchObject(NOT_OWNED);
  });

  test('gives the test identity nothing without its seeded record', async () => {
    await emulators.backend.firestore.doc(`installs/${OWNER_IDENTITY.installId}`).delete();
    const request = createChatRequest('Hallo.', { ...OWNER_IDENTITY, languageCode: 'de' });
    await expect(callProduction('chatReply', request)).rejects.toMatchObject(NOT_OWNED);
  });

  test('throttles by the address that the platform appended, not those that the caller sent', async () => {
    const sendGuess = (forwardedFor) =>
      callProduction('restore', { ...createIdentity(), code: 'ZZZZZZZZZZZZ' }, forwardedFor);
    for (let index = 0; index < 10; index += 1) {
      await expect(sendGuess(`192.0.2.${index}, 203.0.113.7`)).rejects.toMatchObject({
        code: 'not-found',
      });
    }
    await expect(sendGuess('192.0.2.99, 203.0.113.7')).rejects.toMatchObject({
      code: 'resource-exhausted',
    });
    await expect(sendGuess('203.0.113.7, 203.0.113.8')).rejects.toMatchObject({
      code: 'not-found',
    });
  });
}
