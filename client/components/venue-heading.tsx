import type { Venue } from '@venue-booking/core';
import type { ReactElement, ReactNode } from 'react';

import { useLanguage } from '@/hooks/use-language';
import { colors } from '@/theme';

import { Row, Stack } from './layout';
import { Text } from './text';
import { VenuePhoto } from './venue-photo';

interface VenueHeadingProps {
  venue: Venue;
  /** Shown above the name. */
  tag?: ReactNode;
}

export function VenueHeading({ venue, tag }: VenueHeadingProps): ReactElement {
  const { locale, address } = useLanguage();
  return (
    <Row gap="md">
      <VenuePhoto venue={venue} size={68} />
      <Stack fill gap="xs">
        {tag}
        <Text variant="cardTitle" userText>
          {venue.name[locale]}
        </Text>
        <Text color={colors.muted} userText>
          {address(venue)}
        </Text>
      </Stack>
    </Row>
  );
}
