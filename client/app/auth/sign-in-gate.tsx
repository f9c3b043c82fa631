import { Fragment, type ReactElement, type ReactNode } from 'react';

import { useUser } from '@/hooks/use-session';

import { SignInFlow, type SignInReason } from './sign-in-flow';

interface SignInGateProps {
  reason: SignInReason;
  children: ReactNode;
}

/**
 * Shows a guest the sign-in flow in the screen's own place. So they go on to exactly
 * what they asked for, and sign-in is never an entry in the back stack.
 */
export function SignInGate({
  reason,
  children,
}: SignInGateProps): ReactElement {
  const user = useUser();
  // The key keeps what one person typed from reaching the next.
  return user ? (
    <Fragment key={user.id}>{children}</Fragment>
  ) : (
    <SignInFlow reason={reason} />
  );
}
