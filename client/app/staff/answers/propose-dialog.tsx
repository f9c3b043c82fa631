import {
  type Instant,
  isInBookingWindow,
  isProposable,
  lastBookableDate,
  localDateAt,
  shiftsOn,
} from '@venue-booking/core';
import { type ReactElement, useState } from 'react';

import { Button } from '@/components/button';
import { DateTimeField } from '@/components/date-time-field/date-time-field';
import { Divider } from '@/components/layout';
import { useLanguage } from '@/hooks/use-language';
import { useNow } from '@/hooks/use-now';
import { type Failure, failureOf } from '@/services/api/failure';

import { useVenue } from '../use-venue';
import { AnswerDialog, type AnswerDialogProps } from './answer-dialog';
import { NearestTimes } from './nearest-times';

export function ProposeDialog({
  send,
  ...dialog
}: AnswerDialogProps): ReactElement {
  const { t, dates } = useLanguage();
  const venue = useVenue();
  const now = useNow();
  const { booking, sending } = dialog;
  const current = Date.parse(booking.proposedStart ?? booking.start);
  const [picked, setPicked] = useState<Instant | null>(current);
  const [failure, setFailure] = useState<Failure | null>(null);

  function propose(start: Instant): void {
    setFailure(null);
    send({ action: 'propose', start: new Date(start).toISOString() }).catch(
      (error: unknown) => setFailure(failureOf(error)),
    );
  }

  function objectionTo(start: Instant): string | undefined {
    if (isProposable(venue, booking.service.durationMin, start, now)) return;
    if (!isInBookingWindow(start, now)) return t('staff.propose.outsideWindow');
    const shifts = shiftsOn(venue, localDateAt(start, venue.timeZone));
    if (shifts.length === 0) return t('staff.propose.closedThatDay');
    return t('staff.propose.outsideHours', {
      hours: shifts
        .map(({ open, close }) => dates.timeRange(open, close))
        .join(' · '),
    });
  }

  const objection = picked === null ? undefined : objectionTo(picked);
  const offer = picked === current || objection ? null : picked;

  return (
    <AnswerDialog
      {...dialog}
      title={t('staff.propose.title')}
      failure={failure?.code === 'unauthorized' ? null : failure}
      button={
        <Button
          needsConnection
          icon="send"
          label={
            offer === null
              ? t('staff.propose.send')
              : t('staff.propose.sendTime', {
                  time: dates.time(offer, venue.timeZone),
                })
          }
          disabled={offer === null}
          busy={sending !== null}
          onPress={() => offer !== null && propose(offer)}
        />
      }
    >
      <NearestTimes
        booking={booking}
        disabled={sending !== null}
        onChoose={propose}
      />
      <Divider />
      <DateTimeField
        label={t('staff.propose.anyTime')}
        timeZone={venue.timeZone}
        initial={current}
        firstDate={localDateAt(now, venue.timeZone)}
        lastDate={lastBookableDate(now, venue.timeZone)}
        error={objection}
        onChange={(start) => {
          setPicked(start);
          setFailure(null);
        }}
      />
    </AnswerDialog>
  );
}
