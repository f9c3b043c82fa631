import type { Venue } from '@venue-booking/core';
import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import {
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';

import { CATEGORY_ICONS, Icon } from '@/components/icon';
import { Text } from '@/components/text';
import { useLanguage } from '@/hooks/use-language';
import { serverUrl } from '@/services/api/address';
import { colors, radius, sizes, space, tones } from '@/theme';

export const GALLERY_HEIGHT = 250;

/** The venue's photos from edge to edge, a swipe apart. */
export function Gallery({ venue }: { venue: Venue }): ReactElement {
  const { t } = useLanguage();
  const window = useWindowDimensions();
  const width = Math.min(window.width, sizes.column);
  const total = venue.photos.length;

  if (total === 0) {
    return (
      <View style={[styles.gallery, styles.galleryEmpty]}>
        <Icon
          name={CATEGORY_ICONS[venue.category]}
          size={48}
          color={tones.blue.color}
        />
      </View>
    );
  }

  return (
    <ScrollView
      horizontal
      pagingEnabled
      // A mouse cannot swipe, so a wide window keeps its scroll bar.
      showsHorizontalScrollIndicator={window.width > width}
      tabIndex={0}
      role="group"
      aria-label={t('venue.photos')}
      style={styles.gallery}
    >
      {venue.photos.map((photo, index) => (
        <View key={photo.id} style={{ width }}>
          <Image
            accessible
            accessibilityLabel={t('venue.photo', { index: index + 1, total })}
            source={serverUrl(photo.detailUrl)}
            priority={index === 0 ? 'high' : 'low'}
            style={{ height: Math.max(GALLERY_HEIGHT, 0.6 * width) }}
          />
          {total > 1 && (
            <View aria-hidden style={styles.counter}>
              <Text variant="caption" weight="semibold" color={colors.heading}>
                {t('browse.position', { index: index + 1, total })}
              </Text>
            </View>
          )}
        </View>
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  gallery: {
    flexGrow: 0,
    marginTop: -space.lg,
    marginHorizontal: -space.gutter,
    backgroundColor: tones.blue.tint,
  },
  galleryEmpty: { height: 128, alignItems: 'center', justifyContent: 'center' },
  counter: {
    position: 'absolute',
    bottom: space.md,
    end: space.gutter,
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
    borderRadius: radius.pill,
    backgroundColor: colors.page,
  },
});
