import { type FamilyMember, isolate } from '@venue-booking/core';
import { type ReactElement, useState } from 'react';

import { Button } from '@/components/button';
import { Card } from '@/components/card';
import { ConfirmDialog } from '@/components/confirm-dialog';
import { EmptyState } from '@/components/empty-state';
import { IconButton } from '@/components/icon-button';
import { Row, Stack } from '@/components/layout';
import { QueryFallback } from '@/components/query-fallback';
import { RefreshFailure } from '@/components/refresh-failure';
import { Screen } from '@/components/screen';
import { Text } from '@/components/text';
import { useLanguage } from '@/hooks/use-language';
import {
  useFamilyQuery,
  useRemoveFamilyMemberMutation,
} from '@/services/api/family';
import { colors } from '@/theme';

import { MemberDialog } from './member-dialog';

export function FamilyScreen(): ReactElement {
  const { t } = useLanguage();
  const family = useFamilyQuery();
  const [remove] = useRemoveFamilyMemberMutation();
  const [editing, setEditing] = useState<FamilyMember | 'new' | null>(null);
  const [removing, setRemoving] = useState<FamilyMember | null>(null);

  return (
    <Screen
      title={t('family.title')}
      footer={
        <Button
          icon="user-plus"
          label={t('family.add')}
          needsConnection
          onPress={() => setEditing('new')}
        />
      }
    >
      {family.data ? (
        <RefreshFailure query={family} />
      ) : (
        <QueryFallback query={family} heights={[76, 76]} />
      )}
      {family.data?.length === 0 && (
        <EmptyState
          icon="users"
          title={t('family.empty')}
          message={t('family.emptyHint')}
        />
      )}
      <Stack>
        {family.data?.map((member) => (
          <MemberCard
            key={member.id}
            member={member}
            onEdit={() => setEditing(member)}
            onRemove={() => setRemoving(member)}
          />
        ))}
      </Stack>

      {editing && (
        <MemberDialog
          member={editing === 'new' ? undefined : editing}
          onClose={() => setEditing(null)}
        />
      )}
      {removing && (
        <ConfirmDialog
          title={t('family.removeTitle', { name: isolate(removing.name) })}
          message={t('family.removeMessage')}
          confirmLabel={t('family.confirmRemove')}
          keepLabel={t('family.keep')}
          write={() => remove(removing.id).unwrap()}
          onClose={() => setRemoving(null)}
        />
      )}
    </Screen>
  );
}

function MemberCard({
  member: { name, relation, birthYear },
  onEdit,
  onRemove,
}: {
  member: FamilyMember;
  onEdit(): void;
  onRemove(): void;
}): ReactElement {
  const { t } = useLanguage();
  return (
    <Card>
      <Row gap="xs">
        <Stack fill gap="xs">
          <Text variant="cardTitle" userText>
            {name}
          </Text>
          <Text color={colors.muted}>
            {t(`terms.relation.${relation}`)}
            {birthYear !== null &&
              ` · ${t('family.born', { year: birthYear })}`}
          </Text>
        </Stack>
        <IconButton
          icon="edit-2"
          label={t('family.edit', { name })}
          onPress={onEdit}
        />
        <IconButton
          icon="trash-2"
          label={t('family.remove', { name })}
          onPress={onRemove}
        />
      </Row>
    </Card>
  );
}
