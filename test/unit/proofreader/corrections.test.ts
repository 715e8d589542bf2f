import { readFileSync } from 'node:fs';
import path from 'node:path';

import fc from 'fast-check';

import { LANGUAGES } from '@/content/languages';
import { createProofreader } from '@/rules/proofreader';
import { GENERATED_DIRECTORY } from '@/scripts/paths';
import type { Proofreader, ProofreadingData } from '@/types/proofreading';

function readData(code: string): ProofreadingData {
  const filePath = path.join(GENERATED_DIRECTORY, `proofreading/${code}.json`);
  return JSON.parse(readFileSync(filePath, 'utf8')) as ProofreadingData;
}

function loadProofreader(code: string): Proofreader {
  return createProofreader(readData(code));
}

const proofreadSpanish = loadProofreader('es');

test.each(LANGUAGES.map(({ code }) => code))('%s has its minimum number of rules', (code) => {
  const minimumCount = ['es', 'fr'].includes(code) ? 25 : 8;
  expect(readData(code).rules.length).toBeGreaterThanOrEqual(minimumCount);
});

describe('typical errors, as bare phrases', () => {
  test.each([
    ['es', 'soy cansado', 'estoy cansado'],
    ['es', 'la problema', 'el problema'],
    ['es', 'soy 20 años', 'tengo 20 años'],
    ['es', 'tengo veinte año', 'tengo veinte años'],
    ['es', 'voy a el cine', 'voy al cine'],
    ['es', 'yo gusto café', 'me gusta el café'],
    ['es', 'gracias para', 'gracias por'],
    ['es', 'quiero que vienes', 'quiero que vengas'],
    ['es', 'veo Ana', 'veo a Ana'],
    ['fr', 'je ai', "j'ai"],
    ['fr', 'un maison', 'une maison'],
    ['fr', 'je suis 20 ans', "j'ai 20 ans"],
    ['fr', "j'ai allé", 'je suis allé'],
    ['fr', "je n'ai pas du pain", "je n'ai pas de pain"],
    ['fr', 'je vois te', 'je te vois'],
    ['fr', 'à le', 'au'],
    ['fr', 'à France', 'en France'],
    ['fr', 'il faut que je vais', "il faut que j'aille"],
    ['ja', 'だれは', 'だれが'],
    ['ja', '高いでした', '高かったです'],
    ['ja', '飲みて', '飲んで'],
    ['ja', '学生が二つ', '学生が二人'],
    ['de', 'das Tisch', 'der Tisch'],
    ['de', 'dass ich bin müde', 'dass ich müde bin'],
    ['de', 'mit der Bus', 'mit dem Bus'],
    ['de', 'ein gut Wein', 'ein guter Wein'],
    ['de', 'habe gegangen', 'bin gegangen'],
    ['it', 'il studente', 'lo studente'],
    ['it', 'a Italia', 'in Italia'],
    ['it', 'mio libro', 'il mio libro'],
    ['zh', '不有', '没有'],
    ['zh', '三书', '三本书'],
    ['zh', '昨天没去了', '昨天没去'],
    ['zh', '比我很高', '比我高'],
    ['ko', '책를', '책을'],
    ['ko', '누구는 왔어요', '누가 왔어요'],
    ['ko', '삼 시', '세 시'],
    ['pt', 'em o', 'no'],
    ['pt', 'dois casas', 'duas casas'],
    ['pt', 'quando eu ter', 'quando eu tiver'],
    ['ar', 'سيارة كبير', 'سيارة كبيرة'],
    ['ar', 'الباب البيت', 'باب البيت'],
    ['ar', 'ثلاثة كتاب', 'ثلاثة كتب'],
    ['hi', 'मेरा किताब', 'मेरी किताब'],
    ['hi', 'कमरा में', 'कमरे में'],
    ['tr', 'iki kitaplar', 'iki kitap'],
    ['el', 'καλός μέρα', 'καλή μέρα'],
  ])('%s: %s → %s', (code, text, expected) => {
    expect(loadProofreader(code)(text).corrected).toBe(expected);
  });
});

describe('text as people type it', () => {
  test.each([
    ['decomposed accents', 'es', 'Si\u0301, tengo 20 an\u0303o', 'Si\u0301, tengo 20 años'],
    ['decomposed Hangul', 'ko', '책를'.normalize('NFD'), '책을'],
    ['doubled spaces', 'es', ' voy  a  el  cine ', ' voy  al  cine '],
    ['upper case', 'es', 'TENGO 20 AÑO', 'TENGO 20 AÑOS'],
    ['Turkish upper case', 'tr', 'İKİ KEDİLER', 'İKİ KEDİ'],
    ['curly apostrophes', 'fr', 'Je n’ai pas du pain', 'Je n’ai pas de pain'],
    ['emoji', 'es', '😀 tres gato 😀', '😀 tres gatos 😀'],
    ['several sentences', 'es', 'Hola. Tres gato\nLa problema', 'Hola. Tres gatos\nEl problema'],
    ['an English sentence first', 'es', 'I will try. Tres gato.', 'I will try. Tres gatos.'],
    ['a name', 'es', 'Vivo con Ana Dia y dos gato', 'Vivo con Ana Dia y dos gatos'],
    [
      'a URL',
      'es',
      'Mira https://example.com/tambien aqui',
      'Mira https://example.com/tambien aquí',
    ],
    ['an edit that reveals another', 'es', 'Son mi dias libres', 'Son mis días libres'],
    ['two errors in one word', 'es', 'Tengo dos dia libres', 'Tengo dos días libres'],
    ['no text', 'es', '', ''],
  ])('handles %s', (_, code, text, expected) => {
    expect(loadProofreader(code)(text).corrected).toBe(expected);
  });
});

describe('findings', () => {
  test('hold the offsets, the reason and the lesson', () => {
    expect(proofreadSpanish('Yo tengo 20 año').findings).toEqual([
      {
        start: 12,
        end: 15,
        original: 'año',
        replacement: 'años',
        reason: 'After *20* the noun is plural: *años*, not *año*.',
        lessonId: 'es-plurals',
      },
    ]);
  });

  test('are ordered, disjoint and rebuild the corrected text', () => {
    const words =
      'a el La un mi dos 20 gato dias casa problema es bonito yo gusto ¿ ? . , 😀 \n \u0301'.split(
        ' ',
      );
    fc.assert(
      fc.property(fc.array(fc.constantFrom(...words), { maxLength: 30, size: 'max' }), (parts) => {
        const text = parts.join(' ');
        const { corrected, findings } = proofreadSpanish(text);
        let rebuilt = '';
        let offset = 0;
        for (const { start, end, original, replacement } of findings) {
          expect(start).toBeGreaterThanOrEqual(offset);
          expect(text.slice(start, end)).toBe(original);
          rebuilt += text.slice(offset, start) + replacement;
          offset = end;
        }
        expect(rebuilt + text.slice(offset)).toBe(corrected);
      }),
    );
  });
});

test.each([
  ['es', 'Soy una alumno.'],
  ['fr', 'Je suis une étudiant.'],
  ['it', 'Sono una ragazzo.'],
  ['pt', 'Sou uma professor.'],
])("%s does not guess the learner's gender in %s", (code, text) => {
  expect(loadProofreader(code)(text).findings).toEqual([]);
});
