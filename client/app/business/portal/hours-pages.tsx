import { hoursForm, typedWeekOf } from '@venue-booking/core/forms';
import { parseInput } from '@venue-booking/core/schemas';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';

import { useSchemaForm } from '@/hooks/use-schema-form';

import { AffectedBookings } from '../editors/affected-bookings';
import { SpecialHoursPanel } from '../editors/special-hours-panel';
import { WeekEditor } from '../editors/week-editor';
import { Panel } from '../parts/panel';
import { type PageProps, useSaveVenue, VenueForm } from './venue-form';

export function HoursPage({ venue }: PageProps): ReactElement {
  const form = useSchemaForm(hoursForm, { week: typedWeekOf(venue.hours) });
  const parsed = parseInput(hoursForm, useWatch({ control: form.control }));
  return (
    <VenueForm form={form}>
      <Panel>
        <WeekEditor />
        {parsed.valid && (
          <AffectedBookings schedule={{ ...venue, ...parsed.value }} />
        )}
      </Panel>
    </VenueForm>
  );
}

export function SpecialHoursPage({ venue }: PageProps): ReactElement {
  const save = useSaveVenue();
  return (
    <SpecialHoursPanel
      schedule={venue}
      onSave={(specialHours) => save({ specialHours })}
    />
  );
}
