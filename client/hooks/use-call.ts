import { Linking } from 'react-native';

import { showToast } from '@/services/toast';

import { useLanguage } from './use-language';

/** Opens the dialler on a number, or says that this device has none. */
export function useCall(): (phone: string) => void {
  const { t } = useLanguage();
  return (phone) =>
    void Linking.openURL(`tel:${phone}`).catch(() =>
      showToast('error', t('venue.cannotCall')),
    );
}
