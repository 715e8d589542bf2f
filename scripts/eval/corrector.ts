import { DEADLINE_MS } from '@/functions/callable';
import type { ServerCourse } from '@/functions/course-library';
import { createChatReply } from '@/functions/partner/chat-reply';
import { chooseCorrection } from '@/functions/partner/corrections';
import { createModelPartner, type ModelSettings } from '@/functions/partner/ModelPartner';
import type { Correction } from '@/types/contract';
import { runWithTimeout } from '@/utils/async';

import type { Sample } from './samples';
import type { Outcome } from './score';

const CONCURRENT_CALL_COUNT = 4;

type Corrector = (text: string) => Promise<Correction | undefined>;

/** Corrects a text as the first message of an open conversation. Without `baseUrl`, no model is called. */
export function createCorrector(course: ServerCourse, settings: ModelSettings): Corrector {
  if (!settings.baseUrl) return async (text) => chooseCorrection(course, text, null);
  if (!settings.model) throw new Error('TUTOR_BASE_URL is set, but TUTOR_MODEL is not.');

  const partner = createModelPartner(() => settings);
  return async (text) => {
    const request = {
      languageCode: course.language.code,
      scenarioId: course.pack.freeScenario.id,
      cefrLevel: 'B1' as const,
      messages: [{ role: 'learner' as const, text }],
    };
    const { correction } = await runWithTimeout(DEADLINE_MS, (signal) =>
      createChatReply(partner, course, request, { signal, sendChunk: () => undefined }),
    );
    return correction;
  };
}

/** A sample whose call fails has no outcome, so that an outage does not count as a missed error. */
export async function correctSamples(
  samples: Sample[],
  correctText: Corrector,
  onProgress: () => void,
): Promise<{ outcomes: Outcome[]; failedCallCount: number }> {
  const outcomes: Outcome[] = [];
  let failedCallCount = 0;
  const sharedIterator = samples.values();

  async function runWorker(): Promise<void> {
    for (const sample of sharedIterator) {
      try {
        outcomes.push({ ...sample, correction: await correctText(sample.text) });
      } catch {
        failedCallCount += 1;
      }
      onProgress();
    }
  }

  await Promise.all(Array.from({ length: CONCURRENT_CALL_COUNT }, runWorker));
  return { outcomes, failedCallCount };
}
