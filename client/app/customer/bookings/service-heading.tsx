import type { Booking, VenueRef } from '@venue-booking/core';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Row, Stack } from '@/components/layout';
import { Text } from '@/components/text';
import { VenuePhoto } from '@/components/venue-photo';
import { useLanguage } from '@/hooks/use-language';
import { colors, tones } from '@/theme';

interface ServiceHeadingProps {
  venue: VenueRef;
  service: Booking['service'];
  /** Shown at the start of the price's line. */
  children?: ReactNode;
}

/** Where, what and for how much: the head of a booking wherever it is shown. */
export function ServiceHeading({
  venue,
  service,
  children,
}: ServiceHeadingProps): ReactElement {
  const { locale, price } = useLanguage();
  return (
    <Row gap="md" align="flex-start">
      <VenuePhoto venue={venue} size={68} />
      <Stack fill style={styles.words}>
        <Text variant="cardTitle" userText>
          {venue.name[locale]}
        </Text>
        <Text color={colors.muted} userText>
          {service.name[locale]}
        </Text>
        <Row wrap justify="space-between">
          {children}
          <Text variant="cardTitle" weight="bold" color={tones.green.color}>
            {price(service)}
          </Text>
        </Row>
      </Stack>
    </Row>
  );
}

const styles = StyleSheet.create({
  words: { gap: 2 },
});
