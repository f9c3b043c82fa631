import { StatusBar } from 'expo-status-bar';
import { type ReactElement, useLayoutEffect } from 'react';

import { CrashBoundary } from '@/components/crash-boundary';
import { DirectionRoot } from '@/components/direction-root';
import { ToastHost } from '@/components/toast-host';
import { LanguageContext } from '@/hooks/use-language';
import { useAppSelector } from '@/hooks/use-store';
import { setLayoutDirection } from '@/services/device/layout-direction';
import { selectLanguage } from '@/services/store/settings';

import { SessionRenewal } from './auth/session-renewal';
import { BackgroundWork } from './background-work';
import { Navigation } from './navigation/navigation';

/** What surrounds every screen: the language, the renewal of a session, and toasts. */
export function Shell(): ReactElement {
  const language = useAppSelector(selectLanguage);

  useLayoutEffect(
    () => void setLayoutDirection(language.locale),
    [language.locale],
  );

  return (
    <LanguageContext value={language}>
      <DirectionRoot>
        <StatusBar style="dark" />
        <CrashBoundary>
          <SessionRenewal>
            <Navigation />
          </SessionRenewal>
          <ToastHost />
          <BackgroundWork />
        </CrashBoundary>
      </DirectionRoot>
    </LanguageContext>
  );
}
