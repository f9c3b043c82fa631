import { useNavigation } from '@react-navigation/native';
import { isolate } from '@venue-booking/core';
import type { ReactElement } from 'react';

import { Button } from '@/components/button';
import { Row } from '@/components/layout';
import { Notice } from '@/components/notice';
import { AccentContext } from '@/hooks/use-accent';
import { useFailureToast } from '@/hooks/use-failure-toast';
import { useLanguage } from '@/hooks/use-language';
import {
  useAcceptInvitationMutation,
  useDeclineInvitationMutation,
  useInvitationsQuery,
} from '@/services/api/invitations';

export function Invitations(): ReactElement {
  const { t, locale } = useLanguage();
  const navigation = useNavigation();
  const toastFailure = useFailureToast();
  const { data } = useInvitationsQuery();
  const [accept] = useAcceptInvitationMutation();
  const [decline] = useDeclineInvitationMutation();

  const handleAccept = (id: string): Promise<void> =>
    accept(id)
      .unwrap()
      .then(
        () => navigation.navigate('Staff', { screen: 'Inbox' }),
        toastFailure,
      );

  return (
    <AccentContext value="green">
      {data?.items.map(({ id, venueName }) => (
        <Notice
          key={id}
          tone="green"
          icon="mail"
          message={t('profile.invitation.message', {
            venue: isolate(venueName[locale]),
          })}
        >
          <Row wrap>
            <Button
              grow
              size="small"
              label={t('profile.invitation.accept')}
              needsConnection
              onPress={() => handleAccept(id)}
            />
            <Button
              grow
              size="small"
              variant="outline"
              label={t('profile.invitation.decline')}
              needsConnection
              onPress={() => decline(id).unwrap().catch(toastFailure)}
            />
          </Row>
        </Notice>
      ))}
    </AccentContext>
  );
}
