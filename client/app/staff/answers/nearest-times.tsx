import {
  type Instant,
  localDateAt,
  type StaffBooking,
} from '@venue-booking/core';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/button';
import { DualDate } from '@/components/dual-date';
import { Field } from '@/components/field';
import { Row, Stack } from '@/components/layout';
import { QueryFallback } from '@/components/query-fallback';
import { useLanguage } from '@/hooks/use-language';
import { useNow } from '@/hooks/use-now';
import { useAlternativesQuery } from '@/services/api/staff';
import { sizes } from '@/theme';

interface NearestTimesProps {
  booking: StaffBooking;
  disabled: boolean;
  onChoose(start: Instant): void;
}

/** The free times closest to the one asked for, each a tap from being proposed. */
export function NearestTimes({
  booking,
  disabled,
  onChoose,
}: NearestTimesProps): ReactElement {
  const { t, dates } = useLanguage();
  const { timeZone } = booking.venue;
  const query = useAlternativesQuery(booking.id, {
    refetchOnMountOrArgChange: true,
  });
  const starts = (query.data?.starts ?? [])
    .filter((start) => start !== booking.proposedStart)
    .map((start) => Date.parse(start));
  const today = localDateAt(useNow(), timeZone);
  const dateOf = (start: Instant): string => localDateAt(start, timeZone);

  return (
    <Field
      label={t('staff.propose.nearest')}
      hint={
        query.data &&
        t(starts.length > 0 ? 'staff.propose.oneTap' : 'staff.propose.noneFree')
      }
    >
      {!query.data && (
        <QueryFallback query={query} heights={[2 * sizes.touchTarget]} />
      )}
      {[...new Set(starts.map(dateOf))].map((date) => (
        <Stack key={date} gap="xs">
          <DualDate variant="caption" date={date} today={today} />
          <Row wrap>
            {starts
              .filter((start) => dateOf(start) === date)
              .map((start) => (
                <Button
                  key={start}
                  needsConnection
                  size="small"
                  variant="tinted"
                  style={styles.time}
                  label={dates.time(start, timeZone)}
                  aria-label={t('staff.propose.sendTime', {
                    time: dates.moment(start, timeZone),
                  })}
                  disabled={disabled}
                  onPress={() => onChoose(start)}
                />
              ))}
          </Row>
        </Stack>
      ))}
    </Field>
  );
}

const styles = StyleSheet.create({ time: { minWidth: '22%' } });
