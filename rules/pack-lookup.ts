import { LEVELS, type LanguageCode, type Level } from '@/types/language';
import type { Lesson, Pack, Scenario, Sentence, Word } from '@/types/pack';

type OptionalId = string | null | undefined;

/** Content ids start with their language's code. */
export function getLanguageCodeOfId(id: string): LanguageCode {
  return id.split('-')[0] ?? '';
}

export function findLesson(pack: Pack, id: OptionalId): Lesson | undefined {
  return pack.lessons.find((lesson) => lesson.id === id);
}

export function findWord(pack: Pack, id: OptionalId): Word | undefined {
  return pack.words.find((word) => word.id === id);
}

export function findScenario(pack: Pack, id: string): Scenario | undefined {
  return [pack.freeScenario, ...pack.scenarios].find((scenario) => scenario.id === id);
}

export function listSentences(pack: Pack): Sentence[] {
  return [
    ...[pack.freeScenario, ...pack.scenarios].flatMap(({ dialogue, phrases }) => [
      ...dialogue,
      ...phrases,
    ]),
    ...pack.lessons.flatMap((lesson) => lesson.examples),
    ...pack.words.map((word) => word.example),
  ];
}

export function findSentence(pack: Pack, text: string): Sentence | undefined {
  return listSentences(pack).find((sentence) => sentence.text === text);
}

/** The word as a dictionary shows it: with its article, if it has one. */
export function formatHeadword({ article, word }: Word): string {
  if (!article) return word;
  return /['’]$/.test(article) ? article + word : `${article} ${word}`;
}

/** The scenarios at and below `level`, highest level first. */
export function listScenariosUpTo(pack: Pack, level: Level): Scenario[] {
  const levels = LEVELS.slice(0, LEVELS.indexOf(level) + 1).reverse();
  return levels.flatMap((scenarioLevel) =>
    pack.scenarios.filter((scenario) => scenario.level === scenarioLevel),
  );
}
