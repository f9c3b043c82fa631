import { useEffect } from 'react';

import { alerts } from '@/services/device/alerts';
import { announce } from '@/services/notifications/announce';
import { openDestination } from '@/services/notifications/destinations';

import { useLanguage } from '../use-language';
import { useSessionStatus, useUser } from '../use-session';
import { useAppStore } from '../use-store';
import { usePushGateway } from './use-push-gateway';

/** Announces each notification as it arrives, and opens what a tapped one speaks of. */
export function useAnnouncements(): void {
  const store = useAppStore();
  const gateway = usePushGateway();
  const userId = useUser()?.id;
  const signedIn = useSessionStatus() === 'signedIn';
  const channelName = useLanguage().t('notifications.channel');

  useEffect(() => void alerts.nameChannel(channelName), [channelName]);

  useEffect(() => {
    if (!signedIn) return;
    return gateway.onMessage(
      (message) => void announce(message, store.getState()),
    );
  }, [gateway, store, signedIn, userId]);

  useEffect(() => alerts.onTap(openDestination), []);
}
