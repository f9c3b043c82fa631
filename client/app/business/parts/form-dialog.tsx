import { type ReactElement, type ReactNode, useState } from 'react';
import type { FieldValues } from 'react-hook-form';

import { Button } from '@/components/button';
import { Dialog } from '@/components/dialog';
import { DiscardDialog } from '@/components/leave-guard';
import { useLanguage } from '@/hooks/use-language';
import type { SchemaForm } from '@/hooks/use-schema-form';

import { useWords } from '../use-words';
import { FormBody } from './form-body';

interface FormDialogProps<Input extends FieldValues, Output> {
  title: string;
  form: SchemaForm<Input, Output>;
  save(values: Output): Promise<unknown>;
  onClose(): void;
  children: ReactNode;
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
  const w = useWords();
  const [asking, setAsking] = useState(false);
  const { isDirty, isSubmitting } = form.formState;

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
          onPress={form.submit((values) => save(values).then(onClose))}
        />
      }
    >
      <FormBody form={form}>{children}</FormBody>
      {asking && (
        <DiscardDialog
          title={w('leave')}
          onStay={() => setAsking(false)}
          onDiscard={onClose}
        />
      )}
    </Dialog>
  );
}
