import { StatusBar } from 'expo-status-bar';
import { type ReactElement, useInsertionEffect } from 'react';

import { AfterFirstFrame } from '@/components/after-first-frame';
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

  // Before any screen measures itself, or the page would be laid out twice.
  useInsertionEffect(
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
          <AfterFirstFrame>
            <ToastHost />
            <BackgroundWork />
          </AfterFirstFrame>
        </CrashBoundary>
      </DirectionRoot>
    </LanguageContext>
  );
}
