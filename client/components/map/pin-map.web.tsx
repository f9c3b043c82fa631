import { lazy, type ReactElement, Suspense } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { StyleSheet, View } from 'react-native';

import { useLanguage } from '@/hooks/use-language';
import { reloadApp } from '@/services/device/layout-direction';
import { mapColors } from '@/theme';

import { Button } from '../button';
import { EmptyState } from '../empty-state';
import type { MapProps } from './map-props';

const LeafletMap = lazy(async () => ({
  default: (await import('./leaflet-map')).LeafletMap,
}));

export function isMapAvailable(): boolean {
  return true;
}

/** The map library and the outline are fetched only when a map is first shown. */
export function PinMap(props: MapProps): ReactElement {
  const { t } = useLanguage();
  return (
    <ErrorBoundary
      fallback={
        <EmptyState icon="cloud-off" title={t('common.loadFailed')}>
          <Button
            label={t('common.retry')}
            icon="refresh-cw"
            needsConnection
            onPress={reloadApp}
          />
        </EmptyState>
      }
    >
      <Suspense
        fallback={
          <View
            role="progressbar"
            aria-label={t('common.loading')}
            style={styles.waiting}
          />
        }
      >
        <LeafletMap {...props} />
      </Suspense>
    </ErrorBoundary>
  );
}

const styles = StyleSheet.create({
  waiting: { flex: 1, backgroundColor: mapColors.land },
});
