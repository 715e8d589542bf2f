import { chooseCorrection } from '@/functions/partner/corrections';

import { loadCourse } from './support';
import { TYPICAL_ERRORS } from './typical-errors';

const REASON = 'Reason from the model.';

async function proposeCorrection(code, message, corrected, fields = {}) {
  const proposal = { original: message, corrected, reason: REASON, lessonId: null, ...fields };
  return chooseCorrection(await loadCourse(code), message, proposal);
}

describe.each(Object.entries(TYPICAL_ERRORS))('a typical correction in %s', (code, rows) => {
  const pairs = rows.flatMap(([wrong, right, sentence]) => [
    [wrong, right],
    [sentence.replace('_', wrong), sentence.replace('_', right)],
  ]);

  test.each(pairs)('is accepted: %s → %s', async (original, corrected) => {
    expect(await proposeCorrection(code, original, corrected)).toEqual({
      original,
      corrected,
      reason: REASON,
    });
  });
});

describe('a proposal', () => {
  test.each([
    ['es', 'Yo sabo.', 'Yo sé.'],
    ['es', 'Ayer voy.', 'Ayer fui.'],
    ['es', 'Soy calor.', 'Tengo calor.'],
    ['fr', 'Je suis faim.', "J'ai faim."],
    ['fr', 'je ai', "j'ai"],
    ['de', 'Ich bin kalt.', 'Mir ist kalt.'],
    ['ja', 'たかいでした。', 'たかかったです。'],
    ['ja', 'いいでした。', 'よかったです。'],
    ['ja', 'ねこをすきです。', '猫が好きです。'],
    ['ja', '薬を食べます。', '薬を飲みます。'],
    ['ja', '帽子を着ます。', '帽子をかぶります。'],
  ])(
    'that changes much of a short sentence is accepted (%s): %s → %s',
    async (code, original, corrected) => {
      expect(await proposeCorrection(code, original, corrected)).toEqual({
        original,
        corrected,
        reason: REASON,
      });
    },
  );

  test.each([
    ['es', 'Tengo un perro.', 'Mañana vamos a la playa.'],
    ['es', 'I would like a coffee.', 'Quisiera un café.'],
    ['es', 'Hola.', 'Adiós.'],
    ['es', 'Tengo un perro.', ''],
    ['fr', "J'aime le chocolat.", 'Le train part à midi.'],
    ['ja', '私は学生です。', '今日は暑いです。'],
    ['ja', '水を飲みました。', '本を読みました。'],
    ['ja', 'トイレはどこですか。', 'お名前は何ですか。'],
    ['de', 'Ich habe einen Hund.', 'Das Wetter ist schön.'],
    ['it', 'Ho un cane.', 'Il treno parte domani.'],
    ['zh', '我是学生。', '今天天气很好。'],
    ['ko', '저는 학생이에요.', '오늘은 월요일이에요.'],
    ['ko', '감사합니다.', '죄송합니다.'],
    ['pt', 'Eu tenho um gato.', 'A praia fica longe.'],
    ['ar', 'أنا طالب.', 'الجو جميل اليوم.'],
    ['hi', 'यह किताब है।', 'आज मौसम अच्छा है।'],
    ['tr', 'Çay istiyorum.', 'Bugün hava çok güzel.'],
    ['el', 'Έχω έναν σκύλο.', 'Το τρένο φεύγει αύριο.'],
  ])(
    'that is an unrelated sentence is dropped (%s): %s → %s',
    async (code, original, corrected) => {
      expect(await proposeCorrection(code, original, corrected)).toBeUndefined();
    },
  );

  test.each([
    ['case and final punctuation', 'es', 'tengo un perro', 'Tengo un perro.'],
    ['an opening question mark', 'es', 'Cómo estás?', '¿Cómo estás?'],
    ['decomposed letters', 'es', 'Quiero café.', 'Quiero cafe\u0301.'],
    ['a curly apostrophe', 'fr', 'J’ai faim.', "J'ai faim."],
    ['a ligature', 'fr', 'Voici ma soeur.', 'Voici ma sœur.'],
    ['SS in capitals', 'de', 'DIE STRASSE IST LANG', 'Die Straße ist lang.'],
    ['Turkish capitals', 'tr', 'iyi günler', 'İyi günler!'],
    ['spaces', 'ja', '私は 学生 です', '私は学生です。'],
    ['a bar for the danda', 'hi', 'मैं छात्र हूँ|', 'मैं छात्र हूँ।'],
    ['added vowel marks', 'ar', 'أنا طالب', 'أَنَا طَالِبٌ'],
    ['removed vowel marks', 'ar', 'أَنَا طَالِبٌ', 'أنا طالب'],
  ])('that differs only in %s is dropped', async (_name, code, original, corrected) => {
    expect(await proposeCorrection(code, original, corrected)).toBeUndefined();
  });

  test.each([
    ['another sentence', 'Tengo un perro.', 'Soy cansado.', 'Estoy cansado.'],
    [
      'an error that the learner did not make',
      'Estoy cansado hoy.',
      'Estoy cansada',
      'Estoy cansado',
    ],
    [
      'a missing accent that the learner typed',
      'Hola. Él está aquí.',
      'Él esta aquí.',
      'Él está aquí.',
    ],
    ['a part of a word', 'Tengo dos gatos.', 'gato', 'gata'],
    ['nothing', 'Tengo un perro.', '', 'Tengo un gato.'],
  ])('that quotes %s is dropped', async (_name, message, original, corrected) => {
    expect(await proposeCorrection('es', message, corrected, { original })).toBeUndefined();
  });

  test('may quote one sentence of a longer message', async () => {
    expect(
      await proposeCorrection('es', 'Hola. Ayer voy al cine. ¿Y tú?', 'Ayer fui al cine.', {
        original: 'Ayer voy al cine.',
      }),
    ).toEqual({ original: 'Ayer voy al cine.', corrected: 'Ayer fui al cine.', reason: REASON });
  });

  test('without a reason is dropped', async () => {
    expect(
      await proposeCorrection('es', 'Voy al cine.', 'Fui al cine.', { reason: ' ' }),
    ).toBeUndefined();
  });

  test.each([
    ['es-preterite-ser-ir', 'es-preterite-ser-ir'],
    ['es-unknown', undefined],
  ])('with the lessonId %s is returned with %s', async (lessonId, expectedId) => {
    const correction = await proposeCorrection('es', 'Ayer voy al cine.', 'Ayer fui al cine.', {
      lessonId,
    });
    expect(correction.lessonId).toBe(expectedId);
  });
});

describe('the proofreader', () => {
  test.each([
    ['Yo tengo 20 año', 'Yo tengo 20 años'],
    ['Hay tres gato.', 'Hay tres gatos.'],
    ['Vivo en un casa.', 'Vivo en una casa.'],
  ])('corrects "%s" when there is no proposal', async (original, corrected) => {
    expect(chooseCorrection(await loadCourse('es'), original, null)).toEqual({
      original,
      corrected,
      reason: expect.stringMatching(/\w/),
      lessonId: expect.stringMatching(/^es-/),
    });
  });

  test('quotes only the sentence that has the error', async () => {
    expect(
      chooseCorrection(await loadCourse('es'), 'Hola. Tengo tres gato. ¿Y tú?', null),
    ).toMatchObject({
      original: 'Tengo tres gato.',
      corrected: 'Tengo tres gatos.',
    });
  });

  test('supplies the correction when the proposal is dropped', async () => {
    const correction = await proposeCorrection('es', 'Tengo tres gato.', 'Mañana llueve mucho.');
    expect(correction.corrected).toBe('Tengo tres gatos.');
  });

  test('fixes and explains an error that the proposal left', async () => {
    expect(
      await proposeCorrection('es', 'Ayer veo tres gato.', 'Ayer vi tres gato.'),
    ).toMatchObject({
      corrected: 'Ayer vi tres gatos.',
      reason: expect.stringMatching(/^Reason from the model\. .+/),
    });
  });

  test('cancels a proposal that only adds an error', async () => {
    expect(await proposeCorrection('es', 'Tengo tres gatos.', 'Tengo tres gato.')).toBeUndefined();
  });
});
