import { shuffleOptions } from '@/rules/option-order';

import { createExercise } from './support';

/** The distinct orders that 100 seeds give, sorted. */
function listOrders(fields, code = 'es') {
  const exercise = createExercise('exercise', { type: 'order', ...fields });
  const orders = Array.from({ length: 100 }, (_, seed) =>
    shuffleOptions(exercise, code, String(seed)).join(' '),
  );
  return [...new Set(orders)].sort();
}

test('one seed always gives one order', () => {
  const exercise = createExercise('exercise', { type: 'choice', options: [...'abcdef'] });
  expect(shuffleOptions(exercise, 'es', 'seed')).toEqual(shuffleOptions(exercise, 'es', 'seed'));
});

test('the correct option of a choice can be at any index', () => {
  expect(listOrders({ type: 'choice', options: ['sí', 'no'] })).toEqual(['no sí', 'sí no']);
});

test('tiles take every order except the accepted ones', () => {
  expect(listOrders({ options: ['a', 'b', 'c'], answers: ['A b c.', 'C a b.'] })).toEqual([
    'a c b',
    'b a c',
    'b c a',
    'c b a',
  ]);
});

test('equal tiles are interchangeable, so swapping them is no shuffle', () => {
  expect(listOrders({ options: ['a', 'a', 'b'], answers: ['a a b'] })).toEqual(['a b a', 'b a a']);
});

test('a spare tile does not disguise tiles that are in the answer’s order', () => {
  const orders = listOrders({ options: ['a', 'b', 'c', 'spare'], answers: ['A b c.'] });
  expect(orders.map((order) => order.replace(/spare | spare/, ''))).not.toContain('a b c');
});

test('the tiles of a typed Japanese answer are never in its order', () => {
  expect(
    listOrders({ type: 'translate', tiles: ['本', 'です'], answers: ['本です。'] }, 'ja'),
  ).toEqual(['です 本']);
});

test('the tile of a one-tile answer can be at any index', () => {
  expect(listOrders({ type: 'gap', tiles: ['は', 'が'], answers: ['は'] }, 'ja')).toEqual([
    'が は',
    'は が',
  ]);
});

test('when every order is accepted, the shown answer’s order is avoided', () => {
  expect(listOrders({ options: ['a', 'b'], answers: ['a b', 'b a'] })).toEqual(['b a']);
});

test('when every order is accepted, a spare tile still moves but never comes last', () => {
  const orders = listOrders({ options: ['a', 'b', 'spare'], answers: ['a b', 'b a'] });
  expect(orders).toEqual(['a spare b', 'b spare a', 'spare a b', 'spare b a']);
});
