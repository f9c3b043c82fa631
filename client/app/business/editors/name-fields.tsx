import type { ReactElement } from 'react';
import { useFormContext } from 'react-hook-form';

import { FormTextField } from '@/components/form-fields';

import { Columns } from '../parts/columns';
import { useWords } from '../use-words';

/** A venue's or a service's name in both languages. */
export function NameFields({ path }: { path: string }): ReactElement {
  const w = useWords();
  const { control } = useFormContext();
  return (
    <Columns>
      <FormTextField
        control={control}
        name={`${path}.ar`}
        label={w('details.nameAr')}
      />
      <FormTextField
        control={control}
        name={`${path}.en`}
        label={w('details.nameEn')}
      />
    </Columns>
  );
}
