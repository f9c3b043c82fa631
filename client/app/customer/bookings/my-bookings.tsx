import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import { useScrollToTop } from '@react-navigation/native';
import type { Booking, BookingTab } from '@venue-booking/core';
import { type ReactElement, useRef, useState } from 'react';
import { FlatList, StyleSheet } from 'react-native';

import { Button } from '@/components/button';
import { EmptyState } from '@/components/empty-state';
import { Stack } from '@/components/layout';
import { QueryFallback } from '@/components/query-fallback';
import { contentStyle, Screen } from '@/components/screen';
import { SegmentedControl } from '@/components/segmented-control';
import { useLanguage } from '@/hooks/use-language';
import { useOnline } from '@/hooks/use-online';
import { useUpcomingBookings } from '@/hooks/use-upcoming-bookings';
import { itemsOf } from '@/services/api/api';
import { usePastBookingsInfiniteQuery } from '@/services/api/bookings';
import type { CustomerTabs } from '@/services/navigation';
import { space } from '@/theme';

import { UnseenEndings } from '../notifications/unseen-endings';
import { HeldNumbers } from '../queue/held-numbers';
import { BookingCard } from './booking-card';
import { SentNotice } from './sent-notice';

const TABS: BookingTab[] = ['upcoming', 'past'];

type Props = BottomTabScreenProps<CustomerTabs, 'Bookings'>;

export function MyBookingsScreen({ route, navigation }: Props): ReactElement {
  const { t } = useLanguage();
  return (
    <Screen title={t('booking.listTitle')} scroll={false}>
      {/* A request just sent starts the list afresh, at the top of Upcoming. */}
      <BookingList
        key={route.params?.sent}
        sentId={route.params?.sent}
        onBrowse={() => navigation.navigate('Home')}
      />
    </Screen>
  );
}

/** What needs the customer comes first: the request just sent, then offers to answer. */
function byUrgency(bookings: Booking[], sent: Booking | undefined): Booking[] {
  const rank = (booking: Booking): number =>
    booking === sent ? 2 : Number(booking.status === 'proposed');
  return [...bookings].sort((a, b) => rank(b) - rank(a));
}

function BookingList({
  sentId,
  onBrowse,
}: {
  sentId: string | undefined;
  onBrowse(): void;
}): ReactElement {
  const { t } = useLanguage();
  const online = useOnline();
  const list = useRef<FlatList<Booking>>(null);
  useScrollToTop(list);
  const [tab, setTab] = useState<BookingTab>('upcoming');
  const [refreshing, setRefreshing] = useState(false);

  const upcoming = useUpcomingBookings();
  const past = usePastBookingsInfiniteQuery(undefined, {
    skip: tab !== 'past',
  });
  const query = tab === 'past' ? past : upcoming.query;
  const counts = upcoming.query.currentData?.counts;
  const sent = upcoming.bookings.find(
    ({ id, status }) => id === sentId && status === 'pending',
  );
  const bookings =
    tab === 'past' ? itemsOf(past.data) : byUrgency(upcoming.bookings, sent);

  async function handleRefresh(): Promise<void> {
    setRefreshing(true);
    await query.refetch();
    setRefreshing(false);
  }

  function handleEndReached(): void {
    if (tab === 'past' && past.hasNextPage && !past.isFetching && !past.isError)
      void past.fetchNextPage();
  }

  const header = (
    <Stack gap="lg">
      <SegmentedControl
        value={tab}
        onChange={setTab}
        choices={TABS.map((value) => {
          const label = t(`booking.tab.${value}`);
          return {
            value,
            label: counts
              ? t('booking.withCount', { label, total: counts[value] })
              : label,
          };
        })}
      />
      {tab === 'upcoming' && (
        <>
          <HeldNumbers />
          <UnseenEndings />
          {sent && <SentNotice booking={sent} />}
        </>
      )}
    </Stack>
  );

  const empty = query.currentData ? (
    <EmptyState
      icon="calendar"
      title={t(`booking.empty.${tab}`)}
      message={t(`booking.empty.${tab}Hint`)}
    >
      <Button label={t('booking.findVenue')} onPress={onBrowse} />
    </EmptyState>
  ) : (
    <QueryFallback query={query} heights={[200, 200]} />
  );

  // Offline, the banner has already said why the list may be incomplete.
  const incomplete =
    bookings.length > 0 &&
    online &&
    (query.isError || (tab === 'past' && past.isFetchingNextPage));

  return (
    <FlatList
      ref={list}
      data={bookings}
      keyExtractor={({ id }) => id}
      renderItem={({ item }) => <BookingCard booking={item} />}
      contentContainerStyle={[contentStyle(), styles.list]}
      ListHeaderComponent={header}
      ListEmptyComponent={empty}
      ListFooterComponent={
        incomplete ? <QueryFallback query={query} heights={[200]} /> : null
      }
      refreshing={refreshing}
      onRefresh={() => void handleRefresh()}
      onEndReached={handleEndReached}
    />
  );
}

const styles = StyleSheet.create({
  list: { gap: space.lg },
});
