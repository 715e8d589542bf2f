import { useRef, useState } from 'react';

import { logFailure } from '@/utils/logger';

import { useDialog } from './use-dialog';

/**
 * Wraps an action for a button: a second tap is ignored while it runs, and an unexpected failure is
 * shown to the learner. Returns the wrapped action and whether it is running.
 */
export function useAsyncAction<Args extends unknown[]>(
  action: (...args: Args) => Promise<unknown>,
  failureTitle = 'That didn’t work',
): [(...args: Args) => void, boolean] {
  const showDialog = useDialog();
  const [isRunning, setIsRunning] = useState(false);
  // Two taps can land before the next render, so the guard cannot be state.
  const isRunningRef = useRef(false);

  function runAction(...args: Args): void {
    if (isRunningRef.current) return;
    isRunningRef.current = true;
    setIsRunning(true);
    action(...args)
      .finally(() => {
        isRunningRef.current = false;
        setIsRunning(false);
      })
      .catch((error: unknown) => {
        logFailure('Action', error);
        return showDialog({
          icon: 'alert-circle-outline',
          title: failureTitle,
          message: 'Please try again.',
        });
      });
  }

  return [runAction, isRunning];
}
