import { useNavigation } from '@react-navigation/native';
import { leftToRight, type User } from '@venue-booking/core';
import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/button';
import { IconTile } from '@/components/icon-tile';
import { Stack } from '@/components/layout';
import { Text } from '@/components/text';
import { useLanguage } from '@/hooks/use-language';
import { colors, space } from '@/theme';

import { NameDialog } from './name-dialog';

export function Identity({ user }: { user: User }): ReactElement {
  const { t } = useLanguage();
  const [editing, setEditing] = useState(false);

  return (
    <Stack gap="sm" align="center">
      <IconTile large icon="user" />
      {user.displayName !== null && (
        <Text variant="section" align="center" userText>
          {user.displayName}
        </Text>
      )}
      <Text color={colors.muted}>{leftToRight(user.phone)}</Text>
      <Button
        variant="tinted"
        size="small"
        icon="edit-2"
        label={t(user.displayName ? 'profile.editName' : 'profile.addName')}
        style={styles.action}
        onPress={() => setEditing(true)}
      />
      {editing && (
        <NameDialog
          name={user.displayName ?? ''}
          onClose={() => setEditing(false)}
        />
      )}
    </Stack>
  );
}

export function GuestCard(): ReactElement {
  const { t } = useLanguage();
  const navigation = useNavigation();

  return (
    <Stack gap="sm" align="center">
      <IconTile large icon="user" />
      <Text variant="section" align="center">
        {t('profile.guestTitle')}
      </Text>
      <Text color={colors.muted} align="center">
        {t('profile.guestMessage')}
      </Text>
      <Button
        icon="log-in"
        label={t('auth.title')}
        style={styles.action}
        onPress={() => navigation.navigate('SignIn')}
      />
    </Stack>
  );
}

const styles = StyleSheet.create({
  action: { marginTop: space.xs },
});
