import { type FamilyMember, RELATIONS } from '@venue-booking/core';
import { newFamilyMember } from '@venue-booking/core/schemas';
import type { ReactElement } from 'react';
import * as v from 'valibot';

import { FormDialog } from '@/components/form-dialog';
import {
  FormChoiceField,
  FormFailure,
  FormTextField,
} from '@/components/form-fields';
import { useLanguage } from '@/hooks/use-language';
import { useSchemaForm } from '@/hooks/use-schema-form';
import { useSaveFamilyMemberMutation } from '@/services/api/family';

type MemberInput = v.InferInput<typeof newFamilyMember>;

/** A birth year left blank is none. */
const memberForm = v.object({
  ...newFamilyMember.entries,
  birthYear: v.pipe(
    v.string(),
    v.transform((year): MemberInput['birthYear'] => year.trim() || null),
    newFamilyMember.entries.birthYear,
  ),
});

interface MemberDialogProps {
  /** The member to edit; without one, the dialog adds. */
  member?: FamilyMember;
  onSaved?: (member: FamilyMember) => void;
  onClose(): void;
}

export function MemberDialog({
  member,
  onSaved,
  onClose,
}: MemberDialogProps): ReactElement {
  const { t } = useLanguage();
  const [save] = useSaveFamilyMemberMutation();
  const form = useSchemaForm(memberForm, {
    name: member?.name ?? '',
    relation: member?.relation,
    birthYear: String(member?.birthYear ?? ''),
  });

  return (
    <FormDialog
      title={t(member ? 'family.editTitle' : 'family.add')}
      form={form}
      save={(details) =>
        save({ ...details, id: member?.id })
          .unwrap()
          .then(onSaved)
      }
      onClose={onClose}
    >
      {(handleSave) => (
        <>
          <FormFailure failure={form.failure} />
          <FormTextField
            control={form.control}
            name="name"
            label={t('family.name')}
            autoFocus={!member}
            autoCapitalize="words"
            autoComplete="off"
          />
          <FormChoiceField
            control={form.control}
            name="relation"
            label={t('family.relation')}
            explain={t('family.relationNeeded')}
            choices={RELATIONS.map((value) => ({
              value,
              label: t(`terms.relation.${value}`),
            }))}
          />
          <FormTextField
            control={form.control}
            name="birthYear"
            label={t('common.optional', { label: t('family.birthYear') })}
            explain={t('family.birthYearRange')}
            figures
            inputMode="numeric"
            onSubmitEditing={handleSave}
          />
        </>
      )}
    </FormDialog>
  );
}
