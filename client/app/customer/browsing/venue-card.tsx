import { useNavigation } from '@react-navigation/native';
import type { VenueSummary } from '@venue-booking/core';
import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Card } from '@/components/card';
import { Icon } from '@/components/icon';
import { Row, Stack } from '@/components/layout';
import { Star } from '@/components/stars';
import { Tag } from '@/components/tag';
import { Text } from '@/components/text';
import { VenuePhoto } from '@/components/venue-photo';
import { useLanguage } from '@/hooks/use-language';
import { space, tones } from '@/theme';

import { OpenStatus } from './open-status';

/** Memoised: a card renders again only when its own venue changes. */
export const VenueCard = memo(function VenueCard({
  venue,
}: {
  venue: VenueSummary;
}): ReactElement {
  const { t, locale, distance, price } = useLanguage();
  const navigation = useNavigation();
  const rating = venue.ratingAvg.toFixed(1);

  return (
    <Card
      style={styles.card}
      onPress={() => navigation.navigate('Venue', { venueId: venue.id })}
    >
      <VenuePhoto venue={venue} />
      <Stack gap="xs" fill>
        <Text variant="cardTitle" userText>
          {venue.name[locale]}
        </Text>
        <Row wrap gap="md" style={styles.facts}>
          {venue.ratingCount > 0 ? (
            <Row
              gap="xs"
              role="img"
              aria-label={`${t('common.rating', { stars: rating })}, ${t('venue.reviewCount', { count: venue.ratingCount })}`}
            >
              <Star />
              <Text variant="label">{rating}</Text>
              <Text variant="caption">({venue.ratingCount})</Text>
            </Row>
          ) : (
            <Row gap="xs">
              <Star filled={false} />
              <Text variant="caption">{t('browse.unrated')}</Text>
            </Row>
          )}
          {venue.distanceM !== null && (
            <Row gap="xs">
              <Icon name="map-pin" size={12} />
              <Text variant="caption">{distance(venue.distanceM)}</Text>
            </Row>
          )}
        </Row>
        <OpenStatus
          variant="caption"
          open={venue.open}
          changesAt={
            venue.openChangesAt ? Date.parse(venue.openChangesAt) : null
          }
          timeZone={venue.timeZone}
        />
        <Row wrap gap="xs">
          <Tag label={t(`terms.category.${venue.category}`)} />
          {venue.sample && <Tag tone="neutral" label={t('browse.sample')} />}
        </Row>
        {venue.fromPrice && (
          <Text variant="label" color={tones.green.color}>
            {t('browse.from', { price: price(venue.fromPrice) })}
          </Text>
        )}
      </Stack>
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { flexDirection: 'row', padding: space.md },
  facts: { rowGap: 0 },
});
