import type { FamilyMember } from '@venue-booking/core';
import { type ReactElement, useState } from 'react';
import { useController } from 'react-hook-form';

import { Chip } from '@/components/chip';
import { Field } from '@/components/field';
import { Row } from '@/components/layout';
import { useLanguage } from '@/hooks/use-language';

import { MemberDialog } from '../family/member-dialog';
import type { RequestControl } from './request-form';

interface PersonFieldProps {
  control: RequestControl;
  family: FamilyMember[];
}

/** The account's holder or a family member, who can be added here. With nobody to choose, it opens on adding one. */
export function PersonField({
  control,
  family,
}: PersonFieldProps): ReactElement {
  const { t } = useLanguage();
  const { field, fieldState } = useController({
    control,
    name: 'familyMemberId',
  });
  const [adding, setAdding] = useState(field.value === undefined);
  const label = t('bookingForm.person');

  return (
    <Field
      label={label}
      error={fieldState.error && t('bookingForm.personNeeded')}
    >
      <Row wrap role="radiogroup" aria-label={label}>
        {[{ id: null, name: t('bookingForm.me') }, ...family].map(
          ({ id, name }) => (
            <Chip
              key={id ?? 'self'}
              label={name}
              selected={id === field.value}
              onPress={() => field.onChange(id)}
            />
          ),
        )}
        <Chip
          icon="plus"
          label={t('family.add')}
          onPress={() => setAdding(true)}
        />
      </Row>
      {adding && (
        <MemberDialog
          onSaved={({ id }) => field.onChange(id)}
          onClose={() => setAdding(false)}
        />
      )}
    </Field>
  );
}
