import {
  addDays,
  coversDate,
  isOpenThroughout,
  isolate,
  localDateAt,
  type Schedule,
  type SpecialHours,
} from '@venue-booking/core';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/button';
import { DualDate } from '@/components/dual-date';
import { Row } from '@/components/layout';
import { Notice } from '@/components/notice';
import { RetryNotice } from '@/components/retry-notice';
import { Text } from '@/components/text';
import { useLanguage } from '@/hooks/use-language';
import { useNow } from '@/hooks/use-now';
import { useUser } from '@/hooks/use-session';
import { useHeldBookingsQuery } from '@/services/api/business';
import { colors } from '@/theme';

import { useWords } from '../use-words';

const SHOWN_AT_FIRST = 3;

interface AffectedBookingsProps {
  /** The hours as they will be once saved. */
  schedule: Schedule;
  /** Looks only at this range's dates. */
  range?: SpecialHours;
}

/** The coming bookings that some hours leave out. A venue that is still a draft has none to show. */
export function AffectedBookings({
  schedule,
  range,
}: AffectedBookingsProps): ReactElement | null {
  const { locale } = useLanguage();
  const w = useWords();
  const now = useNow();
  const query = useHeldBookingsQuery(undefined, { skip: !useUser()?.isOwner });
  const [showAll, setShowAll] = useState(false);
  if (query.isError)
    return (
      <RetryNotice message={w('affected.failed')} onRetry={query.refetch} />
    );
  if (!query.data) return null;

  const concerned = query.data.items.flatMap((booking) => {
    const start = Date.parse(booking.start);
    const date = localDateAt(start, schedule.timeZone);
    const end = Date.parse(booking.end);
    const isOutside = !isOpenThroughout(schedule, { start, end });
    // A booking after midnight depends on the shift of the day before.
    const inRange =
      !range ||
      coversDate(range, date) ||
      (isOutside && coversDate(range, addDays(date, -1)));
    return start > now && inRange ? [{ ...booking, isOutside }] : [];
  });
  const outside = concerned.filter(({ isOutside }) => isOutside);

  if (outside.length === 0)
    return range ? (
      <Text color={colors.muted}>
        {concerned.length === 0
          ? w('affected.none')
          : w('affected.inside', { count: concerned.length })}
      </Text>
    ) : null;

  const shown = showAll ? outside : outside.slice(0, SHOWN_AT_FIRST);
  return (
    <Notice message={w('affected.outside', { count: outside.length })}>
      {shown.map(({ id, personName, service, start }) => (
        <View key={id}>
          <Text variant="label">
            {[personName, service.name[locale]]
              .flatMap((name) => (name ? [isolate(name)] : []))
              .join(' · ')}
          </Text>
          <DualDate
            variant="caption"
            color={colors.body}
            at={start}
            timeZone={schedule.timeZone}
          />
        </View>
      ))}
      {shown.length < outside.length && (
        <Row>
          <Button
            size="small"
            variant="outline"
            label={w('affected.showAll')}
            onPress={() => setShowAll(true)}
          />
        </Row>
      )}
    </Notice>
  );
}
