import type { OwnedVenue } from '@venue-booking/core';
import type { CSSProperties, ReactElement, ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/button';
import { Row } from '@/components/layout';
import { LeaveGuard } from '@/components/leave-guard';
import { Text } from '@/components/text';
import { useLanguage } from '@/hooks/use-language';
import type { SchemaForm } from '@/hooks/use-schema-form';
import {
  useChangeVenueMutation,
  type VenueChange,
} from '@/services/api/business';
import { showToast } from '@/services/toast';
import { colors, radius, shadows, space } from '@/theme';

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
  const { t } = useLanguage();
  const w = useWords();
  const save = useSaveVenue();
  const { isDirty, isSubmitting } = form.formState;

  const handleSave = form.submit(async (change) => {
    const typed = structuredClone(form.getValues());
    await save(change);
    // Whatever was typed while it was saving still counts as unsaved.
    form.reset(typed, { keepValues: true });
  });

  return (
    <>
      <FormBody form={form}>{children}</FormBody>
      <div style={isDirty ? PINNED : undefined}>
        <Row wrap gap="md" justify="flex-end" style={isDirty && styles.unsaved}>
          {isDirty && <Text variant="label">{w('unsaved')}</Text>}
          <Button
            label={w('saveChanges')}
            busy={isSubmitting}
            needsConnection
            onPress={handleSave}
          />
        </Row>
      </div>
      <LeaveGuard title={t('common.leave.unsaved')} unsent={isDirty} />
    </>
  );
}

const PINNED: CSSProperties = { position: 'sticky', bottom: space.md };

const styles = StyleSheet.create({
  unsaved: {
    padding: space.md,
    borderRadius: radius.large,
    backgroundColor: colors.page,
    boxShadow: shadows.floating,
  },
});
