import * as v from 'valibot';

import type { FieldCode, FieldErrors } from '../api/errors';

const CODES_BY_CHECK: Record<string, FieldCode> = {
  non_empty: 'required',
  min_length: 'too_short',
  max_length: 'too_long',
  min_value: 'too_small',
  max_value: 'too_big',
};

/** Makes every issue's message a `FieldCode`. Give it to any form library that runs these schemas. */
export const PARSE_CONFIG = {
  abortPipeEarly: true,
  message: ({ type, input }: v.BaseIssue<unknown>): FieldCode =>
    input === undefined || input === null || input === ''
      ? 'required'
      : (CODES_BY_CHECK[type] ?? 'invalid'),
};

export type Parsed<Output> =
  { valid: true; value: Output } | { valid: false; fields: FieldErrors };

export function parseInput<Schema extends v.GenericSchema>(
  schema: Schema,
  input: unknown,
): Parsed<v.InferOutput<Schema>> {
  const result = v.safeParse(schema, input, PARSE_CONFIG);
  if (result.success) return { valid: true, value: result.output };

  const fields: FieldErrors = {};
  for (const issue of result.issues)
    fields[v.getDotPath(issue) ?? 'body'] ??= issue.message as FieldCode;
  return { valid: false, fields };
}
