import { LIMITS, SEATINGS } from '@venue-booking/core';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { Field } from '@/components/field';
import { FormChoiceField } from '@/components/form-fields';
import { IconButton } from '@/components/icon-button';
import { Row } from '@/components/layout';
import { TextBox } from '@/components/text-box';
import { useLanguage } from '@/hooks/use-language';
import { textLength } from '@/services/device/fonts';

import { type RequestControl, tableOf } from './request-form';

/** A restaurant's party size, typed or stepped, and its seating. */
export function TableFields({
  control,
}: {
  control: RequestControl;
}): ReactElement {
  const { t } = useLanguage();
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error },
  } = useController({ control, name: 'partySize' });
  const size = tableOf({ partySize: value }).partySize ?? 0;
  const label = t('bookingForm.partySize');

  return (
    <>
      <Field
        label={label}
        error={
          error && t('bookingForm.partySizeRange', { most: LIMITS.partySize })
        }
      >
        <Row>
          <IconButton
            tinted
            icon="minus"
            label={t('bookingForm.fewerGuests')}
            disabled={size <= 1}
            onPress={() => onChange(size - 1)}
          />
          <View style={{ width: textLength(72) }}>
            <TextBox
              ref={ref}
              aria-label={label}
              figures
              inputMode="numeric"
              selectTextOnFocus
              invalid={Boolean(error)}
              value={String(value)}
              style={styles.size}
              onChangeText={onChange}
              onBlur={onBlur}
            />
          </View>
          <IconButton
            tinted
            icon="plus"
            label={t('bookingForm.moreGuests')}
            disabled={size >= LIMITS.partySize}
            onPress={() => onChange(size + 1)}
          />
        </Row>
      </Field>
      <FormChoiceField
        control={control}
        name="seating"
        label={t('bookingForm.seating')}
        choices={SEATINGS.map((seating) => ({
          value: seating,
          label: t(`terms.seating.${seating}`),
        }))}
      />
    </>
  );
}

const styles = StyleSheet.create({
  size: { textAlign: 'center' },
});
