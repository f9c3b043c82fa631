import { skipToken } from '@reduxjs/toolkit/query';
import { parseTicketPayload } from '@venue-booking/core';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Card } from '@/components/card';
import { Icon } from '@/components/icon';
import { Stack } from '@/components/layout';
import { Text } from '@/components/text';
import { useLanguage } from '@/hooks/use-language';
import { useSpokenAlert } from '@/hooks/use-spoken-alert';
import type { Failure } from '@/services/api/failure';
import { useStaffBookingQuery } from '@/services/api/staff';
import { radius, space, type Tone, tones } from '@/theme';

import { BookingDetails } from '../booking-details';
import type { Scan } from './use-ticket-scan';

const VERDICTS = [
  'ticket_not_valid',
  'ticket_wrong_day',
  'ticket_used',
] as const;

/** What the server made of the ticket; undefined when it never got to say. */
export function verdictOf(
  failure: Failure | undefined,
): (typeof VERDICTS)[number] | undefined {
  return VERDICTS.find((code) => code === failure?.code);
}

export function ScanResult({ payload, booking, failure }: Scan): ReactElement {
  const language = useLanguage();
  const { t } = language;
  const verdict = verdictOf(failure);
  // A real ticket of this venue's is named even when refused, so staff can talk to its holder.
  const genuine = verdict === 'ticket_wrong_day' || verdict === 'ticket_used';
  const { currentData: refused } = useStaffBookingQuery(
    (genuine && parseTicketPayload(payload)?.bookingId) || skipToken,
  );
  const shown = booking ?? refused;

  return (
    <>
      {failure ? (
        <Banner
          tone={verdict === 'ticket_not_valid' ? 'danger' : 'warning'}
          title={verdict ? t(`errors.${verdict}`) : t('staff.scan.failed')}
          message={
            verdict ? t(`staff.scan.why.${verdict}`) : language.failure(failure)
          }
        />
      ) : (
        <Banner tone="green" title={t('staff.scan.valid')} />
      )}
      {shown && (
        <Card>
          <BookingDetails booking={shown} />
        </Card>
      )}
    </>
  );
}

const ICONS = {
  green: 'check-circle',
  warning: 'alert-triangle',
  danger: 'x-circle',
} as const satisfies Partial<Record<Tone, string>>;

interface BannerProps {
  tone: keyof typeof ICONS;
  title: string;
  message?: string;
}

function Banner({ tone, title, message }: BannerProps): ReactElement {
  const { color, tint } = tones[tone];
  useSpokenAlert(title);
  return (
    <Stack
      accessible
      role="alert"
      gap="sm"
      align="center"
      style={[styles.banner, { backgroundColor: tint }]}
    >
      <Icon name={ICONS[tone]} size={56} color={color} />
      <Text variant="title" color={color} align="center">
        {title}
      </Text>
      {message !== undefined && (
        <Text color={color} align="center">
          {message}
        </Text>
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({
  banner: { padding: space.xl, borderRadius: radius.large },
});
