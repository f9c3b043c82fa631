import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { MenuRow } from '@/components/menu-row';
import { useLanguage } from '@/hooks/use-language';

export function SideSwitch({
  onStaffSide,
}: {
  onStaffSide: boolean;
}): ReactElement {
  const { t } = useLanguage();
  const navigation = useNavigation();

  return onStaffSide ? (
    <MenuRow
      icon="repeat"
      label={t('profile.customerView')}
      onPress={() =>
        navigation.navigate('Customer', { screen: 'Home' }, { pop: true })
      }
    />
  ) : (
    <MenuRow
      icon="inbox"
      tone="green"
      label={t('profile.staffView')}
      detail={t('profile.staffViewDetail')}
      onPress={() =>
        navigation.navigate('Staff', { screen: 'Inbox' }, { pop: true })
      }
    />
  );
}
