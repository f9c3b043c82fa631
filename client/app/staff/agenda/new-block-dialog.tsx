import {
  type Agenda,
  type FieldErrors,
  LIMITS,
  overlaps,
  READY_BLOCK_LABELS,
  type Span,
} from '@venue-booking/core';
import { newBlock, parseInput } from '@venue-booking/core/schemas';
import type { ReactElement } from 'react';

import { Button } from '@/components/button';
import { ChoiceField } from '@/components/choice-field';
import { DateTimeField } from '@/components/date-time-field/date-time-field';
import { Dialog } from '@/components/dialog';
import { Notice } from '@/components/notice';
import { TextField } from '@/components/text-field';
import { useFailureToast } from '@/hooks/use-failure-toast';
import { useLanguage } from '@/hooks/use-language';
import { useNow } from '@/hooks/use-now';
import { failureOf } from '@/services/api/failure';
import { useAddBlockMutation } from '@/services/api/staff';
import { showToast } from '@/services/toast';

import { useVenue } from '../use-venue';
import { agendaRange } from './agenda-range';
import { bookingHolds } from './entries';
import { type BlockDraft, useBlockDraft } from './use-block-draft';

interface NewBlockDialogProps {
  tapped: Span;
  agenda: Agenda;
  onClose(): void;
}

export function NewBlockDialog({
  tapped,
  agenda,
  onClose,
}: NewBlockDialogProps): ReactElement {
  const { t, locale, dates, duration, fieldError } = useLanguage();
  const { services, timeZone } = useVenue();
  const now = useNow();
  const toastFailure = useFailureToast();
  const [addBlock, adding] = useAddBlockMutation();
  const { draft, span, lengths, change } = useBlockDraft(tapped, agenda);
  const { today, last } = agendaRange(now, timeZone);
  const calendar = { timeZone, firstDate: today, lastDate: last };

  const block = span && {
    start: new Date(span.start).toISOString(),
    end: new Date(span.end).toISOString(),
    serviceId: draft.serviceId,
    label: draft.purpose === 'other' ? draft.ownLabel : draft.purpose,
  };
  const checked = block && parseInput(newBlock, block);
  const errors: FieldErrors = checked?.valid === false ? checked.fields : {};
  const over = span !== null && span.end <= now;
  const standing =
    span && draft.serviceId === null
      ? bookingHolds(agenda).filter((hold) => overlaps(hold, span)).length
      : 0;

  async function handleBlock(): Promise<void> {
    if (!block) return;
    const { error } = await addBlock(block);
    if (failureOf(error).code === 'slot_taken')
      return showToast('error', t('staff.block.noRoom'));
    if (error) return toastFailure(error);
    showToast('success', t('staff.block.added'));
    onClose();
  }

  return (
    <Dialog
      title={t('staff.block.title')}
      onClose={onClose}
      footer={
        <Button
          grow
          needsConnection
          icon="lock"
          label={
            span
              ? t('staff.block.confirm', {
                  from: dates.time(span.start, timeZone),
                  until: dates.time(span.end, timeZone),
                })
              : t('staff.block.title')
          }
          disabled={!checked?.valid || over}
          busy={adding.isLoading}
          onPress={handleBlock}
        />
      }
    >
      <ChoiceField<BlockDraft['purpose']>
        label={t('staff.block.purpose')}
        choices={[...READY_BLOCK_LABELS, 'other' as const].map((value) => ({
          value,
          label: t(`staff.block.labels.${value}`),
        }))}
        value={draft.purpose}
        onChange={(purpose) => change({ purpose })}
      />
      {draft.purpose === 'other' && (
        <TextField
          autoFocus
          label={t('staff.block.ownLabel')}
          characterLimit={LIMITS.blockLabel}
          error={fieldError(errors.label)}
          value={draft.ownLabel}
          onChangeText={(ownLabel) => change({ ownLabel })}
        />
      )}
      <ChoiceField<string | null>
        label={t('staff.block.scope')}
        hint={t(
          draft.serviceId ? 'staff.block.onePlace' : 'staff.block.everyPlace',
        )}
        choices={[
          { value: null, label: t('staff.block.wholeVenue') },
          ...services.map(({ id, name }) => ({
            value: id,
            label: name[locale],
          })),
        ]}
        value={draft.serviceId}
        onChange={(serviceId) => change({ serviceId })}
      />
      <DateTimeField
        {...calendar}
        label={t('staff.block.from')}
        initial={tapped.start}
        error={over ? t('staff.block.over') : undefined}
        onChange={(start) => change({ start })}
      />
      <ChoiceField<BlockDraft['length']>
        label={t('staff.block.length')}
        choices={[
          ...lengths.map((value) => ({ value, label: duration(value) })),
          { value: 'until', label: t('staff.block.otherLength') },
        ]}
        value={draft.length}
        onChange={(length) => change({ length, end: span?.end ?? tapped.end })}
      />
      {draft.length === 'until' && (
        <DateTimeField
          {...calendar}
          label={t('staff.block.until')}
          initial={draft.end ?? tapped.end}
          error={
            errors.end === 'too_big'
              ? t('staff.block.tooLong', { days: LIMITS.longestBlockDays })
              : fieldError(errors.end)
          }
          onChange={(end) => change({ end })}
        />
      )}
      {standing > 0 && (
        <Notice message={t('staff.block.keepsBookings', { count: standing })} />
      )}
    </Dialog>
  );
}
