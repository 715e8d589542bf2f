import type { ChatMessage } from '@/types/chat';
import type { Correction } from '@/types/contract';
import type { GlossedText, Lesson, Pack, Scenario } from '@/types/pack';

import { findLesson } from './pack-lookup';

const MAX_PHRASE_COUNT = 8;

export interface CorrectionGroup {
  /** Undefined for corrections that no lesson covers. */
  lesson: Lesson | undefined;
  corrections: Correction[];
}

/** A conversation's corrections by grammar point, largest group first. */
export function groupCorrections(pack: Pack, messages: readonly ChatMessage[]): CorrectionGroup[] {
  const groups = new Map<Lesson | undefined, Correction[]>();
  for (const correction of messages.flatMap((message) => message.correction ?? [])) {
    const lesson = findLesson(pack, correction.lessonId);
    groups.set(lesson, [...(groups.get(lesson) ?? []), correction]);
  }
  return Array.from(groups, ([lesson, corrections]) => ({ lesson, corrections })).sort(
    (first, second) => second.corrections.length - first.corrections.length,
  );
}

/** The learner's corrected sentences, the replies that they translated, then the scenario's phrases. */
export function listPhrasesToKeep(
  scenario: Scenario,
  messages: readonly ChatMessage[],
): GlossedText[] {
  const newestFirst = [...messages].reverse();
  const phrases = [
    ...newestFirst.flatMap(({ correction }) =>
      correction ? [{ text: correction.corrected, meaning: '' }] : [],
    ),
    ...newestFirst.flatMap(({ text, reading, translation }) =>
      translation ? [{ text, reading, meaning: translation }] : [],
    ),
    ...scenario.phrases,
  ];
  return [...new Map(phrases.map((phrase) => [phrase.text, phrase])).values()].slice(
    0,
    MAX_PHRASE_COUNT,
  );
}
