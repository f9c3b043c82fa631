import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, type ViewStyle } from 'react-native';

import { Stack } from '@/components/layout';
import { QueryFallback } from '@/components/query-fallback';
import { RefreshFailure } from '@/components/refresh-failure';
import { Text } from '@/components/text';
import { useDesktop } from '@/hooks/use-desktop';
import { useOwnedVenueQuery } from '@/services/api/business';
import type { BusinessPages } from '@/services/navigation';
import { colors, sizes, space } from '@/theme';

import { SiteFrame } from '../parts/site-frame';
import { useWords } from '../use-words';
import { Menu } from './menu';
import { PAGES } from './pages';

// Tabs keep a visited page mounted, so what was typed on it is still there on coming back.
const Tab = createBottomTabNavigator<BusinessPages>();

export function Portal(): ReactElement {
  const w = useWords();
  const desktop = useDesktop();
  const query = useOwnedVenueQuery();
  const venue = query.data;

  if (!venue)
    return (
      <SiteFrame title={w('pages.title')}>
        <QueryFallback query={query} />
      </SiteFrame>
    );

  return (
    <SiteFrame grey scroll={false} title={w('pages.title')}>
      <Tab.Navigator
        backBehavior="fullHistory"
        tabBar={() => null}
        screenOptions={{ headerShown: false, sceneStyle: styles.scene }}
        layout={({ state, children }) => (
          <Stack
            fill
            style={[styles.columns, desktop && styles.columnsSideBySide]}
          >
            <Menu current={state.routeNames[state.index]} />
            {children}
          </Stack>
        )}
      >
        {PAGES.map(({ name, Page }) => (
          <Tab.Screen
            key={name}
            name={name}
            options={{ title: w(`pages.${name}`) }}
          >
            {() => (
              <ScrollView
                style={CLEAR_OF_SAVE_BAR}
                contentContainerStyle={styles.page}
              >
                <Text variant="title" role="heading" aria-level={2}>
                  {w(`pages.${name}`)}
                </Text>
                <RefreshFailure query={query} />
                <Page venue={venue} />
              </ScrollView>
            )}
          </Tab.Screen>
        ))}
      </Tab.Navigator>
    </SiteFrame>
  );
}

/** The browser keeps the field in use above a form's pinned button. */
const CLEAR_OF_SAVE_BAR = { scrollPaddingBottom: 128 } as ViewStyle;

const styles = StyleSheet.create({
  columns: {
    gap: 0,
    width: '100%',
    maxWidth: sizes.wideColumn,
    alignSelf: 'center',
  },
  columnsSideBySide: { flexDirection: 'row' },
  scene: { backgroundColor: colors.field },
  page: { gap: space.lg, padding: space.gutter },
});
