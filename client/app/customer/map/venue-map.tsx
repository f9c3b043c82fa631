import type { Bounds } from '@venue-booking/core';
import { type ReactElement, useMemo, useState } from 'react';
import { Keyboard, View } from 'react-native';

import { Button } from '@/components/button';
import { CATEGORY_ICONS } from '@/components/icon';
import { IconButton } from '@/components/icon-button';
import { PinMap } from '@/components/map/pin-map';
import { RetryNotice } from '@/components/retry-notice';
import { useLanguage } from '@/hooks/use-language';
import { useAppSelector } from '@/hooks/use-store';
import { itemsOf } from '@/services/api/api';
import {
  useVenuesInAreaQuery,
  useVenuesInfiniteQuery,
  type VenueFilters,
} from '@/services/api/browsing';
import { failureOf } from '@/services/api/failure';
import { selectOrigin } from '@/services/store/place';

import { nearestFrame } from '../browsing/nearby';
import { AreaResults } from './area-results';

import { styles } from './map-styles';

export function VenueMap({ filters }: { filters: VenueFilters }): ReactElement {
  const { t, locale, failure } = useLanguage();
  const { position, city } = useAppSelector(selectOrigin);
  const search = { ...position, ...filters };

  // The map follows the nearest matches until the person moves it themselves.
  const { data: nearest } = useVenuesInfiniteQuery(search);
  const aroundNearest = useMemo(
    () => nearestFrame(position, itemsOf(nearest)),
    [position, nearest],
  );
  const [heldFrame, setHeldFrame] = useState<Bounds | null>(null);
  const frame = heldFrame ?? aroundNearest;

  const [searched, setSearched] = useState<Bounds | null>(null);
  const [movedTo, setMovedTo] = useState<Bounds | null>(null);
  const [selectedId, setSelectedId] = useState<string | null>(null);
  const query = useVenuesInAreaQuery({ ...search, area: searched ?? frame });
  const venues = query.data?.items ?? [];

  function searchIn(area: Bounds): void {
    setSearched(area);
    setMovedTo(null);
  }

  function handleSettle(visible: Bounds, byHand: boolean): void {
    if (!byHand) return searchIn(visible);
    setHeldFrame(frame);
    setMovedTo(visible);
  }

  function select(id: string | null): void {
    Keyboard.dismiss();
    setSelectedId(id);
  }

  const handleShowNearest = (): void => setHeldFrame({ ...aroundNearest });

  return (
    <View style={styles.area}>
      <PinMap
        frame={frame}
        here={city ? undefined : position}
        pins={venues.map(({ id, lat, lng, name, category }) => ({
          id,
          lat,
          lng,
          label: name[locale],
          icon: CATEGORY_ICONS[category],
          selected: id === selectedId,
        }))}
        onPinPress={select}
        onPress={() => select(null)}
        onSettle={handleSettle}
      />
      <IconButton
        icon="crosshair"
        label={t('browse.showNearest')}
        style={styles.recentre}
        onPress={handleShowNearest}
      />
      <View style={styles.top}>
        {(movedTo !== null || query.isFetching) && (
          <Button
            size="small"
            icon="search"
            label={t('browse.searchArea')}
            busy={query.isFetching}
            style={styles.floating}
            onPress={() => movedTo && searchIn(movedTo)}
          />
        )}
      </View>
      <View style={styles.bottom}>
        {query.error && !query.isFetching ? (
          <RetryNotice
            message={failure(failureOf(query.error))}
            onRetry={query.refetch}
          />
        ) : (
          query.data && (
            <AreaResults
              results={query.data}
              selectedId={selectedId}
              onSelect={select}
              onShowNearest={
                itemsOf(nearest).length > 0 ? handleShowNearest : undefined
              }
            />
          )
        )}
      </View>
    </View>
  );
}
