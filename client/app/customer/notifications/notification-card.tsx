import {
  localDateAt,
  type Notification,
  type NotificationKind,
} from '@venue-booking/core';
import type { ReactElement } from 'react';

import { Card } from '@/components/card';
import { DualDate } from '@/components/dual-date';
import { type IconName } from '@/components/icon';
import { IconTile } from '@/components/icon-tile';
import { Row, Stack } from '@/components/layout';
import { Tag } from '@/components/tag';
import { Text } from '@/components/text';
import { useLanguage } from '@/hooks/use-language';
import { useNow } from '@/hooks/use-now';
import {
  destinationOf,
  openDestination,
} from '@/services/notifications/destinations';
import { headlineOf } from '@/services/notifications/wording';
import { type Tone } from '@/theme';

const LOOKS: Record<NotificationKind, [IconName, Tone]> = {
  accepted: ['check-circle', 'green'],
  declined: ['x-circle', 'danger'],
  proposed: ['clock', 'indigo'],
  expired: ['clock', 'neutral'],
  cancelled: ['x-circle', 'danger'],
  reminder: ['bell', 'blue'],
  requested: ['inbox', 'warning'],
  proposal_accepted: ['check-circle', 'green'],
  proposal_declined: ['x-circle', 'danger'],
  queue_near: ['users', 'blue'],
  queue_called: ['volume-2', 'green'],
};

interface NotificationCardProps {
  notification: Notification;
  isNew: boolean;
}

export function NotificationCard({
  notification,
  isNew,
}: NotificationCardProps): ReactElement {
  const language = useLanguage();
  const now = useNow();
  const { kind, venueName, start, createdAt, timeZone } = notification;
  const [icon, tone] = LOOKS[kind];

  return (
    <Card onPress={() => openDestination(destinationOf(notification))}>
      <Row gap="md" align="flex-start">
        <IconTile icon={icon} tone={tone} />
        <Stack fill gap="xs">
          <Text variant="label">{headlineOf(notification, language)}</Text>
          <Row wrap justify="space-between">
            <Text userText>{venueName[language.locale]}</Text>
            {isNew && <Tag label={language.t('notifications.new')} />}
          </Row>
          <DualDate
            variant="caption"
            at={start ?? createdAt}
            timeZone={timeZone}
            today={localDateAt(now, timeZone)}
          />
        </Stack>
      </Row>
    </Card>
  );
}
