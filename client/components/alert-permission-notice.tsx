import type { ReactElement } from 'react';
import { Linking, Platform } from 'react-native';

import { usePushGateway } from '@/hooks/notifications/use-push-gateway';
import { useLanguage } from '@/hooks/use-language';
import { useUser } from '@/hooks/use-session';
import { useAlertPermissionQuery } from '@/services/notifications/permission';

import { Button } from './button';
import { Notice } from './notice';

/** Shown while the person wants notifications and the device does not allow them, with the way to change that. */
export function AlertPermissionNotice(): ReactElement | null {
  const { t } = useLanguage();
  const gateway = usePushGateway();
  const { data: permission } = useAlertPermissionQuery();
  if (!useUser()?.notificationsOn) return null;

  if (permission === 'askable') {
    return (
      <Notice tone="blue" icon="bell" message={t('notifications.askable')}>
        <Button
          size="small"
          label={t('notifications.allow')}
          onPress={() => gateway.register()}
        />
      </Notice>
    );
  }
  if (permission !== 'blocked') return null;

  return (
    <Notice tone="neutral" icon="bell-off" message={t('notifications.blocked')}>
      {Platform.OS !== 'web' && (
        <Button
          size="small"
          variant="outline"
          label={t('common.openSettings')}
          onPress={() => Linking.openSettings()}
        />
      )}
    </Notice>
  );
}
