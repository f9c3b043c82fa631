import { type ReactElement, useEffect } from 'react';
import { Linking } from 'react-native';

import { Screen } from '@/components/screen';
import { Skeleton } from '@/components/skeleton';
import { useLanguage } from '@/hooks/use-language';
import { serverUrl } from '@/services/api/address';
import type { ScreenProps } from '@/services/navigation';
import { showToast } from '@/services/toast';

/** The website is not in the phone's bundle, so this hands over to the browser and closes. */
export function BusinessScreen({
  navigation,
}: ScreenProps<'Business'>): ReactElement {
  const { t } = useLanguage();

  useEffect(() => {
    void Linking.openURL(serverUrl('/business'))
      .catch(() => showToast('error', t('common.loadFailed')))
      .then(() => navigation.goBack());
  }, [navigation, t]);

  return (
    <Screen title={t('common.loading')} hideTitle>
      <Skeleton />
    </Screen>
  );
}
