import { newInvitation } from '@venue-booking/core/schemas';
import type { ReactElement } from 'react';

import { Button } from '@/components/button';
import { FormFailure, FormTextField } from '@/components/form-fields';
import { Row } from '@/components/layout';
import { Notice } from '@/components/notice';
import { useSchemaForm } from '@/hooks/use-schema-form';
import { useInviteMutation } from '@/services/api/business';
import { showToast } from '@/services/toast';

import { useWords } from '../use-words';

export function InvitationForm(): ReactElement {
  const w = useWords();
  const [invite] = useInviteMutation();
  const form = useSchemaForm(newInvitation, { phone: '' });

  const handleInvite = form.submit(async (invitation) => {
    await invite(invitation).unwrap();
    form.resetField('phone');
    showToast('success', w('team.invited'));
  });

  return (
    <>
      <FormTextField
        control={form.control}
        name="phone"
        label={w('team.phone')}
        hint={w('team.phoneHint')}
        figures
        inputMode="tel"
        autoComplete="off"
        onSubmitEditing={handleInvite}
      />
      {form.failure?.code === 'wrong_state' ? (
        <Notice tone="danger" message={w('team.alreadyMember')} />
      ) : (
        <FormFailure failure={form.failure} />
      )}
      <Row>
        <Button
          icon="user-plus"
          label={w('team.invite')}
          busy={form.formState.isSubmitting}
          needsConnection
          onPress={handleInvite}
        />
      </Row>
    </>
  );
}
