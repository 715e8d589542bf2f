import { parseSamples } from '@/scripts/eval/samples';
import { scoreOutcomes } from '@/scripts/eval/score';

describe('scoreOutcomes', () => {
  test.each([
    ['an exact replacement', 'Hay tres gato.', 'Hay tres gatos.', 'Hay tres gatos.', 1, 1],
    ['an insertion', 'Veo Ana.', 'Veo a Ana.', 'Veo a Ana.', 1, 1],
    ['a deletion', 'Busco por pan.', 'Busco pan.', 'Busco pan.', 1, 1],
    ['a contraction', 'Voy a el cine.', 'Voy al cine.', 'Voy al cine.', 1, 1],
    ['one of two adjacent fixes', 'Son mi dias.', 'Son mis días.', 'Son mi días.', 1, 1],
    ['two adjacent fixes', 'Son mi dias.', 'Son mis días.', 'Son mis días.', 2, 2],
    ['a fix and a needless edit', 'Hay tres gato.', 'Hay tres gatos.', 'Hay dos gatos.', 1, 2],
    ['a wrong replacement', 'Hay tres gato.', 'Hay tres gatos.', 'Hay tres gata.', 0, 1],
    ['an insertion at the wrong index', 'Hoy veo Ana.', 'Hoy veo a Ana.', 'Hoy a veo Ana.', 0, 1],
    ['a deletion of a word that needed replacing', 'Es un casa.', 'Es una casa.', 'Es casa.', 0, 1],
    [
      'a fix with other case and punctuation',
      'hay tres gato',
      'hay tres gatos',
      'Hay tres gatos.',
      1,
      1,
    ],
  ])('grades %s', (_name, text, corrected, output, rightEditCount, editCount) => {
    const correction = { original: text, corrected: output };
    expect(scoreOutcomes([{ text, corrected, correction }], 'es')).toMatchObject({
      rightEditCount,
      editCount,
    });
  });

  test('applies a correction at the sentence that it quotes', () => {
    const outcome = {
      text: 'Tengo un gato. Hay tres gato.',
      corrected: 'Tengo un gato. Hay tres gatos.',
      correction: { original: 'hay tres gato', corrected: 'hay tres gatos' },
    };
    expect(scoreOutcomes([outcome], 'es')).toMatchObject({ rightEditCount: 1, editCount: 1 });
  });

  test('compares characters in a language without spaces', () => {
    const correction = { original: '我不有二本书。', corrected: '我没有二本书。' };
    const outcome = { text: '我不有二本书。', corrected: '我没有两本书。', correction };
    expect(scoreOutcomes([outcome], 'zh')).toMatchObject({ rightEditCount: 1, editCount: 1 });
  });

  test('counts wrong and right sentences separately', () => {
    const outcomes = [
      {
        text: 'un casa',
        corrected: 'una casa',
        correction: { original: 'un casa', corrected: 'una casa' },
      },
      { text: 'un mesa', corrected: 'una mesa' },
      {
        text: 'un gato',
        corrected: 'un gato',
        correction: { original: 'un gato', corrected: 'el gato' },
      },
      { text: 'un perro', corrected: 'un perro' },
      { text: 'un libro', corrected: 'un libro' },
    ];
    expect(scoreOutcomes(outcomes, 'es')).toEqual({
      wrongSentenceCount: 2,
      caughtSentenceCount: 1,
      editCount: 2,
      rightEditCount: 1,
      rightSentenceCount: 3,
      changedRightSentenceCount: 1,
    });
  });
});

describe('parseSamples', () => {
  const VALID_LINE = '{"text": "un casa", "corrected": "una casa", "source": "test"}';

  test('accepts a byte order mark, CRLF, blank lines and extra fields', () => {
    expect(parseSamples(`\ufeff${VALID_LINE}\r\n\r\n`, 'a.jsonl')).toEqual([
      { text: 'un casa', corrected: 'una casa' },
    ]);
  });

  test.each([
    ['invalid JSON', '{"text": '],
    ['corrected: Invalid input', '{"text": "a"}'],
    ['text: expected a non-empty string', '{"text": " ", "corrected": "a"}'],
    ['text: expected at most 500 characters', `{"text": "${'a'.repeat(501)}", "corrected": "a"}`],
  ])('reports "%s" with the file and line', (expectedProblem, line) => {
    expect(() => parseSamples(`${VALID_LINE}\n\n${line}`, 'a.jsonl')).toThrow(
      `a.jsonl, line 3: ${expectedProblem}`,
    );
  });

  test('refuses an empty file', () => {
    expect(() => parseSamples('\n', 'a.jsonl')).toThrow('a.jsonl contains no samples.');
  });
});
