import { stringify } from 'yaml';

import { compileFiles, createPackFiles, NOTE } from './support';

let files;
beforeEach(() => {
  files = createPackFiles();
});

const listProblems = (code = 'es') => compileFiles(files, code).messages;

test('a valid pack has no problems', () => {
  expect(listProblems()).toEqual([]);
});

describe('the build names the file, the entry and the cause of', () => {
  test.each([
    [
      'a duplicate exercise',
      { translate: 'Number 1', answer: 'Número 1' },
      'duplicate exercise "Number 1 → Número 1"',
    ],
    [
      'a choice with no right option',
      { choice: 'You are', wrong: 'soy | es' },
      'answer: Invalid input: expected string, received undefined',
    ],
    [
      'a choice with two right options',
      { choice: 'You are', answer: 'eres | es', wrong: 'soy' },
      'a choice needs exactly one right option',
    ],
    [
      'a choice with no wrong option',
      { choice: 'You are', answer: 'eres' },
      'a choice needs wrong options',
    ],
    [
      'a choice with equal wrong options',
      { choice: 'You are', answer: 'eres', wrong: 'soy | soy' },
      'the option "soy" is graded as equal to an earlier one',
    ],
    [
      'a wrong option that is graded as right',
      { choice: 'You are', answer: 'eres', wrong: 'Eres.' },
      'the option "Eres." is graded as equal to an earlier one',
    ],
    [
      'tiles that cannot make an answer',
      { order: 'Yes, I am.', answer: 'Sí, soy.', commaMatters: true },
      'the tiles [Sí soy] cannot make an accepted answer',
    ],
    [
      'a gap with no gap',
      { gap: 'Tú eres. = You are.', answer: 'eres' },
      'a gap needs exactly one ___ in "Tú eres."',
    ],
    [
      'a gap with two gaps',
      { gap: '___ ___. = You are.', answer: 'eres' },
      'a gap needs exactly one ___ in "___ ___."',
    ],
    [
      'an answer with no letters',
      { translate: 'What?', answer: '¿?' },
      'the answer "¿?" has no letters',
    ],
    [
      'an empty list of answers',
      { translate: 'What?', answer: '|' },
      '"answer" lists no accepted form',
    ],
    [
      'an unbalanced group',
      { translate: 'I am', answer: '(Yo soy' },
      'unbalanced or nested group in "(Yo soy"',
    ],
  ])('%s', (_, exercise, cause) => {
    files['lessons/ser.yaml'].exercises.faulty = { ...exercise, why: 'Why.' };
    expect(listProblems()).toEqual([`lessons/ser.yaml: faulty: ${cause}`]);
  });

  test('a duplicate exercise id', () => {
    files['lessons/ser.yaml'] = stringify(files['lessons/ser.yaml']).replace('fill:', 'pick:');
    expect(listProblems()).toEqual([
      expect.stringMatching(/^lessons\/ser\.yaml: Map keys must be unique.*pick:/s),
    ]);
  });

  test('a duplicate lesson id', () => {
    files['course.yaml'].units.basics.lessons.push('ser');
    expect(listProblems()).toContain('course.yaml: lessons: duplicate id "ser"');
  });

  test('a word id used in two files', () => {
    files['words/home.yaml'] = files['words/food.yaml'];
    expect(listProblems()).toEqual([
      'words/home.yaml: agua: duplicate id "agua", first used in words/food.yaml',
    ]);
  });

  test('parts that do not join to their sentence', () => {
    files['lessons/ser.yaml'].examples[0] = 'Yo <soy|am|verb>. = I am.';
    expect(listProblems()).toEqual([
      'lessons/ser.yaml: examples: the parts do not join to the sentence "Yo soy."',
    ]);
  });

  test.each([
    ['words/food.yaml: agua', 'agua = water'],
    ['lessons/ser.yaml: fill', 'Yo ___ Ana. = I am Ana.'],
    ['scenarios/free.yaml: dialogue line 1', '<Soy|I am|verb> <Ana|Ana|complement>. = I am Ana.'],
  ])('a missing reading at %s, in a language with a reading aid', (location, value) => {
    expect(listProblems('el')).toContain(`${location}: the reading is missing in "${value}"`);
  });

  test('a word’s dangling lesson id', () => {
    files['words/food.yaml'].words.agua.lesson = 'estar';
    expect(listProblems()).toEqual(['words/food.yaml: agua: dangling lesson id "estar"']);
  });

  test('a unit’s dangling lesson id', () => {
    files['course.yaml'].units.basics.lessons.push('estar');
    expect(listProblems()).toEqual(['lessons/estar.yaml: the file is missing']);
  });

  test.each([
    ['a block', '<script>run()</script>', '<script>run()</script>'],
    ['a paragraph', 'Use <b>ser</b>.', '<b>'],
    ['a list item', '- one <img src="x">', '<img src="x">'],
    ['a table cell', '| a |\n| - |\n| b<br>c |', '<br>'],
  ])('raw HTML in %s of a note', (_, markdown, html) => {
    files['lessons/ser.yaml'].note = `${NOTE}\n\n${markdown}`;
    expect(listProblems()).toEqual([`lessons/ser.yaml: note: raw HTML "${html}"`]);
  });

  test('a lesson with eleven exercises', () => {
    delete files['lessons/ser.yaml'].exercises['number-0'];
    expect(listProblems()).toEqual([
      'lessons/ser.yaml: exercises: 11 exercises; expected 12 or more',
    ]);
  });

  test('a lesson that lacks an exercise type', () => {
    files['lessons/ser.yaml'].exercises.fill = { translate: 'Yes', answer: 'Sí', why: 'Why.' };
    expect(listProblems()).toEqual(['lessons/ser.yaml: exercises: no gap exercise']);
  });
});

test('one run reports the faults of every file', () => {
  files['lessons/ser.yaml'].note = 'Too short.';
  files['words/food.yaml'].words.agua.lesson = 'estar';
  expect(listProblems()).toHaveLength(2);
});
