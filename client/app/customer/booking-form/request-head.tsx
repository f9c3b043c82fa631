import type { FamilyMember, Service, Venue } from '@venue-booking/core';
import { memo, type ReactElement } from 'react';

import { FormTextField } from '@/components/form-fields';
import { Notice } from '@/components/notice';
import { Text } from '@/components/text';
import { useLanguage } from '@/hooks/use-language';
import { colors } from '@/theme';

import { ServiceHeading } from '../bookings/service-heading';
import { PersonField } from './person-field';
import type { RequestControl } from './request-form';
import { TableFields } from './table-fields';

interface RequestHeadProps {
  venue: Venue;
  service: Service;
  family: FamilyMember[];
  control: RequestControl;
  asksName: boolean;
  answersOffer: boolean;
}

/** What is asked for, and for whom. Memoised, as choosing a day or a time changes none of it. */
export const RequestHead = memo(function RequestHead({
  venue,
  service,
  family,
  control,
  asksName,
  answersOffer,
}: RequestHeadProps): ReactElement {
  const { t, duration } = useLanguage();
  return (
    <>
      <ServiceHeading venue={venue} service={service}>
        <Text color={colors.muted}>{duration(service.durationMin)}</Text>
      </ServiceHeading>
      {answersOffer && (
        <Notice tone="indigo" message={t('bookingForm.offerStays')} />
      )}
      {asksName && (
        <FormTextField
          control={control}
          name="displayName"
          label={t('bookingForm.yourName')}
          hint={t('bookingForm.yourNameHint')}
          autoComplete="name"
          autoCapitalize="words"
        />
      )}
      <PersonField control={control} family={family} />
      {venue.category === 'restaurant' && <TableFields control={control} />}
    </>
  );
});
