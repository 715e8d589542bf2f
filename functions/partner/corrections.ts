import { MAX_EXPLANATION_LENGTH } from '@/constants/limits';
import type { ServerCourse } from '@/functions/course-library';
import { isCorrectAnswer } from '@/rules/answers';
import { foldKeyboardVariants } from '@/rules/keyboard-folding';
import { findLesson } from '@/rules/pack-lookup';
import { splitWords } from '@/rules/text-diff';
import { correctionSchema, type Correction } from '@/types/contract';
import type { LanguageCode } from '@/types/language';
import type { Finding } from '@/types/proofreading';
import { cleanInput } from '@/utils/text';

import type { PartnerReply } from './Partner';
import { isRelatedEdit } from './relatedness';
import { cutToLength, splitSentences } from './text-length';

/** True when the words of `quote` stand together in `message`, compared as answers are. */
function isQuoteOf(quote: string, message: string, code: LanguageCode): boolean {
  const quoteWords = splitWords(foldKeyboardVariants(quote), code);
  const messageWords = splitWords(foldKeyboardVariants(message), code);
  return messageWords.some((_, index) =>
    isCorrectAnswer(
      messageWords.slice(index, index + quoteWords.length).join(' '),
      [quoteWords.join(' ')],
      code,
    ),
  );
}

/** Proofreads a draft's corrected text, and adds the reasons for what that changes. */
function applyProofreader(
  { pack, proofread }: ServerCourse,
  draft: Correction,
): Correction | undefined {
  const { corrected, findings } = proofread(draft.corrected);
  if (isCorrectAnswer(draft.original, [corrected], pack.languageCode)) return undefined;
  const reasons = new Set([draft.reason, ...findings.map((finding) => finding.reason)]);
  return correctionSchema.safeParse({
    original: draft.original,
    corrected,
    reason: cutToLength([...reasons].join(' ').trim(), MAX_EXPLANATION_LENGTH, 'en'),
    lessonId: draft.lessonId ?? findings[0]?.lessonId,
  }).data;
}

function checkProposal(
  course: ServerCourse,
  message: string,
  proposal: PartnerReply['correction'],
): Correction | undefined {
  if (!proposal) return undefined;
  const code = course.language.code;
  const original = cleanInput(proposal.original);
  const corrected = cleanInput(proposal.corrected);
  const reason = cleanInput(proposal.reason);
  const isUsable =
    reason !== '' &&
    isQuoteOf(original, message, code) &&
    !isCorrectAnswer(original, [corrected], code) &&
    !isCorrectAnswer(message, [corrected], code) &&
    isRelatedEdit(original, corrected, code);
  if (!isUsable) return undefined;
  return applyProofreader(course, {
    original,
    corrected,
    reason,
    lessonId: findLesson(course.pack, proposal.lessonId)?.id,
  });
}

/** The proofreader's own correction: the run of sentences from its first finding to its last. */
function correctWithProofreader(
  course: ServerCourse,
  message: string,
  findings: Finding[],
): Correction | undefined {
  const firstFinding = findings[0];
  const lastFinding = findings.at(-1);
  if (!firstFinding || !lastFinding) return undefined;
  const original = splitSentences(message, course.language.code)
    .filter(
      ({ index, segment }) =>
        index < lastFinding.end && index + segment.length > firstFinding.start,
    )
    .map(({ segment }) => segment)
    .join('')
    .trim();
  return applyProofreader(course, { original, corrected: original, reason: '' });
}

/**
 * The partner's proposal if it passes every check, or else what the proofreader finds. A caller that
 * has already proofread `message` passes its `findings`.
 */
export function chooseCorrection(
  course: ServerCourse,
  message: string,
  proposal: PartnerReply['correction'],
  findings: Finding[] = course.proofread(message).findings,
): Correction | undefined {
  return (
    checkProposal(course, message, proposal) ?? correctWithProofreader(course, message, findings)
  );
}
