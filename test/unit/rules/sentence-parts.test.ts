import { LANGUAGES } from '@/content/languages';
import { listSentences } from '@/rules/pack-lookup';
import { addSentenceMarks } from '@/rules/sentence-parts';
import { readPack } from '@/scripts/read-pack';

test.each([
  ['Hola. ¿De dónde eres?', ['Hola', 'De dónde', 'eres'], ['Hola.', '¿De dónde', 'eres?']],
  ['¿Eres tú?', ['¿Eres', 'tú?'], ['¿Eres', 'tú?']],
  ['No, no.', ['No', 'no'], ['No', 'no.']],
  ['Tu viens ?', ['Tu', 'viens'], ['Tu', 'viens ?']],
  ['はい。はい！', ['はい', 'はい'], ['はい。', 'はい！']],
  ['好吗？', ['好', '吗', '？'], ['好', '吗', '？']],
  ['Sí, claro. Ven.', ['Sí claro', 'Ven'], ['Sí claro', 'Ven.']],
])('the parts of "%s" get its sentence marks once', (text, partTexts, expected) => {
  const parts = partTexts.map((partText) => ({ text: partText }));

  expect(addSentenceMarks(parts, text).map((part) => part.text)).toEqual(expected);
});

test.each(LANGUAGES)(
  'no part in the $englishName pack gets a mark that its sentence lacks',
  ({ code }) => {
    const wrongParts = listSentences(readPack(code)).flatMap(({ text, parts }) =>
      addSentenceMarks(parts, text).filter(
        (part, index) => part.text !== parts[index].text && !text.includes(part.text),
      ),
    );

    expect(wrongParts).toEqual([]);
  },
);
