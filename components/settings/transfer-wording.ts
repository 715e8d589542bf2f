import { MAX_TRANSFER_INFLATED_BYTES, MAX_TRANSFER_TEXT_LENGTH } from '@/constants/limits';
import { getLanguage } from '@/content/languages';
import type { ProfileSnapshot, TransferProblem } from '@/types/transfer';
import { formatCount, formatNumber } from '@/utils/format';

export const TRANSFER_PROBLEM_MESSAGES: Record<TransferProblem, string> = {
  'not-found': 'That isn’t a Verbena transfer text. It starts with “VERBENA:”.',
  'cut-off': 'The text is cut off. Copy all of it, from “VERBENA:” to “:END”.',
  altered: 'The text was changed on the way. Send it again from your old phone.',
  newer: 'The text comes from a newer Verbena. Update this one first.',
  oversized: `That is too large. The limit is ${formatNumber(MAX_TRANSFER_TEXT_LENGTH)} characters, or ${MAX_TRANSFER_INFLATED_BYTES / 1_000_000} MB unpacked.`,
  several: 'There are two different transfer texts here. Paste just one.',
};

export function describeProfile({ languages }: ProfileSnapshot): string {
  const courses = Object.entries(languages).map(
    ([code, { progress }]) =>
      `${getLanguage(code).englishName} (${formatNumber(progress?.xp ?? 0)} XP)`,
  );
  if (courses.length === 0) return 'no progress';
  const countAll = (list: 'cards' | 'phrases' | 'dailyWords'): number =>
    Object.values(languages).reduce((count, language) => count + language[list].length, 0);
  const counts = [
    formatCount(countAll('cards'), 'card'),
    formatCount(countAll('phrases'), 'phrase'),
    formatCount(countAll('dailyWords'), 'word'),
  ];
  return [...courses, counts.join(', ')].join('\n');
}
