import { type Booking, ticketPayload } from '@venue-booking/core';
import { lazy, type ReactElement, Suspense } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/button';
import { Card } from '@/components/card';
import { DualDate } from '@/components/dual-date';
import { EmptyState } from '@/components/empty-state';
import { Divider, Stack } from '@/components/layout';
import { QueryFallback } from '@/components/query-fallback';
import { Screen } from '@/components/screen';
import { Skeleton } from '@/components/skeleton';
import { SummaryRow } from '@/components/summary-row';
import { StatusBadge } from '@/components/tag';
import { Text } from '@/components/text';
import { useBooking } from '@/hooks/use-booking';
import { useLanguage } from '@/hooks/use-language';
import type { ScreenProps } from '@/services/navigation';
import { colors } from '@/theme';

import { describeTable } from '../bookings/wording';
import { loadTicketCode } from './use-tickets-ready';

const TicketCode = lazy(loadTicketCode);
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
  const { t, locale, address } = useLanguage();
  const { venue, service, personName } = booking;
  const table = describeTable(t, booking);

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
          <Suspense fallback={<Skeleton heights={[CODE_SIZE]} />}>
            <View accessible role="img" aria-label={t('ticket.code')}>
              <TicketCode
                size={CODE_SIZE}
                payload={ticketPayload({ bookingId: booking.id, ticketCode })}
              />
            </View>
          </Suspense>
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
      {table !== null && (
        <SummaryRow label={t('booking.field.table')}>{table}</SummaryRow>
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
