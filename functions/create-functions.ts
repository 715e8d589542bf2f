import type { IncomingMessage } from 'node:http';

import { onCall, type CallableFunction, type CallableOptions } from 'firebase-functions/https';

import { FUNCTIONS_REGION, type CallableName } from '@/types/contract';
import { runInBackground } from '@/utils/async';

import { runHandler } from './callable';
import { createHandlers, type HandlerDependencies } from './create-handlers';

/** `maxInstances` bounds what a flood of calls can cost. */
const RUNTIME_OPTIONS: CallableOptions = {
  region: FUNCTIONS_REGION,
  memory: '512MiB',
  concurrency: 80,
  maxInstances: 10,
  timeoutSeconds: 30,
};

interface FunctionDependencies extends HandlerDependencies {
  getCallerAddress(request: IncomingMessage): string;
  /** Secrets that the partner reads. Only its two callables receive them. */
  partnerSecrets?: CallableOptions['secrets'];
}

type Callable = CallableFunction<unknown, Promise<unknown>>;

/** The one factory behind the production and development entries. */
export function createFunctions({
  getCallerAddress,
  partnerSecrets = [],
  ...dependencies
}: FunctionDependencies): Record<CallableName, Callable> {
  const handlers = createHandlers(dependencies);

  function createCallable<Name extends CallableName>(
    name: Name,
    secrets: CallableOptions['secrets'] = [],
  ): Callable {
    return onCall({ ...RUNTIME_OPTIONS, secrets }, (request, response) => {
      // The SDK sets no type on a stream, and iOS holds back an untyped response to sniff it.
      if (request.acceptsStreaming) request.rawRequest.res?.type('text/event-stream');
      return runHandler(name, handlers[name], request.data, {
        address: getCallerAddress(request.rawRequest),
        sendChunk(chunk) {
          if (response) runInBackground('Sending a chunk', response.sendChunk(chunk));
        },
      });
    });
  }

  return {
    chatReply: createCallable('chatReply', partnerSecrets),
    translate: createCallable('translate', partnerSecrets),
    startPurchase: createCallable('startPurchase'),
    purchaseStatus: createCallable('purchaseStatus'),
    restore: createCallable('restore'),
  };
}
