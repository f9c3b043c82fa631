import {
  distanceM,
  leftToRight,
  type LocalDate,
  openStateAt,
  type SpecialRun,
  type Venue,
} from '@venue-booking/core';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { IconRow } from '@/components/icon-row';
import { Row, Stack } from '@/components/layout';
import { Stars } from '@/components/stars';
import { Tag } from '@/components/tag';
import { Text } from '@/components/text';
import { Touchable } from '@/components/touchable';
import { useCall } from '@/hooks/use-call';
import { useLanguage } from '@/hooks/use-language';
import { useNow } from '@/hooks/use-now';
import { useAppSelector } from '@/hooks/use-store';
import { colors, tones } from '@/theme';

import { OpenStatus } from '../browsing/open-status';

interface OverviewProps {
  venue: Venue;
  today: LocalDate;
  nextSpecial: SpecialRun | undefined;
}

/** What someone decides by: the name, the rating, where it is and whether it is open. */
export function Overview({
  venue,
  today,
  nextSpecial,
}: OverviewProps): ReactElement {
  const { t, locale, address, distance, dates } = useLanguage();
  const call = useCall();
  const { phone } = venue;
  const now = useNow();
  const device = useAppSelector(({ place }) => place.position);

  return (
    <Stack>
      <Stack gap="xs">
        <Text variant="title" role="heading" aria-level={1} userText>
          {venue.name[locale]}
        </Text>
        <Row wrap>
          {venue.ratingCount > 0 && (
            <>
              <Stars rating={venue.ratingAvg} />
              <Text variant="label" aria-hidden>
                {venue.ratingAvg.toFixed(1)}
              </Text>
              <Text color={colors.muted}>
                ({t('venue.reviewCount', { count: venue.ratingCount })})
              </Text>
            </>
          )}
          <Tag label={t(`terms.category.${venue.category}`)} />
        </Row>
      </Stack>

      <Stack gap="sm">
        <IconRow icon="map-pin">
          <Text userText>{address(venue)}</Text>
          {device && (
            <Text variant="caption">
              {t('venue.away', {
                distance: distance(distanceM(device, venue)),
              })}
            </Text>
          )}
        </IconRow>
        <IconRow icon="clock">
          <OpenStatus
            variant="body"
            timeZone={venue.timeZone}
            {...openStateAt(venue, now)}
          />
          {nextSpecial && (
            <Text variant="caption" color={tones.warning.color}>
              {nextSpecial.from === today
                ? t('venue.specialToday')
                : t('venue.specialSoon', {
                    gregorian: dates.gregorianDay(nextSpecial.from),
                    hijri: dates.hijriDay(nextSpecial.from),
                  })}
            </Text>
          )}
        </IconRow>
        {phone && (
          <Touchable
            aria-label={t('venue.callNumber', { phone })}
            style={styles.call}
            onPress={() => call(phone)}
          >
            <IconRow icon="phone" color={tones.blue.color}>
              <Text variant="label" color={tones.blue.color}>
                {leftToRight(phone)}
              </Text>
            </IconRow>
          </Touchable>
        )}
        {venue.sample && (
          <IconRow icon="info">
            <Text color={colors.muted}>{t('venue.sample')}</Text>
          </IconRow>
        )}
      </Stack>
    </Stack>
  );
}

const styles = StyleSheet.create({
  // A thumb's height, without spreading the rows apart.
  call: { justifyContent: 'center', paddingVertical: 10, marginVertical: -10 },
});
