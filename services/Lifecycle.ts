import { AppState } from 'react-native';

export interface Lifecycle {
  /** Returns a function that removes the listener. */
  onChange(listener: (isForeground: boolean) => void): () => void;
}

export const appLifecycle: Lifecycle = {
  onChange(listener) {
    const subscription = AppState.addEventListener('change', (state) =>
      listener(state === 'active'),
    );
    return () => subscription.remove();
  },
};
