import { useNavigation } from '@react-navigation/native';
import type { Booking } from '@venue-booking/core';
import type { ReactElement } from 'react';

import { Card } from '@/components/card';
import { Divider, Stack } from '@/components/layout';
import { QueryFallback } from '@/components/query-fallback';
import { RefreshFailure } from '@/components/refresh-failure';
import { Screen } from '@/components/screen';
import { Section } from '@/components/section';
import { StatusBadge } from '@/components/tag';
import { Touchable } from '@/components/touchable';
import { useBooking } from '@/hooks/use-booking';
import { useLanguage } from '@/hooks/use-language';
import type { ScreenProps } from '@/services/navigation';

import { BookingRows } from './booking-rows';
import { Cancellation } from './cancellation';
import { NextSteps } from './next-steps';
import { Proposal } from './proposal';
import { ServiceHeading } from './service-heading';
import { StatusNotice } from './status-notice';
import { Timeline } from './timeline';
import { useStanding } from './use-standing';

export function BookingScreen({ route }: ScreenProps<'Booking'>): ReactElement {
  const { t } = useLanguage();
  const { booking, query } = useBooking(route.params.bookingId);
  return (
    <Screen title={t('booking.title')}>
      {booking ? (
        <>
          <RefreshFailure query={query} />
          <BookingDetails key={booking.id} booking={booking} />
        </>
      ) : (
        <QueryFallback query={query} heights={[48, 220, 120]} />
      )}
    </Screen>
  );
}

function BookingDetails({ booking }: { booking: Booking }): ReactElement {
  const { t } = useLanguage();
  const navigation = useNavigation();
  const { status, offered, upcoming } = useStanding(booking);

  return (
    <>
      <Stack gap="lg">
        <StatusNotice booking={booking} />
        {offered && <Proposal booking={booking} offered={offered} />}
        <Card>
          <Touchable
            role="link"
            onPress={() =>
              navigation.navigate('Venue', { venueId: booking.venueId })
            }
          >
            <ServiceHeading venue={booking.venue} service={booking.service}>
              <StatusBadge status={status} />
            </ServiceHeading>
          </Touchable>
          <Divider />
          <BookingRows booking={booking} full hideTime={offered !== null} />
        </Card>
        <NextSteps booking={booking} />
      </Stack>
      <Section title={t('booking.history')}>
        <Timeline booking={booking} />
      </Section>
      {upcoming && <Cancellation booking={booking} />}
    </>
  );
}
