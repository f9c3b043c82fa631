import { skipToken } from '@reduxjs/toolkit/query';
import type { ReactElement } from 'react';

import { Button } from '@/components/button';
import { EmptyState } from '@/components/empty-state';
import { QueryFallback } from '@/components/query-fallback';
import { Screen } from '@/components/screen';
import { useLanguage } from '@/hooks/use-language';
import { useNow } from '@/hooks/use-now';
import { useUpcomingBookings } from '@/hooks/use-upcoming-bookings';
import { useBookingQuery } from '@/services/api/bookings';
import { useFamilyQuery } from '@/services/api/family';
import { useVenueQuery } from '@/services/api/venues';
import type { ScreenProps } from '@/services/navigation';

import { prefillFor } from './prefill';
import { RequestPage } from './request-page';

/** Gathers what the form opens with, so that it never changes under the customer's finger. */
export function BookingFormScreen({
  route: { params },
  navigation,
}: ScreenProps<'BookingForm'>): ReactElement {
  const { t } = useLanguage();
  const now = useNow();
  const { venueId, serviceId } = params;
  const venueQuery = useVenueQuery(venueId);
  const familyQuery = useFamilyQuery();
  const earlierQuery = useBookingQuery(
    params.follow || params.repeat || skipToken,
  );
  const { bookings: upcoming } = useUpcomingBookings();

  const venue = venueQuery.currentData;
  const family = familyQuery.currentData;
  const service = venue?.services.find(({ id }) => id === serviceId);
  const earlier = earlierQuery.currentData;
  const awaited = earlierQuery.isLoading ? earlierQuery : null;

  if (venue && service && family && !awaited) {
    return (
      <RequestPage
        key={JSON.stringify(params)}
        venue={venue}
        service={service}
        family={family}
        prefill={prefillFor(params, {
          now,
          venue,
          family,
          upcoming,
          earlier: earlier?.venueId === venueId ? earlier : undefined,
        })}
      />
    );
  }

  return (
    <Screen title={t('bookingForm.title')}>
      {venue && !service ? (
        <EmptyState icon="slash" title={t('bookingForm.serviceGone')}>
          <Button
            label={t('bookingForm.otherServices')}
            onPress={() => navigation.replace('Venue', { venueId })}
          />
        </EmptyState>
      ) : (
        <QueryFallback
          query={awaited ?? (venue ? familyQuery : venueQuery)}
          heights={[68, 72, 168, 148]}
        />
      )}
    </Screen>
  );
}
