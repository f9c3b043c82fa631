import { valibotResolver } from '@hookform/resolvers/valibot';
import type { FieldCode } from '@venue-booking/core';
import { PARSE_CONFIG } from '@venue-booking/core/schemas';
import { useState } from 'react';
import {
  type DefaultValues,
  type FieldValues,
  get,
  type Path,
  useForm,
  type UseFormReturn,
} from 'react-hook-form';
import type { GenericSchema } from 'valibot';

import { type Failure, failureOf } from '@/services/api/failure';

export interface SchemaForm<
  Input extends FieldValues,
  Output,
> extends UseFormReturn<Input, unknown, Output> {
  /** Validates, then sends. The server's complaints go beside their fields, and any other into `failure`. */
  submit(send: (values: Output) => Promise<unknown>): () => void;
  failure: Failure | null;
}

/** A form checked by the same schema that the server checks its request with. */
export function useSchemaForm<Input extends FieldValues, Output>(
  schema: GenericSchema<Input, Output>,
  defaultValues: DefaultValues<Input>,
): SchemaForm<Input, Output> {
  const form = useForm<Input, unknown, Output>({
    defaultValues,
    resolver: valibotResolver(schema, PARSE_CONFIG),
  });
  const [failure, setFailure] = useState<Failure | null>(null);

  function show(refusal: Failure): void {
    const shownFields = Object.entries<FieldCode>(refusal.fields ?? {}).filter(
      ([path]) => get(form.getValues(), path) !== undefined,
    );
    for (const [path, message] of shownFields)
      form.setError(path as Path<Input>, { message }, { shouldFocus: true });
    // After a 401 the sign-in screen has already said why.
    if (shownFields.length === 0 && refusal.code !== 'unauthorized')
      setFailure(refusal);
  }

  const submit: SchemaForm<Input, Output>['submit'] = (send) => () => {
    setFailure(null);
    void form.handleSubmit((values) =>
      send(values).catch((error: unknown) => show(failureOf(error))),
    )();
  };

  return { ...form, submit, failure };
}
