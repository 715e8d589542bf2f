import { createContext, useLayoutEffect, useState, type ReactNode } from 'react';

import { DialogShell } from '@/components/common/DialogShell';
import { DialogContext, type DialogOptions, type ShowDialog } from '@/hooks/use-dialog';
import { useRequiredContext } from '@/hooks/use-required-context';

interface DialogRequest {
  options: DialogOptions;
  resolve: (isConfirmed: boolean) => void;
}

const OutletContext = createContext<{
  dialog: ReactNode;
  setHasOutlet: (hasOutlet: boolean) => void;
} | null>(null);

/** Returns the open dialog for the caller to render. iOS presents a modal only from the topmost one. */
export function useDialogOutlet(): ReactNode {
  const { dialog, setHasOutlet } = useRequiredContext(OutletContext, 'DialogProvider');
  useLayoutEffect(() => {
    setHasOutlet(true);
    return () => setHasOutlet(false);
  }, [setHasOutlet]);
  return dialog;
}

/** Shows requested dialogs one at a time, in order. */
export function DialogProvider({ children }: { children: ReactNode }): ReactNode {
  const [requests, setRequests] = useState<DialogRequest[]>([]);
  const [hasOutlet, setHasOutlet] = useState(false);
  const [current] = requests;

  const showDialog: ShowDialog = (options) =>
    new Promise((resolve) => setRequests((queued) => [...queued, { options, resolve }]));

  function closeDialog(isConfirmed: boolean): void {
    current?.resolve(isConfirmed);
    setRequests((queued) => queued.filter((request) => request !== current));
  }

  const dialog = current && <DialogShell {...current.options} onClose={closeDialog} />;
  return (
    <DialogContext value={showDialog}>
      <OutletContext value={{ dialog, setHasOutlet }}>{children}</OutletContext>
      {!hasOutlet && dialog}
    </DialogContext>
  );
}
