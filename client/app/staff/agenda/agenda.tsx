import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import { useIsFocused } from '@react-navigation/native';
import {
  type Agenda,
  isRealDate,
  type LocalDate,
  SECOND,
  spanOfDate,
} from '@venue-booking/core';
import { type ReactElement, useCallback, useMemo, useState } from 'react';

import { Button } from '@/components/button';
import { DualDate } from '@/components/dual-date';
import { Row, Stack } from '@/components/layout';
import { QueryFallback } from '@/components/query-fallback';
import { RefreshFailure } from '@/components/refresh-failure';
import { Screen } from '@/components/screen';
import { Text } from '@/components/text';
import { useLanguage } from '@/hooks/use-language';
import { useNow } from '@/hooks/use-now';
import { useAgendaQuery } from '@/services/api/staff';
import type { StaffTabs } from '@/services/navigation';

import { ScanButton } from '../scan-button';
import { useVenue } from '../use-venue';
import { agendaRange } from './agenda-range';
import { BlockDialog } from './block-dialog';
import { BookingDialog } from './booking-dialog';
import { DayList } from './day-list';
import { entriesOf, type Entry } from './entries';
import { NewBlockDialog } from './new-block-dialog';
import { WeekPicker } from './week-picker';

export function AgendaScreen({
  route,
  navigation,
}: BottomTabScreenProps<StaffTabs, 'Agenda'>): ReactElement {
  const { t, dates } = useLanguage();
  const { timeZone } = useVenue();
  const now = useNow();
  const range = agendaRange(now, timeZone);
  const asked = String(route.params?.date);
  const date =
    isRealDate(asked) && range.first <= asked && asked <= range.last
      ? asked
      : range.today;
  // The hub tells of bookings, but not of the time that a colleague blocks.
  const query = useAgendaQuery(date, {
    pollingInterval: useIsFocused() ? 30 * SECOND : 0,
    skipPollingIfUnfocused: true,
  });
  const zoneNote = dates.zoneNote(spanOfDate(date, timeZone).end, timeZone);

  // Today is left out of the address, so that a screen left on it moves on at midnight.
  const handleDate = useCallback(
    (chosen: LocalDate) =>
      navigation.setParams({
        date: chosen === range.today ? undefined : chosen,
      }),
    [navigation, range.today],
  );

  return (
    <Screen wide grey title={t('staff.agenda.title')} actions={<ScanButton />}>
      <Stack>
        <WeekPicker {...range} value={date} onChange={handleDate} />
        <Row>
          <Stack fill gap="xs">
            <DualDate date={date} />
            {zoneNote !== null && <Text variant="caption">{zoneNote}</Text>}
          </Stack>
          {date !== range.today && (
            <Button
              size="small"
              variant="outline"
              label={t('calendar.today')}
              onPress={() => handleDate(range.today)}
            />
          )}
        </Row>
        {query.currentData ? (
          <>
            <RefreshFailure query={query} />
            <Day agenda={query.currentData} />
          </>
        ) : (
          <QueryFallback query={query} heights={[72, 44, 44, 72]} />
        )}
      </Stack>
    </Screen>
  );
}

function Day({ agenda }: { agenda: Agenda }): ReactElement {
  const venue = useVenue();
  const now = useNow();
  const [opened, setOpened] = useState<Entry | null>(null);
  const entries = useMemo(
    () => entriesOf(agenda, venue, now),
    [agenda, venue, now],
  );
  const handleClose = (): void => setOpened(null);

  return (
    <>
      <DayList agenda={agenda} entries={entries} onOpen={setOpened} />
      {opened?.kind === 'booking' && (
        <BookingDialog opened={opened.booking} onClose={handleClose} />
      )}
      {opened?.kind === 'block' && (
        <BlockDialog block={opened.block} onClose={handleClose} />
      )}
      {opened?.kind === 'free' && (
        <NewBlockDialog tapped={opened} agenda={agenda} onClose={handleClose} />
      )}
    </>
  );
}
