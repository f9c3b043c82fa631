import { searchText } from '@venue-booking/core';
import { type ReactElement, useState } from 'react';

import { Button } from '@/components/button';
import { IconRow } from '@/components/icon-row';
import { Stack } from '@/components/layout';
import { Notice } from '@/components/notice';
import { Screen } from '@/components/screen';
import { Text } from '@/components/text';
import { TextField } from '@/components/text-field';
import { useAccountDeleted } from '@/hooks/use-account-deleted';
import { useFailureToast } from '@/hooks/use-failure-toast';
import { useLanguage } from '@/hooks/use-language';
import { useUser } from '@/hooks/use-session';
import { useDeleteAccountMutation } from '@/services/api/accounts';

const CONSEQUENCES = {
  bookings: 'calendar',
  data: 'user-x',
  reviews: 'star',
  venue: 'briefcase',
} as const;

export function DeleteAccountScreen(): ReactElement {
  const { t } = useLanguage();
  const handleDeleted = useAccountDeleted();
  const toastFailure = useFailureToast();
  const isOwner = useUser()?.isOwner;
  const [deleteAccount, { isLoading }] = useDeleteAccountMutation();
  const [typed, setTyped] = useState('');

  const word = t('profile.deletion.word');
  const confirmed = searchText(typed) === searchText(word);
  const consequences = (
    Object.keys(CONSEQUENCES) as (keyof typeof CONSEQUENCES)[]
  ).filter((key) => key !== 'venue' || isOwner);

  return (
    <Screen
      title={t('profile.deletion.title')}
      footer={
        <Button
          size="large"
          variant="danger"
          label={t('profile.deletion.confirm')}
          disabled={!confirmed}
          busy={isLoading}
          needsConnection
          onPress={() =>
            deleteAccount().unwrap().then(handleDeleted, toastFailure)
          }
        />
      }
    >
      <Notice icon="alert-triangle" message={t('profile.deletion.warning')} />
      <Stack>
        {consequences.map((key) => (
          <IconRow key={key} icon={CONSEQUENCES[key]}>
            <Text>{t(`profile.deletion.${key}`)}</Text>
          </IconRow>
        ))}
      </Stack>
      <TextField
        label={t('profile.deletion.prompt', { word })}
        value={typed}
        onChangeText={setTyped}
        autoCapitalize="characters"
        autoCorrect={false}
      />
    </Screen>
  );
}
