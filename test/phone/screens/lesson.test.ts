import { fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import {
  launchInSpanish,
  pressButton,
  renderRoot,
  seedStorage,
} from '@/test/phone/support/launch-app';
import { createFakeServices } from '@/test/support/fake-services';

const LESSON_PATH = '/lesson/es-ser-and-pronouns';
/** Its answer is "eres". */
const GAP_EXERCISE_ID = 'es-ser-and-pronouns-tu-eres';

async function answerPrecedingExercises(session) {
  const { courseStore } = await session.languageStores.load('es');
  const { course, answerExercise } = courseStore.getState();
  const [lesson] = course.pack.lessons;
  const gapIndex = lesson.exercises.findIndex(({ id }) => id === GAP_EXERCISE_ID);
  for (const { id, answers } of lesson.exercises.slice(0, gapIndex)) {
    await answerExercise(lesson, id, answers[0]);
  }
}

describe('a typed exercise', () => {
  let answerField;

  beforeEach(async () => {
    const services = createFakeServices();
    await seedStorage(services, answerPrecedingExercises);
    renderRoot(services, LESSON_PATH);
    answerField = await screen.findByLabelText('Your answer in Spanish');
  });

  test('disables keyboard corrections and suggestions', () => {
    expect(answerField.props).toMatchObject({
      autoCapitalize: 'none',
      autoComplete: 'off',
      autoCorrect: false,
      spellCheck: false,
    });
  });

  test.each([
    ['eres', 'Correct'],
    ['soy', 'Not quite. The answer is eres'],
  ])('announces the verdict on "%s" as "%s"', async (answer, expectedAnnouncement) => {
    fireEvent.changeText(answerField, answer);

    await pressButton('Check');

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(expectedAnnouncement);
  });
});

describe('the WebView of the grammar note', () => {
  let webView;

  beforeEach(async () => {
    await launchInSpanish(createFakeServices(), LESSON_PATH);
    webView = await screen.findByLabelText('Grammar note');
  });

  test('loads inline HTML that tags the target language', () => {
    expect(webView.props.source).toEqual({ html: expect.stringContaining('<em lang="es') });
  });

  test('disables JavaScript', () => {
    expect(webView).toHaveProp('javaScriptEnabled', false);
  });

  test('whitelists every origin, so that no URL is passed to the operating system', () => {
    expect(webView).toHaveProp('originWhitelist', ['*']);
  });

  test('allows only about:blank to load', () => {
    const urls = ['about:blank', 'https://example.invalid/', 'file:///note.html', 'verbena://word'];

    expect(urls.filter((url) => webView.props.onShouldStartLoadWithRequest({ url }))).toEqual([
      'about:blank',
    ]);
  });
});
