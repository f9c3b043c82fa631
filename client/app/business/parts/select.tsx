import type { CSSProperties, ReactElement, ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { Field } from '@/components/field';
import { Icon } from '@/components/icon';
import { useLanguage } from '@/hooks/use-language';
import { fontStyle } from '@/services/device/fonts';
import { colors, radius, sizes, space } from '@/theme';

interface SelectProps {
  label: string;
  value: string;
  onChange(value: string): void;
  /** `option` and `optgroup` elements. */
  children: ReactNode;
}

/** The browser's own list, which brings its keyboard handling and a phone's picker. */
export function Select({
  label,
  value,
  onChange,
  children,
}: SelectProps): ReactElement {
  const font = fontStyle(useLanguage().locale, 16, 'regular') as CSSProperties;
  return (
    <View style={styles.frame}>
      <select
        aria-label={label}
        value={value}
        style={{ ...font, ...BOX }}
        onChange={(event) => onChange(event.target.value)}
      >
        {children}
      </select>
      <View style={styles.chevron}>
        <Icon name="chevron-down" />
      </View>
    </View>
  );
}

/** A labelled list that sets one field of the surrounding form. */
export function FormSelect({
  name,
  label,
  children,
}: Pick<SelectProps, 'label' | 'children'> & { name: string }): ReactElement {
  const { value, onChange } = useController({ name }).field;
  return (
    <Field label={label}>
      <Select label={label} value={value} onChange={onChange}>
        {children}
      </Select>
    </Field>
  );
}

const BOX: CSSProperties = {
  appearance: 'none',
  width: '100%',
  minHeight: sizes.field,
  paddingInline: `${space.lg}px ${sizes.touchTarget}px`,
  border: `1px solid ${colors.border}`,
  borderRadius: radius.default,
  color: colors.heading,
  backgroundColor: colors.field,
  textOverflow: 'ellipsis',
};

const styles = StyleSheet.create({
  frame: { justifyContent: 'center' },
  chevron: { position: 'absolute', end: space.md, pointerEvents: 'none' },
});
