import { logFailure } from './logger';

export class TimeoutError extends Error {
  override name = 'TimeoutError';
}

/** Rejects with TimeoutError and aborts the signal after `timeoutMs`, even if `run` never settles. */
export async function runWithTimeout<T>(
  timeoutMs: number,
  run: (signal: AbortSignal) => Promise<T>,
): Promise<T> {
  const controller = new AbortController();
  let timer: ReturnType<typeof setTimeout> | undefined;
  const timeout = new Promise<never>((_resolve, reject) => {
    timer = setTimeout(() => {
      reject(new TimeoutError(`No result within ${timeoutMs} ms`));
      controller.abort();
    }, timeoutMs);
  });
  try {
    return await Promise.race([run(controller.signal), timeout]);
  } finally {
    clearTimeout(timer);
  }
}

export function sleep(durationMs: number): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, durationMs));
}

/** For work that no caller awaits: a rejection is logged under `operation`. */
export function runInBackground(operation: string, promise: Promise<unknown>): void {
  promise.catch((error: unknown) => logFailure(operation, error));
}

/** Shares one load per key. A failed load is forgotten, so the next call tries again. */
export function memoizeLoad<T>(load: (key: string) => Promise<T>): (key: string) => Promise<T> {
  const loads = new Map<string, Promise<T>>();
  return (key) => {
    let promise = loads.get(key);
    if (!promise) {
      promise = load(key);
      promise.catch(() => loads.delete(key));
      loads.set(key, promise);
    }
    return promise;
  };
}

/** Returns a function that runs each task after all earlier ones have settled. */
export function createTaskQueue(): <T>(task: () => Promise<T>) => Promise<T> {
  let lastTask: Promise<unknown> = Promise.resolve();
  return (task) => {
    const result = lastTask.then(task);
    lastTask = result.catch(() => undefined);
    return result;
  };
}
