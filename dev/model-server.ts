import type { ServerResponse } from 'node:http';
import { json as readJson } from 'node:stream/consumers';

import type { ModelSettings } from '@/functions/partner/ModelPartner';
import { sleep } from '@/utils/async';

import { listenOnLoopback } from './launcher/loopback-server';

/** About four characters make one token. */
const TOKEN_PATTERN = /[^]{1,4}/gu;

interface ModelRequest {
  authorization?: string;
  messages: { role: string; content: string }[];
  [field: string]: unknown;
}

interface ModelAnswer {
  /** An object is sent as JSON. */
  content?: string | object;
  /** Fails the request with this status and an error body that echoes the prompt, as providers' do. */
  httpStatus?: number;
  finishReason?: string;
  firstTokenDelayMs?: number;
  tokensPerSecond?: number;
  /** After this many tokens, drops the connection, ends the response or waits for the promise. */
  interruption?: { afterTokenCount: number; action: 'disconnect' | 'end' | Promise<unknown> };
}

export interface ModelServer {
  settings: ModelSettings;
  requests: ModelRequest[];
  /** Sets how requests are answered from now on, and clears `requests`. */
  answerWith(createAnswer: (request: ModelRequest) => ModelAnswer): void;
  stop(): Promise<void>;
}

async function streamAnswer(response: ServerResponse, answer: ModelAnswer): Promise<void> {
  const {
    content = '',
    finishReason = 'stop',
    firstTokenDelayMs = 0,
    tokensPerSecond = Infinity,
    interruption,
  } = answer;
  const tokens =
    (typeof content === 'string' ? content : JSON.stringify(content)).match(TOKEN_PATTERN) ?? [];
  const sendChoice = (choice: object): Promise<unknown> =>
    new Promise((resolve) =>
      response.write(
        `data: ${JSON.stringify({ choices: [{ index: 0, ...choice }] })}\n\n`,
        resolve,
      ),
    );
  const startTime = performance.now();

  response.writeHead(200, { 'content-type': 'text/event-stream' });
  for (const [index, token] of tokens.entries()) {
    if (interruption?.afterTokenCount === index) {
      if (interruption.action === 'disconnect') response.destroy();
      else if (interruption.action === 'end') response.end();
      else await interruption.action;
    }
    const delayMs =
      startTime + firstTokenDelayMs + (1000 * index) / tokensPerSecond - performance.now();
    if (delayMs > 0) await sleep(delayMs);
    if (response.destroyed || response.writableEnded) return;
    await sendChoice({ delta: { content: token } });
  }
  await sendChoice({ delta: {}, finish_reason: finishReason });
  response.end('data: [DONE]\n\n');
}

/** An OpenAI-compatible streaming server on loopback, for tests and benchmarks. */
export async function startModelServer(): Promise<ModelServer> {
  const requests: ModelRequest[] = [];
  let createAnswer = (_request: ModelRequest): ModelAnswer => ({ httpStatus: 400 });

  const server = await listenOnLoopback(async (incoming, response) => {
    const request = {
      ...((await readJson(incoming)) as ModelRequest),
      authorization: incoming.headers.authorization,
    };
    requests.push(request);
    const answer = createAnswer(request);
    if (!answer.httpStatus) return streamAnswer(response, answer);
    response.writeHead(answer.httpStatus, { 'content-type': 'application/json' });
    response.end(
      JSON.stringify({ error: { message: `Rejected: ${JSON.stringify(request.messages)}` } }),
    );
  });

  return {
    settings: { baseUrl: `${server.url}/v1`, model: 'loopback-model', apiKey: 'loopback-key' },
    requests,
    answerWith(create) {
      createAnswer = create;
      requests.length = 0;
    },
    stop: server.stop,
  };
}
