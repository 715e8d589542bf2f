import { createContext } from 'react';

import type { IconName } from '@/types/icon';

import { useRequiredContext } from './use-required-context';

export interface DialogOptions {
  icon: IconName;
  title: string;
  message: string;
  /** With a label the dialog asks a question and has a Cancel button; without, it has only OK. */
  confirmLabel?: string;
  isDestructive?: boolean;
}

/** Resolves to true when the learner confirms. */
export type ShowDialog = (options: DialogOptions) => Promise<boolean>;

export const DialogContext = createContext<ShowDialog | null>(null);

export function useDialog(): ShowDialog {
  return useRequiredContext(DialogContext, 'DialogProvider');
}
