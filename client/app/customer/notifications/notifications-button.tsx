import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { IconButton } from '@/components/icon-button';
import { useUnread } from '@/hooks/notifications/use-unread';
import { useLanguage } from '@/hooks/use-language';
import { useUser } from '@/hooks/use-session';

export function NotificationsButton(): ReactElement | null {
  const { t } = useLanguage();
  const navigation = useNavigation();
  const unread = useUnread();
  if (!useUser()) return null;

  return (
    <IconButton
      icon="bell"
      label={t('notifications.title')}
      badge={unread.length}
      onPress={() => navigation.navigate('Notifications')}
    />
  );
}
