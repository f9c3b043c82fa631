import { nearestCity, type Service } from '@venue-booking/core';
import { serviceForm, typedServiceOf } from '@venue-booking/core/forms';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';

import { FormDialog } from '@/components/form-dialog';
import { Text } from '@/components/text';
import { useSchemaForm } from '@/hooks/use-schema-form';
import { useSaveServiceMutation } from '@/services/api/business';

import { CurrencyField } from '../editors/region-fields';
import { ServiceFields } from '../editors/service-fields';
import { BLANK_SERVICE } from '../editors/suggestions';
import { FormBody } from '../parts/form-body';
import { useWords } from '../use-words';
import type { PageProps } from './venue-form';

interface ServiceDialogProps extends PageProps {
  /** Left out to add one. */
  service?: Service;
  onClose(): void;
}

export function ServiceDialog({
  venue,
  service,
  onClose,
}: ServiceDialogProps): ReactElement {
  const w = useWords();
  const [saveService] = useSaveServiceMutation();
  const form = useSchemaForm(
    serviceForm,
    service
      ? typedServiceOf(service)
      : {
          ...BLANK_SERVICE,
          currency: (venue.services[0] ?? nearestCity(venue)).currency,
          capacityPerSlot: venue.maxConcurrent ?? 1,
        },
  );
  const currency = useWatch({ control: form.control, name: 'currency' });

  return (
    <FormDialog
      title={w(service ? 'services.edit' : 'services.add')}
      form={form}
      save={(values) => saveService({ ...values, id: service?.id }).unwrap()}
      onClose={onClose}
    >
      <FormBody form={form}>
        <ServiceFields currency={currency} />
        <CurrencyField />
        {service && <Text variant="caption">{w('services.editNote')}</Text>}
      </FormBody>
    </FormDialog>
  );
}
