import {
  type Bounds,
  isolate,
  type Position,
  type VenueSummary,
} from '@venue-booking/core';
import { type ReactElement, useMemo, useState } from 'react';
import { Keyboard, useWindowDimensions, View } from 'react-native';

import { Button } from '@/components/button';
import { CATEGORY_ICONS } from '@/components/icon';
import { IconButton } from '@/components/icon-button';
import { type Cluster, clustersOf, frameOf } from '@/components/map/clusters';
import type { Pin } from '@/components/map/map-props';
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

/** How far down the map a chosen pin may be before its own card could cover it. */
const CLEAR_SHARE = 0.55;

/** Where to slide the map so that a place shows above the card, or nowhere if it already does. */
function centreRevealing(
  { lat, lng }: Position,
  { west, south, east, north }: Bounds,
): Position | undefined {
  const down = (north - lat) / (north - south);
  const clear = west < lng && lng < east && down > 0 && down < CLEAR_SHARE;
  return clear ? undefined : { lat: lat - (north - south) / 6, lng };
}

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
  const [centre, setCentre] = useState<Position>();
  const query = useVenuesInAreaQuery({ ...search, area: searched ?? frame });
  const { width } = useWindowDimensions();
  const visible = movedTo ?? searched ?? frame;
  const clusters = clustersOf(query.data?.items ?? [], visible, width);

  function pinFor(cluster: Cluster<VenueSummary>): Pin {
    const [{ id, lat, lng, name, category }] = cluster;
    const others = cluster.length - 1;
    return {
      id,
      lat,
      lng,
      label: others
        ? t('browse.andMore', { name: isolate(name[locale]), others })
        : name[locale],
      icon: CATEGORY_ICONS[category],
      count: cluster.length,
      selected: cluster.some((venue) => venue.id === selectedId),
    };
  }

  function searchIn(area: Bounds): void {
    setSearched(area);
    setMovedTo(null);
  }

  function handleSettle(area: Bounds, byHand: boolean): void {
    if (!byHand) return searchIn(area);
    setHeldFrame(frame);
    setMovedTo(area);
  }

  function handleSelect(venue: VenueSummary): void {
    Keyboard.dismiss();
    setSelectedId(venue.id);
    setCentre(centreRevealing(venue, visible));
  }

  function handlePinPress(id: string): void {
    const cluster = clusters.find(([first]) => first.id === id);
    if (!cluster) return;
    if (cluster.length === 1) return handleSelect(cluster[0]);
    setHeldFrame(frameOf(cluster));
    setSelectedId(id);
  }

  const handleShowNearest = (): void => setHeldFrame({ ...aroundNearest });

  return (
    <View style={styles.area}>
      <PinMap
        frame={frame}
        centre={centre}
        here={city ? undefined : position}
        pins={clusters.map(pinFor)}
        onPinPress={handlePinPress}
        onPress={() => setSelectedId(null)}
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
              onSelect={handleSelect}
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
