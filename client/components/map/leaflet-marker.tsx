import { type Position, wrapLongitude } from '@venue-booking/core';
import * as Leaflet from 'leaflet';
import {
  type ReactElement,
  type ReactNode,
  useEffect,
  useEffectEvent,
  useState,
} from 'react';
import { createPortal } from 'react-dom';

import type { Pin } from './map-props';
import { MARK_SIZE, PinMark } from './marks';

const CENTRED = {
  position: 'absolute',
  transform: 'translate(-50%, -50%)',
  width: 'max-content',
} as const;

const BARE_BUTTON = {
  padding: 0,
  border: 0,
  borderRadius: '50%',
  background: 'none',
  cursor: 'inherit',
} as const;

/** A marker whose content React draws, so that no name is ever handed to Leaflet as HTML. */
function useMarker(
  map: Leaflet.Map,
  { lat, lng }: Position,
  size: number,
  options: Leaflet.MarkerOptions,
): { marker: Leaflet.Marker; content: HTMLElement } {
  const [made] = useState(() => {
    const content = document.createElement('div');
    const icon = Leaflet.divIcon({
      html: content,
      className: '',
      iconSize: [size, size],
    });
    return {
      content,
      marker: Leaflet.marker([lat, lng], { icon, keyboard: false, ...options }),
    };
  });

  useEffect(() => {
    made.marker.addTo(map);
    return () => void made.marker.remove();
  }, [made, map]);
  useEffect(() => void made.marker.setLatLng([lat, lng]), [made, lat, lng]);

  return made;
}

interface MarkerProps {
  map: Leaflet.Map;
  position: Position;
  children: ReactNode;
}

/** Decoration, centred on a position and under every pin. */
export function LeafletMarker({
  map,
  position,
  children,
}: MarkerProps): ReactElement {
  const { content } = useMarker(map, position, 0, {
    interactive: false,
    pane: 'shadowPane',
  });
  return createPortal(
    <div aria-hidden style={CENTRED}>
      {children}
    </div>,
    content,
  );
}

interface PinProps {
  map: Leaflet.Map;
  pin: Pin;
  onPress(): void;
  onDrop?(position: Position): void;
}

export function LeafletPin({
  map,
  pin,
  onPress,
  onDrop,
}: PinProps): ReactElement {
  const { marker, content } = useMarker(map, pin, MARK_SIZE, {
    draggable: onDrop !== undefined,
  });
  const handlePress = useEffectEvent(onPress);
  const handleDrop = useEffectEvent(({ lat, lng }: Leaflet.LatLng) =>
    onDrop?.({ lat, lng: wrapLongitude(lng) }),
  );

  // Leaflet's click, unlike the button's own, does not fire at the end of a drag.
  useEffect(() => {
    marker.on({
      click: () => handlePress(),
      dragend: () => handleDrop(marker.getLatLng()),
    });
  }, [marker]);
  useEffect(
    () => void marker.setZIndexOffset(pin.selected ? 10_000 : 0),
    [marker, pin.selected],
  );

  return createPortal(
    <button
      type="button"
      aria-label={pin.label}
      aria-pressed={pin.selected}
      style={BARE_BUTTON}
    >
      <PinMark pin={pin} />
    </button>,
    content,
  );
}
