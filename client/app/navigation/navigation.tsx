import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';

import { useLanguage } from '@/hooks/use-language';
import { useAppStore } from '@/hooks/use-store';
import { navigationRef } from '@/services/navigation';
import { resumePointSet } from '@/services/store/settings';
import { colors } from '@/theme';

import { links } from './links';
import { RootStack } from './root-stack';

const THEME = {
  ...DefaultTheme,
  colors: { ...DefaultTheme.colors, background: colors.page },
};

export function Navigation(): ReactElement {
  const { direction } = useLanguage();
  const store = useAppStore();
  const [resumeAt] = useState(
    () => store.getState().settings.resumeAt ?? undefined,
  );

  return (
    <NavigationContainer
      ref={navigationRef}
      theme={THEME}
      direction={direction}
      linking={links}
      initialState={resumeAt}
      documentTitle={{ enabled: false }}
      onReady={() => resumeAt && store.dispatch(resumePointSet(null))}
    >
      <RootStack />
    </NavigationContainer>
  );
}
