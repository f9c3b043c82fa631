import {
  type ReactElement,
  type ReactNode,
  useEffect,
  useEffectEvent,
} from 'react';
import { Platform, StyleSheet, View } from 'react-native';

import { useAccountDeleted } from '@/hooks/use-account-deleted';
import { useSessionStatus, useUser } from '@/hooks/use-session';
import { useAppDispatch } from '@/hooks/use-store';
import { useDeletionQuery } from '@/services/api/accounts';
import { signedOut } from '@/services/store/session';

import { laterScreen } from '../navigation/later-screen';

const SignInFlow = laterScreen('SignInFlow');

/** After a 401, covers the app with sign-in. The screens stay mounted beneath, just as they were. */
export function SessionRenewal({
  children,
}: {
  children: ReactNode;
}): ReactElement {
  const user = useUser();
  const expired = useSessionStatus() === 'expired';

  return (
    <>
      <View
        // Or hiding it would make a phone take the screens out and put them back.
        collapsable={false}
        aria-hidden={expired}
        {...Platform.select({ web: { inert: expired } })}
        style={styles.screens}
      >
        {children}
      </View>
      {expired && user && <Renewal userId={user.id} />}
    </>
  );
}

function Renewal({ userId }: { userId: string }): ReactElement {
  const dispatch = useAppDispatch();

  // A deletion ends the session too. Its answer may have been lost, or have gone to another device.
  const deleted = useDeletionQuery(userId).currentData?.deleted;
  const handleDeleted = useEffectEvent(useAccountDeleted());
  useEffect(() => {
    if (deleted) handleDeleted();
  }, [deleted]);

  return (
    <View style={StyleSheet.absoluteFill}>
      <SignInFlow reason="expired" onBack={() => dispatch(signedOut())} />
    </View>
  );
}

const styles = StyleSheet.create({
  screens: { flex: 1 },
});
