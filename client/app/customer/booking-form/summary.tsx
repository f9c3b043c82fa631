import type {
  FamilyMember,
  Instant,
  Service,
  Venue,
} from '@venue-booking/core';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';

import { Card } from '@/components/card';
import { DualDate } from '@/components/dual-date';
import { Divider, Row, Stack } from '@/components/layout';
import { Section } from '@/components/section';
import { SummaryRow } from '@/components/summary-row';
import { Text } from '@/components/text';
import { useLanguage } from '@/hooks/use-language';
import { useUser } from '@/hooks/use-session';
import { colors, tones } from '@/theme';

import { type RequestControl, tableOf } from './request-form';

interface ChoiceProps {
  venue: Venue;
  service: Service;
  start: Instant | undefined;
}

export function Summary({
  venue,
  service,
  start,
  control,
  family,
}: ChoiceProps & {
  control: RequestControl;
  family: FamilyMember[];
}): ReactElement {
  const { t, locale, price, duration, table } = useLanguage();
  const user = useUser();
  const input = useWatch({ control });
  const person =
    input.familyMemberId === null
      ? (user?.displayName ?? input.displayName?.trim())
      : family.find(({ id }) => id === input.familyMemberId)?.name;
  const rows = [
    ['venue', venue.name[locale]],
    ['service', service.name[locale]],
    ['duration', duration(service.durationMin)],
    ['person', person],
    ['table', table(tableOf(input))],
  ] as const;

  return (
    <Section title={t('bookingForm.summary')}>
      <Card variant="grey" role="group" aria-label={t('bookingForm.summary')}>
        {rows.map(([field, value]) =>
          value ? (
            <SummaryRow key={field} label={t(`booking.field.${field}`)}>
              {value}
            </SummaryRow>
          ) : null,
        )}
        {start !== undefined && (
          <SummaryRow label={t('booking.field.when')}>
            <DualDate align="end" at={start} timeZone={venue.timeZone} />
          </SummaryRow>
        )}
        <Divider />
        <SummaryRow label={t('booking.field.price')}>
          {price(service)}
        </SummaryRow>
      </Card>
      <Text variant="caption">{t('bookingForm.howItWorks')}</Text>
    </Section>
  );
}

/** The time and the price, pinned over Send so that they are in view whenever it is. */
export function ChoiceLine({
  venue,
  service,
  start,
}: ChoiceProps): ReactElement {
  const { t, price } = useLanguage();
  return (
    <Row>
      <Stack fill>
        {start === undefined ? (
          <Text color={colors.muted}>{t('bookingForm.chooseTime')}</Text>
        ) : (
          <DualDate brief at={start} timeZone={venue.timeZone} />
        )}
      </Stack>
      <Text variant="cardTitle" weight="bold" color={tones.green.color}>
        {price(service)}
      </Text>
    </Row>
  );
}
