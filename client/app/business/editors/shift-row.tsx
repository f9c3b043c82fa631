import type { FieldCode } from '@venue-booking/core';
import { parseShiftTimes, type TypedShift } from '@venue-booking/core/forms';
import type { ReactElement } from 'react';
import type { FieldErrors } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { IconButton } from '@/components/icon-button';
import { Row, Stack } from '@/components/layout';
import { Text } from '@/components/text';
import { TextBox } from '@/components/text-box';
import { useLanguage } from '@/hooks/use-language';
import { textLength } from '@/services/device/fonts';
import { space, tones } from '@/theme';

import { useWords } from '../use-words';

interface ShiftRowProps {
  /** The day's name and the shift's number in it, for a screen reader. */
  place: { day: string; shift: number };
  value: TypedShift;
  errors?: FieldErrors<TypedShift>;
  onChange(value: TypedShift): void;
  onRemove?: () => void;
}

export function ShiftRow({
  place,
  value,
  errors,
  onChange,
  onRemove,
}: ShiftRowProps): ReactElement {
  const { t, fieldError } = useLanguage();
  const w = useWords();
  const read = parseShiftTimes(value);
  const error = fieldError(
    (errors?.open ?? errors?.close)?.message as FieldCode | undefined,
  );

  function note(): string | undefined {
    if ('problem' in read.open || 'problem' in read.close) return undefined;
    if (read.open.time === read.close.time) return t('hours.allDay');
    if (read.close.time === '00:00') return w('hours.midnight');
    return read.close.time < read.open.time ? w('hours.nextDay') : undefined;
  }

  function box(end: keyof TypedShift, label: string): ReactElement {
    const reading = read[end];
    const understood = 'time' in reading ? reading.time : undefined;
    return (
      <TextBox
        aria-label={label}
        value={value[end]}
        invalid={Boolean(errors?.[end])}
        figures
        selectTextOnFocus
        autoComplete="off"
        style={styles.time}
        onChangeText={(typed) => onChange({ ...value, [end]: typed })}
        // Shows how the time was understood.
        onBlur={() => understood && onChange({ ...value, [end]: understood })}
      />
    );
  }

  const remark = !error && note();
  return (
    <Stack gap="xs">
      <Row wrap gap="xs">
        {box('open', w('hours.opens', place))}
        <Text aria-hidden>–</Text>
        {box('close', w('hours.closes', place))}
        {onRemove && (
          <IconButton
            icon="x"
            label={w('hours.removeShift', place)}
            onPress={onRemove}
          />
        )}
        {remark && (
          <Text variant="caption" style={styles.remark}>
            {remark}
          </Text>
        )}
      </Row>
      {error && (
        <Text role="alert" color={tones.danger.color}>
          {error}
        </Text>
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({
  time: { flexBasis: 'auto', width: textLength(56), textAlign: 'center' },
  remark: { paddingHorizontal: space.xs },
});
