import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, space, type Tone } from '@/theme';

import { Icon, type IconName } from './icon';
import { IconTile } from './icon-tile';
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
  return (
    <Touchable style={styles.row} {...rest}>
      <IconTile icon={icon} tone={tone} />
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
  words: { flex: 1 },
});
