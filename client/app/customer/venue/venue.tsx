import {
  localDateAt,
  upcomingSpecialHours,
  type Venue,
} from '@venue-booking/core';
import { type ReactElement, useState } from 'react';

import { Button } from '@/components/button';
import { EmptyState } from '@/components/empty-state';
import { Stack } from '@/components/layout';
import { QueryFallback } from '@/components/query-fallback';
import { Screen } from '@/components/screen';
import { useLanguage } from '@/hooks/use-language';
import { useNow } from '@/hooks/use-now';
import { failureOf } from '@/services/api/failure';
import { useVenueQuery } from '@/services/api/venues';
import type { ScreenProps } from '@/services/navigation';

import { Gallery, GALLERY_HEIGHT } from './gallery';
import { HoursTab } from './hours-tab';
import { Overview } from './overview';
import { ReviewsTab } from './reviews-tab';
import { ServicesTab } from './services-tab';
import { ShareButton } from './share-button';
import { type VenueTab, VenueTabs } from './venue-tabs';

/** How far ahead special hours are announced. */
const NOTICE_DAYS = 45;

export function VenueScreen({
  route,
  navigation,
}: ScreenProps<'Venue'>): ReactElement {
  const { t, locale } = useLanguage();
  const query = useVenueQuery(route.params.venueId);
  const gone = query.isError && failureOf(query.error).code === 'not_found';
  const venue = gone ? undefined : query.currentData;

  return (
    <Screen
      title={venue?.name[locale] ?? t('venue.title')}
      hideTitle
      actions={venue && <ShareButton venue={venue} />}
    >
      {venue && <VenuePage key={venue.id} venue={venue} />}
      {gone && (
        <EmptyState
          icon="slash"
          title={t('venue.gone')}
          message={t('venue.goneHint')}
        >
          <Button
            label={t('venue.browseOthers')}
            onPress={() => navigation.popTo('Customer', { screen: 'Home' })}
          />
        </EmptyState>
      )}
      {!venue && !gone && (
        <QueryFallback query={query} heights={[GALLERY_HEIGHT, 120, 140]} />
      )}
    </Screen>
  );
}

function VenuePage({ venue }: { venue: Venue }): ReactElement {
  const [tab, setTab] = useState<VenueTab>('services');
  const today = localDateAt(useNow(), venue.timeZone);
  const specialRuns = upcomingSpecialHours(venue, today, NOTICE_DAYS);

  return (
    <Stack gap="lg">
      <Gallery venue={venue} />
      <Overview venue={venue} today={today} nextSpecial={specialRuns[0]} />
      <VenueTabs value={tab} onChange={setTab} />
      {tab === 'services' && <ServicesTab venue={venue} />}
      {tab === 'hours' && (
        <HoursTab venue={venue} today={today} specialRuns={specialRuns} />
      )}
      {tab === 'reviews' && <ReviewsTab venue={venue} />}
    </Stack>
  );
}
