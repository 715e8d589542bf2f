import { getLanguage } from '@/content/languages';
import { chooseVoice, toSpeakableText } from '@/rules/voices';

function createVoice(languageTag, fields = {}) {
  return { id: languageTag, languageTag, needsNetwork: false, quality: 0, ...fields };
}

describe('chooseVoice', () => {
  test.each([
    ['prefers the course’s region', 'pt', ['pt-PT', 'pt-BR'], 'pt-BR'],
    ['prefers Latin America to Spain', 'es', ['es-ES', 'es-US'], 'es-US'],
    ['falls back to another region', 'fr', ['en-US', 'fr-CA'], 'fr-CA'],
    ['reads underscores and any case', 'es', ['es_ES', 'ES_mx'], 'ES_mx'],
    ['reads past a script subtag', 'zh', ['zh-TW', 'zh-Hans-CN'], 'zh-Hans-CN'],
    ['takes cmn as Mandarin', 'zh', ['zh-HK', 'cmn'], 'cmn'],
    [
      'never takes Cantonese',
      'zh',
      ['zh-HK', 'zh_Hant_HK', 'zh-MO', 'yue-CN', 'zh-yue'],
      undefined,
    ],
    ['never takes a language with the same prefix', 'ko', ['kok-IN'], undefined],
    ['never takes a region for a language', 'es', ['ca-ES', 'en-US'], undefined],
    ['finds none in an empty list', 'es', [], undefined],
  ])('%s', (_, code, tags, expected) => {
    const voices = tags.map((tag) => createVoice(tag));
    expect(chooseVoice(voices, getLanguage(code))?.id).toBe(expected);
  });

  test('skips a voice that needs the network', () => {
    const voices = [createVoice('es-MX', { needsNetwork: true }), createVoice('es-ES')];
    expect(chooseVoice(voices, getLanguage('es')).id).toBe('es-ES');
  });

  test('takes the best quality within a region', () => {
    const voices = [createVoice('es-MX'), createVoice('es-MX', { id: 'enhanced', quality: 1 })];
    expect(chooseVoice(voices, getLanguage('es')).id).toBe('enhanced');
  });
});

describe('toSpeakableText', () => {
  test.each([
    '**Hola**',
    '# _Hola_',
    '<b>Hola</b>',
    '[Hola](http://localhost/a_b)',
    '👋🏽 Hola',
    '👩\u200d🍳 Hola ❤\ufe0f',
    '🇲🇽 Hola',
  ])('keeps only the word of "%s", at its original offset', (text) => {
    const expected = `${' '.repeat(text.indexOf('Hola'))}Hola`.padEnd(text.length);
    expect(toSpeakableText(text)).toBe(expected);
  });

  test.each(['¿Son 3,50 €?', "J'ai vingt-deux ans (presque).", 'コーヒー、２つ。', 'क्\u200dष'])(
    'leaves "%s" unchanged',
    (text) => {
      expect(toSpeakableText(text)).toBe(text);
    },
  );
});
