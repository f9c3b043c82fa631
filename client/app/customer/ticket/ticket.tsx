import { type Booking, ticketPayload } from '@venue-booking/core';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';

import { Button } from '@/components/button';
import { Card } from '@/components/card';
import { DualDate } from '@/components/dual-date';
import { EmptyState } from '@/components/empty-state';
import { Divider, Stack } from '@/components/layout';
import { QueryFallback } from '@/components/query-fallback';
import { Screen } from '@/components/screen';
import { SummaryRow } from '@/components/summary-row';
import { StatusBadge } from '@/components/tag';
import { Text } from '@/components/text';
import { useBooking } from '@/hooks/use-booking';
import { useLanguage } from '@/hooks/use-language';
import type { ScreenProps } from '@/services/navigation';
import { colors } from '@/theme';

const CODE_SIZE = 240;

export function TicketScreen({
  route,
  navigation,
}: ScreenProps<'Ticket'>): ReactElement {
  const { t } = useLanguage();
  const { bookingId } = route.params;
  const { booking, query } = useBooking(bookingId);

  return (
    <Screen title={t('ticket.title')} grey>
      {!booking && <QueryFallback query={query} heights={[520]} />}
      {booking?.status === 'confirmed' && booking.ticketCode && (
        <TicketCard booking={booking} ticketCode={booking.ticketCode} />
      )}
      {booking && booking.status !== 'confirmed' && (
        <EmptyState
          icon={booking.status === 'completed' ? 'check-circle' : 'slash'}
          title={t(
            booking.status === 'completed' ? 'ticket.used' : 'ticket.none',
          )}
        />
      )}
      {booking && (
        <Button
          variant="outline"
          label={t('ticket.openBooking')}
          onPress={() =>
            navigation.navigate('Booking', { bookingId }, { pop: true })
          }
        />
      )}
    </Screen>
  );
}

function TicketCard({
  booking,
  ticketCode,
}: {
  booking: Booking;
  ticketCode: string;
}): ReactElement {
  const { t, locale, address, table } = useLanguage();
  const { venue, service, personName } = booking;
  const party = table(booking);

  return (
    <Card>
      <Stack gap="xs" align="center">
        <View>
          <StatusBadge status="confirmed" />
        </View>
        <Text variant="section" align="center" userText>
          {venue.name[locale]}
        </Text>
        <Text color={colors.muted} align="center" userText>
          {address(venue)}
        </Text>
        <View style={styles.code}>
          <View accessible role="img" aria-label={t('ticket.code')}>
            <QRCode
              quietZone={CODE_SIZE / 10}
              size={CODE_SIZE}
              value={ticketPayload({ bookingId: booking.id, ticketCode })}
            />
          </View>
        </View>
        <DualDate
          variant="stacked"
          align="center"
          at={booking.start}
          timeZone={venue.timeZone}
        />
      </Stack>
      <Divider />
      <SummaryRow label={t('booking.field.service')}>
        {service.name[locale]}
      </SummaryRow>
      {personName !== null && (
        <SummaryRow label={t('booking.field.person')}>{personName}</SummaryRow>
      )}
      {party !== null && (
        <SummaryRow label={t('booking.field.table')}>{party}</SummaryRow>
      )}
      <Divider />
      <Text variant="caption" align="center">
        {t('ticket.hint')}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  code: { width: CODE_SIZE, height: CODE_SIZE },
});
