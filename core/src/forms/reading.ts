import * as v from 'valibot';

import type { FieldCode } from '../api/errors';

/** Refuses the value, or with `path` one field inside it. */
export type Refuse = (code: FieldCode, path?: string) => never;

/** A schema step that reads a value, and may refuse several parts of it on the way. */
export function reading<Input, Output>(
  read: (input: Input, refuse: Refuse) => Output,
): v.RawTransformAction<Input, Output> {
  return v.rawTransform(({ dataset: { value }, addIssue, NEVER }) =>
    read(value, (message, key) => {
      addIssue({
        message,
        path: key
          ? [{ type: 'unknown', origin: 'value', input: value, key, value }]
          : undefined,
      });
      return NEVER;
    }),
  );
}
