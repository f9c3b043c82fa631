import { StyleSheet } from 'react-native';

import { colors, mapColors, radius, shadows, space } from '@/theme';

/**
 * The part of Leaflet's style sheet that lays out its panes. Expo would link the whole sheet
 * from every page, and cannot resolve the images in it.
 */
export const LEAFLET_CSS = `
.pin-map { flex: 1; z-index: 0; position: relative; overflow: hidden; background: ${mapColors.water};
  cursor: grab; touch-action: none; -webkit-user-select: none; user-select: none; outline-offset: -2px; }
.leaflet-pane, .leaflet-pane > svg, .leaflet-tile-container, .leaflet-tile, .leaflet-marker-icon {
  position: absolute; left: 0; top: 0; pointer-events: none; }
.leaflet-marker-icon.leaflet-interactive { pointer-events: auto; cursor: pointer; }
.leaflet-tile:not(.leaflet-tile-loaded) { visibility: hidden; }
.leaflet-tile-pane { z-index: 1; }
.leaflet-overlay-pane { z-index: 2; }
.leaflet-shadow-pane { z-index: 3; }
.leaflet-marker-pane { z-index: 4; }
.leaflet-zoom-animated { transform-origin: 0 0; }
.leaflet-zoom-anim .leaflet-zoom-animated { transition: transform 0.25s cubic-bezier(0, 0, 0.25, 1); }
`;

/** The room that a pin's name takes, measured from the pin's centre. */
export const NAME_BOX = { gap: 21, width: 96, height: 28 };

export const styles = StyleSheet.create({
  frame: { flex: 1 },
  zoom: {
    position: 'absolute',
    top: space.md,
    end: space.md,
    borderRadius: radius.default,
    backgroundColor: colors.page,
    boxShadow: shadows.pin,
  },
  pinName: {
    position: 'absolute',
    width: NAME_BOX.width,
    marginHorizontal: -NAME_BOX.width / 2,
    fontSize: 11,
    lineHeight: NAME_BOX.height / 2,
  },
  below: { top: NAME_BOX.gap },
  above: { bottom: NAME_BOX.gap },
  // Lifted off the very centre, where a pin often is.
  cityName: { paddingBottom: 2 * space.xxl },
  ringLabel: {
    paddingHorizontal: space.xs,
    borderRadius: radius.tile,
    backgroundColor: mapColors.land,
  },
});
