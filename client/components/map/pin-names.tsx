import * as Leaflet from 'leaflet';
import type { ReactElement } from 'react';

import { colors } from '@/theme';

import { Text } from '../text';
import { LeafletMarker } from './leaflet-marker';
import type { Pin } from './map-props';
import { PIN_SIZE } from './marks';
import { useView } from './use-view';

import { NAME_BOX, styles } from './leaflet-map-styles';

const PIN_RADIUS = PIN_SIZE / 2;
const SIDES = ['below', 'above'] as const;
type Side = (typeof SIDES)[number];

/** Names each single pin that has room beside it, as a map without streets has little else to go by. */
export function PinNames({
  map,
  pins,
}: {
  map: Leaflet.Map;
  pins: readonly Pin[];
}): ReactElement {
  const zoom = useView(map, () => map.getZoom());
  const taken = pins.map((pin) => {
    const centre = map.project(pin, zoom);
    return Leaflet.bounds(
      centre.subtract([PIN_RADIUS, PIN_RADIUS]),
      centre.add([PIN_RADIUS, PIN_RADIUS]),
    );
  });

  const named: { pin: Pin; side: Side }[] = [];
  for (const pin of pins.filter(({ count }) => count === 1)) {
    const boxOn = (side: Side): Leaflet.Bounds => {
      const { width, height, gap } = NAME_BOX;
      const sign = side === 'below' ? 1 : -1;
      const centre = map.project(pin, zoom);
      return Leaflet.bounds(
        centre.add([-width / 2, sign * gap]),
        centre.add([width / 2, sign * (gap + height)]),
      );
    };
    const side = SIDES.find(
      (each) => !taken.some((box) => box.overlaps(boxOn(each))),
    );
    if (!side) continue;
    taken.push(boxOn(side));
    named.push({ pin, side });
  }

  return (
    <>
      {named.map(({ pin, side }) => (
        <LeafletMarker key={pin.id} map={map} position={pin}>
          <Text
            variant="caption"
            weight="semibold"
            color={colors.body}
            align="center"
            userText
            style={[styles.pinName, styles[side]]}
          >
            {pin.label}
          </Text>
        </LeafletMarker>
      ))}
    </>
  );
}
