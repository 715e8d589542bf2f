import { createStore, type StoreApi } from 'zustand';

import { getLanguage } from '@/content/languages';
import { loadPack } from '@/content/load-pack';
import { recordMistake } from '@/rules/cards';
import { createProgress } from '@/rules/course-progress';
import {
  gradeLessonAnswer,
  gradeReviewAnswer,
  type GradedAnswer,
  type Submission,
} from '@/rules/grading';
import type { Transaction } from '@/storage/database';
import type { Correction } from '@/types/contract';
import type { LanguageCode } from '@/types/language';
import type { Lesson } from '@/types/pack';
import type { Course, LanguageProgress, MistakeCard, Verdict } from '@/types/progress';
import { toLocalDate } from '@/utils/dates';

import type { ActivityStore } from './activity-store';
import type { StoreContext } from './store-context';

export interface CourseActions {
  /** Resolves to null for an exercise that is not the lesson's next one. */
  answerExercise(lesson: Lesson, exerciseId: string, typed: string): Promise<Verdict | null>;
  /** Resolves to null for a card that is not due. */
  answerCard(cardId: string, typed: string): Promise<Verdict | null>;
  addCorrectionCard(correction: Correction): Promise<void>;
  markLevelAnnounced(): Promise<void>;
}

interface CourseState extends CourseActions {
  course: Course;
  /** Stores the progress record of a language that has just been chosen. */
  startCourse(): Promise<void>;
  /** Adds a progress change to another store's transaction. */
  stageProgress(transaction: Transaction, progress: LanguageProgress): void;
}

export type CourseStore = StoreApi<CourseState>;

export async function loadCourseStore(
  { services, storage, save }: StoreContext,
  activityStore: ActivityStore,
  code: LanguageCode,
): Promise<CourseStore> {
  const { clock, random } = services;
  const progressDocument = storage.profile.openProgress(code);
  const cardCollection = storage.profile.openCards(code);
  const resultCollection = storage.profile.openLessonResults(code);
  const [pack, storedProgress, cards] = await Promise.all([
    loadPack(code),
    progressDocument.read(),
    cardCollection.load(),
    // Results are only appended to, which needs their last page alone.
    resultCollection.load(1),
  ]);

  return createStore<CourseState>((set, get) => {
    function stageProgress(transaction: Transaction, progress: LanguageProgress): void {
      progressDocument.write(transaction, progress);
      transaction.onCommit(() => set({ course: { ...get().course, progress } }));
    }

    function stageCard(transaction: Transaction, card: MistakeCard): void {
      cardCollection.write(transaction, { put: [card] });
      transaction.onCommit(() =>
        set({ course: { ...get().course, cards: cardCollection.getRecords() } }),
      );
    }

    function saveAnswer(
      typed: string,
      grade: (course: Course, submission: Submission) => GradedAnswer | null,
    ): Promise<Verdict | null> {
      const now = clock.now();
      const submission = {
        typed,
        today: toLocalDate(now),
        timestamp: now.toISOString(),
        newId: random.createId(),
      };
      return save((transaction) => {
        const graded = grade(get().course, submission);
        if (!graded) return null;
        const { verdict, progress, card } = graded;
        stageProgress(transaction, progress);
        if (card) stageCard(transaction, card);
        if (verdict.lessonResult)
          resultCollection.write(transaction, { put: [verdict.lessonResult] });
        activityStore.getState().stageVerdict(transaction, verdict, code, submission.today);
        return verdict;
      });
    }

    return {
      course: {
        language: getLanguage(code),
        pack,
        progress: storedProgress ?? createProgress(clock.now().toISOString()),
        cards,
      },
      stageProgress,

      startCourse: () => save((transaction) => stageProgress(transaction, get().course.progress)),

      answerExercise: (lesson, exerciseId, typed) =>
        saveAnswer(typed, (course, submission) =>
          gradeLessonAnswer(course, lesson, exerciseId, submission),
        ),

      answerCard: (cardId, typed) =>
        saveAnswer(typed, (course, submission) => gradeReviewAnswer(course, cardId, submission)),

      addCorrectionCard: (correction) =>
        save((transaction) => {
          const mistake = { source: correction, userAnswer: correction.original };
          stageCard(
            transaction,
            recordMistake(get().course.cards, mistake, toLocalDate(clock.now()), random.createId()),
          );
        }),

      markLevelAnnounced: () =>
        save((transaction) => {
          const { progress } = get().course;
          stageProgress(transaction, { ...progress, announcedLevel: progress.cefrLevel });
        }),
    };
  });
}
