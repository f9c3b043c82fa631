import {
  isolate,
  leftToRight,
  SEATINGS,
  type StaffBooking,
} from '@venue-booking/core';
import type { ReactElement, ReactNode } from 'react';

import { DualDate } from '@/components/dual-date';
import { IconButton } from '@/components/icon-button';
import { IconRow } from '@/components/icon-row';
import { Row, Stack } from '@/components/layout';
import { Notice } from '@/components/notice';
import { Text } from '@/components/text';
import { useCall } from '@/hooks/use-call';
import { useLanguage } from '@/hooks/use-language';
import { colors, tones } from '@/theme';

import { personOf } from './booking-words';
import { CustomerNote } from './customer-note';

interface BookingDetailsProps {
  booking: StaffBooking;
  /** Shown under the name: the status, or the time left. */
  badge?: ReactNode;
}

/** All that staff know of a booking: who, what and when, and a way to call them. */
export function BookingDetails({
  booking,
  badge,
}: BookingDetailsProps): ReactElement {
  const language = useLanguage();
  const { t, locale, duration, price } = language;
  const { service, customer, proposedStart, alsoBooked } = booking;
  const { phone } = customer;
  const call = useCall();
  const { timeZone } = booking.venue;
  const person = personOf(booking, language);
  const party = language.table(booking);

  return (
    <Stack>
      <Row align="flex-start">
        <Stack fill gap="xs">
          <Text variant="section" userText>
            {person}
          </Text>
          {badge}
        </Stack>
        {phone !== null && (
          <IconButton
            tinted
            icon="phone"
            label={t('staff.booking.call', { name: customer.name ?? person })}
            onPress={() => call(phone)}
          />
        )}
      </Row>

      <Stack gap="sm">
        {booking.status === 'proposed' && proposedStart !== null ? (
          <IconRow icon="calendar" color={tones.indigo.color}>
            <DualDate at={proposedStart} timeZone={timeZone} />
            <Text variant="caption">
              {t('staff.booking.askedFor', {
                time: language.dates.moment(booking.start, timeZone),
              })}
            </Text>
          </IconRow>
        ) : (
          <IconRow icon="calendar">
            <DualDate at={booking.start} timeZone={timeZone} />
          </IconRow>
        )}
        <IconRow icon="tag">
          <Text>
            {[
              isolate(service.name[locale]),
              duration(service.durationMin),
              price(service),
            ].join(' · ')}
          </Text>
        </IconRow>
        {party !== null && (
          <IconRow icon="users">
            <Text weight="semibold">{party}</Text>
          </IconRow>
        )}
        {phone !== null && (
          <IconRow icon="user">
            <Text>
              {customer.name === null || customer.name === person
                ? leftToRight(phone)
                : t('staff.booking.bookedBy', {
                    name: isolate(customer.name),
                    phone: leftToRight(phone),
                  })}
            </Text>
          </IconRow>
        )}
        {booking.note !== null && <CustomerNote note={booking.note} />}
        {alsoBooked && <AlsoBooked {...alsoBooked} />}
      </Stack>

      {booking.outsideHours && (
        <Notice
          icon="alert-triangle"
          message={t('staff.booking.outsideHours')}
        />
      )}
    </Stack>
  );
}

function AlsoBooked({
  count,
  guests,
}: NonNullable<StaffBooking['alsoBooked']>): ReactElement {
  const { t } = useLanguage();
  const bySeating = SEATINGS.flatMap((seating) => {
    const seated = guests[seating];
    return seated
      ? `${t(`terms.seating.${seating}`)}: ${t('terms.guests', { count: seated })}`
      : [];
  });

  return (
    <IconRow icon="layers">
      <Text color={count === 0 ? colors.muted : undefined}>
        {count === 0
          ? t('staff.booking.nothingElse')
          : t('staff.booking.alsoBooked', { count })}
      </Text>
      {bySeating.length > 0 && (
        <Text variant="caption">{bySeating.join(' · ')}</Text>
      )}
    </IconRow>
  );
}
