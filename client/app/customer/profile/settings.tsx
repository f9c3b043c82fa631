import { toArabicIndicDigits } from '@venue-booking/core';
import type { ReactElement } from 'react';

import { MenuRow } from '@/components/menu-row';
import { Toggle } from '@/components/toggle';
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

  return (
    <MenuRow
      role="switch"
      aria-checked={shown}
      icon="bell"
      tone="warning"
      label={t('profile.notifications')}
      detail={t('profile.notificationsDetail')}
      trailing={<Toggle on={shown} />}
      onPress={() =>
        updateMe({ notificationsOn: !on }).unwrap().catch(toastFailure)
      }
    />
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
