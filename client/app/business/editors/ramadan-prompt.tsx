import {
  localDateAt,
  type Schedule,
  type SpecialHours,
} from '@venue-booking/core';
import { ALL_OF_RAMADAN, lacksRamadanHours } from '@venue-booking/core/forms';
import { type ReactElement, useState } from 'react';

import { Button } from '@/components/button';
import { Row } from '@/components/layout';
import { Notice } from '@/components/notice';
import { SpecialHoursDates } from '@/components/opening-hours';
import { useNow } from '@/hooks/use-now';

import { useWords } from '../use-words';
import { SpecialHoursDialog } from './special-hours-dialog';
import { OCCASIONS } from './suggestions';

export interface SpecialHoursEditing {
  schedule: Schedule;
  onSave(all: SpecialHours[]): Promise<unknown>;
}

/** Asks for Ramadan's hours once it can be booked, until the venue has some. */
export function RamadanPrompt({
  schedule,
  onSave,
}: SpecialHoursEditing): ReactElement | null {
  const w = useWords();
  const today = localDateAt(useNow(), schedule.timeZone);
  const [editing, setEditing] = useState(false);
  if (!lacksRamadanHours(schedule, today)) return null;

  return (
    <Notice icon="moon" message={w('special.ramadanComing')}>
      <SpecialHoursDates special={ALL_OF_RAMADAN} today={today} />
      <Row>
        <Button
          size="small"
          variant="outline"
          label={w('special.setRamadan')}
          onPress={() => setEditing(true)}
        />
      </Row>
      {editing && (
        <SpecialHoursDialog
          special={OCCASIONS.ramadan}
          schedule={schedule}
          today={today}
          onSave={onSave}
          onClose={() => setEditing(false)}
        />
      )}
    </Notice>
  );
}
