import { useNavigation } from '@react-navigation/native';
import type { Booking } from '@venue-booking/core';
import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Card } from '@/components/card';
import { StatusBadge } from '@/components/tag';
import { Touchable } from '@/components/touchable';
import { space } from '@/theme';

import { BookingRows } from './booking-rows';
import { NextSteps } from './next-steps';
import { Proposal } from './proposal';
import { ServiceHeading } from './service-heading';
import { StatusNotice } from './status-notice';
import { useStanding } from './use-standing';

export const BookingCard = memo(function BookingCard({
  booking,
}: {
  booking: Booking;
}): ReactElement {
  const navigation = useNavigation();
  const { status, offered } = useStanding(booking);

  return (
    <Card role="article">
      <Touchable
        style={styles.summary}
        onPress={() =>
          navigation.navigate('Booking', { bookingId: booking.id })
        }
      >
        <ServiceHeading venue={booking.venue} service={booking.service}>
          <StatusBadge status={status} />
        </ServiceHeading>
        <BookingRows booking={booking} hideTime={offered !== null} />
        {(status === 'pending' || booking.declineReason !== null) && (
          <StatusNotice booking={booking} />
        )}
      </Touchable>
      {offered && <Proposal booking={booking} offered={offered} />}
      <NextSteps booking={booking} compact />
    </Card>
  );
});

const styles = StyleSheet.create({
  summary: { gap: space.md },
});
