import { type ReactElement, useState } from 'react';

import { Button } from '@/components/button';
import { ConfirmDialog } from '@/components/confirm-dialog';
import { useLanguage } from '@/hooks/use-language';
import { useLeaveQueueMutation } from '@/services/api/queue';

interface LeaveButtonProps {
  venueId: string;
  number: number;
}

export function LeaveButton({
  venueId,
  number,
}: LeaveButtonProps): ReactElement {
  const { t } = useLanguage();
  const [leaveQueue] = useLeaveQueueMutation();
  const [asking, setAsking] = useState(false);

  return (
    <>
      <Button
        variant="dangerTinted"
        size="large"
        label={t('queue.leave')}
        needsConnection
        onPress={() => setAsking(true)}
      />
      {asking && (
        <ConfirmDialog
          title={t('queue.leaveTitle')}
          message={t('queue.leaveWarning', { number })}
          confirmLabel={t('queue.confirmLeave')}
          keepLabel={t('queue.stay')}
          write={() => leaveQueue(venueId).unwrap()}
          onClose={() => setAsking(false)}
        />
      )}
    </>
  );
}
