import {
  boundsAround,
  CITIES,
  type City,
  distanceM,
  nearestCity,
} from '@venue-booking/core';
import * as Leaflet from 'leaflet';
import { type ReactElement, useEffect } from 'react';

import outline from '@/assets/land-outline.json';
import { useLanguage } from '@/hooks/use-language';
import { colors, mapColors } from '@/theme';

import { Text } from '../text';
import { LeafletMarker } from './leaflet-marker';
import { MapCredit } from './map-credit';
import { useView } from './use-view';

import { styles } from './leaflet-map-styles';

/** From this zoom on, one city fills the map and the coast alone gives no bearings. */
const CITY_ZOOM = 9.5;
const RING_RADII_M = [1000, 2000, 5000, 10_000, 20_000];
/** The least room, in pixels, between two labels. */
const LABEL_ROOM = 56;

const LAND = outline.rings.map((steps) => {
  const ring: Leaflet.LatLngTuple[] = [];
  let [lat, lng] = [0, 0];
  for (let index = 0; index < steps.length; index += 2) {
    lat += (steps[index] ?? 0) / outline.stepsPerDegree;
    lng += (steps[index + 1] ?? 0) / outline.stepsPerDegree;
    ring.push([lat, lng]);
  }
  return ring;
});

/** Stands in for tiles: the land, the cities' names and, close up, distances from a city's centre. */
export function OutlineLayer({ map }: { map: Leaflet.Map }): ReactElement {
  const { t, locale } = useLanguage();
  const zoom = useView(map, () => map.getZoom());
  const city = useView(map, () => nearestCity(map.getCenter()));
  const metresPerPixel = distanceM(
    city,
    map.unproject(map.project(city, zoom).add([1, 0]), zoom),
  );

  useEffect(() => {
    const land = Leaflet.polygon(LAND, {
      interactive: false,
      color: mapColors.coast,
      weight: 1,
      fillColor: mapColors.land,
      fillOpacity: 1,
      // Drawn well past the edges, so that a drag uncovers land and not sea.
      renderer: Leaflet.svg({ padding: 1, pane: 'tilePane' }),
    }).addTo(map);
    return () => void land.remove();
  }, [map]);

  const named: City[] = [];
  for (const candidate of CITIES) {
    const hasRoom = (other: City): boolean =>
      distanceM(candidate, other) / metresPerPixel > LABEL_ROOM;
    if (named.every(hasRoom)) named.push(candidate);
  }

  return (
    <>
      {zoom >= CITY_ZOOM &&
        RING_RADII_M.filter(
          (radiusM) => radiusM / metresPerPixel > LABEL_ROOM,
        ).map((radiusM) => (
          <DistanceRing key={radiusM} map={map} city={city} radiusM={radiusM} />
        ))}
      {named.map((each) => (
        <LeafletMarker key={each.id} map={map} position={each}>
          <Text
            variant={zoom >= CITY_ZOOM ? 'section' : 'caption'}
            weight="semibold"
            color={colors.mutedOnDisabled}
            style={zoom >= CITY_ZOOM && styles.cityName}
          >
            {each.name[locale]}
          </Text>
        </LeafletMarker>
      ))}
      <MapCredit>{t('places.mapCredit')}</MapCredit>
    </>
  );
}

interface RingProps {
  map: Leaflet.Map;
  city: City;
  radiusM: number;
}

function DistanceRing({ map, city, radiusM }: RingProps): ReactElement {
  const { t } = useLanguage();

  useEffect(() => {
    const ring = Leaflet.circle(city, {
      radius: radiusM,
      interactive: false,
      fill: false,
      color: mapColors.guide,
      weight: 1,
    }).addTo(map);
    return () => void ring.remove();
  }, [map, city, radiusM]);

  return (
    <LeafletMarker
      map={map}
      position={{ lat: boundsAround([city], radiusM).north, lng: city.lng }}
    >
      <Text
        variant="caption"
        color={colors.mutedOnDisabled}
        style={styles.ringLabel}
      >
        {t('units.kilometres', { distance: radiusM / 1000 })}
      </Text>
    </LeafletMarker>
  );
}
