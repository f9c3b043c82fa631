import { useEffect } from 'react';

import { useMeQuery, useUpdateMeMutation } from '@/services/api/accounts';

import { useLanguage } from './use-language';
import { useSessionStatus } from './use-session';

/** Refreshes the user, and tells the server which language to text them in. */
export function useAccountSync(): void {
  const { locale } = useLanguage();
  const { currentData: me } = useMeQuery(undefined, {
    skip: useSessionStatus() !== 'signedIn',
  });
  const [updateMe] = useUpdateMeMutation();
  const serverLocale = me?.locale;

  useEffect(() => {
    if (serverLocale && serverLocale !== locale) void updateMe({ locale });
  }, [serverLocale, locale, updateMe]);
}
