import { useIsFocused } from '@react-navigation/native';
import { SECOND } from '@venue-booking/core';
import { type ReactElement, useEffect, useEffectEvent, useState } from 'react';

import { Button } from '@/components/button';
import { QueryFallback } from '@/components/query-fallback';
import { RefreshFailure } from '@/components/refresh-failure';
import { Screen } from '@/components/screen';
import { VenueHeading } from '@/components/venue-heading';
import { useFailureToast } from '@/hooks/use-failure-toast';
import { useLanguage } from '@/hooks/use-language';
import { useOnline } from '@/hooks/use-online';
import { useUser } from '@/hooks/use-session';
import { useQueueQuery, useTakeNumberMutation } from '@/services/api/queue';
import { useVenueQuery } from '@/services/api/venues';
import { tapFeedback } from '@/services/device/haptics';
import type { ScreenProps } from '@/services/navigation';

import { SignInFlow } from '../../auth/sign-in-flow';
import { LeaveButton } from './leave-button';
import { QueueBoard } from './queue-board';

/** The hub tells only those who hold a number, so everyone else's view of the line is polled. */
const POLL_INTERVAL = 10 * SECOND;

export function QueueScreen({ route }: ScreenProps<'Queue'>): ReactElement {
  const { venueId } = route.params;
  const { t } = useLanguage();
  const toastFailure = useFailureToast();
  const userId = useUser()?.id;
  const online = useOnline();
  const watching = useIsFocused() && online;

  const { currentData: venue } = useVenueQuery(venueId);
  const query = useQueueQuery(venueId, {
    refetchOnMountOrArgChange: true,
    pollingInterval: watching ? POLL_INTERVAL : 0,
    skipPollingIfUnfocused: true,
  });
  const queue = query.currentData;

  // A guest's press waits through sign-in, and then takes the number.
  const [wantsNumber, setWantsNumber] = useState(false);
  const [takeNumber] = useTakeNumberMutation();
  const take = useEffectEvent(() =>
    takeNumber(venueId)
      .unwrap()
      .then(() => tapFeedback('success'), toastFailure)
      .finally(() => setWantsNumber(false)),
  );
  useEffect(() => {
    if (wantsNumber && userId) void take();
  }, [wantsNumber, userId]);

  if (wantsNumber && !userId)
    return <SignInFlow reason="queue" onBack={() => setWantsNumber(false)} />;

  const action = queue?.mine ? (
    <LeaveButton venueId={venueId} number={queue.mine.number} />
  ) : (
    <Button
      size="large"
      label={t('queue.take')}
      busy={wantsNumber}
      disabled={!queue?.open}
      needsConnection
      onPress={() => setWantsNumber(true)}
    />
  );

  return (
    <Screen title={t('queue.title')} footer={queue && action}>
      {venue && <VenueHeading venue={venue} />}
      {queue ? (
        <>
          <RefreshFailure query={query} />
          <QueueBoard key={`${venueId} ${userId}`} queue={queue} />
        </>
      ) : (
        <QueryFallback query={query} heights={[96, 48]} />
      )}
    </Screen>
  );
}
