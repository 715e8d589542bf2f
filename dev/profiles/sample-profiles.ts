/** A learner to generate. Every count defaults to 0. */
export interface SampleProfile {
  xp?: number;
  finishedLessonCount?: number;
  /** `isShieldSpent` is for the week that holds yesterday. */
  streak?: { dayCount: number; daysSinceActive: number; isShieldSpent?: boolean };
  /** Days of XP and daily words before today. */
  historyDayCount?: number;
  cardCount?: number;
  /** How many of the cards are due today. */
  dueCardCount?: number;
  phraseCount?: number;
  /** The number of messages in each conversation, most recent first. */
  conversationSizes?: number[];
  /** Every fourth reply then corrects the message before it. */
  hasCorrections?: boolean;
  /** Uses the test identity, which the emulator knows as the owner of every language. */
  ownsEveryLanguage?: boolean;
}

const repeatSize = (messageCount: number, conversationCount: number): number[] =>
  Array.from({ length: conversationCount }, () => messageCount);

export const SAMPLE_PROFILES = {
  beginner: { label: 'Beginner who owns every language', ownsEveryLanguage: true },
  nearA2: { label: '1,990 XP, A1 finished', xp: 1990, finishedLessonCount: 20 },
  nearA2WithLessonsLeft: { label: '1,990 XP, A1 unfinished', xp: 1990, finishedLessonCount: 15 },
  missedDayWithShield: {
    label: 'Streak of 5, one day missed, shield ready',
    streak: { dayCount: 5, daysSinceActive: 2 },
  },
  missedDayWithoutShield: {
    label: 'Streak of 5, one day missed, no shield',
    streak: { dayCount: 5, daysSinceActive: 2, isShieldSpent: true },
  },
  oneWeek: {
    label: 'One-week learner',
    xp: 700,
    finishedLessonCount: 7,
    streak: { dayCount: 7, daysSinceActive: 1 },
    historyDayCount: 7,
    cardCount: 20,
    dueCardCount: 5,
    phraseCount: 50,
    conversationSizes: repeatSize(20, 7),
    hasCorrections: true,
  },
  threeMonths: {
    label: 'Three-month learner',
    xp: 4260,
    finishedLessonCount: 38,
    streak: { dayCount: 23, daysSinceActive: 1 },
    historyDayCount: 90,
    cardCount: 110,
    dueCardCount: 14,
    phraseCount: 240,
    conversationSizes: repeatSize(20, 45),
    hasCorrections: true,
  },
  fiveYears: {
    label: 'Five-year learner',
    xp: 96_000,
    finishedLessonCount: 96,
    streak: { dayCount: 412, daysSinceActive: 1 },
    historyDayCount: 1826,
    cardCount: 2000,
    dueCardCount: 60,
    phraseCount: 5000,
    conversationSizes: [2000, ...repeatSize(32, 1500)],
    hasCorrections: true,
  },
} satisfies Record<string, SampleProfile & { label: string }>;
