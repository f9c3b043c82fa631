import { profileChange } from '@venue-booking/core/schemas';
import type { ReactElement } from 'react';

import { Button } from '@/components/button';
import { Dialog } from '@/components/dialog';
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
  const handleSave = form.submit((change) =>
    updateMe(change).unwrap().then(onClose),
  );

  return (
    <Dialog
      title={t(name ? 'profile.editName' : 'profile.addName')}
      onClose={onClose}
      footer={
        <Button
          grow
          label={t('common.save')}
          busy={form.formState.isSubmitting}
          needsConnection
          onPress={handleSave}
        />
      }
    >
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
    </Dialog>
  );
}
