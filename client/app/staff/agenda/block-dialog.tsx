import type { Block } from '@venue-booking/core';
import type { ReactElement } from 'react';

import { Button } from '@/components/button';
import { Dialog } from '@/components/dialog';
import { DualDate } from '@/components/dual-date';
import { SummaryRow } from '@/components/summary-row';
import { useFailureToast } from '@/hooks/use-failure-toast';
import { useLanguage } from '@/hooks/use-language';
import { failureOf } from '@/services/api/failure';
import { useRemoveBlockMutation } from '@/services/api/staff';
import { showToast } from '@/services/toast';

import { useVenue } from '../use-venue';
import { blockName, blockScope } from './block-words';

interface BlockDialogProps {
  block: Block;
  onClose(): void;
}

export function BlockDialog({
  block,
  onClose,
}: BlockDialogProps): ReactElement {
  const language = useLanguage();
  const { t } = language;
  const venue = useVenue();
  const toastFailure = useFailureToast();
  const [removeBlock, removing] = useRemoveBlockMutation();

  async function handleRemove(): Promise<void> {
    const { error } = await removeBlock(block.id);
    // Not found means that a colleague has just removed it, which comes to the same.
    if (error && failureOf(error).code !== 'not_found')
      return toastFailure(error);
    showToast('success', t('staff.block.removed'));
    onClose();
  }

  return (
    <Dialog
      title={t('staff.block.detailsTitle')}
      onClose={onClose}
      footer={
        <Button
          grow
          needsConnection
          variant="dangerTinted"
          icon="unlock"
          label={t('staff.block.remove')}
          busy={removing.isLoading}
          onPress={handleRemove}
        />
      }
    >
      <SummaryRow label={t('staff.block.purpose')}>
        {blockName(block, language)}
      </SummaryRow>
      <SummaryRow label={t('staff.block.scope')}>
        {blockScope(block, venue, language)}
      </SummaryRow>
      <SummaryRow label={t('staff.block.from')}>
        <DualDate align="end" at={block.start} timeZone={venue.timeZone} />
      </SummaryRow>
      <SummaryRow label={t('staff.block.until')}>
        <DualDate align="end" at={block.end} timeZone={venue.timeZone} />
      </SummaryRow>
    </Dialog>
  );
}
