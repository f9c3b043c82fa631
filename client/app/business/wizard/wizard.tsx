import type { FieldCode } from '@venue-booking/core';
import {
  firstDetailsForm,
  firstServicesForm,
  hoursForm,
} from '@venue-booking/core/forms';
import { parseInput } from '@venue-booking/core/schemas';
import { type ReactElement, useState } from 'react';

import { useAppDispatch, useAppSelector } from '@/hooks/use-store';
import { draftChanged, selectVenueDraft } from '@/services/store/venue-draft';

import { suggestedHours, suggestedServices } from '../editors/suggestions';
import { DetailsStep } from './details-step';
import { HoursStep } from './hours-step';
import { PreviewStep } from './preview-step';
import { ServicesStep } from './services-step';
import type { StepProps } from './step-page';

/** Shows the step that the owner reached. Each builds on the ones before, so it needs them complete. */
export function Wizard({ onLeave }: { onLeave(): void }): ReactElement {
  const dispatch = useAppDispatch();
  const draft = useAppSelector(selectVenueDraft) ?? {};
  const { step = 0, specialHours = [] } = draft;
  const [phoneRefusal, setPhoneRefusal] = useState<FieldCode>();

  function goTo(next: number, refusal?: FieldCode): void {
    setPhoneRefusal(refusal);
    dispatch(draftChanged({ step: next }));
  }

  const movesFrom = (here: number): StepProps => ({
    onBack: () => (here === 0 ? onLeave() : goTo(here - 1)),
    onNext: () => goTo(here + 1),
  });

  const details = parseInput(firstDetailsForm, draft.details);
  if (step === 0 || !details.valid)
    return <DetailsStep phoneRefusal={phoneRefusal} {...movesFrom(0)} />;

  const { cityId, currency, position, ...about } = details.value;
  const { category, timeZone } = about;
  const hours = parseInput(hoursForm, draft.hours ?? suggestedHours(category));
  if (step === 1 || !hours.valid)
    return (
      <HoursStep
        category={category}
        timeZone={timeZone}
        specialHours={specialHours}
        {...movesFrom(1)}
      />
    );

  const services = parseInput(
    firstServicesForm(currency),
    draft.services ?? suggestedServices(category),
  );
  if (step === 2 || !services.valid)
    return (
      <ServicesStep category={category} currency={currency} {...movesFrom(2)} />
    );

  return (
    <PreviewStep
      venue={{
        ...about,
        ...position,
        ...hours.value,
        ...services.value,
        specialHours,
      }}
      onBack={movesFrom(3).onBack}
      onPhoneRefused={(code) => goTo(0, code)}
    />
  );
}
