import { formatReading } from '@/rules/reading-aid';

test('a language other than Japanese shows its reading unchanged', () => {
  expect(formatReading('你好', 'nǐ hǎo', 'zh')).toBe('nǐ hǎo');
});

test('Japanese with kanji shows kana, then romaji', () => {
  expect(formatReading('本です', 'ほん です', 'ja')).toBe('ほん です\nhon desu');
});

test('Japanese in kana alone shows only romaji', () => {
  expect(formatReading('ほんです', 'ほん です', 'ja')).toBe('hon desu');
});

test.each([
  ['はは は へや へ', 'haha wa heya e'],
  ['みず を', 'mizu o'],
  ['はい、こんにちは。', 'hai, konnichiwa.'],
  ['それでは', 'soredewa'],
  ['じつは', 'jitsuwa'],
  ['ケンは', 'kenwa'],
  ['はたらいては', 'hataraitewa'],
  ['わけではありません', 'wakedewaarimasen'],
  ['には', 'niwa'],
  ['わけにはいきません', 'wakeniwaikimasen'],
  ['きって', 'kitte'],
  ['カフェ', 'kafe'],
  ['とうきょう', 'tōkyō'],
  ['コーヒー', 'kōhī'],
  ['おおきい', 'ōkii'],
  ['おおく', 'ōku'],
  ['おばあさん', 'obāsan'],
  ['おねえさん', 'onēsan'],
])('"%s" is romanized as it is spoken: "%s"', (reading, expected) => {
  expect(formatReading(reading, reading, 'ja')).toBe(expected);
});

test.each([
  ['おおくり', 'ookuri'],
  ['おおくりしましょう', 'ookurishimashō'],
  ['おおしえ', 'ooshie'],
  ['おうかがい', 'oukagai'],
  ['おうけとり', 'ouketori'],
  ['おうち', 'ouchi'],
  ['みずうみ', 'mizuumi'],
  ['そう おもう', 'sō omou'],
  ['さそう', 'sasou'],
])('"%s" keeps both vowels at a morpheme boundary: "%s"', (reading, expected) => {
  expect(formatReading(reading, reading, 'ja')).toBe(expected);
});
