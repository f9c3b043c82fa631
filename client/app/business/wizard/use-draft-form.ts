import { useEffect } from 'react';
import type { DefaultValues, FieldValues } from 'react-hook-form';
import type { GenericSchema } from 'valibot';

import { type SchemaForm, useSchemaForm } from '@/hooks/use-schema-form';
import { useAppStore } from '@/hooks/use-store';
import {
  draftChanged,
  type DraftForms,
  selectVenueDraft,
} from '@/services/store/venue-draft';

/** A step's form, which starts from the draft and writes every keystroke back to it. */
export function useDraftForm<Input extends FieldValues, Output>(
  part: keyof DraftForms,
  schema: GenericSchema<Input, Output>,
  suggested: DefaultValues<Input>,
): SchemaForm<Input, Output> {
  const store = useAppStore();
  const saved = selectVenueDraft(store.getState())?.[part];
  const form = useSchemaForm(
    schema,
    (saved as DefaultValues<Input> | undefined) ?? suggested,
  );
  const { subscribe } = form;
  const untouched = JSON.stringify(suggested);

  useEffect(
    () =>
      subscribe({
        formState: { values: true },
        callback({ values }) {
          const typed = JSON.stringify(values);
          // Suggestions are not saved, so that they follow a change of category.
          const kept: unknown =
            typed === untouched ? undefined : JSON.parse(typed);
          store.dispatch(draftChanged({ [part]: kept }));
        },
      }),
    [subscribe, store, part, untouched],
  );

  return form;
}
