import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { useAccent } from '@/hooks/use-accent';
import { useOnline } from '@/hooks/use-online';
import { colors, radius, sizes, space, tones } from '@/theme';

import { Icon, type IconName } from './icon';
import { Text } from './text';
import { Touchable, type TouchableProps } from './touchable';

export interface ButtonProps extends Omit<TouchableProps, 'children'> {
  label: string;
  icon?: IconName;
  variant?:
    'primary' | 'tinted' | 'outline' | 'quiet' | 'danger' | 'dangerTinted';
  size?: 'small' | 'regular' | 'large';
  /** Shares a wrapping row evenly with the buttons beside it. */
  grow?: boolean;
  busy?: boolean;
  /** It writes to the server, so it is disabled while offline. */
  needsConnection?: boolean;
}

const HEIGHTS = {
  small: sizes.touchTarget,
  regular: sizes.field,
  large: sizes.largeField,
};

export function Button({
  label,
  icon,
  variant = 'primary',
  size = 'regular',
  grow,
  busy,
  needsConnection,
  disabled,
  style,
  ...rest
}: ButtonProps): ReactElement {
  const accent = useAccent();
  const unavailable = (!useOnline() && needsConnection) || disabled;

  const [color, backgroundColor] = unavailable
    ? [colors.muted, variant === 'quiet' ? undefined : colors.disabled]
    : {
        primary: [colors.onAccent, accent.color],
        tinted: [accent.color, accent.tint],
        outline: [colors.body, colors.page],
        quiet: [accent.color, undefined],
        danger: [colors.onAccent, colors.danger],
        dangerTinted: [tones.danger.color, tones.danger.tint],
      }[variant];

  return (
    <Touchable
      disabled={unavailable || busy}
      aria-busy={busy}
      style={[
        styles.button,
        { backgroundColor, minHeight: HEIGHTS[size] },
        variant === 'outline' && styles.buttonOutlined,
        grow && styles.buttonGrown,
        style,
      ]}
      {...rest}
    >
      {busy ? (
        <ActivityIndicator aria-hidden color={color} />
      ) : (
        icon && (
          <Icon name={icon} size={size === 'small' ? 16 : 18} color={color} />
        )
      )}
      <Text
        variant={size === 'small' ? 'label' : 'cardTitle'}
        color={color}
        align="center"
      >
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    maxWidth: '100%',
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    borderRadius: radius.default,
  },
  buttonOutlined: { borderWidth: 1, borderColor: colors.border },
  buttonGrown: { flexGrow: 1 },
});
