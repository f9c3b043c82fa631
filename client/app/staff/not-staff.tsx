import { useNavigation } from '@react-navigation/native';
import { leftToRight } from '@venue-booking/core';
import type { ReactElement } from 'react';
import { Platform } from 'react-native';

import { Button } from '@/components/button';
import { EmptyState } from '@/components/empty-state';
import { Stack } from '@/components/layout';
import { Screen } from '@/components/screen';
import { useLanguage } from '@/hooks/use-language';
import { useUser } from '@/hooks/use-session';
import { useSignOutMutation } from '@/services/api/accounts';

import { Invitations } from '../customer/profile/invitations';

export function NotStaff(): ReactElement {
  const { t } = useLanguage();
  const navigation = useNavigation();
  const phone = leftToRight(useUser()?.phone ?? '');
  const [signOut, signingOut] = useSignOutMutation();

  return (
    <Screen title={t('staff.outsider.title')} hideTitle>
      <EmptyState
        icon="briefcase"
        title={t('staff.outsider.title')}
        message={t('staff.outsider.message', { phone })}
      />
      <Invitations />
      <Stack>
        <Button
          label={t('common.goHome')}
          onPress={() => navigation.reset({ routes: [{ name: 'Customer' }] })}
        />
        <Button
          variant="outline"
          label={t('staff.outsider.otherNumber')}
          busy={signingOut.isLoading}
          onPress={() => void signOut()}
        />
        {Platform.OS === 'web' && (
          <Button
            variant="quiet"
            label={t('staff.outsider.register')}
            onPress={() => navigation.navigate('Business')}
          />
        )}
      </Stack>
    </Screen>
  );
}
