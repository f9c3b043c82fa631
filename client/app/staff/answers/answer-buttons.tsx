import { decide, factsOf, type StaffBooking } from '@venue-booking/core';
import { type ReactElement, type ReactNode, useState } from 'react';

import { Button, type ButtonProps } from '@/components/button';
import { ConfirmDialog } from '@/components/confirm-dialog';
import { Row } from '@/components/layout';
import { useFailureToast } from '@/hooks/use-failure-toast';
import { useLanguage } from '@/hooks/use-language';
import { useNow } from '@/hooks/use-now';
import { failureOf } from '@/services/api/failure';
import type { Answer } from '@/services/api/staff';
import { showToast } from '@/services/toast';

import { ProposeDialog } from './propose-dialog';
import { ReasonDialog } from './reason-dialog';
import type { Answering } from './use-answer';

type Action = Answer['action'];

/** In the order shown; the main one comes last, nearest the thumb. */
const BUTTONS: readonly [Action, Pick<ButtonProps, 'variant' | 'icon'>][] = [
  ['decline', { variant: 'outline' }],
  ['propose', { variant: 'outline' }],
  ['accept', { icon: 'check' }],
  ['cancel', { variant: 'dangerTinted' }],
  ['no_show', { variant: 'outline' }],
  ['complete', { icon: 'check' }],
];

interface AnswerButtonsProps {
  booking: StaffBooking;
  answering: Answering;
  onAnswered?(): void;
  /** Places the buttons and their dialog, when these cannot stand together. */
  layout?(buttons: ReactElement, dialog: ReactNode): ReactElement;
}

const together = (buttons: ReactElement, dialog: ReactNode): ReactElement => (
  <>
    {buttons}
    {dialog}
  </>
);

/** Whatever the rules let staff do to a booking now, and the dialogs that some of it needs. */
export function AnswerButtons({
  booking,
  answering,
  onAnswered,
  layout = together,
}: AnswerButtonsProps): ReactElement {
  const { t } = useLanguage();
  const now = useNow();
  const toastFailure = useFailureToast();
  const [asking, setAsking] = useState<Action | null>(null);
  const [ownWords, setOwnWords] = useState('');
  const { sending, explain } = answering;

  async function send(answer: Answer): Promise<void> {
    await answering.send(answer);
    setAsking(null);
    onAnswered?.();
  }

  function handleFailure(error: unknown): void {
    if (failureOf(error).code !== 'slot_taken') return toastFailure(error);
    showToast('error', t('staff.propose.noRoomToAccept'));
    setAsking('propose');
  }

  function handlePress(action: Action): void {
    if (action === 'accept' || action === 'complete')
      send({ action }).catch(handleFailure);
    else setAsking(action);
  }

  const labelOf = (action: Action): string =>
    booking.status === 'proposed' &&
    (action === 'decline' || action === 'propose')
      ? t(`staff.proposalAction.${action}`)
      : t(`staff.action.${action}`);
  const dialog = {
    booking,
    sending,
    send,
    explain,
    onClose: () => setAsking(null),
  };

  return layout(
    <Row wrap>
      {BUTTONS.filter(
        ([action]) => decide(factsOf(booking), action, 'staff', now).allowed,
      ).map(([action, look]) => (
        <Button
          key={action}
          grow
          needsConnection
          size="small"
          label={labelOf(action)}
          busy={sending?.action === action}
          disabled={sending !== null && sending.action !== action}
          onPress={() => handlePress(action)}
          {...look}
        />
      ))}
    </Row>,
    <>
      {asking === 'propose' && <ProposeDialog {...dialog} />}
      {(asking === 'decline' || asking === 'cancel') && (
        <ReasonDialog
          action={asking}
          ownWords={ownWords}
          onOwnWords={setOwnWords}
          {...dialog}
        />
      )}
      {asking === 'no_show' && (
        <ConfirmDialog
          title={t('staff.noShow.title')}
          message={t('staff.noShow.message')}
          confirmLabel={t('staff.noShow.confirm')}
          keepLabel={t('staff.noShow.keep')}
          write={() => send({ action: 'no_show' })}
          onClose={dialog.onClose}
        />
      )}
    </>,
  );
}
