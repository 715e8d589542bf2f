import { useState, type ReactNode } from 'react';

import { DialogShell } from '@/components/common/DialogShell';
import { DialogContext, type DialogOptions, type ShowDialog } from '@/hooks/use-dialog';

interface DialogRequest {
  options: DialogOptions;
  resolve: (isConfirmed: boolean) => void;
}

/** Shows requested dialogs one at a time, in order. */
export function DialogProvider({ children }: { children: ReactNode }): ReactNode {
  const [requests, setRequests] = useState<DialogRequest[]>([]);
  const [current] = requests;

  const showDialog: ShowDialog = (options) =>
    new Promise((resolve) => setRequests((queued) => [...queued, { options, resolve }]));

  function closeDialog(isConfirmed: boolean): void {
    current?.resolve(isConfirmed);
    setRequests((queued) => queued.filter((request) => request !== current));
  }

  return (
    <DialogContext value={showDialog}>
      {children}
      {current && <DialogShell {...current.options} onClose={closeDialog} />}
    </DialogContext>
  );
}
