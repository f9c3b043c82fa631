import type { Category, SpecialHours } from '@venue-booking/core';
import { hoursForm } from '@venue-booking/core/forms';
import { parseInput } from '@venue-booking/core/schemas';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';

import { useAppDispatch } from '@/hooks/use-store';
import { draftChanged } from '@/services/store/venue-draft';

import { SpecialHoursPanel } from '../editors/special-hours-panel';
import { suggestedHours } from '../editors/suggestions';
import { WeekEditor } from '../editors/week-editor';
import { FormBody } from '../parts/form-body';
import { Panel } from '../parts/panel';
import { useWords } from '../use-words';
import { StepPage, type StepProps } from './step-page';
import { useDraftForm } from './use-draft-form';

interface HoursStepProps extends StepProps {
  category: Category;
  timeZone: string;
  specialHours: SpecialHours[];
}

export function HoursStep({
  category,
  timeZone,
  specialHours,
  onBack,
  onNext,
}: HoursStepProps): ReactElement {
  const w = useWords();
  const dispatch = useAppDispatch();
  const form = useDraftForm('hours', hoursForm, suggestedHours(category));
  const parsed = parseInput(hoursForm, useWatch({ control: form.control }));
  const hours = parsed.valid ? parsed.value.hours : [];

  return (
    <StepPage
      step="hours"
      onBack={onBack}
      onNext={form.submit(async () => onNext())}
    >
      <FormBody form={form}>
        <Panel>
          <WeekEditor />
        </Panel>
      </FormBody>
      <SpecialHoursPanel
        title={w('special.title')}
        schedule={{ timeZone, hours, specialHours }}
        onSave={async (all) => dispatch(draftChanged({ specialHours: all }))}
      />
    </StepPage>
  );
}
