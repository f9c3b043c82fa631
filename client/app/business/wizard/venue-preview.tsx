import { leftToRight } from '@venue-booking/core';
import type { NewVenue } from '@venue-booking/core/schemas';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { CATEGORY_ICONS, Icon } from '@/components/icon';
import { IconRow } from '@/components/icon-row';
import { Stack } from '@/components/layout';
import { WeekHours } from '@/components/opening-hours';
import { Tag } from '@/components/tag';
import { Text } from '@/components/text';
import { useLanguage } from '@/hooks/use-language';
import { radius, tones } from '@/theme';

import { Picture } from '../editors/photo-grid';
import { Columns } from '../parts/columns';
import { ServiceCard } from '../parts/service-card';

interface VenuePreviewProps {
  venue: NewVenue;
  cover?: File;
}

export function VenuePreview({
  venue,
  cover,
}: VenuePreviewProps): ReactElement {
  const { t, locale, address } = useLanguage();
  return (
    <>
      <View style={styles.cover}>
        {cover ? (
          <Picture source={cover} />
        ) : (
          <Icon
            name={CATEGORY_ICONS[venue.category]}
            size={48}
            color={tones.blue.color}
          />
        )}
      </View>
      <Columns narrowest={260}>
        <Stack>
          <Text variant="title" userText>
            {venue.name[locale]}
          </Text>
          <Tag label={t(`terms.category.${venue.category}`)} />
          <IconRow icon="map-pin">
            <Text userText>{address(venue)}</Text>
          </IconRow>
          <IconRow icon="phone">
            <Text>{leftToRight(venue.phone ?? '')}</Text>
          </IconRow>
          <IconRow icon="clock">
            <WeekHours shifts={venue.hours} />
          </IconRow>
        </Stack>
        <Stack>
          {venue.services.map((service, index) => (
            <ServiceCard key={index} service={service} />
          ))}
        </Stack>
      </Columns>
    </>
  );
}

const styles = StyleSheet.create({
  cover: {
    height: 200,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radius.default,
    backgroundColor: tones.blue.tint,
  },
});
