import { useNavigation } from '@react-navigation/native';
import type { Booking } from '@venue-booking/core';
import type { ReactElement } from 'react';

import { Button } from '@/components/button';
import { Notice } from '@/components/notice';
import { useLanguage } from '@/hooks/use-language';

export function SentNotice({
  booking: { id, venueId, serviceId },
}: {
  booking: Booking;
}): ReactElement {
  const { t } = useLanguage();
  const navigation = useNavigation();
  return (
    <Notice tone="green" icon="check-circle" message={t('booking.sent')}>
      <Button
        variant="outline"
        size="small"
        icon="user-plus"
        label={t('booking.anotherPerson')}
        onPress={() =>
          navigation.navigate('BookingForm', { venueId, serviceId, follow: id })
        }
      />
    </Notice>
  );
}
