import { isolate } from '@venue-booking/core';
import type { ComponentProps, ReactElement } from 'react';

import { Button } from '@/components/button';
import { IconButton } from '@/components/icon-button';
import { LANGUAGE_NAMES } from '@/components/language-switch';
import { Screen } from '@/components/screen';
import { useLanguage } from '@/hooks/use-language';
import { useUser } from '@/hooks/use-session';
import { useAppStore } from '@/hooks/use-store';
import { useSignOutMutation } from '@/services/api/accounts';
import { changeLanguage } from '@/services/language/change-language';

import { useWords } from '../use-words';

/** Every page of the website: a desktop's width, the other language, and signing out. */
export function SiteFrame({
  onBack = null,
  ...screen
}: ComponentProps<typeof Screen>): ReactElement {
  const w = useWords();
  const store = useAppStore();
  const [signOut] = useSignOutMutation();
  const otherLocale = useLanguage().locale === 'ar' ? 'en' : 'ar';
  // Signing out discards a draft, so it is not offered in the middle of one.
  const canSignOut = useUser() !== null && !onBack;

  return (
    <Screen
      wide
      onBack={onBack}
      actions={
        <>
          <Button
            size="small"
            variant="quiet"
            label={isolate(LANGUAGE_NAMES[otherLocale])}
            onPress={() => changeLanguage(store, otherLocale)}
          />
          {canSignOut && (
            <IconButton
              icon="log-out"
              label={w('signOut')}
              onPress={() => signOut()}
            />
          )}
        </>
      }
      {...screen}
    />
  );
}
