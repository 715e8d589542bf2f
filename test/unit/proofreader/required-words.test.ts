import { listRequiredWordLists } from '@/rules/proofreading/required-words';
import { parsePattern } from '@/scripts/content/proofreading/notation';

test.each([
  ['each literal word', 'voy [a] {noun}', [['voy'], ['a']]],
  ['one word of each alternative', '(el/la casa) {noun}', [['el', 'la']]],
  ['no word of an optional group', '(muy) {adjective}', []],
  ['no word of a group with a slot as an alternative', '(el/{name}) {verb}', []],
  ['no literal that is only part of a word', '{infinitive}(me/se)', []],
])('a pattern requires %s', (_, pattern, expected) => {
  expect(listRequiredWordLists(parsePattern(pattern, {}))).toEqual(expected);
});
