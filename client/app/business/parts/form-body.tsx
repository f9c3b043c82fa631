import { type ReactElement, type ReactNode, useEffect, useRef } from 'react';
import { type FieldValues, FormProvider } from 'react-hook-form';

import { FormFailure } from '@/components/form-fields';
import { Stack } from '@/components/layout';
import type { SchemaForm } from '@/hooks/use-schema-form';

interface FormBodyProps<Input extends FieldValues, Output> {
  form: SchemaForm<Input, Output>;
  children: ReactNode;
}

/** Gives a form to the editors inside it. These forms are long, so a refusal brings its first error into view. */
export function FormBody<Input extends FieldValues, Output>({
  form,
  children,
}: FormBodyProps<Input, Output>): ReactElement {
  const body = useRef<HTMLDivElement>(null);
  const { submitCount } = form.formState;

  useEffect(() => {
    const problem = body.current?.querySelector<HTMLElement>(
      '[aria-invalid=true], [role=alert]',
    );
    problem?.scrollIntoView({ block: 'center' });
    problem?.focus({ preventScroll: true });
  }, [submitCount]);

  return (
    <FormProvider {...form}>
      <div ref={body}>
        <Stack gap="lg">
          {children}
          <FormFailure failure={form.failure} />
        </Stack>
      </div>
    </FormProvider>
  );
}
