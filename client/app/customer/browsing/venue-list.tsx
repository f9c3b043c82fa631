import { useScrollToTop } from '@react-navigation/native';
import type { VenueSummary } from '@venue-booking/core';
import {
  type ReactElement,
  type ReactNode,
  useMemo,
  useRef,
  useState,
} from 'react';
import { FlatList, Platform, StyleSheet } from 'react-native';

import { Stack } from '@/components/layout';
import { QueryFallback } from '@/components/query-fallback';
import { RetryNotice } from '@/components/retry-notice';
import { contentStyle } from '@/components/screen';
import { Skeleton } from '@/components/skeleton';
import { Text } from '@/components/text';
import { useLanguage } from '@/hooks/use-language';
import { useOnline } from '@/hooks/use-online';
import { useAppSelector } from '@/hooks/use-store';
import { itemsOf } from '@/services/api/api';
import {
  useVenuesInfiniteQuery,
  type VenueFilters,
} from '@/services/api/browsing';
import { selectOrigin } from '@/services/store/place';
import { searchSaved } from '@/services/store/saved-venues';
import { colors, space } from '@/theme';

import { NEARBY_M } from './nearby';
import { NoVenues } from './no-venues';
import { VenueCard } from './venue-card';

const CARD_HEIGHT = 144;
/** About a screenful. More would keep a slow phone from answering a tap. */
const CARDS_AT_A_TIME = 4;

interface VenueListProps {
  filters: VenueFilters;
  onFiltersChange(change: VenueFilters): void;
  /** Scrolls away with the list. */
  header: ReactNode;
}

const renderVenue = ({ item }: { item: VenueSummary }): ReactElement => (
  <VenueCard venue={item} />
);

/** The endless list, nearest first. Until the server answers, it is the last one that was saved. */
export function VenueList({
  filters,
  onFiltersChange,
  header,
}: VenueListProps): ReactElement {
  const { t, locale } = useLanguage();
  const online = useOnline();
  const { position, city } = useAppSelector(selectOrigin);
  const saved = useAppSelector((state) => state.savedVenues);
  const query = useVenuesInfiniteQuery({ ...position, ...filters });
  const [pulled, setPulled] = useState(false);
  const list = useRef<FlatList>(null);
  useScrollToTop(list);

  const { q, category } = filters;
  const failed = query.isError && !query.isFetching;
  const usingSaved =
    !query.currentData &&
    (query.isLoading || query.isError || !online) &&
    saved.length > 0;
  // The last results stay up while the next letter's are on their way.
  const fetched = query.isError ? query.currentData : query.data;
  const venues = useMemo(
    () =>
      usingSaved
        ? searchSaved(saved, position, { q, category })
        : itemsOf(fetched),
    [usingSaved, saved, position, q, category, fetched],
  );

  const nearTitle = city
    ? t('browse.nearCity', { city: city.name[locale] })
    : t('browse.nearYou');
  const farAway = !q && (venues[0]?.distanceM ?? 0) > NEARBY_M;
  const pageFailed = failed && query.isFetchNextPageError;

  function handleRefresh(): void {
    setPulled(true);
    void query
      .refetch({ refetchCachedPages: false })
      .finally(() => setPulled(false));
  }

  return (
    <FlatList
      ref={list}
      data={venues}
      renderItem={renderVenue}
      contentContainerStyle={[contentStyle(), styles.content]}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode={Platform.OS === 'web' ? 'none' : 'on-drag'}
      initialNumToRender={CARDS_AT_A_TIME}
      maxToRenderPerBatch={CARDS_AT_A_TIME}
      refreshing={pulled}
      onRefresh={handleRefresh}
      onEndReachedThreshold={2}
      onEndReached={() => {
        if (query.hasNextPage && !query.isFetching && !pageFailed)
          void query.fetchNextPage();
      }}
      ListHeaderComponent={
        <Stack gap="lg">
          {header}
          {failed && online && !pageFailed && venues.length > 0 && (
            <RetryNotice
              message={t('browse.showingSaved')}
              onRetry={query.refetch}
            />
          )}
          {venues.length > 0 && (
            <Stack gap="xs">
              <Text variant="section" role="heading" aria-level={2}>
                {q ? t('browse.results') : nearTitle}
              </Text>
              {farAway && (
                <Text color={colors.muted}>{t('browse.farAway')}</Text>
              )}
            </Stack>
          )}
        </Stack>
      }
      ListEmptyComponent={
        query.currentData || (usingSaved && !online) ? (
          <NoVenues filters={filters} onFiltersChange={onFiltersChange} />
        ) : (
          <QueryFallback
            query={query}
            heights={[CARD_HEIGHT, CARD_HEIGHT, CARD_HEIGHT]}
          />
        )
      }
      ListFooterComponent={
        <>
          {query.isFetchingNextPage && <Skeleton heights={[CARD_HEIGHT]} />}
          {pageFailed && (
            <RetryNotice
              message={t('browse.moreFailed')}
              onRetry={query.fetchNextPage}
            />
          )}
        </>
      }
    />
  );
}

const styles = StyleSheet.create({
  content: { gap: space.md, paddingTop: space.xs },
});
