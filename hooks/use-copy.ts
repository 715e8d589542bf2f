import { setStringAsync } from 'expo-clipboard';

import { useToast } from './use-toast';

/** Returns the action that copies text and says whether that worked. */
export function useCopy(): (text: string) => Promise<void> {
  const showToast = useToast();
  return async (text) => {
    const isCopied = await setStringAsync(text).catch(() => false);
    showToast({ message: isCopied ? 'Copied' : 'Couldn’t copy to the clipboard' });
  };
}
