import { wrapLongitude } from '@venue-booking/core';
import * as Leaflet from 'leaflet';
import {
  type ReactElement,
  useCallback,
  useEffect,
  useEffectEvent,
  useRef,
  useState,
} from 'react';
import { View } from 'react-native';

import { useLanguage } from '@/hooks/use-language';
import { useConfigQuery } from '@/services/api/venues';

import { IconButton } from '../icon-button';
import { Divider } from '../layout';
import { LeafletMarker, LeafletPin } from './leaflet-marker';
import { MapCredit } from './map-credit';
import type { MapProps } from './map-props';
import { HereMark } from './marks';
import { OutlineLayer } from './outline-layer';
import { PinNames } from './pin-names';

import { LEAFLET_CSS, styles } from './leaflet-map-styles';

export function LeafletMap({
  frame,
  centre,
  pins,
  here,
  onPinPress,
  onPinDrop,
  onPress,
  onSettle,
}: MapProps): ReactElement {
  const { t } = useLanguage();
  const config = useConfigQuery();
  const tileUrl = config.data?.mapTileUrl;
  const [map, setMap] = useState<Leaflet.Map | null>(null);
  const framing = useRef(false);

  const mount = useCallback((canvas: HTMLDivElement) => {
    const created = Leaflet.map(canvas, {
      center: [0, 0],
      zoom: 3,
      minZoom: 3,
      maxZoom: 18,
      zoomSnap: 0.25,
      boxZoom: false,
      zoomControl: false,
      attributionControl: false,
      trackResize: false,
      maxBounds: Leaflet.latLngBounds([-85, -180], [85, 180]),
    });
    // A screen that is covered by another has no size, and must keep its view.
    const resizing = new ResizeObserver(() => {
      if (canvas.clientWidth === 0) return;
      framing.current = true;
      created.invalidateSize();
      framing.current = false;
    });
    resizing.observe(canvas);
    setMap(created);
    return () => {
      resizing.disconnect();
      created.remove();
    };
  }, []);

  const handleSettle = useEffectEvent((view: Leaflet.LatLngBounds) =>
    onSettle?.(
      {
        west: view.getWest(),
        south: view.getSouth(),
        east: view.getEast(),
        north: view.getNorth(),
      },
      !framing.current,
    ),
  );
  const handlePress = useEffectEvent(({ lat, lng }: Leaflet.LatLng) =>
    onPress?.({ lat, lng: wrapLongitude(lng) }),
  );

  useEffect(() => {
    map?.on({
      moveend: () => handleSettle(map.getBounds()),
      click: ({ latlng }) => handlePress(latlng),
    });
  }, [map]);

  useEffect(() => {
    framing.current = true;
    map?.fitBounds(
      [
        [frame.south, frame.west],
        [frame.north, frame.east],
      ],
      { animate: false },
    );
    framing.current = false;
  }, [map, frame]);

  useEffect(() => {
    if (centre) map?.panTo(centre);
  }, [map, centre]);

  useEffect(() => {
    if (!map || !tileUrl) return;
    const tiles = Leaflet.tileLayer(tileUrl).addTo(map);
    return () => void tiles.remove();
  }, [map, tileUrl]);

  return (
    <View style={styles.frame}>
      <style>{LEAFLET_CSS}</style>
      <div
        ref={mount}
        role="application"
        aria-label={t('places.map')}
        dir="ltr"
        className="pin-map"
      />
      {map && (
        <>
          {!tileUrl && !config.isLoading && <OutlineLayer map={map} />}
          {!tileUrl && onPinPress && <PinNames map={map} pins={pins} />}
          {tileUrl && config.data?.mapTileCredit && (
            <MapCredit url={config.data.mapTileCreditUrl}>
              {config.data.mapTileCredit}
            </MapCredit>
          )}
          {here && (
            <LeafletMarker map={map} position={here}>
              <HereMark />
            </LeafletMarker>
          )}
          {pins.map((pin) => (
            <LeafletPin
              key={pin.id}
              map={map}
              pin={pin}
              onPress={() => onPinPress?.(pin.id)}
              onDrop={onPinDrop}
            />
          ))}
          <View style={styles.zoom}>
            <IconButton
              icon="plus"
              label={t('places.zoomIn')}
              onPress={() => map.zoomIn()}
            />
            <Divider />
            <IconButton
              icon="minus"
              label={t('places.zoomOut')}
              onPress={() => map.zoomOut()}
            />
          </View>
        </>
      )}
    </View>
  );
}
