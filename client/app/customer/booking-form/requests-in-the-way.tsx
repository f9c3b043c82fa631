import { useNavigation } from '@react-navigation/native';
import { isolate } from '@venue-booking/core';
import type { ReactElement } from 'react';

import { Card } from '@/components/card';
import { DualDate } from '@/components/dual-date';
import { Icon } from '@/components/icon';
import { Row, Stack } from '@/components/layout';
import { Notice } from '@/components/notice';
import { Text } from '@/components/text';
import { useLanguage } from '@/hooks/use-language';
import { useUpcomingBookings } from '@/hooks/use-upcoming-bookings';
import type { Failure } from '@/services/api/failure';

/** The pending requests that a limit counted, each a link. It goes as soon as one of them is answered or cancelled. */
export function RequestsInTheWay({
  refusal,
}: {
  refusal: Failure;
}): ReactElement | null {
  const { locale, failure } = useLanguage();
  const navigation = useNavigation();
  const { bookings, query } = useUpcomingBookings();
  const counted = refusal.bookingIds ?? [];
  const waiting = bookings.filter(
    ({ id, status }) => status === 'pending' && counted.includes(id),
  );
  if (query.isSuccess && !query.isFetching && waiting.length < counted.length)
    return null;

  return (
    <Notice tone="danger" message={failure(refusal)}>
      {waiting.map(({ id, venue, service, personName, start }) => (
        <Card
          key={id}
          variant="grey"
          role="link"
          onPress={() => navigation.navigate('Booking', { bookingId: id })}
        >
          <Row>
            <Stack fill gap="xs">
              <Text variant="label" userText>
                {venue.name[locale]}
              </Text>
              <Text>
                {isolate(service.name[locale])}
                {personName !== null && ` · ${isolate(personName)}`}
              </Text>
              <DualDate
                brief
                variant="caption"
                at={start}
                timeZone={venue.timeZone}
              />
            </Stack>
            <Icon name="chevron-right" />
          </Row>
        </Card>
      ))}
    </Notice>
  );
}
