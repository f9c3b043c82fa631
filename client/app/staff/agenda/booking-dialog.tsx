import type { StaffBooking } from '@venue-booking/core';
import type { ReactElement } from 'react';

import { Dialog } from '@/components/dialog';
import { Notice } from '@/components/notice';
import { StatusBadge } from '@/components/tag';
import { useLanguage } from '@/hooks/use-language';
import { useStaffBookingQuery } from '@/services/api/staff';

import { AnswerButtons } from '../answers/answer-buttons';
import { useAnswer } from '../answers/use-answer';
import { BookingDetails } from '../booking-details';
import { hasChanged } from '../booking-words';

interface BookingDialogProps {
  /** As the agenda showed it. The dialog keeps up with later changes by itself. */
  opened: StaffBooking;
  onClose(): void;
}

export function BookingDialog({
  opened,
  onClose,
}: BookingDialogProps): ReactElement {
  const { t } = useLanguage();
  const { data: booking = opened } = useStaffBookingQuery(opened.id);
  const answering = useAnswer(booking);

  return (
    <AnswerButtons
      booking={booking}
      answering={answering}
      onAnswered={onClose}
      layout={(buttons, question) => (
        <Dialog
          title={t('staff.booking.title')}
          above={question}
          onClose={onClose}
        >
          {hasChanged(opened, booking) && (
            <Notice tone="blue" message={answering.explain(booking)} />
          )}
          <BookingDetails
            booking={booking}
            badge={<StatusBadge status={booking.status} />}
          />
          {buttons}
        </Dialog>
      )}
    />
  );
}
