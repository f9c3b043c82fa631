import type { ReactElement } from 'react';

import { Button } from './button';
import { Dialog } from './dialog';
import { Text } from './text';

interface ConfirmDialogProps {
  title: string;
  message: string;
  confirmLabel: string;
  /** Says what is kept, as "Keep booking" does; a bare "Cancel" could mean either. */
  keepLabel: string;
  busy?: boolean;
  onConfirm(): void;
  onClose(): void;
}

/** Asks before a write that cannot be undone. */
export function ConfirmDialog({
  title,
  message,
  confirmLabel,
  keepLabel,
  busy,
  onConfirm,
  onClose,
}: ConfirmDialogProps): ReactElement {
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
            onPress={onConfirm}
          />
        </>
      }
    >
      <Text>{message}</Text>
    </Dialog>
  );
}
