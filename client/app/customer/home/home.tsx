import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Stack } from '@/components/layout';
import { Screen } from '@/components/screen';
import { useLanguage } from '@/hooks/use-language';
import type { CustomerTabs } from '@/services/navigation';

import { FilterBar } from '../browsing/filter-bar';
import { filtersIn } from '../browsing/filters';
import { VenueList } from '../browsing/venue-list';
import { NotificationsButton } from '../notifications/notifications-button';
import { LocationBar } from './location-bar';

export function HomeScreen({
  route,
  navigation: { setParams },
}: BottomTabScreenProps<CustomerTabs, 'Home'>): ReactElement {
  const { t } = useLanguage();
  const { navigate } = useNavigation();
  const filters = filtersIn(route.params);

  return (
    <Screen
      title={t('browse.title')}
      actions={<NotificationsButton />}
      scroll={false}
    >
      <VenueList
        filters={filters}
        onFiltersChange={setParams}
        header={
          <Stack>
            <LocationBar />
            <FilterBar
              filters={filters}
              onChange={setParams}
              otherView="map"
              onSwitchView={() => navigate('Map', filters)}
            />
          </Stack>
        }
      />
    </Screen>
  );
}
