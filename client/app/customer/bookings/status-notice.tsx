import { type Booking, type BookingStatus, isolate } from '@venue-booking/core';
import type { ReactElement } from 'react';

import type { IconName } from '@/components/icon';
import { Notice } from '@/components/notice';
import { useLanguage } from '@/hooks/use-language';
import { useNow } from '@/hooks/use-now';
import type { Tone } from '@/theme';

import { useStanding } from './use-standing';
import { describeEvent } from './wording';

const LOOKS: Record<BookingStatus, { tone: Tone; icon: IconName }> = {
  pending: { tone: 'warning', icon: 'clock' },
  proposed: { tone: 'indigo', icon: 'repeat' },
  confirmed: { tone: 'green', icon: 'check-circle' },
  completed: { tone: 'neutral', icon: 'check-circle' },
  declined: { tone: 'neutral', icon: 'x-circle' },
  cancelled: { tone: 'neutral', icon: 'x-circle' },
  no_show: { tone: 'neutral', icon: 'x-circle' },
  expired: { tone: 'neutral', icon: 'clock' },
};

/** Where the booking stands, in a sentence: the time left to answer, or what last happened and why. */
export function StatusNotice({
  booking,
}: {
  booking: Booking;
}): ReactElement | null {
  const { t, timeLeft, reason } = useLanguage();
  const now = useNow();
  const { status } = useStanding(booking);
  const latest = booking.history.at(-1);
  if (!latest) return null;

  const headline =
    status === 'pending' && booking.expiresAt
      ? t('booking.timeToAnswer', {
          time: timeLeft(Date.parse(booking.expiresAt) - now),
        })
      : describeEvent(
          t,
          status === 'expired' ? { action: 'expire', actor: 'system' } : latest,
        );
  const why =
    booking.declineReason &&
    t('booking.reason', { reason: isolate(reason(booking.declineReason)) });

  return (
    <Notice
      {...LOOKS[status]}
      message={why ? `${headline}\n${why}` : headline}
    />
  );
}
