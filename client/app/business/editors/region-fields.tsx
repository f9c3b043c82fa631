import { CITIES, CURRENCIES, timeZoneNames } from '@venue-booking/core';
import type { ReactElement } from 'react';

import { useLanguage } from '@/hooks/use-language';

import { FormSelect } from '../parts/select';
import { useWords } from '../use-words';

/** Each of the region's zones goes by the name of its first city. */
const ZONE_CITIES = CITIES.filter(
  (city) => CITIES.find(({ timeZone }) => timeZone === city.timeZone) === city,
);

const OTHER_ZONES = timeZoneNames().filter(
  (zone) => !ZONE_CITIES.some(({ timeZone }) => timeZone === zone),
);

export function TimeZoneField(): ReactElement {
  const { t, locale } = useLanguage();
  const w = useWords();
  return (
    <FormSelect name="timeZone" label={w('details.timeZone')}>
      <optgroup label={w('details.regionZones')}>
        {ZONE_CITIES.map(({ timeZone, name }) => (
          <option key={timeZone} value={timeZone}>
            {t('calendar.cityTime', { city: name[locale] })}
          </option>
        ))}
      </optgroup>
      <optgroup label={w('details.otherZones')} dir="auto">
        {OTHER_ZONES.map((zone) => (
          <option key={zone}>{zone}</option>
        ))}
      </optgroup>
    </FormSelect>
  );
}

export function CurrencyField(): ReactElement {
  const w = useWords();
  const names = new Intl.DisplayNames(useLanguage().locale, {
    type: 'currency',
  });
  return (
    <FormSelect name="currency" label={w('details.currency')}>
      {CURRENCIES.map((currency) => (
        <option key={currency} value={currency}>
          {names.of(currency)}
        </option>
      ))}
    </FormSelect>
  );
}
