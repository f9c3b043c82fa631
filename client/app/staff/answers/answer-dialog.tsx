import type { StaffBooking } from '@venue-booking/core';
import { type ReactElement, type ReactNode, useEffect, useState } from 'react';

import { Dialog } from '@/components/dialog';
import { DualDate } from '@/components/dual-date';
import { FormFailure } from '@/components/form-fields';
import { Stack } from '@/components/layout';
import { Text } from '@/components/text';
import { useLanguage } from '@/hooks/use-language';
import type { Failure } from '@/services/api/failure';
import { useStaffBookingQuery } from '@/services/api/staff';
import { showToast } from '@/services/toast';

import { hasChanged, personOf } from '../booking-words';
import type { Answering } from './use-answer';

export interface AnswerDialogProps extends Pick<
  Answering,
  'send' | 'sending' | 'explain'
> {
  booking: StaffBooking;
  onClose(): void;
}

interface FrameProps extends Omit<AnswerDialogProps, 'send'> {
  title: string;
  /** Pinned above the button, as the content may be scrolled anywhere. */
  failure: Failure | null;
  button: ReactNode;
  children: ReactNode;
}

/** Names the booking being answered, and gives way if someone else changes it meanwhile. */
export function AnswerDialog({
  booking,
  sending,
  explain,
  failure,
  button,
  children,
  title,
  onClose,
}: FrameProps): ReactElement {
  const language = useLanguage();
  const [opened] = useState(booking);
  const { data: latest } = useStaffBookingQuery(booking.id);
  const overtaken =
    latest && !sending && hasChanged(opened, latest) ? explain(latest) : null;

  useEffect(() => {
    if (overtaken === null) return;
    showToast('info', overtaken);
    onClose();
  }, [overtaken, onClose]);

  return (
    <Dialog
      title={title}
      onClose={onClose}
      footer={
        <Stack fill gap="sm">
          <FormFailure failure={failure} />
          {button}
        </Stack>
      }
    >
      <Stack gap="xs">
        <Text variant="cardTitle" userText>
          {personOf(booking, language)}
        </Text>
        <DualDate
          variant="caption"
          at={booking.start}
          timeZone={booking.venue.timeZone}
        />
      </Stack>
      {children}
    </Dialog>
  );
}
