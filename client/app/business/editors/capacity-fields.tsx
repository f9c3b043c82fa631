import { LIMITS } from '@venue-booking/core';
import type { ReactElement } from 'react';
import { useFormContext } from 'react-hook-form';

import { FormChoiceField, FormTextField } from '@/components/form-fields';

import { Columns } from '../parts/columns';
import { useWords } from '../use-words';

export function CapacityFields({ hint }: { hint: string }): ReactElement {
  const w = useWords();
  const { control } = useFormContext();
  return (
    <Columns narrowest={300}>
      <FormTextField
        control={control}
        name="maxConcurrent"
        label={w('capacity.question')}
        hint={hint}
        explain={w('capacity.range', { most: LIMITS.capacity })}
        figures
        inputMode="numeric"
      />
      <FormChoiceField
        control={control}
        name="acceptsQueue"
        label={w('capacity.queue')}
        hint={w('capacity.queueHint')}
        choices={[
          { value: false, label: w('capacity.no') },
          { value: true, label: w('capacity.yes') },
        ]}
      />
    </Columns>
  );
}
