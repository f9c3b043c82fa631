import { navigationRef } from '@/services/navigation';
import { signedOut } from '@/services/store/session';
import { showToast } from '@/services/toast';

import { useLanguage } from './use-language';
import { useAppDispatch } from './use-store';

/** For when the server says that the account is gone: clears the device, returns to Home and says so. */
export function useAccountDeleted(): () => void {
  const { t } = useLanguage();
  const dispatch = useAppDispatch();

  return () => {
    dispatch(signedOut());
    if (navigationRef.isReady())
      navigationRef.resetRoot({ routes: [{ name: 'Customer' }] });
    showToast('success', t('profile.deletion.done'));
  };
}
