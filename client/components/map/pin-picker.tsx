import { boundsAround, type Position } from '@venue-booking/core';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useLanguage } from '@/hooks/use-language';
import { colors, radius } from '@/theme';

import { PinMap } from './pin-map';

const SHOWN_AROUND_M = 4000;

interface PinPickerProps {
  position: Position;
  onChange(position: Position): void;
}

/** One pin, moved by a tap or a drag. The map follows a position that is set from outside. */
export function PinPicker({
  position,
  onChange,
}: PinPickerProps): ReactElement {
  const { t } = useLanguage();
  const [shown, setShown] = useState(() => ({
    position,
    frame: boundsAround([position], SHOWN_AROUND_M),
  }));
  const [placed, setPlaced] = useState<Position | null>(null);
  const isAt = (other: Position | null): boolean =>
    other?.lat === position.lat && other.lng === position.lng;

  if (!isAt(shown.position)) {
    setShown({
      position,
      frame: isAt(placed)
        ? shown.frame
        : boundsAround([position], SHOWN_AROUND_M),
    });
  }

  function handlePlace({ lat, lng }: Position): void {
    // Five decimals are about a metre.
    const rounded = {
      lat: Number(lat.toFixed(5)),
      lng: Number(lng.toFixed(5)),
    };
    setPlaced(rounded);
    onChange(rounded);
  }

  return (
    <View style={styles.frame}>
      <PinMap
        frame={shown.frame}
        pins={[
          {
            lat: position.lat,
            lng: position.lng,
            id: 'pin',
            label: t('places.pin'),
            icon: 'map-pin',
            selected: true,
            count: 1,
          },
        ]}
        onPress={handlePlace}
        onPinDrop={handlePlace}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    height: 320,
    overflow: 'hidden',
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.default,
  },
});
