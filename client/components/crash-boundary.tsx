import { NavigationContext } from '@react-navigation/native';
import { type ReactElement, type ReactNode, use } from 'react';
import { ErrorBoundary } from 'react-error-boundary';

import { useLanguage } from '@/hooks/use-language';
import { crashReports } from '@/services/device/crash-reports';
import { reloadApp } from '@/services/device/layout-direction';

import { Button } from './button';
import { EmptyState } from './empty-state';
import { Screen } from './screen';

function Crashed(): ReactElement {
  const { t } = useLanguage();
  const canGoBack = use(NavigationContext)?.canGoBack();

  return (
    <Screen
      title={t('common.crash.title')}
      hideTitle
      onBack={canGoBack ? undefined : null}
    >
      <EmptyState
        icon="alert-triangle"
        title={t('common.crash.title')}
        message={t('common.crash.message')}
      >
        <Button
          icon="refresh-cw"
          label={t('common.crash.restart')}
          onPress={reloadApp}
        />
      </EmptyState>
    </Screen>
  );
}

/** Reports what fails to render or to load beneath it, and offers a restart in its place. */
export function CrashBoundary({
  children,
}: {
  children: ReactNode;
}): ReactElement {
  return (
    <ErrorBoundary FallbackComponent={Crashed} onError={crashReports.record}>
      {children}
    </ErrorBoundary>
  );
}
