import type { Service } from '@venue-booking/core';
import type { ReactElement, ReactNode } from 'react';

import { Card } from '@/components/card';
import { Row, Stack } from '@/components/layout';
import { Text } from '@/components/text';
import { useLanguage } from '@/hooks/use-language';
import { colors, tones } from '@/theme';

interface ServiceCardProps {
  service: Omit<Service, 'id' | 'venueId'>;
  /** Follows the service's length. */
  detail?: string;
  /** Buttons at the card's end. */
  children?: ReactNode;
}

export function ServiceCard({
  service,
  detail,
  children,
}: ServiceCardProps): ReactElement {
  const { locale, duration, price } = useLanguage();
  return (
    <Card variant="grey">
      <Row gap="xs">
        <Stack fill gap="xs">
          <Text variant="cardTitle" userText>
            {service.name[locale]}
          </Text>
          <Text color={colors.muted}>
            {[duration(service.durationMin), detail]
              .filter(Boolean)
              .join(' · ')}
          </Text>
          <Text variant="label" color={tones.green.color}>
            {price(service)}
          </Text>
        </Stack>
        {children}
      </Row>
    </Card>
  );
}
