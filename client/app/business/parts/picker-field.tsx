import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Field, type FieldProps } from '@/components/field';
import { Icon } from '@/components/icon';
import { Touchable } from '@/components/touchable';
import { colors, radius, sizes, space } from '@/theme';

interface PickerFieldProps extends FieldProps {
  /** The present choice, as a screen reader says it. */
  spoken: string;
  onPress(): void;
  children: ReactNode;
}

/** Looks like an input, and opens a dialog to choose its value. */
export function PickerField({
  spoken,
  onPress,
  children,
  ...field
}: PickerFieldProps): ReactElement {
  return (
    <Field {...field}>
      <Touchable
        aria-label={`${field.label}: ${spoken}`}
        style={[styles.box, Boolean(field.error) && styles.boxInvalid]}
        onPress={onPress}
      >
        <View style={styles.value}>{children}</View>
        <Icon name="chevron-down" />
      </Touchable>
    </Field>
  );
}

const styles = StyleSheet.create({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: sizes.field,
    paddingVertical: space.sm,
    paddingStart: space.lg,
    paddingEnd: space.md,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.default,
    backgroundColor: colors.field,
  },
  boxInvalid: { borderColor: colors.danger },
  value: { flex: 1 },
});
