import { CITIES, type City, type FieldCode } from '@venue-booking/core';
import { firstDetailsForm } from '@venue-booking/core/forms';
import { type ReactElement, useEffect, useState } from 'react';
import { useController } from 'react-hook-form';

import { CityPicker } from '@/components/city-picker';
import { Text } from '@/components/text';
import { useLanguage } from '@/hooks/use-language';
import { useUser } from '@/hooks/use-session';
import { colors } from '@/theme';

import { AboutPanel, AddressFields } from '../editors/details-fields';
import { PositionField } from '../editors/position-field';
import { CurrencyField, TimeZoneField } from '../editors/region-fields';
import { Columns } from '../parts/columns';
import { FormBody } from '../parts/form-body';
import { Panel } from '../parts/panel';
import { PickerField } from '../parts/picker-field';
import { useWords } from '../use-words';
import { StepPage, type StepProps } from './step-page';
import { useDraftForm } from './use-draft-form';

interface DetailsStepProps extends StepProps {
  /** Only the server can tell a real number, so it may send the owner back here. */
  phoneRefusal?: FieldCode;
}

export function DetailsStep({
  phoneRefusal,
  onBack,
  onNext,
}: DetailsStepProps): ReactElement {
  const { t, locale } = useLanguage();
  const w = useWords();
  const form = useDraftForm('details', firstDetailsForm, {
    name: { ar: '', en: '' },
    phone: useUser()?.phone,
    address: '',
    addressAr: '',
    position: '',
  });
  const { control, setError, setValue } = form;
  const { field, fieldState } = useController({ control, name: 'cityId' });
  const city = CITIES.find(({ id }) => id === field.value);
  const cityName = city?.name[locale] ?? t('places.chooseCity');
  const [picking, setPicking] = useState(false);

  useEffect(() => {
    if (phoneRefusal)
      setError('phone', { message: phoneRefusal }, { shouldFocus: true });
  }, [phoneRefusal, setError]);

  function handleCity({ id, timeZone, currency }: City): void {
    setValue('timeZone', timeZone);
    setValue('currency', currency);
    field.onChange(id);
    setPicking(false);
  }

  return (
    <StepPage
      step="details"
      onBack={onBack}
      onNext={form.submit(async () => onNext())}
    >
      <FormBody form={form}>
        <AboutPanel />
        <Panel title={w('details.where')}>
          <AddressFields />
          <Columns narrowest={200}>
            <PickerField
              label={w('details.city')}
              error={fieldState.error && w('details.cityNeeded')}
              spoken={cityName}
              onPress={() => setPicking(true)}
            >
              <Text variant="lead" color={city && colors.heading}>
                {cityName}
              </Text>
            </PickerField>
            {city && <TimeZoneField />}
            {city && <CurrencyField />}
          </Columns>
          <PositionField city={city} />
        </Panel>
      </FormBody>
      {picking && (
        <CityPicker
          selectedId={city?.id}
          onChoose={handleCity}
          onClose={() => setPicking(false)}
        />
      )}
    </StepPage>
  );
}
