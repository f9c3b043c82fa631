import { useNavigation } from '@react-navigation/native';
import { type IsoInstant, type Service } from '@venue-booking/core';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/button';
import { Card } from '@/components/card';
import { Row, Stack } from '@/components/layout';
import { Skeleton } from '@/components/skeleton';
import { Text } from '@/components/text';
import { TimesByDay } from '@/components/times-by-day';
import { useLanguage } from '@/hooks/use-language';
import { useNow } from '@/hooks/use-now';
import { colors, radius, space, tones } from '@/theme';

interface ServiceCardProps {
  service: Service;
  timeZone: string;
  /** Its next free times, once they are known. */
  starts: readonly IsoInstant[] | undefined;
  loading: boolean;
}

export function ServiceCard({
  service,
  timeZone,
  starts,
  loading,
}: ServiceCardProps): ReactElement {
  const { t, locale, price, duration, dates } = useLanguage();
  const navigation = useNavigation();
  const now = useNow();
  const name = service.name[locale];

  const ahead = starts?.filter((start) => Date.parse(start) > now) ?? [];
  const zoneNote = dates.zoneNote(now, timeZone);

  const book = (start?: IsoInstant): void =>
    navigation.navigate('BookingForm', {
      venueId: service.venueId,
      serviceId: service.id,
      start,
    });

  return (
    <Card variant="grey">
      <Row wrap gap="md">
        <Stack gap="xs" style={styles.summary}>
          <Text variant="cardTitle" role="heading" aria-level={2} userText>
            {name}
          </Text>
          <Row wrap>
            <Text variant="label" color={tones.green.color}>
              {price(service)}
            </Text>
            <Text color={colors.muted}>{duration(service.durationMin)}</Text>
          </Row>
        </Stack>
        <Button
          size="small"
          label={t('venue.book')}
          aria-label={t('venue.bookService', { service: name })}
          onPress={() => book()}
        />
      </Row>

      {loading && <Skeleton heights={[68]} />}
      {starts?.length === 0 && (
        <Text variant="caption">{t('venue.noTimesSoon')}</Text>
      )}
      <TimesByDay
        starts={ahead}
        timeZone={timeZone}
        renderTime={(start) => (
          <Button
            key={start}
            variant="outline"
            size="small"
            label={dates.time(start, timeZone)}
            aria-label={t('venue.bookAt', {
              service: name,
              moment: dates.moment(start, timeZone),
            })}
            style={styles.time}
            onPress={() => book(start)}
          />
        )}
      />
      {zoneNote && ahead.length > 0 && (
        <Text variant="caption">{zoneNote}</Text>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  summary: { flexGrow: 1, flexShrink: 1, flexBasis: 150 },
  time: { paddingHorizontal: space.md, borderRadius: radius.tile },
});
