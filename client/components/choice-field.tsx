import type { ReactElement } from 'react';

import { Chip } from './chip';
import { Field, type FieldProps } from './field';
import type { IconName } from './icon';
import { Row } from './layout';

export interface Choice<Value> {
  value: Value;
  label: string;
  icon?: IconName;
}

interface ChoiceFieldProps<Value> extends FieldProps {
  choices: readonly Choice<Value>[];
  value: Value | undefined;
  onChange(value: Value): void;
}

/** One choice among a few, as wrapping chips. */
export function ChoiceField<Value>({
  choices,
  value,
  onChange,
  ...field
}: ChoiceFieldProps<Value>): ReactElement {
  return (
    <Field {...field}>
      <Row wrap role="radiogroup" aria-label={field.label}>
        {choices.map((choice) => (
          <Chip
            key={String(choice.value)}
            label={choice.label}
            icon={choice.icon}
            selected={choice.value === value}
            onPress={() => onChange(choice.value)}
          />
        ))}
      </Row>
    </Field>
  );
}
