import type { OwnedVenue } from '@venue-booking/core';
import type { ReactElement, ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';

import { Button } from '@/components/button';
import { Row } from '@/components/layout';
import type { SchemaForm } from '@/hooks/use-schema-form';
import {
  useChangeVenueMutation,
  type VenueChange,
} from '@/services/api/business';
import { showToast } from '@/services/toast';

import { FormBody } from '../parts/form-body';
import { useWords } from '../use-words';

export interface PageProps {
  venue: OwnedVenue;
}

/** Saves a change to the venue and says so. It rejects with the failure. */
export function useSaveVenue(): (change: VenueChange) => Promise<void> {
  const w = useWords();
  const [changeVenue] = useChangeVenueMutation();
  return async (change) => {
    await changeVenue(change).unwrap();
    showToast('success', w('saved'));
  };
}

interface VenueFormProps<Input extends FieldValues> {
  form: SchemaForm<Input, VenueChange>;
  children: ReactNode;
}

/** A form whose result is a change to the venue, with the button that saves it. */
export function VenueForm<Input extends FieldValues>({
  form,
  children,
}: VenueFormProps<Input>): ReactElement {
  const w = useWords();
  const save = useSaveVenue();
  return (
    <>
      <FormBody form={form}>{children}</FormBody>
      <Row justify="flex-end">
        <Button
          label={w('saveChanges')}
          busy={form.formState.isSubmitting}
          needsConnection
          onPress={form.submit(save)}
        />
      </Row>
    </>
  );
}
