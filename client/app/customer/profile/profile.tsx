import { useNavigation, useRoute } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/button';
import { LanguageSwitch } from '@/components/language-switch';
import { MenuRow } from '@/components/menu-row';
import { Screen } from '@/components/screen';
import { useLanguage } from '@/hooks/use-language';
import { useUser } from '@/hooks/use-session';
import { useSignOutMutation } from '@/services/api/accounts';

import { GuestCard, Identity } from './identity';
import { Invitations } from './invitations';
import { DigitsSetting, NotificationsSetting } from './settings';
import { SideSwitch } from './side-switch';

/** The last tab of both the customer's side and the staff's. */
export function ProfileScreen({
  actions,
}: {
  actions?: ReactNode;
}): ReactElement {
  const { t, locale } = useLanguage();
  const navigation = useNavigation();
  const onStaffSide = useRoute().name === 'StaffProfile';
  const user = useUser();
  const [signOut, signingOut] = useSignOutMutation();

  return (
    <Screen title={t('common.tabs.profile')} actions={actions}>
      {user ? <Identity user={user} /> : <GuestCard />}
      {user?.role === 'customer' && <Invitations />}
      <LanguageSwitch />
      <View>
        {user?.role === 'staff' && <SideSwitch onStaffSide={onStaffSide} />}
        {user && (
          <MenuRow
            icon="users"
            label={t('family.title')}
            onPress={() => navigation.navigate('Family')}
          />
        )}
        {user && <NotificationsSetting on={user.notificationsOn} />}
        {locale === 'ar' && <DigitsSetting />}
        {(user?.role !== 'staff' || user.isOwner) && (
          <MenuRow
            icon="briefcase"
            tone="green"
            label={t(
              user?.isOwner ? 'profile.manageVenue' : 'profile.registerVenue',
            )}
            onPress={() => navigation.navigate('Business')}
          />
        )}
        <MenuRow
          icon="shield"
          tone="neutral"
          label={t('profile.privacy.title')}
          onPress={() => navigation.navigate('Privacy')}
        />
        {user && (
          <MenuRow
            icon="trash-2"
            tone="danger"
            label={t('profile.deletion.title')}
            onPress={() => navigation.navigate('DeleteAccount')}
          />
        )}
      </View>
      {user && (
        <Button
          variant="dangerTinted"
          icon="log-out"
          label={t('profile.signOut')}
          busy={signingOut.isLoading}
          onPress={() => signOut()}
        />
      )}
    </Screen>
  );
}
