import { type ReactElement, useTransition } from 'react';

import { ConfirmDialog } from '@/components/confirm-dialog';
import { useFailureToast } from '@/hooks/use-failure-toast';

import { useWords } from '../use-words';

interface RemovalDialogProps {
  title: string;
  message: string;
  confirmLabel?: string;
  keepLabel?: string;
  remove(): Promise<unknown>;
  onClose(): void;
}

/** Asks, removes, and closes. After a failure it says why and stays for another try. */
export function RemovalDialog({
  remove,
  ...dialog
}: RemovalDialogProps): ReactElement {
  const w = useWords();
  const toastFailure = useFailureToast();
  const [busy, start] = useTransition();
  return (
    <ConfirmDialog
      confirmLabel={w('remove')}
      keepLabel={w('keep')}
      {...dialog}
      busy={busy}
      onConfirm={() => start(() => remove().then(dialog.onClose, toastFailure))}
    />
  );
}
