import { applyCorrection, applyReply, listSuggestions } from '@/rules/chat-reply';
import { buildChatRequest } from '@/rules/chat-request';
import { groupCorrections, listPhrasesToKeep } from '@/rules/recap';

import { createCourse, createPack, createPerfectScores, createScenario } from './support';

const CONVERSATION = { scenarioId: 'cafe', level: 'A1', goalsMet: [] };
const CORRECTION = { original: '20 año', corrected: '20 años', reason: 'Plural.', lessonId: 'ser' };
const SCENARIO = createScenario('cafe');

const createMessage = (text, status = 'sent') => ({ id: text, role: 'learner', text, status });
const createReply = (text, fields = {}) => ({ ...createMessage(text), role: 'partner', ...fields });

describe('the request', () => {
  function buildRequest({ progress = {}, conversation = {}, messages = [createMessage('Hola')] }) {
    return buildChatRequest(
      createCourse({ progress }),
      { ...CONVERSATION, ...conversation },
      messages,
    );
  }

  test('holds the last 20 messages, including the newest', () => {
    const messages = Array.from({ length: 25 }, (_, index) => createMessage(String(index + 1)));
    const texts = buildRequest({ messages }).messages.map(({ text }) => text);
    expect([texts.length, texts[0], texts.at(-1)]).toEqual([20, '6', '25']);
  });

  test('sends only the role and text of a message', () => {
    expect(buildRequest({}).messages).toEqual([{ role: 'learner', text: 'Hola' }]);
  });

  test('omits earlier messages that were never delivered', () => {
    const messages = [
      createMessage('a', 'failed'),
      createMessage('b', 'pending'),
      createMessage('c', 'pending'),
    ];
    expect(buildRequest({ messages }).messages).toMatchObject([{ text: 'c' }]);
  });

  test('sends a chosen higher level with no lesson limit', () => {
    expect(buildRequest({ conversation: { level: 'B1' } })).toMatchObject({
      cefrLevel: 'B1',
      lessonId: undefined,
    });
  });

  test('sends the earned level in a conversation begun below it', () => {
    expect(buildRequest({ progress: { cefrLevel: 'A2' } }).cefrLevel).toBe('A2');
  });

  test('names the last finished lesson', () => {
    const progress = { lessonScores: createPerfectScores('ser', 'estar') };
    expect(buildRequest({ progress }).lessonId).toBe('estar');
  });

  test('names the weakest points as the focus', () => {
    const progress = { correctionCounts: { ser: 1, past: 3 } };
    expect(buildRequest({ progress }).focusLessonIds).toEqual(['past', 'ser']);
  });

  test('names the word that the conversation practises', () => {
    expect(buildRequest({ conversation: { wordId: 'agua' } }).wordId).toBe('agua');
  });
});

describe('a reply', () => {
  function receiveReply(response, conversation = {}) {
    return applyReply(
      createCourse(),
      { ...CONVERSATION, ...conversation },
      { reply: 'Sí.', ...response },
    );
  }

  test('adds its goals to those already met', () => {
    expect(receiveReply({ goalsMet: ['pay'] }, { goalsMet: ['greet'] }).goalsMet).toEqual([
      'greet',
      'pay',
    ]);
  });

  test('cannot meet a goal that the scenario lacks', () => {
    expect(receiveReply({ goalsMet: ['unknown'] }).goalsMet).toEqual([]);
  });

  test('finishes the scenario with its last goal, and earns no XP', () => {
    const { progress } = receiveReply({ goalsMet: ['pay'] }, { goalsMet: ['greet', 'order'] });
    expect(progress).toMatchObject({ finishedScenarioIds: ['cafe'], xp: 0 });
  });

  test('never finishes the free chat', () => {
    expect(receiveReply({}, { scenarioId: 'free' }).progress.finishedScenarioIds).toEqual([]);
  });

  test('counts its correction against the lesson', () => {
    expect(receiveReply({ correction: CORRECTION }).progress.correctionCounts).toEqual({ ser: 1 });
  });
});

test.each([
  ['keeps the rest of the message', CORRECTION, 'Hola. Tengo 20 años.'],
  ['keeps a message with no correction', undefined, 'Hola. Tengo 20 año.'],
  ['inserts dollar signs literally', { ...CORRECTION, corrected: '20 $$' }, 'Hola. Tengo 20 $$.'],
  ['falls back to the corrected form', { ...CORRECTION, original: 'absent' }, '20 años'],
])('applyCorrection %s', (_, correction, expected) => {
  expect(applyCorrection('Hola. Tengo 20 año.', correction)).toBe(expected);
});

describe('suggestions', () => {
  const suggestions = [{ text: 'Sí.', meaning: 'Yes.' }];

  test('for the opening line come from the pack', () => {
    expect(listSuggestions(SCENARIO, [createReply('¿Qué desea?')])).toMatchObject([
      { text: 'Un té.' },
    ]);
  });

  test('come from the latest reply', () => {
    expect(listSuggestions(SCENARIO, [createReply('¿Más?', { suggestions })])).toEqual(suggestions);
  });

  test('of an earlier reply are not reused', () => {
    expect(
      listSuggestions(SCENARIO, [createReply('¿Más?', { suggestions }), createReply('Bien.')]),
    ).toEqual([]);
  });
});

describe('the recap', () => {
  function countGroups(lessonIds) {
    const messages = lessonIds.map((lessonId) =>
      createReply('Sí.', { correction: { ...CORRECTION, lessonId } }),
    );
    return groupCorrections(createPack(), messages).map(
      ({ lesson, corrections }) => `${lesson?.id}: ${corrections.length}`,
    );
  }

  test('groups corrections by grammar point, largest group first', () => {
    expect(countGroups(['ser', 'past', 'past'])).toEqual(['past: 2', 'ser: 1']);
  });

  test('groups corrections with no known lesson together', () => {
    expect(countGroups([undefined, 'unknown'])).toEqual(['undefined: 2']);
  });

  test('offers corrected forms, translated replies and scenario phrases once each', () => {
    const messages = [
      createReply('Bien.', { correction: CORRECTION }),
      createReply('Claro.', { correction: CORRECTION, translation: 'Of course.' }),
    ];
    expect(listPhrasesToKeep(SCENARIO, messages).map(({ text }) => text)).toEqual([
      '20 años',
      'Claro.',
      'Por favor.',
    ]);
  });
});
