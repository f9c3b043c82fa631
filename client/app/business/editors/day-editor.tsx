import { LIMITS } from '@venue-booking/core';
import type { TypedDay, TypedShift } from '@venue-booking/core/forms';
import type { ReactElement } from 'react';
import type { FieldErrors } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/button';
import { Row, Stack } from '@/components/layout';
import { Text } from '@/components/text';
import { Toggle } from '@/components/toggle';
import { Touchable } from '@/components/touchable';
import { useLanguage } from '@/hooks/use-language';
import { textLength } from '@/services/device/fonts';
import { colors, sizes, space } from '@/theme';

import { useWords } from '../use-words';
import { ShiftRow } from './shift-row';

const MOST_SHIFTS = LIMITS.shiftsPerWeek / 7;

interface ShiftsProps {
  day: string;
  value: TypedDay;
  errors?: FieldErrors<TypedDay>;
  onChange(value: TypedDay): void;
  onCopy?: () => void;
}

/** An open day's shifts, with the buttons that add one and that copy them to the whole week. */
export function DayShifts({
  day,
  value,
  errors,
  onChange,
  onCopy,
}: ShiftsProps): ReactElement {
  const w = useWords();
  const { shifts } = value;
  const setShifts = (changed: TypedShift[]): void =>
    onChange({ ...value, shifts: changed });

  return (
    <Row wrap align="flex-start">
      <Stack gap="sm" style={styles.times}>
        {shifts.map((shift, index) => (
          <ShiftRow
            key={index}
            place={{ day, shift: index + 1 }}
            value={shift}
            errors={errors?.shifts?.[index]}
            onChange={(changed) => setShifts(shifts.with(index, changed))}
            onRemove={
              shifts.length > 1
                ? () => setShifts(shifts.toSpliced(index, 1))
                : undefined
            }
          />
        ))}
      </Stack>
      <Row wrap gap="xs">
        {shifts.length < MOST_SHIFTS && (
          <Button
            size="small"
            variant="quiet"
            icon="plus"
            label={w('hours.addShift')}
            aria-label={w('hours.addShiftTo', { day })}
            style={styles.action}
            onPress={() => setShifts([...shifts, { open: '', close: '' }])}
          />
        )}
        {onCopy && (
          <Button
            size="small"
            variant="quiet"
            icon="copy"
            label={w('hours.copy')}
            aria-label={w('hours.copyFrom', { day })}
            style={styles.action}
            onPress={onCopy}
          />
        )}
      </Row>
    </Row>
  );
}

export function DayEditor(props: ShiftsProps): ReactElement {
  const { t } = useLanguage();
  const { day, value, onChange } = props;
  return (
    <Row wrap align="flex-start">
      <Touchable
        role="switch"
        aria-checked={value.isOpen}
        style={styles.day}
        onPress={() => onChange({ ...value, isOpen: !value.isOpen })}
      >
        <Toggle on={value.isOpen} />
        <Text variant="label">{day}</Text>
      </Touchable>
      {value.isOpen ? (
        <View style={styles.times}>
          <DayShifts {...props} />
        </View>
      ) : (
        <Row style={styles.closed}>
          <Text color={colors.muted}>{t('hours.closed')}</Text>
        </Row>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  day: {
    flexDirection: 'row',
    alignItems: 'center',
    flexShrink: 1,
    gap: space.md,
    width: textLength(148),
    minHeight: sizes.field,
  },

  times: { flexGrow: 1, flexShrink: 1, flexBasis: textLength(248) },
  action: { paddingHorizontal: space.sm },
  closed: { minHeight: sizes.field },
});
