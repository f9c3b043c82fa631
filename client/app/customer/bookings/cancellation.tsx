import {
  type Booking,
  cancelDeadline,
  decide,
  factsOf,
} from '@venue-booking/core';
import { type ReactElement, useState } from 'react';

import { Button } from '@/components/button';
import { ConfirmDialog } from '@/components/confirm-dialog';
import { DualDate } from '@/components/dual-date';
import { Stack } from '@/components/layout';
import { Text } from '@/components/text';
import { useCall } from '@/hooks/use-call';
import { useLanguage } from '@/hooks/use-language';
import { useNow } from '@/hooks/use-now';
import { useCancelBookingMutation } from '@/services/api/bookings';

/** Cancel and its deadline; once that has passed, the venue's phone instead. */
export function Cancellation({
  booking,
}: {
  booking: Booking;
}): ReactElement | null {
  const { t } = useLanguage();
  const call = useCall();
  const [cancel] = useCancelBookingMutation();
  const [confirming, setConfirming] = useState(false);
  const facts = factsOf(booking);
  const decision = decide(facts, 'cancel', 'customer', useNow());
  const { phone, timeZone } = booking.venue;

  if (!decision.allowed) {
    return decision.refusal === 'too_late' ? (
      <Stack gap="sm">
        {phone && (
          <Button
            variant="outline"
            icon="phone"
            label={t('booking.call')}
            onPress={() => call(phone)}
          />
        )}
        <Text variant="caption" align="center">
          {t('booking.tooLateToCancel')}
        </Text>
      </Stack>
    ) : null;
  }

  const confirmed = booking.status === 'confirmed';
  const label = t(
    confirmed ? 'booking.cancelBooking' : 'booking.cancelRequest',
  );
  return (
    <Stack gap="sm">
      <Button
        variant="dangerTinted"
        label={label}
        needsConnection
        onPress={() => setConfirming(true)}
      />
      {confirmed && (
        <Stack gap="xs">
          <Text variant="caption" align="center">
            {t('booking.cancelUntil')}
          </Text>
          <DualDate
            variant="caption"
            align="center"
            at={cancelDeadline(facts.start)}
            timeZone={timeZone}
          />
        </Stack>
      )}
      {confirming && (
        <ConfirmDialog
          title={t(`booking.cancelTitle.${confirmed ? 'booking' : 'request'}`)}
          message={t('booking.cancelMessage')}
          confirmLabel={label}
          keepLabel={t('booking.keep')}
          write={() => cancel(booking.id).unwrap()}
          onClose={() => setConfirming(false)}
        />
      )}
    </Stack>
  );
}
