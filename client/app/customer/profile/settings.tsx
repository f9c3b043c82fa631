import { toArabicIndicDigits } from '@venue-booking/core';
import type { ReactElement } from 'react';

import { AlertPermissionNotice } from '@/components/alert-permission-notice';
import { MenuRow } from '@/components/menu-row';
import { Toggle } from '@/components/toggle';
import { usePushGateway } from '@/hooks/notifications/use-push-gateway';
import { useFailureToast } from '@/hooks/use-failure-toast';
import { useLanguage } from '@/hooks/use-language';
import { useAppDispatch, useAppSelector } from '@/hooks/use-store';
import { useUpdateMeMutation } from '@/services/api/accounts';
import { digitsChosen } from '@/services/store/settings';

export function NotificationsSetting({ on }: { on: boolean }): ReactElement {
  const { t } = useLanguage();
  const toastFailure = useFailureToast();
  const [updateMe, { isLoading }] = useUpdateMeMutation();
  const shown = isLoading ? !on : on;
  const gateway = usePushGateway();

  function handlePress(): void {
    if (!on) void gateway.register();
    updateMe({ notificationsOn: !on }).unwrap().catch(toastFailure);
  }

  return (
    <>
      <MenuRow
        role="switch"
        aria-checked={shown}
        icon="bell"
        tone="warning"
        label={t('notifications.title')}
        detail={t('profile.notificationsDetail')}
        trailing={<Toggle on={shown} />}
        onPress={handlePress}
      />
      <AlertPermissionNotice />
    </>
  );
}

export function DigitsSetting(): ReactElement {
  const { t } = useLanguage();
  const dispatch = useAppDispatch();
  const on = useAppSelector((state) => state.settings.arabicDigits);

  return (
    <MenuRow
      role="switch"
      aria-checked={on}
      icon="hash"
      tone="indigo"
      label={t('profile.digits')}
      detail={toArabicIndicDigits('0123456789')}
      trailing={<Toggle on={on} />}
      onPress={() => dispatch(digitsChosen(!on))}
    />
  );
}
