import type * as Leaflet from 'leaflet';
import { useCallback, useSyncExternalStore } from 'react';

/** Something about a Leaflet map's view, read again each time the map comes to rest. */
export function useView<Value>(map: Leaflet.Map, read: () => Value): Value {
  const watch = useCallback(
    (listener: () => void) => {
      map.on('moveend', listener);
      return () => void map.off('moveend', listener);
    },
    [map],
  );
  return useSyncExternalStore(watch, read);
}
