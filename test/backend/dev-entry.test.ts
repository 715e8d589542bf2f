import { randomUUID } from 'node:crypto';

import { OWNER_IDENTITY } from '@/dev/test-identity';
import { readPack } from '@/scripts/read-pack';
import { createChatRequest, createTranslateRequest } from '@/test/unit/partner/support';

import { createIdentity, setUpEmulators } from './support';

const LANGUAGE_CODES = ['es', 'fr', 'ja', 'de', 'it', 'zh', 'ko', 'pt', 'ar', 'hi', 'tr', 'el'];

const emulators = setUpEmulators(() => ({ model: { baseUrl: '' } }));
const { callOverHttp, streamOverHttp } = emulators;

describe.each(LANGUAGE_CODES)(
  'the scripted partner, for the test identity in %s,',
  (languageCode) => {
    const [scenario] = readPack(languageCode).scenarios;
    const [openingLine, learnerLine, nextLine] = scenario.dialogue;
    const fields = { ...OWNER_IDENTITY, languageCode };

    test("streams the sample dialogue's next line", async () => {
      const messages = [openingLine, learnerLine].map(({ role, text }) => ({ role, text }));
      const request = createChatRequest('', { ...fields, scenarioId: scenario.id, messages });
      let streamedText = '';
      const result = await streamOverHttp(
        'chatReply',
        request,
        ({ text }) => (streamedText += text),
      );

      expect(streamedText).toBe(nextLine.text);
      expect(result).toEqual({
        reply: nextLine.text,
        reading: nextLine.reading,
        suggestions: [
          expect.objectContaining({ text: scenario.dialogue[3].text }),
          expect.anything(),
        ],
        goalsMet: learnerLine.goalId ? [learnerLine.goalId] : [],
      });
    });

    test('translates that line from the pack', async () => {
      const request = createTranslateRequest(nextLine.text, { ...fields, withParts: true });
      expect(await callOverHttp('translate', request)).toEqual({
        translation: nextLine.meaning,
        reading: nextLine.reading,
        parts: nextLine.parts,
      });
    });
  },
);

describe('the scripted partner', () => {
  test.each([
    ['Yo tengo 20 año', 'Yo tengo 20 años'],
    ['tres gato', 'tres gatos'],
    ['Yo tengo 20 años', undefined],
  ])('leaves the correction of "%s" to the proofreader', async (text, expectedText) => {
    const { correction } = await callOverHttp('chatReply', createChatRequest(text));
    expect(correction?.corrected).toBe(expectedText);
  });

  test('translates into the target language', async () => {
    const request = createTranslateRequest("No, I'm a dentist", { into: 'target' });
    expect(await callOverHttp('translate', request)).toEqual({ translation: 'No, soy dentista.' });
  });

  test('invents no translation for a text outside the pack', async () => {
    const { translation } = await callOverHttp(
      'translate',
      createTranslateRequest('Mi ornitorrinco baila.'),
    );
    expect(translation).toContain('translates only sentences and words from the course');
  });
});

describe('local billing', () => {
  let buyer;
  let checkout;

  async function submitOutcome(outcome) {
    const response = await fetch(checkout.checkoutUrl, {
      method: 'POST',
      body: new URLSearchParams({ outcome }),
    });
    await response.text();
    return callOverHttp('purchaseStatus', { ...buyer, paymentId: checkout.paymentId });
  }

  beforeEach(async () => {
    buyer = createIdentity();
    checkout = await callOverHttp('startPurchase', { ...buyer, languageCode: 'de' });
  });

  test('shows the language, its price, and Pay, Fail and Cancel', async () => {
    const html = await (await fetch(checkout.checkoutUrl)).text();
    expect(html).toMatch(/German, \$9\.99.*>Pay<.*>Fail<.*>Cancel</s);
  });

  test.each(['paid', 'failed', 'cancelled'])(
    'reports %s through purchaseStatus',
    async (status) => {
      expect(await submitOutcome(status)).toEqual({ status });
    },
  );

  test('takes no payment for a closed checkout', async () => {
    await submitOutcome('cancelled');
    expect(await submitOutcome('paid')).toEqual({ status: 'cancelled' });
  });

  test('answers 404 for an unknown checkout', async () => {
    const response = await fetch(checkout.checkoutUrl.replace(checkout.paymentId, randomUUID()));
    expect(response.status).toBe(404);
  });

  test('a purchase and its restore put no restore code in a URL or the log', async () => {
    await submitOutcome('paid');
    expect(await callOverHttp('restore', { ...createIdentity(), code: buyer.restoreCode })).toEqual(
      { languages: ['de'] },
    );
    expect(checkout.checkoutUrl + emulators.backend.getOutput()).not.toContain(buyer.restoreCode);
  });
});
