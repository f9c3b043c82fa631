import { codeRequest } from '@venue-booking/core/schemas';
import type { ReactElement } from 'react';

import { Button } from '@/components/button';
import { FormFailure, FormTextField } from '@/components/form-fields';
import { useLanguage } from '@/hooks/use-language';
import { useSchemaForm } from '@/hooks/use-schema-form';

import { StepFrame } from './step-frame';

interface PhoneStepProps {
  why: string;
  initialPhone: string;
  onSubmit(phone: string): Promise<void>;
  /** No code can be sent for now, but one that was sent earlier still works. */
  onUseEarlierCode(phone: string, waitSec: number): void;
  onBack?: () => void;
}

export function PhoneStep({
  why,
  initialPhone,
  onSubmit,
  onUseEarlierCode,
  onBack,
}: PhoneStepProps): ReactElement {
  const { t } = useLanguage();
  const form = useSchemaForm(codeRequest, { phone: initialPhone });
  const handleSubmit = form.submit(({ phone }) => onSubmit(phone));
  const waitSec = form.failure?.retryAfterSec;

  return (
    <StepFrame
      icon="smartphone"
      title={t('auth.title')}
      lead={why}
      onBack={onBack}
    >
      <FormTextField
        control={form.control}
        name="phone"
        label={t('auth.phone')}
        hint={t('auth.phoneHint')}
        icon="phone"
        large
        figures
        autoFocus
        inputMode="tel"
        autoComplete="tel"
        onSubmitEditing={handleSubmit}
      />
      <FormFailure failure={form.failure} />
      <Button
        size="large"
        label={t('auth.sendCode')}
        busy={form.formState.isSubmitting}
        needsConnection
        onPress={handleSubmit}
      />
      {waitSec !== undefined && (
        <Button
          variant="quiet"
          label={t('auth.haveCode')}
          onPress={form.submit(async ({ phone }) =>
            onUseEarlierCode(phone, waitSec),
          )}
        />
      )}
    </StepFrame>
  );
}
