import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Stack } from '@/components/layout';
import { isMapAvailable } from '@/components/map/pin-map';
import { Notice } from '@/components/notice';
import { contentStyle, Screen } from '@/components/screen';
import { useLanguage } from '@/hooks/use-language';
import type { ScreenProps } from '@/services/navigation';
import { space } from '@/theme';

import { FilterBar } from '../browsing/filter-bar';
import { filtersIn } from '../browsing/filters';
import { VenueList } from '../browsing/venue-list';
import { VenueMap } from './venue-map';

export function MapScreen({
  route,
  navigation,
}: ScreenProps<'Map'>): ReactElement {
  const { t } = useLanguage();
  const filters = filtersIn(route.params);
  const filterBar = (
    <FilterBar
      filters={filters}
      onChange={navigation.setParams}
      otherView="list"
      onSwitchView={() =>
        navigation.popTo('Customer', { screen: 'Home', params: filters })
      }
    />
  );

  return (
    <Screen title={t('places.map')} scroll={false} wide={isMapAvailable()}>
      {isMapAvailable() ? (
        <>
          <View style={[contentStyle(true), styles.filters]}>{filterBar}</View>
          <VenueMap filters={filters} />
        </>
      ) : (
        <VenueList
          filters={filters}
          onFiltersChange={navigation.setParams}
          header={
            <Stack style={styles.filters}>
              <Notice tone="neutral" icon="map" message={t('browse.noMap')} />
              {filterBar}
            </Stack>
          }
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  filters: { flexGrow: 0, paddingTop: space.md, paddingBottom: space.md },
});
