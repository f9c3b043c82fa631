import {
  type Block,
  type FreeTime,
  isolate,
  localDateAt,
  type Span,
  type StaffBooking,
} from '@venue-booking/core';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { DualDate } from '@/components/dual-date';
import { Icon } from '@/components/icon';
import { Row, Stack } from '@/components/layout';
import { StatusBadge, Tag } from '@/components/tag';
import { Text } from '@/components/text';
import { Touchable } from '@/components/touchable';
import { useLanguage } from '@/hooks/use-language';
import { textLength } from '@/services/device/fonts';
import { colors, tones } from '@/theme';

import { personOf } from '../booking-words';
import { CustomerNote } from '../customer-note';
import { useVenue } from '../use-venue';
import { blockName, blockScope } from './block-words';
import type { Entry } from './entries';
import { styles } from './entry-row-styles';

interface EntryRowProps {
  entry: Entry;
  onPress(): void;
}

export function EntryRow({ entry, onPress }: EntryRowProps): ReactElement {
  if (entry.kind === 'free')
    return <FreeRow free={entry.free} onPress={onPress} />;

  return (
    <Touchable
      style={[styles.row, entry.kind === 'block' && styles.rowBlocked]}
      onPress={onPress}
    >
      <Times start={entry.start} end={entry.end} />
      {entry.kind === 'block' ? (
        <BlockWords block={entry.block} span={entry} />
      ) : (
        <BookingWords booking={entry.booking} />
      )}
    </Touchable>
  );
}

/** A column of one width, so that the times line up down the day. */
const timesStyle = () => [styles.times, { minWidth: textLength(50) }];

function Times({ start, end }: Span): ReactElement {
  const { dates } = useLanguage();
  const { timeZone } = useVenue();
  return (
    <View style={timesStyle()}>
      <Text variant="cardTitle">{dates.time(start, timeZone)}</Text>
      <Text variant="caption" color={colors.mutedOnDisabled}>
        {dates.time(end, timeZone)}
      </Text>
    </View>
  );
}

function BookingWords({ booking }: { booking: StaffBooking }): ReactElement {
  const language = useLanguage();
  const { t, locale } = language;
  const what = [isolate(booking.service.name[locale]), language.table(booking)];

  return (
    <Stack fill gap="xs">
      <Row wrap gap="xs" justify="space-between">
        <Text variant="cardTitle" userText>
          {personOf(booking, language)}
        </Text>
        <StatusBadge status={booking.status} />
      </Row>
      <Text color={colors.muted}>{what.filter(Boolean).join(' · ')}</Text>
      {booking.note !== null && <CustomerNote note={booking.note} />}
      {booking.outsideHours && (
        <Tag tone="warning" label={t('staff.agenda.outsideHours')} />
      )}
    </Stack>
  );
}

function BlockWords({
  block,
  span,
}: {
  block: Block;
  span: Span;
}): ReactElement {
  const language = useLanguage();
  const venue = useVenue();
  const date = localDateAt(span.start, venue.timeZone);
  const until = localDateAt(span.end - 1, venue.timeZone);
  return (
    <>
      <Stack fill gap="xs">
        <Text variant="cardTitle" userText>
          {blockName(block, language)}
        </Text>
        <Text color={colors.mutedOnDisabled} userText>
          {blockScope(block, venue, language)}
        </Text>
        {date !== until && (
          <DualDate
            variant="caption"
            color={colors.mutedOnDisabled}
            date={date}
            until={until}
          />
        )}
      </Stack>
      <Icon name="lock" size={18} color={colors.mutedOnDisabled} />
    </>
  );
}

function FreeRow({
  free,
  onPress,
}: {
  free: FreeTime;
  onPress(): void;
}): ReactElement {
  const { t, dates } = useLanguage();
  const { timeZone } = useVenue();
  const { color } = tones.green;
  const words = {
    from: dates.time(free.start, timeZone),
    state: t(
      free.shared ? 'staff.agenda.roomUntil' : 'staff.agenda.freeUntil',
      {
        time: dates.time(free.end, timeZone),
      },
    ),
  };

  return (
    <Touchable
      aria-label={t('staff.agenda.blockFree', words)}
      style={[styles.row, styles.rowFree]}
      onPress={onPress}
    >
      <Text variant="cardTitle" color={color} style={timesStyle()}>
        {words.from}
      </Text>
      <Text color={color} style={styles.words}>
        {words.state}
      </Text>
      <Icon name="plus" size={18} color={color} />
    </Touchable>
  );
}
