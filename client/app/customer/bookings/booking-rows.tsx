import type { Booking } from '@venue-booking/core';
import type { ReactElement } from 'react';

import { DualDate } from '@/components/dual-date';
import { IconRow } from '@/components/icon-row';
import { Stack } from '@/components/layout';
import { Text } from '@/components/text';
import { useLanguage } from '@/hooks/use-language';

interface BookingRowsProps {
  booking: Booking;
  /** Adds the end time, the address and the note. */
  full?: boolean;
  /** For when the time is already shown beside the offered one. */
  hideTime?: boolean;
}

export function BookingRows({
  booking,
  full,
  hideTime,
}: BookingRowsProps): ReactElement {
  const { address, table } = useLanguage();
  const rows = [
    { icon: 'user', text: booking.personName },
    { icon: 'users', text: table(booking) },
    { icon: 'map-pin', text: full && address(booking.venue) },
    { icon: 'message-square', text: full && booking.note },
  ] as const;

  return (
    <Stack gap="sm">
      {!hideTime && (
        <IconRow icon="calendar">
          <DualDate
            at={booking.start}
            end={full ? booking.end : undefined}
            timeZone={booking.venue.timeZone}
          />
        </IconRow>
      )}
      {rows.map(
        ({ icon, text }) =>
          Boolean(text) && (
            <IconRow key={icon} icon={icon}>
              <Text userText>{text}</Text>
            </IconRow>
          ),
      )}
    </Stack>
  );
}
