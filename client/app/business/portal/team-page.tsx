import { isolate, leftToRight, type Team } from '@venue-booking/core';
import { type ReactElement, type ReactNode, useState } from 'react';

import { Card } from '@/components/card';
import { ConfirmDialog } from '@/components/confirm-dialog';
import { IconButton } from '@/components/icon-button';
import { Row, Stack } from '@/components/layout';
import { QueryFallback } from '@/components/query-fallback';
import { RefreshFailure } from '@/components/refresh-failure';
import { Tag } from '@/components/tag';
import { Text } from '@/components/text';
import { useFailureToast } from '@/hooks/use-failure-toast';
import {
  useRemoveFromTeamMutation,
  useTeamQuery,
} from '@/services/api/business';
import { colors } from '@/theme';

import { Panel } from '../parts/panel';
import { useWords } from '../use-words';
import { InvitationForm } from './invitation-form';

interface Person {
  name?: string | null;
  phone: string;
}

const nameOf = ({ name, phone }: Person): string =>
  name ? isolate(name) : leftToRight(phone);

function PersonCard({
  person,
  tag,
  children,
}: {
  person: Person;
  tag?: ReactNode;
  children?: ReactNode;
}): ReactElement {
  return (
    <Card variant="grey">
      <Row>
        <Stack fill gap="xs">
          <Text variant="label">{nameOf(person)}</Text>
          {Boolean(person.name) && (
            <Text color={colors.muted}>{leftToRight(person.phone)}</Text>
          )}
          {tag}
        </Stack>
        {children}
      </Row>
    </Card>
  );
}

export function TeamPage(): ReactElement {
  const w = useWords();
  const toastFailure = useFailureToast();
  const query = useTeamQuery();
  const [removeFromTeam] = useRemoveFromTeamMutation();
  const [removing, setRemoving] = useState<Team['members'][number]>();

  const withdraw = (id: string) =>
    removeFromTeam({ list: 'invitations', id }).unwrap().catch(toastFailure);

  return (
    <>
      <Panel lead={w('team.lead')}>
        {query.data ? (
          <RefreshFailure query={query} />
        ) : (
          <QueryFallback query={query} heights={[80, 80]} />
        )}
        {query.data?.members.map((member) => (
          <PersonCard
            key={member.id}
            person={member}
            tag={member.isOwner && <Tag tone="green" label={w('team.owner')} />}
          >
            {!member.isOwner && (
              <IconButton
                icon="user-minus"
                label={w('team.removeNamed', { name: nameOf(member) })}
                onPress={() => setRemoving(member)}
              />
            )}
          </PersonCard>
        ))}
        {query.data?.invitations.map((invitation) => (
          <PersonCard
            key={invitation.id}
            person={invitation}
            tag={<Tag tone="warning" label={w('team.waiting')} />}
          >
            <IconButton
              icon="x"
              label={w('team.withdrawNamed', { name: nameOf(invitation) })}
              onPress={() => withdraw(invitation.id)}
            />
          </PersonCard>
        ))}
      </Panel>
      <Panel>
        <InvitationForm />
      </Panel>

      {removing && (
        <ConfirmDialog
          title={w('team.removeTitle')}
          message={w('team.removeText', { name: nameOf(removing) })}
          confirmLabel={w('team.remove')}
          keepLabel={w('team.keep')}

          write={() =>
            removeFromTeam({ list: 'members', id: removing.id }).unwrap()
          }
          onClose={() => setRemoving(undefined)}
        />
      )}
    </>
  );
}
