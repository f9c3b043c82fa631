import type { FieldCode } from '@venue-booking/core';
import type { ComponentProps, ReactElement } from 'react';
import {
  type Control,
  type FieldValues,
  type Path,
  type PathValue,
  useController,
} from 'react-hook-form';

import { useLanguage } from '@/hooks/use-language';
import type { Failure } from '@/services/api/failure';

import { type Choice, ChoiceField } from './choice-field';
import type { FieldProps } from './field';
import { Notice } from './notice';
import { TextField } from './text-field';

interface Binding<Input extends FieldValues, Name extends Path<Input>, Output> {
  control: Control<Input, unknown, Output>;
  name: Name;
  /** Says more than the general message for the field's error would. */
  explain?: string;
}

function useBinding<
  Input extends FieldValues,
  Name extends Path<Input>,
  Output,
>({ control, name, explain }: Binding<Input, Name, Output>) {
  const { fieldError } = useLanguage();
  const { field, fieldState } = useController({ control, name });
  return {
    ...field,
    error:
      fieldState.error &&
      (explain ?? fieldError(fieldState.error.message as FieldCode)),
  };
}

export function FormTextField<
  Input extends FieldValues,
  Name extends Path<Input>,
  Output,
>({
  control,
  name,
  explain,
  ...rest
}: Binding<Input, Name, Output> &
  ComponentProps<typeof TextField>): ReactElement {
  const { ref, value, onChange, onBlur, error } = useBinding({
    control,
    name,
    explain,
  });
  return (
    <TextField
      ref={ref}
      value={String(value ?? '')}
      onChangeText={onChange}
      onBlur={onBlur}
      error={error}
      {...rest}
    />
  );
}

export function FormChoiceField<
  Input extends FieldValues,
  Name extends Path<Input>,
  Output,
>({
  control,
  name,
  explain,
  ...rest
}: Binding<Input, Name, Output> &
  FieldProps & {
    choices: readonly Choice<PathValue<Input, Name>>[];
  }): ReactElement {
  const { value, onChange, error } = useBinding({ control, name, explain });
  return (
    <ChoiceField value={value} onChange={onChange} error={error} {...rest} />
  );
}

/** Why a form could not be sent, when no one field is to blame. */
export function FormFailure({
  failure,
}: {
  failure: Failure | null;
}): ReactElement | null {
  const language = useLanguage();
  return (
    failure && <Notice tone="danger" message={language.failure(failure)} />
  );
}
