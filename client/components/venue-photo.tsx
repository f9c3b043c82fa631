import type { VenueRef } from '@venue-booking/core';
import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { serverUrl } from '@/services/api/address';
import { radius, tones } from '@/theme';

import { CATEGORY_ICONS, Icon } from './icon';

interface VenuePhotoProps {
  venue: Pick<VenueRef, 'photo' | 'category'>;
  size?: number;
}

/** A square thumbnail. The category's icon shows through until there is a photo to cover it. */
export function VenuePhoto({
  venue,
  size = 80,
}: VenuePhotoProps): ReactElement {
  return (
    <View aria-hidden style={[styles.frame, { width: size, height: size }]}>
      <Icon
        name={CATEGORY_ICONS[venue.category]}
        size={size * 0.4}
        color={tones.blue.color}
      />
      {venue.photo && (
        <Image
          source={serverUrl(venue.photo.cardUrl)}
          recyclingKey={venue.photo.id}
          accessibilityLabel=""
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radius.default,
    backgroundColor: tones.blue.tint,
  },
});
