import { compileFiles, createPackFiles } from './support';

function compileExtraExercise(exercise) {
  const files = createPackFiles();
  files['lessons/ser.yaml'].exercises.extra = { ...exercise, why: 'Why.' };
  return compileFiles(files).pack.lessons[0].exercises.at(-1);
}

test('an exercise id is made of its language, file name and key', () => {
  expect(compileExtraExercise({ translate: 'No', answer: 'no' }).id).toBe('es-ser-extra');
});

test('optional and alternative groups expand to every form', () => {
  const { answers } = compileExtraExercise({
    translate: 'I am tall.',
    answer: '(Yo) soy (alto/alta).',
  });
  expect(answers).toEqual(['Yo soy alto.', 'Yo soy alta.', 'Soy alto.', 'Soy alta.']);
});

test('the comma-less form of an answer is added', () => {
  const { answers } = compileExtraExercise({ translate: 'Yes, Ana.', answer: 'Sí, Ana.' });
  expect(answers).toEqual(['Sí, Ana.', 'Sí Ana.']);
});

test('an exercise about the comma gets no comma-less form', () => {
  const { answers } = compileExtraExercise({
    translate: 'Yes, Ana.',
    answer: 'Sí, Ana.',
    commaMatters: true,
  });
  expect(answers).toEqual(['Sí, Ana.']);
});

test('tiles carry no punctuation or sentence capital that would reveal their order', () => {
  const { options } = compileExtraExercise({ order: 'Are you Ana?', answer: '¿Eres Ana?' });
  expect(options).toEqual(['eres', 'Ana']);
});

test('a name keeps its capital as the first tile', () => {
  const { options } = compileExtraExercise({ order: 'Ana is tall.', answer: 'Ana es alta.' });
  expect(options).toEqual(['Ana', 'es', 'alta']);
});

test('a sentence is compiled to its text, meaning and parts', () => {
  expect(compileFiles(createPackFiles()).pack.lessons[0].examples[0]).toEqual({
    text: 'Soy Ana.',
    meaning: 'I am Ana.',
    parts: [
      { text: 'Soy', gloss: 'I am', role: 'verb' },
      { text: 'Ana', gloss: 'Ana', role: 'complement' },
    ],
  });
});
