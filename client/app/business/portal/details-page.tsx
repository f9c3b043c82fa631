import { nearestCity } from '@venue-booking/core';
import { detailsForm, typedDetailsOf } from '@venue-booking/core/forms';
import type { ReactElement } from 'react';

import { useSchemaForm } from '@/hooks/use-schema-form';

import { AboutPanel, AddressFields } from '../editors/details-fields';
import { PositionField } from '../editors/position-field';
import { TimeZoneField } from '../editors/region-fields';
import { Panel } from '../parts/panel';
import { useWords } from '../use-words';
import { type PageProps, VenueForm } from './venue-form';

export function DetailsPage({ venue }: PageProps): ReactElement {
  const w = useWords();
  const form = useSchemaForm(detailsForm, typedDetailsOf(venue));
  return (
    <VenueForm form={form}>
      <AboutPanel />
      <Panel title={w('details.where')}>
        <AddressFields />
        <TimeZoneField />
        <PositionField city={nearestCity(venue)} />
      </Panel>
    </VenueForm>
  );
}
