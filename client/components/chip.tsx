import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useAccent } from '@/hooks/use-accent';
import { colors, sizes, space } from '@/theme';

import { Icon, type IconName } from './icon';
import { Text } from './text';
import { Touchable, type TouchableProps } from './touchable';

interface ChipProps extends Omit<TouchableProps, 'children'> {
  label: string;
  icon?: IconName;
  /** Given, the chip is one choice among several; left out, it is a plain button. */
  selected?: boolean;
}

export function Chip({
  label,
  icon,
  selected,
  style,
  ...rest
}: ChipProps): ReactElement {
  const accent = useAccent();
  const color = selected ? colors.onAccent : colors.body;
  return (
    <Touchable
      role={selected === undefined ? 'button' : 'radio'}
      aria-checked={selected}
      style={[
        styles.chip,
        selected && {
          backgroundColor: accent.color,
          borderColor: accent.color,
        },
        style,
      ]}
      {...rest}
    >
      {icon && (
        <Icon name={icon} size={16} color={selected ? color : accent.color} />
      )}
      <Text variant="label" color={color} userText>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    maxWidth: '100%',
    paddingHorizontal: space.lg,
    paddingVertical: space.xs,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: sizes.touchTarget / 2,
    backgroundColor: colors.field,
  },
});
