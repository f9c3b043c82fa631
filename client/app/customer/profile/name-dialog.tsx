import { profileChange } from '@venue-booking/core/schemas';
import type { ReactElement } from 'react';

import { FormDialog } from '@/components/form-dialog';
import { FormFailure, FormTextField } from '@/components/form-fields';
import { useLanguage } from '@/hooks/use-language';
import { useSchemaForm } from '@/hooks/use-schema-form';
import { useUpdateMeMutation } from '@/services/api/accounts';

export function NameDialog({
  name,
  onClose,
}: {
  name: string;
  onClose(): void;
}): ReactElement {
  const { t } = useLanguage();
  const [updateMe] = useUpdateMeMutation();
  const form = useSchemaForm(profileChange, { displayName: name });

  return (
    <FormDialog
      title={t(name ? 'profile.editName' : 'profile.addName')}
      form={form}
      save={(change) => updateMe(change).unwrap()}
      onClose={onClose}
    >
      {(handleSave) => (
        <>
          <FormTextField
            control={form.control}
            name="displayName"
            label={t('profile.name')}
            hint={t('profile.nameHint')}
            autoFocus
            autoComplete="name"
            autoCapitalize="words"
            onSubmitEditing={handleSave}
          />
          <FormFailure failure={form.failure} />
        </>
      )}
    </FormDialog>
  );
}
