import { z } from 'zod';

import { MAX_ANSWER_LENGTH, MAX_MESSAGE_LENGTH } from '@/constants/limits';
import { createTextSchema } from '@/types/fields';
import { cleanInput } from '@/utils/text';

function createSentenceSchema(maxLength: number): z.ZodType<string> {
  return createTextSchema(maxLength)
    .transform(cleanInput)
    .pipe(z.string().min(1, 'expected a non-empty string'));
}

const sampleSchema = z.object({
  text: createSentenceSchema(MAX_MESSAGE_LENGTH),
  corrected: createSentenceSchema(MAX_ANSWER_LENGTH),
});

/** `corrected` equals `text` when the sentence has no error. */
export type Sample = z.infer<typeof sampleSchema>;

function parseLine(line: string, location: string): Sample {
  let value: unknown;
  try {
    value = JSON.parse(line);
  } catch {
    throw new Error(`${location}: invalid JSON; expected {"text": "...", "corrected": "..."}`);
  }
  const parsed = sampleSchema.safeParse(value);
  if (parsed.success) return parsed.data;
  const problems = parsed.error.issues.map(({ path, message }) => [...path, message].join(': '));
  throw new Error(`${location}: ${problems.join('; ')}`);
}

/** Parses JSON Lines and skips blank lines. `fileName` is used only in error messages. */
export function parseSamples(content: string, fileName: string): Sample[] {
  const samples = content
    .split('\n')
    .map((line) => line.trim())
    .flatMap((line, index) => (line ? parseLine(line, `${fileName}, line ${index + 1}`) : []));
  if (samples.length === 0) throw new Error(`${fileName} contains no samples.`);
  return samples;
}
