import type {
  BottomTabBarProps,
  BottomTabNavigationOptions,
} from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAccent } from '@/hooks/use-accent';
import { useLanguage } from '@/hooks/use-language';
import { colors, sizes, space } from '@/theme';

import { CountBadge } from './count-badge';
import { Icon, type IconName } from './icon';
import { Text } from './text';
import { Touchable } from './touchable';

export function tabOptions(
  label: string,
  icon: IconName,
  badge = 0,
): BottomTabNavigationOptions {
  return {
    headerShown: false,
    tabBarLabel: label,
    tabBarBadge: badge,
    tabBarIcon: ({ color, size }) => (
      <Icon name={icon} color={color} size={size} />
    ),
  };
}

/** Our own, because the stock bar has a fixed height that clips Arabic and large text. */
export function TabBar({
  state,
  descriptors,
  navigation,
  insets,
}: BottomTabBarProps): ReactElement {
  const { t } = useLanguage();
  const accent = useAccent();

  return (
    <View style={[styles.bar, { paddingBottom: insets.bottom }]}>
      <View role="tablist" style={styles.tabs}>
        {state.routes.map((route, index) => {
          const options = descriptors[route.key]?.options ?? {};
          const label = String(options.tabBarLabel);
          const badge = Number(options.tabBarBadge);
          const focused = index === state.index;
          const color = focused ? accent.color : colors.muted;

          const handlePress = (): void => {
            // Lists listen for this to scroll back to their top.
            navigation.emit({
              type: 'tabPress',
              target: route.key,
              canPreventDefault: true,
            });
            if (!focused) navigation.navigate(route.name, route.params);
          };

          return (
            <Touchable
              key={route.key}
              role="tab"
              aria-selected={focused}
              aria-label={
                badge > 0
                  ? t('common.withBadge', { label, total: badge })
                  : label
              }
              style={styles.tab}
              onPress={handlePress}
            >
              <Text
                variant="caption"
                weight="semibold"
                color={color}
                align="center"
              >
                {label}
              </Text>
              <View>
                {options.tabBarIcon?.({ focused, color, size: 24 })}
                <CountBadge count={badge} />
              </View>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.page,
  },
  tabs: {
    flexDirection: 'row',
    width: '100%',
    maxWidth: sizes.column,
    alignSelf: 'center',
  },
  tab: {
    // The icon is drawn first, but its count is read after the label.
    flexDirection: 'column-reverse',
    justifyContent: 'flex-end',
    flexGrow: 1,
    flexShrink: 1,
    alignItems: 'center',
    gap: 2,
    paddingTop: space.sm + 2,
    paddingBottom: space.xs + 2,
  },
});
