import type { ReactElement, ReactNode } from 'react';

import type { SignInReason } from '../auth/sign-in-flow';
import { laterScreen } from './later-screen';

const SignInGate = laterScreen('SignInGate');

/** The `layout` of a screen that needs an account. */
export function signInLayout(
  reason: SignInReason,
): (props: { children: ReactNode }) => ReactElement {
  return ({ children }) => <SignInGate reason={reason}>{children}</SignInGate>;
}
