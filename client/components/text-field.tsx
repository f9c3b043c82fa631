import { countCharacters } from '@venue-booking/core';
import type { ReactElement } from 'react';

import { useLanguage } from '@/hooks/use-language';
import { tones } from '@/theme';

import { Field, type FieldProps } from './field';
import { Text } from './text';
import { TextBox, type TextBoxProps } from './text-box';

interface TextFieldProps extends FieldProps, TextBoxProps {
  /** Shows a counter. Typing is not cut off at the limit, so nothing pasted is lost. */
  characterLimit?: number;
}

export function TextField({
  label,
  hint,
  error,
  characterLimit,
  ...box
}: TextFieldProps): ReactElement {
  const counter = characterLimit && (
    <Counter text={box.value ?? ''} limit={characterLimit} />
  );
  return (
    <Field label={label} hint={hint} error={error} counter={counter}>
      <TextBox aria-label={label} invalid={Boolean(error)} {...box} />
    </Field>
  );
}

function Counter({
  text,
  limit,
}: {
  text: string;
  limit: number;
}): ReactElement {
  const { t } = useLanguage();
  const used = countCharacters(text);
  return (
    <Text
      variant="caption"
      color={used > limit ? tones.danger.color : undefined}
      style={{ flexShrink: 0 }}
    >
      {t('common.characterCount', { used, limit })}
    </Text>
  );
}
