import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, radius, space, type Tone, tones } from '@/theme';

import { Icon, type IconName } from './icon';
import { Text } from './text';
import { Touchable, type TouchableProps } from './touchable';

interface MenuRowProps extends Omit<TouchableProps, 'children'> {
  icon: IconName;
  label: string;
  detail?: string;
  tone?: Tone;
  /** Takes the chevron's place. */
  trailing?: ReactNode;
}

export function MenuRow({
  icon,
  label,
  detail,
  tone = 'blue',
  trailing,
  ...rest
}: MenuRowProps): ReactElement {
  const { color, tint } = tones[tone];
  return (
    <Touchable style={styles.row} {...rest}>
      <View style={[styles.square, { backgroundColor: tint }]}>
        <Icon name={icon} color={color} />
      </View>
      <View style={styles.words}>
        <Text variant="cardTitle" userText>
          {label}
        </Text>
        {detail !== undefined && (
          <Text color={colors.muted} userText>
            {detail}
          </Text>
        )}
      </View>
      {trailing ?? <Icon name="chevron-right" />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.lg,
    paddingVertical: space.md,
    borderBottomWidth: 1,
    borderBottomColor: colors.disabled,
  },
  square: {
    width: 40,
    height: 40,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.default,
  },
  words: { flex: 1 },
});
