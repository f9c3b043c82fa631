import {
  daysBetween,
  HOUR,
  localDateAt,
  type StaffBooking,
} from '@venue-booking/core';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/card';
import { Row } from '@/components/layout';
import { Notice } from '@/components/notice';
import { StatusBadge, Tag } from '@/components/tag';
import { useLanguage } from '@/hooks/use-language';
import { useNow } from '@/hooks/use-now';
import { useStaffBookingQuery } from '@/services/api/staff';
import { sizes } from '@/theme';

import { AnswerButtons } from '../answers/answer-buttons';
import { useAnswer } from '../answers/use-answer';
import { BookingDetails } from '../booking-details';
import { hasChanged, personOf } from '../booking-words';

const URGENT = 2 * HOUR;

interface RequestCardProps {
  booking: StaffBooking;
  /** It has left the list, and stays only to say how it ended. */
  gone: boolean;
}

export function RequestCard({ booking, gone }: RequestCardProps): ReactElement {
  const language = useLanguage();
  const answering = useAnswer(booking);
  const { data: latest } = useStaffBookingQuery(booking.id, { skip: !gone });
  const ended =
    answering.answered ??
    (gone && latest && hasChanged(booking, latest) ? latest : null);

  return (
    <Card role="group" aria-label={personOf(booking, language)}>
      <BookingDetails
        booking={booking}
        badge={
          ended ? (
            <StatusBadge status={ended.status} />
          ) : (
            <Row wrap gap="xs">
              <NearDay booking={booking} />
              <TimeLeft booking={booking} />
            </Row>
          )
        }
      />
      {ended ? (
        <View role="status" style={styles.outcome}>
          {answering.answered ? (
            <Notice
              tone="green"
              icon="check"
              message={language.t('staff.inbox.answerSent')}
            />
          ) : (
            <Notice tone="blue" message={answering.explain(ended)} />
          )}
        </View>
      ) : (
        <AnswerButtons booking={booking} answering={answering} />
      )}
    </Card>
  );
}

function NearDay({ booking }: { booking: StaffBooking }): ReactElement | null {
  const { dates } = useLanguage();
  const { timeZone } = booking.venue;
  const today = localDateAt(useNow(), timeZone);
  const date = localDateAt(
    Date.parse(booking.proposedStart ?? booking.start),
    timeZone,
  );
  return daysBetween(today, date) > 1 ? null : (
    <Tag tone="neutral" label={dates.relativeDay(date, today)} />
  );
}

function TimeLeft({ booking }: { booking: StaffBooking }): ReactElement {
  const { t, timeLeft } = useLanguage();
  const left = Date.parse(booking.expiresAt ?? booking.start) - useNow();
  if (left <= 0) return <StatusBadge status="expired" />;

  const time = timeLeft(left);
  return booking.status === 'proposed' ? (
    <Tag tone="indigo" label={t('staff.inbox.offerEndsIn', { time })} />
  ) : (
    <Tag
      tone={left <= URGENT ? 'danger' : 'warning'}
      label={t('staff.inbox.answerWithin', { time })}
    />
  );
}

const styles = StyleSheet.create({
  outcome: { minHeight: sizes.touchTarget },
});
