import { type Category, type Currency, LIMITS } from '@venue-booking/core';
import { firstServicesForm } from '@venue-booking/core/forms';
import type { ReactElement } from 'react';
import { useFieldArray } from 'react-hook-form';

import { Chip } from '@/components/chip';
import { Field } from '@/components/field';
import { IconButton } from '@/components/icon-button';
import { Row } from '@/components/layout';
import { useLanguage } from '@/hooks/use-language';

import { CapacityFields } from '../editors/capacity-fields';
import { ServiceFields } from '../editors/service-fields';
import {
  BLANK_SERVICE,
  serviceIdeas,
  suggestedServices,
} from '../editors/suggestions';
import { FormBody } from '../parts/form-body';
import { Panel } from '../parts/panel';
import { useWords } from '../use-words';
import { StepPage, type StepProps } from './step-page';
import { useDraftForm } from './use-draft-form';

interface ServicesStepProps extends StepProps {
  category: Category;
  currency: Currency;
}

export function ServicesStep({
  category,
  currency,
  onBack,
  onNext,
}: ServicesStepProps): ReactElement {
  const { locale } = useLanguage();
  const w = useWords();
  const form = useDraftForm(
    'services',
    firstServicesForm(currency),
    suggestedServices(category),
  );
  const { fields, append, remove } = useFieldArray({
    control: form.control,
    name: 'services',
  });
  const ideas = serviceIdeas(category).filter(
    (idea) => !fields.some(({ name }) => name.en === idea.name.en),
  );
  const noneLeft = fields.length === 0 && form.formState.isSubmitted;

  return (
    <StepPage
      step="services"
      onBack={onBack}
      onNext={form.submit(async () => onNext())}
    >
      <FormBody form={form}>
        <Panel title={w('capacity.title')}>
          <CapacityFields hint={w('capacity.hint')} />
        </Panel>
        {fields.map(({ id }, index) => {
          const name = w('services.numbered', { number: index + 1 });
          return (
            <Panel
              key={id}
              title={name}
              action={
                <IconButton
                  icon="trash-2"
                  label={w('removeNamed', { name })}
                  onPress={() => remove(index)}
                />
              }
            >
              <ServiceFields
                prefix={`services.${index}.`}
                currency={currency}
                capacityHint={w('services.capacityHint')}
              />
            </Panel>
          );
        })}
        {fields.length < LIMITS.services && (
          <Field
            label={w('services.add')}
            error={noneLeft ? w('services.needed') : undefined}
          >
            <Row wrap>
              {ideas.map((idea) => (
                <Chip
                  key={idea.name.en}
                  icon="plus"
                  label={idea.name[locale]}
                  onPress={() =>
                    append(idea, {
                      focusName: `services.${fields.length}.priceMinor`,
                    })
                  }
                />
              ))}
              <Chip
                icon="edit-2"
                label={w('services.other')}
                onPress={() => append(BLANK_SERVICE)}
              />
            </Row>
          </Field>
        )}
      </FormBody>
    </StepPage>
  );
}
