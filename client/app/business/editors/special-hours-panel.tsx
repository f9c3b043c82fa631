import { LIMITS, localDateAt, type SpecialHours } from '@venue-booking/core';
import { type ReactElement, useState } from 'react';

import { Chip } from '@/components/chip';
import { ConfirmDialog } from '@/components/confirm-dialog';
import { Field } from '@/components/field';
import { Row } from '@/components/layout';
import { useLanguage } from '@/hooks/use-language';
import { useNow } from '@/hooks/use-now';

import { Panel } from '../parts/panel';
import { useWords } from '../use-words';
import { RamadanPrompt, type SpecialHoursEditing } from './ramadan-prompt';
import { SpecialHoursCard } from './special-hours-card';
import { SpecialHoursDialog } from './special-hours-dialog';
import { OCCASIONS } from './suggestions';

export function SpecialHoursPanel({
  title,
  schedule,
  onSave,
}: SpecialHoursEditing & { title?: string }): ReactElement {
  const { t } = useLanguage();
  const w = useWords();
  const today = localDateAt(useNow(), schedule.timeZone);
  const [editing, setEditing] = useState<SpecialHours>();
  const [removing, setRemoving] = useState<SpecialHours>();
  const { specialHours } = schedule;

  const occasions = (
    Object.keys(OCCASIONS) as (keyof typeof OCCASIONS)[]
  ).filter(
    (occasion) =>
      !specialHours.some(({ from }) => from === OCCASIONS[occasion].from),
  );
  const closedToday: SpecialHours = {
    calendar: 'gregorian',
    from: today,
    to: today,
    hours: [],
  };

  return (
    <Panel title={title} lead={w('special.lead')}>
      <RamadanPrompt schedule={schedule} onSave={onSave} />
      {specialHours.map((special, index) => (
        <SpecialHoursCard
          key={index}
          special={special}
          schedule={schedule}
          today={today}
          onEdit={() => setEditing(special)}
          onRemove={() => setRemoving(special)}
        />
      ))}
      {specialHours.length < LIMITS.specialHours && (
        <Field label={w('special.add')}>
          <Row wrap>
            {occasions.map((occasion) => (
              <Chip
                key={occasion}
                icon="plus"
                label={t(`calendar.occasion.${occasion}`)}
                onPress={() => setEditing(OCCASIONS[occasion])}
              />
            ))}
            <Chip
              icon="calendar"
              label={w('special.other')}
              onPress={() => setEditing(closedToday)}
            />
          </Row>
        </Field>
      )}

      {editing && (
        <SpecialHoursDialog
          special={editing}
          schedule={schedule}
          today={today}
          onSave={onSave}
          onClose={() => setEditing(undefined)}
        />
      )}
      {removing && (
        <ConfirmDialog
          title={w('special.removeTitle')}
          message={w('special.removeText')}
          confirmLabel={w('remove')}
          keepLabel={w('keep')}
          write={() =>
            onSave(specialHours.filter((other) => other !== removing))
          }
          onClose={() => setRemoving(undefined)}
        />
      )}
    </Panel>
  );
}
