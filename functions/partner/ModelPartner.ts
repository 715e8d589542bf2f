import { createOpenAICompatible } from '@ai-sdk/openai-compatible';
import {
  APICallError,
  jsonSchema,
  Output,
  streamText,
  type JSONSchema7,
  type LanguageModel,
} from 'ai';
import { z } from 'zod';

import { createCallError } from '@/functions/call-error';
import { sleep } from '@/utils/async';
import { logFailure } from '@/utils/logger';

import { partnerReplySchema, partnerTranslationSchema, type Partner } from './Partner';
import { buildReplyPrompt, buildTranslationPrompt, type Prompt } from './prompts';

const MAX_OUTPUT_TOKENS = 2000;
const RETRY_DELAY_MS = 300;

export interface ModelSettings {
  baseUrl?: string;
  model?: string;
  apiKey?: string;
}

interface ModelCall<T> {
  model: LanguageModel;
  prompt: Prompt;
  schema: z.ZodType<T>;
  signal: AbortSignal;
  onText?: (text: string) => void;
}

class RefusalError extends Error {
  override name = 'RefusalError';
}

function createModel({ baseUrl, model, apiKey }: ModelSettings): LanguageModel {
  if (!baseUrl || !model) throw createCallError('not-configured');
  return createOpenAICompatible({
    name: 'tutor',
    baseURL: baseUrl,
    apiKey,
    supportsStructuredOutputs: true,
  })(model);
}

/** Zod writes `catch` values as "default", a keyword that strict structured output rejects. */
function toStrictJsonSchema(schema: z.ZodType): JSONSchema7 {
  return z.toJSONSchema(schema, {
    target: 'draft-7',
    override: (node) => delete node.jsonSchema.default,
  }) as JSONSchema7;
}

async function requestObject<T>({
  model,
  prompt,
  schema,
  signal,
  onText,
}: ModelCall<T>): Promise<T> {
  let streamError: unknown;
  const result = streamText({
    model,
    ...prompt,
    output: Output.object({
      schema: jsonSchema<{ reply?: unknown } | null>(toStrictJsonSchema(schema)),
    }),
    maxOutputTokens: MAX_OUTPUT_TOKENS,
    maxRetries: 0,
    abortSignal: signal,
    // The default handler logs the error, which holds the prompt.
    onError: ({ error }) => {
      streamError = error;
    },
  });
  for await (const partialOutput of result.partialOutputStream) {
    if (typeof partialOutput?.reply === 'string' && partialOutput.reply.trim() !== '')
      onText?.(partialOutput.reply);
  }
  if (streamError) throw streamError;
  if ((await result.finishReason) === 'content-filter') throw new RefusalError();
  return schema.parse(await result.output);
}

function isRetryable(error: unknown): boolean {
  return APICallError.isInstance(error) ? error.isRetryable : !(error instanceof RefusalError);
}

/** Retries once, unless the learner has already seen part of the first answer. */
async function requestWithRetry<T>(call: ModelCall<T>): Promise<T> {
  let hasStreamed = false;
  const onText = (text: string): void => {
    hasStreamed = true;
    call.onText?.(text);
  };
  try {
    return await requestObject({ ...call, onText });
  } catch (error) {
    if (hasStreamed || call.signal.aborted || !isRetryable(error)) throw error;
    await sleep(RETRY_DELAY_MS);
    return requestObject(call);
  }
}

function throwCallError(error: unknown): never {
  const status = APICallError.isInstance(error) ? error.statusCode : undefined;
  logFailure(status ? `Model call with HTTP status ${status}` : 'Model call', error);
  throw createCallError(error instanceof RefusalError ? 'model-refused' : 'model-failed');
}

/** A partner on any OpenAI-compatible model server. */
export function createModelPartner(getSettings: () => ModelSettings): Partner {
  return {
    async reply(turn, signal, onText) {
      const model = createModel(getSettings());
      return requestWithRetry({
        model,
        prompt: buildReplyPrompt(turn),
        schema: partnerReplySchema,
        signal,
        onText,
      }).catch(throwCallError);
    },
    async translate(task, signal) {
      const model = createModel(getSettings());
      return requestWithRetry({
        model,
        prompt: buildTranslationPrompt(task),
        schema: partnerTranslationSchema,
        signal,
      }).catch(throwCallError);
    },
  };
}
