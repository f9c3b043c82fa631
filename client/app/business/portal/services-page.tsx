import { isolate, LIMITS, type Service } from '@venue-booking/core';
import { capacityForm } from '@venue-booking/core/forms';
import { type ReactElement, useState } from 'react';

import { Button } from '@/components/button';
import { ConfirmDialog } from '@/components/confirm-dialog';
import { IconButton } from '@/components/icon-button';
import { Row } from '@/components/layout';
import { Notice } from '@/components/notice';
import { useLanguage } from '@/hooks/use-language';
import { useSchemaForm } from '@/hooks/use-schema-form';
import { useRetireServiceMutation } from '@/services/api/business';

import { CapacityFields } from '../editors/capacity-fields';
import { Panel } from '../parts/panel';
import { ServiceCard } from '../parts/service-card';
import { useWords } from '../use-words';
import { ServiceDialog } from './service-dialog';
import { type PageProps, VenueForm } from './venue-form';

function CapacityPanel({ venue }: PageProps): ReactElement {
  const w = useWords();
  const { maxConcurrent, acceptsQueue, services } = venue;
  const form = useSchemaForm(capacityForm, {
    maxConcurrent: String(maxConcurrent ?? ''),
    acceptsQueue,
  });
  const largest = Math.max(...services.map((each) => each.capacityPerSlot));

  return (
    <Panel title={w('capacity.title')}>
      <VenueForm form={form}>
        <CapacityFields hint={w('capacity.hintOrBlank')} />
        {services.length > 0 && largest < (maxConcurrent ?? 0) && (
          <Notice tone="neutral" message={w('capacity.lower')} />
        )}
      </VenueForm>
    </Panel>
  );
}

export function ServicesPage({ venue }: PageProps): ReactElement {
  const { locale } = useLanguage();
  const w = useWords();
  const [retire] = useRetireServiceMutation();
  const [editing, setEditing] = useState<{ service?: Service }>();
  const [retiring, setRetiring] = useState<Service>();
  const named = ({ name }: Service) => ({ name: isolate(name[locale]) });

  return (
    <>
      <Panel>
        {venue.services.length === 0 && (
          <Notice message={w('services.needed')} />
        )}
        {venue.services.map((service) => (
          <ServiceCard
            key={service.id}
            service={service}
            detail={w('services.atOnce', { number: service.capacityPerSlot })}
          >
            <IconButton
              icon="edit-2"
              label={w('editNamed', named(service))}
              onPress={() => setEditing({ service })}
            />
            <IconButton
              icon="archive"
              label={w('services.retireNamed', named(service))}
              onPress={() => setRetiring(service)}
            />
          </ServiceCard>
        ))}
        {venue.services.length < LIMITS.services && (
          <Row>
            <Button
              variant="tinted"
              icon="plus"
              label={w('services.add')}
              onPress={() => setEditing({})}
            />
          </Row>
        )}
      </Panel>
      <CapacityPanel venue={venue} />

      {editing && (
        <ServiceDialog
          venue={venue}
          service={editing.service}
          onClose={() => setEditing(undefined)}
        />
      )}
      {retiring && (
        <ConfirmDialog
          title={w('services.retireTitle')}
          message={w('services.retireText', named(retiring))}
          confirmLabel={w('services.retire')}
          keepLabel={w('keep')}
          write={() => retire(retiring.id).unwrap()}
          onClose={() => setRetiring(undefined)}
        />
      )}
    </>
  );
}
