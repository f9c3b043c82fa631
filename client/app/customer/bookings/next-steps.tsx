import { useNavigation } from '@react-navigation/native';
import type { Booking } from '@venue-booking/core';
import type { ReactElement } from 'react';

import { Button } from '@/components/button';
import { Row } from '@/components/layout';
import { useLanguage } from '@/hooks/use-language';
import { useUser } from '@/hooks/use-session';

import { useStanding } from './use-standing';

interface NextStepsProps {
  booking: Booking;
  /** Quieter buttons, for a card among many. */
  compact?: boolean;
}

/** What a booking that has been answered leads to: its ticket, a review, or booking again. */
export function NextSteps({
  booking,
  compact,
}: NextStepsProps): ReactElement | null {
  const { id: bookingId, venueId, serviceId } = booking;
  const { t } = useLanguage();
  const navigation = useNavigation();
  const { status, upcoming } = useStanding(booking);
  const ownVenue = useUser()?.venueId === venueId;
  const hasTicket = status === 'confirmed';
  const reviewable = status === 'completed' && !booking.reviewed && !ownVenue;
  const size = compact ? 'small' : 'regular';
  const main = compact ? 'tinted' : 'primary';

  if (upcoming && !hasTicket) return null;
  return (
    <Row wrap>
      {hasTicket && (
        <Button
          grow
          size={size}
          variant={main}
          icon="maximize"
          label={t('ticket.show')}
          onPress={() => navigation.navigate('Ticket', { bookingId })}
        />
      )}
      {reviewable && (
        <Button
          grow
          size={size}
          variant={main}
          icon="star"
          label={t('review.title')}
          needsConnection
          onPress={() => navigation.navigate('Review', { bookingId })}
        />
      )}
      {!upcoming && (
        <Button
          grow
          size={size}
          variant={hasTicket || reviewable ? 'outline' : main}
          icon="rotate-ccw"
          label={t('booking.again')}
          onPress={() =>
            navigation.navigate('BookingForm', {
              venueId,
              serviceId,
              repeat: bookingId,
            })
          }
        />
      )}
    </Row>
  );
}
