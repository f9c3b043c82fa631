import { type ReactElement, useEffect } from 'react';

import { useUser } from '@/hooks/use-session';
import type { ScreenProps } from '@/services/navigation';

import { SignInFlow } from './sign-in-flow';

/** Signing in for its own sake, from Profile. Once that is done it closes, or for staff gives way to their inbox. */
export function SignInScreen({
  navigation,
}: ScreenProps<'SignIn'>): ReactElement {
  const role = useUser()?.role;

  useEffect(() => {
    if (role === 'staff') navigation.replace('Staff');
    else if (role) navigation.goBack();
  }, [role, navigation]);

  return <SignInFlow reason="account" />;
}
