import { type ReactElement, useState } from 'react';

import { useFailureToast } from '@/hooks/use-failure-toast';
import { failureOf, isInconclusive } from '@/services/api/failure';

import { Button } from './button';
import { Dialog } from './dialog';
import { Text } from './text';

interface ConfirmDialogProps {
  title: string;
  message: string;
  confirmLabel: string;
  /** Says what is kept, as "Keep booking" does; a bare "Cancel" could mean either. */
  keepLabel: string;
  write(): Promise<unknown>;
  onClose(): void;
}

/** Asks before a write that cannot be undone. It closes once the server has settled it, and otherwise stays for another try. */
export function ConfirmDialog({
  title,
  message,
  confirmLabel,
  keepLabel,
  write,
  onClose,
}: ConfirmDialogProps): ReactElement {
  const toastFailure = useFailureToast();
  const [busy, setBusy] = useState(false);

  function handleFailure(error: unknown): void {
    const failure = failureOf(error);
    toastFailure(failure);
    if (isInconclusive(failure) || failure.code === 'unauthorized')
      setBusy(false);
    else onClose();
  }

  function handleConfirm(): void {
    setBusy(true);
    write().then(onClose, handleFailure);
  }

  return (
    <Dialog
      title={title}
      onClose={onClose}
      footer={
        <>
          <Button grow variant="outline" label={keepLabel} onPress={onClose} />
          <Button
            grow
            variant="danger"
            label={confirmLabel}
            busy={busy}
            needsConnection
            onPress={handleConfirm}
          />
        </>
      }
    >
      <Text>{message}</Text>
    </Dialog>
  );
}
