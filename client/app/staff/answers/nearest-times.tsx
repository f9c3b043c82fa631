import { type Instant, type StaffBooking } from '@venue-booking/core';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/button';
import { Field } from '@/components/field';
import { QueryFallback } from '@/components/query-fallback';
import { TimesByDay } from '@/components/times-by-day';
import { useLanguage } from '@/hooks/use-language';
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
  const starts = (query.data?.starts ?? []).filter(
    (start) => start !== booking.proposedStart,
  );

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
      <TimesByDay
        starts={starts}
        timeZone={timeZone}
        renderTime={(start) => (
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
            onPress={() => onChoose(Date.parse(start))}
          />
        )}
      />
    </Field>
  );
}

const styles = StyleSheet.create({ time: { minWidth: '22%' } });
