import { createChatRequest } from '@/test/unit/partner/support';

import { advanceClock, setUpPurchases } from './purchase-support';
import { createIdentity } from './support';

const WRONG_CODE = 'ZZZZZZZZZZZZ';
const TOO_MANY_GUESSES = { code: 'resource-exhausted', details: { reason: 'too-many-guesses' } };

export function defineRestoreTests(emulators) {
  const fixture = setUpPurchases(emulators);
  const { buyLanguage, readLanguages, restorePurchases, sendMessage } = fixture;
  let owner;
  let newInstall;
  let paymentId;

  beforeEach(async () => {
    owner = createIdentity();
    newInstall = createIdentity();
    paymentId = await buyLanguage(owner, 'de');
  });

  describe('restore', () => {
    test("unlocks the code's languages under the new install's own identity", async () => {
      expect(await restorePurchases(newInstall, owner.restoreCode)).toEqual({ languages: ['de'] });
      await expect(sendMessage(newInstall)).resolves.toHaveProperty('reply');
    });

    test('copies one way, and keeps what the install had bought', async () => {
      await buyLanguage(newInstall, 'it');
      await restorePurchases(newInstall, owner.restoreCode);
      expect(await readLanguages(newInstall)).toEqual(['de', 'it']);
      expect(await readLanguages(owner)).toEqual(['de']);
    });

    test("makes the new install's code restore both purchases", async () => {
      await buyLanguage(newInstall, 'it');
      await restorePurchases(newInstall, owner.restoreCode);
      const { languages } = await restorePurchases(createIdentity(), newInstall.restoreCode);
      expect(languages.sort()).toEqual(['de', 'it']);
    });

    test('is idempotent', async () => {
      await restorePurchases(newInstall, owner.restoreCode);
      await restorePurchases(newInstall, owner.restoreCode);
      expect(await readLanguages(newInstall)).toEqual(['de']);
    });

    test.each([
      ['abcd0011efga', 'ABCD0011EFGA'],
      [' ABCD 0011 EFGB ', 'ABCD0011EFGB'],
      ['ABCD-0011–EFGC', 'ABCD0011EFGC'],
      ['ABCD-OoIl-EFGD', 'ABCD0011EFGD'],
      ['abcd-ooiL-efge', 'ABCD0011EFGE'],
    ])('reads "%s" as %s', async (typedCode, restoreCode) => {
      await buyLanguage({ ...createIdentity(), restoreCode }, 'ja');
      expect(await restorePurchases(newInstall, typedCode)).toEqual({ languages: ['ja'] });
    });

    test.each([
      [WRONG_CODE, 'not-found', 'No purchase matches that restore code.'],
      ['ABCD', 'invalid-argument', 'The request is invalid. Check "code".'],
    ])('refuses %s as %s and creates no record', async (typedCode, code, message) => {
      await expect(restorePurchases(newInstall, typedCode)).rejects.toMatchObject({
        code,
        message,
      });
      expect(await readLanguages(newInstall)).toBeUndefined();
    });

    test('stores codes and addresses only as hashes', async () => {
      await restorePurchases(newInstall, owner.restoreCode);
      await expect(restorePurchases(newInstall, WRONG_CODE)).rejects.toThrow();
      const storedText = await emulators.dumpFirestore();
      expect(storedText).toContain(newInstall.installId);
      for (const secret of [
        owner.restoreCode,
        newInstall.restoreCode,
        WRONG_CODE,
        fixture.address,
      ]) {
        expect(storedText).not.toContain(secret);
      }
    });
  });

  describe('guess throttling', () => {
    const CALLABLE_NAMES = ['chatReply', 'translate', 'startPurchase', 'purchaseStatus', 'restore'];

    const getFailureReason = (promise) =>
      promise.then(
        () => 'none',
        (error) => error.details.reason,
      );

    /** The request is valid for every callable, since each ignores the others' fields. */
    function callAsOwner(name, restoreCode, address) {
      const fields = {
        ...owner,
        restoreCode,
        languageCode: 'de',
        text: 'Hallo.',
        paymentId,
        code: restoreCode,
      };
      return fixture.callFunction(name, createChatRequest('Hallo.', fields), address);
    }

    async function repeatGuess(
      count,
      sendGuess = () => restorePurchases(createIdentity(), WRONG_CODE),
    ) {
      const reasons = [];
      while (reasons.length < count) reasons.push(await getFailureReason(sendGuess()));
      return reasons;
    }

    test('refuses even the right code after ten wrong ones from one address', async () => {
      expect(await repeatGuess(10)).toEqual(Array(10).fill('unknown-code'));
      await expect(restorePurchases(newInstall, owner.restoreCode)).rejects.toMatchObject(
        TOO_MANY_GUESSES,
      );
    });

    test.each(CALLABLE_NAMES)('counts a wrong restoreCode sent to %s', async (name) => {
      expect(await repeatGuess(10, () => callAsOwner(name, WRONG_CODE))).toEqual(
        Array(10).fill('not-owned'),
      );
      await expect(callAsOwner(name, owner.restoreCode)).rejects.toMatchObject(TOO_MANY_GUESSES);
    });

    test('shares one count between the callables', async () => {
      for (const name of CALLABLE_NAMES) await repeatGuess(2, () => callAsOwner(name, WRONG_CODE));
      expect(await repeatGuess(1)).toEqual(['too-many-guesses']);
    });

    test.each([
      ['code', 'unknown-code', () => restorePurchases(newInstall, WRONG_CODE)],
      ['restoreCode', 'not-owned', () => callAsOwner('translate', WRONG_CODE)],
    ])(
      'answers only one of two simultaneous tenth guesses in %s',
      async (_field, reason, sendGuess) => {
        await repeatGuess(9, sendGuess);
        const reasons = await Promise.all([sendGuess(), sendGuess()].map(getFailureReason));
        expect(reasons.sort()).toEqual([reason, 'too-many-guesses'].sort());
      },
    );

    test('is not reset by a right code', async () => {
      await repeatGuess(9);
      await restorePurchases(newInstall, owner.restoreCode);
      expect(await repeatGuess(2)).toEqual(['unknown-code', 'too-many-guesses']);
    });

    test.each([
      [59, 'too-many-guesses'],
      [61, 'unknown-code'],
    ])('after %d minutes answers a guess with %s', async (minuteCount, expectedReason) => {
      await repeatGuess(10);
      advanceClock(minuteCount);
      expect(await repeatGuess(1)).toEqual([expectedReason]);
    });

    test('does not lock out the owner at another address', async () => {
      await repeatGuess(11, () => callAsOwner('chatReply', WRONG_CODE));
      await expect(
        callAsOwner('chatReply', owner.restoreCode, 'other-address'),
      ).resolves.toHaveProperty('reply');
    });

    test('does not take a language from another learner at the same address', async () => {
      await repeatGuess(11);
      await expect(sendMessage(owner)).resolves.toHaveProperty('reply');
    });
  });
}
