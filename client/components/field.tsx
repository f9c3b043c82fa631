import type { ReactElement, ReactNode } from 'react';

import { useSpokenAlert } from '@/hooks/use-spoken-alert';
import { tones } from '@/theme';

import { Row, Stack } from './layout';
import { Text } from './text';

export interface FieldProps {
  label: string;
  hint?: string;
  /** Already in the reader's language. It takes the hint's place. */
  error?: string;
}

interface FrameProps extends FieldProps {
  counter?: ReactNode;
  children: ReactNode;
}

/** A label above any input, and its hint or error below. */
export function Field({
  label,
  hint,
  error,
  counter,
  children,
}: FrameProps): ReactElement {
  useSpokenAlert(error);

  return (
    <Stack gap="sm">
      <Text variant="label">{label}</Text>
      {children}
      {Boolean(error ?? hint ?? counter) && (
        <Row align="flex-start" justify="space-between">
          {error ? (
            <Text role="alert" color={tones.danger.color}>
              {error}
            </Text>
          ) : (
            <Text variant="caption">{hint}</Text>
          )}
          {counter}
        </Row>
      )}
    </Stack>
  );
}
