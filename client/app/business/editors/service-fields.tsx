import { type Currency, LIMITS } from '@venue-booking/core';
import type { ReactElement } from 'react';
import { useFormContext, useFormState } from 'react-hook-form';

import { FormTextField } from '@/components/form-fields';
import { useLanguage } from '@/hooks/use-language';

import { Columns } from '../parts/columns';
import { useWords } from '../use-words';
import { NameFields } from './name-fields';

interface ServiceFieldsProps {
  /** Where the service stands in the surrounding form, as in `services.0.`. */
  prefix?: string;
  currency: Currency;
  capacityHint?: string;
}

export function ServiceFields({
  prefix = '',
  currency,
  capacityHint,
}: ServiceFieldsProps): ReactElement {
  const { currencySign } = useLanguage();
  const w = useWords();
  const { control, getFieldState } = useFormContext();
  const price = `${prefix}priceMinor`;
  const { error } = getFieldState(price, useFormState({ name: price }));
  const noFigure =
    error?.message === 'required' || error?.message === 'invalid';

  return (
    <>
      <NameFields path={`${prefix}name`} />
      <Columns narrowest={130}>
        <FormTextField
          control={control}
          name={price}
          label={w('services.price', { currency: currencySign(currency) })}
          explain={noFigure ? w('services.priceInvalid') : undefined}
          figures
          inputMode="decimal"
        />
        <FormTextField
          control={control}
          name={`${prefix}durationMin`}
          label={w('services.duration')}
          explain={w('services.durationRange', {
            least: LIMITS.shortestServiceMin,
            most: LIMITS.longestServiceMin,
          })}
          figures
          inputMode="numeric"
        />
        <FormTextField
          control={control}
          name={`${prefix}capacityPerSlot`}
          label={w('services.capacity')}
          hint={capacityHint}
          explain={w('capacity.range', { most: LIMITS.capacity })}
          figures
          inputMode="numeric"
        />
      </Columns>
    </>
  );
}
