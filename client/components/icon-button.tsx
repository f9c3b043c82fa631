import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAccent } from '@/hooks/use-accent';
import { useLanguage } from '@/hooks/use-language';
import { colors, radius } from '@/theme';

import { CountBadge } from './count-badge';
import { Icon, type IconName } from './icon';
import { Touchable, type TouchableProps } from './touchable';

interface IconButtonProps extends Omit<TouchableProps, 'children'> {
  icon: IconName;
  label: string;
  tinted?: boolean;
  badge?: number;
}

export function IconButton({
  icon,
  label,
  tinted,
  badge = 0,
  style,
  ...rest
}: IconButtonProps): ReactElement {
  const { t } = useLanguage();
  const accent = useAccent();
  return (
    <Touchable
      aria-label={
        badge > 0 ? t('common.withBadge', { label, total: badge }) : label
      }
      style={[
        styles.button,
        tinted && { backgroundColor: accent.tint },
        rest.disabled && styles.buttonDisabled,
        style,
      ]}
      {...rest}
    >
      <View>
        <Icon
          name={icon}
          size={tinted ? 20 : 22}
          color={tinted ? accent.color : colors.body}
        />
        <CountBadge count={badge} />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.default,
  },
  buttonDisabled: { opacity: 0.35 },
});
