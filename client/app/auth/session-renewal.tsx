import type { ReactElement, ReactNode } from 'react';
import { Platform, StyleSheet, View } from 'react-native';

import { useSessionStatus } from '@/hooks/use-session';
import { useAppDispatch } from '@/hooks/use-store';
import { signedOut } from '@/services/store/session';

import { laterScreen } from '../navigation/later-screen';

const SignInFlow = laterScreen('SignInFlow');

/** After a 401, covers the app with sign-in. The screens stay mounted beneath, just as they were. */
export function SessionRenewal({
  children,
}: {
  children: ReactNode;
}): ReactElement {
  const dispatch = useAppDispatch();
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
      {expired && (
        <View style={StyleSheet.absoluteFill}>
          <SignInFlow reason="expired" onBack={() => dispatch(signedOut())} />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  screens: { flex: 1 },
});
