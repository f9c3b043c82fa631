import { type ReactElement, useEffect } from 'react';

import { useUser } from '@/hooks/use-session';
import type { ScreenProps } from '@/services/navigation';

import { SignInFlow } from './sign-in-flow';

/** Signing in for its own sake, from Profile. It closes itself once that is done. */
export function SignInScreen({
  navigation,
}: ScreenProps<'SignIn'>): ReactElement {
  const signedIn = useUser() !== null;

  useEffect(() => {
    if (signedIn) navigation.goBack();
  }, [signedIn, navigation]);

  return <SignInFlow reason="account" />;
}
