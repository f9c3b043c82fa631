import type { Bounds, Position } from '@venue-booking/core';
import { isRunningInExpoGo } from 'expo';
import Constants from 'expo-constants';
import { type ReactElement, useEffect, useRef, useState } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import MapView, { type LatLng, Marker, type Region } from 'react-native-maps';

import type { MapProps } from './map-props';
import { HereMark, PinMark } from './marks';

/** Google's map crashes an Android build that was made without a key. Expo Go has its own. */
export function isMapAvailable(): boolean {
  return (
    Platform.OS !== 'android' ||
    isRunningInExpoGo() ||
    Constants.expoConfig?.extra?.androidMapAvailable === true
  );
}

/** Apple's map may report a tap on a pin as its own too, once it has ruled out a double tap. */
const ECHO_MS = 600;

const CENTRED = { x: 0.5, y: 0.5 };

const coordinateOf = ({ lat, lng }: Position): LatLng => ({
  latitude: lat,
  longitude: lng,
});

const positionOf = ({ latitude, longitude }: LatLng): Position => ({
  lat: latitude,
  lng: longitude,
});

const regionOf = ({ west, south, east, north }: Bounds): Region => ({
  latitude: (south + north) / 2,
  longitude: (west + east) / 2,
  latitudeDelta: north - south,
  longitudeDelta: east - west,
});

function boundsOf(region: Region): Bounds {
  // Across the date line, Android reports the width as negative.
  const width = region.longitudeDelta + (region.longitudeDelta < 0 ? 360 : 0);
  return {
    west: region.longitude - width / 2,
    south: region.latitude - region.latitudeDelta / 2,
    east: region.longitude + width / 2,
    north: region.latitude + region.latitudeDelta / 2,
  };
}

export function PinMap({
  frame,
  centre,
  pins,
  here,
  onPinPress,
  onPinDrop,
  onPress,
  onSettle,
}: MapProps): ReactElement {
  const map = useRef<MapView>(null);
  const [ready, setReady] = useState(false);
  // Only Google's map says whether a move was a gesture, so Apple's is watched for touches.
  const touched = useRef(false);
  const pinPressedAt = useRef(0);

  useEffect(() => {
    if (!ready) return;
    touched.current = false;
    map.current?.animateToRegion(regionOf(frame));
  }, [frame, ready]);

  useEffect(() => {
    if (!centre) return;
    touched.current = true;
    map.current?.animateCamera({ center: coordinateOf(centre) });
  }, [centre]);

  return (
    <View style={styles.map} onTouchStart={() => (touched.current = true)}>
      <MapView
        ref={map}
        style={styles.map}
        initialRegion={regionOf(frame)}
        rotateEnabled={false}
        pitchEnabled={false}
        toolbarEnabled={false}
        moveOnMarkerPress={false}
        showsPointsOfInterests={false}
        onMapReady={() => setReady(true)}
        onRegionChangeComplete={(region, { isGesture }) =>
          onSettle?.(boundsOf(region), isGesture === true || touched.current)
        }
        onPress={({ nativeEvent }) => {
          const echo = Date.now() - pinPressedAt.current < ECHO_MS;
          if (nativeEvent.action !== 'marker-press' && !echo)
            onPress?.(positionOf(nativeEvent.coordinate));
        }}
      >
        {here && (
          <Marker coordinate={coordinateOf(here)} anchor={CENTRED}>
            <HereMark />
          </Marker>
        )}
        {pins.map((pin) => (
          <Marker
            // Android keeps a picture of each marker, so one that looks different is made anew.
            key={`${pin.id} ${pin.count} ${pin.selected}`}
            accessibilityLabel={pin.label}
            coordinate={coordinateOf(pin)}
            anchor={CENTRED}
            zIndex={pin.selected ? 2 : 1}
            draggable={onPinDrop !== undefined}
            stopPropagation
            onPress={() => {
              pinPressedAt.current = Date.now();
              onPinPress?.(pin.id);
            }}
            onDragEnd={({ nativeEvent }) =>
              onPinDrop?.(positionOf(nativeEvent.coordinate))
            }
          >
            <PinMark pin={pin} />
          </Marker>
        ))}
      </MapView>
    </View>
  );
}

const styles = StyleSheet.create({
  map: { flex: 1 },
});
