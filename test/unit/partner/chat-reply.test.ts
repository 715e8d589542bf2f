import { EventEmitter, once } from 'node:events';

import { createChatReply } from '@/functions/partner/chat-reply';

import { createChatRequest, createModelReply, loadCourse, setUpModelPartner } from './support';

const fixture = setUpModelPartner();

/** Runs one turn after the ownership check, so that any language can be used. */
async function runTurn(content, requestFields = {}) {
  fixture.model.answerWith(() => ({ content }));
  const request = createChatRequest('Hola.', requestFields);
  const chunks = [];
  const result = await createChatReply(
    fixture.partner,
    await loadCourse(request.languageCode),
    request,
    {
      signal: new AbortController().signal,
      sendChunk: ({ text }) => chunks.push(text),
    },
  );
  return { ...result, chunks, streamedText: chunks.join('') };
}

describe('streaming', () => {
  test('sends the text of the reply and nothing else', async () => {
    const suggestions = [{ text: 'Bien.', meaning: 'Fine.', reading: null }];
    const { streamedText } = await runTurn(
      createModelReply({ reply: 'Di "hola".\n¿Sí?', suggestions }),
    );
    expect(streamedText).toBe('Di "hola".\n¿Sí?');
  });

  test('sends the first chunk before the model has finished', async () => {
    const events = new EventEmitter();
    const interruption = { afterTokenCount: 4, action: once(events, 'chunk') };
    fixture.model.answerWith(() => ({ content: createModelReply(), interruption }));
    const result = await fixture.callFunction('chatReply', createChatRequest('Hola.'), {
      sendChunk: () => events.emit('chunk'),
    });
    expect(result.reply).toBe('Muy bien. ¿Y tú?');
  });

  test.each(['', 'a', 'ab', 'abc'])(
    'decodes escapes that span tokens, after "%s"',
    async (prefix) => {
      const { chunks } = await runTurn(`{"reply":"${prefix}\\u00f1 \\ud83d\\ude00 s\\u00ed"}`);
      expect(chunks.map((chunk) => chunk.toWellFormed()).join('')).toBe(`${prefix}ñ 😀 sí`);
    },
  );

  test('gives each of 50 simultaneous conversations its own reply', async () => {
    const texts = Array.from({ length: 50 }, (_, index) => `Soy el número ${index}.`);
    const events = new EventEmitter();
    const interruption = { afterTokenCount: 4, action: once(events, 'all-open') };
    fixture.model.answerWith(({ messages }) => {
      if (fixture.model.requests.length === 50) events.emit('all-open');
      return { content: createModelReply({ reply: messages.at(-1).content }), interruption };
    });

    const streamedTexts = texts.map(() => '');
    const results = await Promise.all(
      texts.map((text, index) =>
        fixture.callFunction('chatReply', createChatRequest(text), {
          sendChunk: (chunk) => (streamedTexts[index] += chunk.text),
        }),
      ),
    );
    expect(results.map(({ reply }) => reply)).toEqual(texts);
    expect(streamedTexts).toEqual(texts);
  });
});

describe('the result', () => {
  test('omits the fields that have no value', async () => {
    const result = await fixture.callFunction('chatReply', createChatRequest('Hola.'));
    expect(Object.keys(result)).toEqual(['reply', 'suggestions', 'goalsMet']);
  });

  test("holds the model's correction", async () => {
    const correction = {
      original: 'Soy cansado.',
      corrected: 'Estoy cansado.',
      reason: 'States take estar.',
      lessonId: 'es-ser-vs-estar',
    };
    const messages = [{ role: 'learner', text: 'Soy cansado.' }];
    expect((await runTurn(createModelReply({ correction }), { messages })).correction).toEqual(
      correction,
    );
  });

  test('drops a correction of an earlier message', async () => {
    const correction = {
      original: 'Soy cansado.',
      corrected: 'Estoy cansado.',
      reason: 'Use estar.',
    };
    const messages = [
      { role: 'learner', text: 'Soy cansado.' },
      { role: 'partner', text: '¿Por qué?' },
      { role: 'learner', text: 'Trabajo mucho.' },
    ];
    expect(
      (await runTurn(createModelReply({ correction }), { messages })).correction,
    ).toBeUndefined();
  });

  test('holds the reading for a non-Latin script', async () => {
    const content = createModelReply({ reply: '你好！', reading: 'Nǐ hǎo!' });
    expect((await runTurn(content, { languageCode: 'zh' })).reading).toBe('Nǐ hǎo!');
  });

  test('drops the reading for a Latin script', async () => {
    expect((await runTurn(createModelReply({ reading: 'mwee byen' }))).reading).toBeUndefined();
  });

  test('holds the first two usable suggestions', async () => {
    const suggestions = [
      { text: ' ', meaning: 'Blank.' },
      { text: 'Sí.', meaning: 'Yes.' },
      { text: 'No.', meaning: 'No.' },
      { text: 'Tal vez.', meaning: 'Maybe.' },
    ];
    expect((await runTurn(createModelReply({ suggestions }))).suggestions).toEqual([
      { text: 'Sí.', meaning: 'Yes.' },
      { text: 'No.', meaning: 'No.' },
    ]);
  });

  test('proofreads suggestions', async () => {
    const suggestions = [{ text: 'Tengo tres gato.', meaning: 'I have three cats.' }];
    const result = await runTurn(createModelReply({ suggestions }));
    expect(result.suggestions[0].text).toBe('Tengo tres gatos.');
  });

  test("holds only the scenario's own goals, once each", async () => {
    const content = createModelReply({
      goalsMet: ['say-origin', 'unknown', 'give-name', 'give-name'],
    });
    const { goalsMet } = await runTurn(content, { scenarioId: 'es-introductions' });
    expect(goalsMet).toEqual(['give-name', 'say-origin']);
  });

  test('keeps a usable reply whose other fields are malformed', async () => {
    const result = await runTurn({
      reply: 'Hola.',
      correction: 'none',
      suggestions: 3,
      goalsMet: null,
    });
    expect(result).toMatchObject({
      reply: 'Hola.',
      correction: undefined,
      suggestions: [],
      goalsMet: [],
    });
  });
});

describe('the 500-character limit', () => {
  const SENTENCE = 'Me gusta mucho hablar contigo. ';

  test('counts code points', async () => {
    const reply = '𠮷'.repeat(500);
    expect(await runTurn(createModelReply({ reply }))).toMatchObject({
      reply,
      streamedText: reply,
    });
  });

  test('cuts the result at the end of the last sentence that fits', async () => {
    const { reply } = await runTurn(createModelReply({ reply: SENTENCE.repeat(20) }));
    expect(reply).toBe(SENTENCE.repeat(16).trimEnd());
  });

  test('keeps a sentence that ends at exactly 500 characters', async () => {
    const expectedReply = `Hola. A${'a'.repeat(492)}.`;
    const { reply } = await runTurn(createModelReply({ reply: `${expectedReply} Adiós.` }));
    expect(reply).toBe(expectedReply);
  });

  test('stops the stream', async () => {
    const { streamedText } = await runTurn(createModelReply({ reply: SENTENCE.repeat(20) }));
    expect(streamedText).toHaveLength(500);
  });

  test('cuts one long sentence without separating a letter from its vowel sign', async () => {
    const content = createModelReply({ reply: `न${'कि'.repeat(300)}` });
    expect((await runTurn(content, { languageCode: 'hi' })).reply).toBe(`न${'कि'.repeat(249)}`);
  });

  test('drops the reading of a reply that was cut', async () => {
    const content = createModelReply({
      reply: '我很喜欢喝茶。'.repeat(80),
      reading: 'Wǒ hěn xǐhuan',
    });
    expect(await runTurn(content, { languageCode: 'zh' })).toMatchObject({
      reply: '我很喜欢喝茶。'.repeat(71),
      reading: undefined,
    });
  });
});
