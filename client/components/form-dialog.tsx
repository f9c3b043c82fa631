import { type ReactElement, type ReactNode, useState } from 'react';
import type { FieldValues } from 'react-hook-form';

import { useLanguage } from '@/hooks/use-language';
import type { SchemaForm } from '@/hooks/use-schema-form';

import { Button } from './button';
import { Dialog } from './dialog';
import { DiscardDialog } from './leave-guard';

interface FormDialogProps<Input extends FieldValues, Output> {
  title: string;
  form: SchemaForm<Input, Output>;
  save(values: Output): Promise<unknown>;
  onClose(): void;
  /** Given as a function, the fields can save from the keyboard. */
  children: ReactNode | ((handleSave: () => void) => ReactNode);
}

/** Closes once its form is saved, and asks before closing on anything that is not. */
export function FormDialog<Input extends FieldValues, Output>({
  title,
  form,
  save,
  onClose,
  children,
}: FormDialogProps<Input, Output>): ReactElement {
  const { t } = useLanguage();
  const [asking, setAsking] = useState(false);
  const { isDirty, isSubmitting } = form.formState;
  const handleSave = form.submit((values) => save(values).then(onClose));

  return (
    <Dialog
      title={title}
      onClose={isDirty ? () => setAsking(true) : onClose}
      footer={
        <Button
          grow
          label={t('common.save')}
          busy={isSubmitting}
          needsConnection
          onPress={handleSave}
        />
      }
      above={
        asking && (
          <DiscardDialog
            title={t('common.leave.unsaved')}
            onStay={() => setAsking(false)}
            onDiscard={onClose}
          />
        )
      }
    >
      {typeof children === 'function' ? children(handleSave) : children}
    </Dialog>
  );
}
