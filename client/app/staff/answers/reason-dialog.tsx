import {
  type FieldCode,
  LIMITS,
  READY_REASONS,
  type ReadyReason,
} from '@venue-booking/core';
import { decline, staffCancellation } from '@venue-booking/core/schemas';
import { type ReactElement, useState } from 'react';
import type { GenericSchema } from 'valibot';

import { Button } from '@/components/button';
import { ChoiceField } from '@/components/choice-field';
import { TextField } from '@/components/text-field';
import { useLanguage } from '@/hooks/use-language';
import { useSchemaForm } from '@/hooks/use-schema-form';

import { AnswerDialog, type AnswerDialogProps } from './answer-dialog';

type ReasonSchema = GenericSchema<
  { reason?: string | null },
  { reason: string | null }
>;
type ReasonChoice = ReadyReason | 'other';

interface ReasonDialogProps extends AnswerDialogProps {
  action: 'decline' | 'cancel';
  /** Kept by the parent, so that a stray tap beside the dialog loses nothing. */
  ownWords: string;
  onOwnWords(words: string): void;
}

/** Declines a request, withdraws a proposal or cancels a booking, and says why. */
export function ReasonDialog({
  action,
  ownWords,
  onOwnWords,
  send,
  ...dialog
}: ReasonDialogProps): ReactElement {
  const { t, reason, fieldError } = useLanguage();
  const schema: ReasonSchema =
    action === 'cancel' ? staffCancellation : decline;
  const form = useSchemaForm(schema, { reason: ownWords });
  const [choice, setChoice] = useState<ReasonChoice | undefined>(
    ownWords ? 'other' : undefined,
  );
  const purpose = dialog.booking.status === 'proposed' ? 'withdraw' : action;
  const error = fieldError(form.formState.errors.reason?.message as FieldCode);

  function handleChange(chosen: ReasonChoice, words: string): void {
    setChoice(chosen);
    onOwnWords(words);
    form.setValue('reason', chosen === 'other' ? words : chosen, {
      shouldValidate: form.formState.isSubmitted,
    });
  }

  return (
    <AnswerDialog
      {...dialog}
      title={t(`staff.reason.${purpose}.title`)}
      failure={form.failure}
      button={
        <Button
          needsConnection
          variant="danger"
          label={t(`staff.reason.${purpose}.confirm`)}
          busy={dialog.sending !== null}
          onPress={form.submit((values) =>
            send({ action, reason: values.reason }),
          )}
        />
      }
    >
      <ChoiceField<ReasonChoice>
        label={
          action === 'cancel'
            ? t('staff.reason.label')
            : t('common.optional', { label: t('staff.reason.label') })
        }
        hint={choice === 'other' ? undefined : t('staff.reason.readyHint')}
        error={
          choice === 'other' ? undefined : error && t('staff.reason.needed')
        }
        choices={[
          ...READY_REASONS.map((value) => ({ value, label: reason(value) })),
          { value: 'other', label: t('staff.reason.other'), icon: 'edit-2' },
        ]}
        value={choice}
        onChange={(chosen) => handleChange(chosen, ownWords)}
      />
      {choice === 'other' && (
        <TextField
          autoFocus
          multiline
          label={t('staff.reason.ownWords')}
          characterLimit={LIMITS.reason}
          error={error}
          value={ownWords}
          onChangeText={(words) => handleChange('other', words)}
        />
      )}
    </AnswerDialog>
  );
}
