import { CATEGORIES } from '@venue-booking/core';
import type { TypedDetails } from '@venue-booking/core/forms';
import type { ReactElement } from 'react';
import { useFormContext } from 'react-hook-form';

import { FormChoiceField, FormTextField } from '@/components/form-fields';
import { CATEGORY_ICONS } from '@/components/icon';
import { useLanguage } from '@/hooks/use-language';

import { Columns } from '../parts/columns';
import { Panel } from '../parts/panel';
import { useWords } from '../use-words';
import { NameFields } from './name-fields';

export function AboutPanel(): ReactElement {
  const { t } = useLanguage();
  const w = useWords();
  const { control } = useFormContext<TypedDetails>();
  return (
    <Panel title={w('details.about')}>
      <NameFields path="name" />
      <FormChoiceField
        control={control}
        name="category"
        label={w('details.category')}
        explain={w('details.chooseCategory')}
        choices={CATEGORIES.map((value) => ({
          value,
          label: t(`terms.category.${value}`),
          icon: CATEGORY_ICONS[value],
        }))}
      />
      <FormTextField
        control={control}
        name="phone"
        label={w('details.phone')}
        hint={w('details.phoneHint')}
        figures
        inputMode="tel"
        autoComplete="tel"
      />
    </Panel>
  );
}

export function AddressFields(): ReactElement {
  const { t } = useLanguage();
  const w = useWords();
  const { control } = useFormContext<TypedDetails>();
  return (
    <Columns>
      <FormTextField
        control={control}
        name="address"
        label={w('details.address')}
        hint={w('details.addressHint')}
        autoComplete="street-address"
      />
      <FormTextField
        control={control}
        name="addressAr"
        label={t('common.optional', { label: w('details.addressAr') })}
        hint={w('details.addressArHint')}
      />
    </Columns>
  );
}
