import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { colors, radius, space, tones } from '@/theme';

import { Text } from '../text';

interface MapCreditProps {
  /** The page with the licence. */
  url?: string | null;
  children: string;
}

/** Says whose map it is. Leaflet's own control would read the operator's words as HTML. */
export function MapCredit({ url, children }: MapCreditProps): ReactElement {
  return (
    <Text
      variant="caption"
      userText
      verbatim
      style={styles.credit}
      {...(url && {
        color: tones.blue.color,
        href: url,
        hrefAttrs: { target: '_blank' },
      })}
    >
      {children}
    </Text>
  );
}

const styles = StyleSheet.create({
  credit: {
    position: 'absolute',
    bottom: 0,
    start: 0,
    paddingHorizontal: space.sm,
    borderTopEndRadius: radius.tile,
    backgroundColor: colors.page,
    // Fixed, like the map's other print, so that two lines still fit under the results.
    fontSize: 11,
    lineHeight: 15,
  },
});
