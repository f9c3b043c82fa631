import { type City, distanceM, type Position } from '@venue-booking/core';
import {
  formatPosition,
  parsePosition,
  type TypedDetails,
} from '@venue-booking/core/forms';
import { type ReactElement, useState } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';

import { Button } from '@/components/button';
import { FormTextField } from '@/components/form-fields';
import { Row, Stack } from '@/components/layout';
import { PinPicker } from '@/components/map/pin-picker';
import { Notice } from '@/components/notice';
import { useLanguage } from '@/hooks/use-language';
import { locate } from '@/services/device/location';

import { useWords } from '../use-words';

/** Further from its city than this, a pin is more likely mistyped than meant. */
const SUSPICIOUS_M = 400_000;

/** The map, the browser's location and pasted text all set the one field. The map starts on `city`. */
export function PositionField({ city }: { city?: City }): ReactElement {
  const { locale, distance } = useLanguage();
  const w = useWords();
  const { control, setValue } = useFormContext<TypedDetails>();
  const typed = useWatch({ control, name: 'position' });
  const [search, setSearch] = useState<'busy' | 'denied' | 'unavailable'>();

  const parsed = parsePosition(typed);
  const position = typeof parsed === 'string' ? undefined : parsed;
  const shown = position ?? city;
  const fromCity = position && city ? distanceM(position, city) : 0;

  function handlePlace(place: Position): void {
    setSearch(undefined);
    setValue('position', formatPosition(place), {
      shouldDirty: true,
      shouldValidate: true,
    });
  }

  async function handleLocate(): Promise<void> {
    setSearch('busy');
    const fix = await locate();
    if (typeof fix === 'string') setSearch(fix);
    else handlePlace(fix);
  }

  return (
    <Stack>
      <FormTextField
        control={control}
        name="position"
        label={w('details.position')}
        hint={w('details.positionHint')}
        explain={typed.trim() ? undefined : w('details.positionNeeded')}
        figures
        autoCapitalize="none"
        autoCorrect={false}
      />
      <Row>
        <Button
          size="small"
          variant="tinted"
          icon="crosshair"
          label={w('details.locate')}
          busy={search === 'busy'}
          onPress={handleLocate}
        />
      </Row>
      {search && search !== 'busy' && (
        <Notice tone="danger" message={w(`details.${search}`)} />
      )}
      {city && fromCity > SUSPICIOUS_M && (
        <Notice
          message={w('details.farAway', {
            distance: distance(fromCity),
            city: city.name[locale],
          })}
        />
      )}
      {shown && <PinPicker position={shown} onChange={handlePlace} />}
    </Stack>
  );
}
