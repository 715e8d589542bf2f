import type { Page } from '@playwright/test';

import {
  checkAnswer,
  getButton,
  getVisibleText,
  skipLessonIntro,
  solveExercises,
} from '@/dev/app-driver';
import { readPack } from '@/scripts/read-pack';

import {
  getCorrection,
  getLearnerMessages,
  getReply,
  REPLY,
  REPLY_TRANSLATION,
  sendAndWaitForReply,
  startScenario,
} from './support/chat';
import { expect, test } from './support/fixtures';
import { installVoices } from './support/speech';

let speech: Awaited<ReturnType<typeof installVoices>>;

test.beforeEach(async ({ page }) => {
  speech = await installVoices(page, ['en-US', 'es-MX']);
});

async function completeJourney(page: Page, expected: { reply: string; translation: string }) {
  const reply = getReply(page, expected.reply);

  await test.step('pick Spanish and finish a lesson with one wrong answer', async () => {
    const [missedExercise, ...otherExercises] = readPack('es').lessons[0].exercises;
    await getButton(page, /Spanish/).click();
    await getButton(page, 'Start lesson').click();
    await skipLessonIntro(page);
    await checkAnswer(page, missedExercise, 'wrong');
    await getButton(page, 'Continue').click();
    await solveExercises(page, [...otherExercises, missedExercise]);
    await expect(getVisibleText(page, '115 XP earned')).toBeVisible();
  });

  await test.step('send a sentence with an agreement error', async () => {
    await getButton(page, 'Home').click();
    await getButton(page, /Practice/).click();
    await startScenario(page, 'Meeting someone new');
    await sendAndWaitForReply(page, 'Tengo tres gato.', expected.reply);
    await expect(getCorrection(page)).toContainText('Tengo tres gatos.');
  });

  await test.step('translate and play the reply', async () => {
    await getButton(reply, 'Translate').click();
    await expect(reply).toContainText(expected.translation);
    await getButton(reply, 'Play reply').click();
    await expect
      .poll(speech.listUtterances)
      .toEqual([{ text: expected.reply, lang: 'es-MX', rate: 1 }]);
  });

  await test.step('find the conversation after a reload', async () => {
    await page.reload();
    await expect(getLearnerMessages(page)).toContainText('Tengo tres gato.');
    await expect(getCorrection(page)).toContainText('Tengo tres gatos.');
    await expect(reply).toContainText(expected.translation);
  });

  await test.step('find the XP, streak, next lesson and review card', async () => {
    await getButton(page, 'Back').click();
    await expect(getVisibleText(page, '115 XP')).toBeVisible();
    await expect(getVisibleText(page, '1-day streak')).toBeVisible();
    await expect(getVisibleText(page, 'Masculine and feminine nouns')).toBeVisible();
    await getButton(page, /Review/).click();
    await expect(getVisibleText(page, 'Yo ___ Ana.')).toBeVisible();
  });
}

test('a new user’s first lesson and conversation, with the scripted partner', async ({
  page,
  launchApp,
  scriptedBackend,
}) => {
  await launchApp({ devSettings: { functionsPort: scriptedBackend.ports.functions } });

  await completeJourney(page, {
    reply: 'Mucho gusto. ¿De dónde eres?',
    translation: 'Nice to meet you. Where are you from?',
  });
});

test('a new user’s first lesson and conversation, with the real partner', async ({
  page,
  launchApp,
  modelServer,
}) => {
  modelServer.answerWith(({ messages }) => {
    const isTranslationRequest = messages.at(-1)?.content === REPLY;
    return {
      content: isTranslationRequest ? { translation: REPLY_TRANSLATION } : { reply: REPLY },
    };
  });
  await launchApp();

  await completeJourney(page, { reply: REPLY, translation: REPLY_TRANSLATION });
});
