import { BackendError, type Backend } from './Backend';
import type { FirebaseTarget } from './FirebaseCallable';

/** Without a `projectId`, every call fails as "not-configured". */
export function createFirebaseBackend({ projectId, emulator }: Partial<FirebaseTarget>): Backend {
  return {
    async call(name, request, options) {
      if (!projectId) throw new BackendError('not-configured');
      // The Firebase SDK loads at the first call, since lessons never need it.
      const { callFunction } = await import('./FirebaseCallable');
      return callFunction({ projectId, emulator }, name, request, options);
    },
  };
}
