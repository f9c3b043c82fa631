import { type ReactElement, type ReactNode, useEffect } from 'react';

import { QueryFallback } from '@/components/query-fallback';
import { Screen } from '@/components/screen';
import { AccentContext } from '@/hooks/use-accent';
import { useLanguage } from '@/hooks/use-language';
import { useUser } from '@/hooks/use-session';
import { useAppDispatch } from '@/hooks/use-store';
import { WaitingCountContext } from '@/hooks/use-waiting-count';
import { api } from '@/services/api/api';
import { failureOf } from '@/services/api/failure';
import {
  useInboxInfiniteQuery,
  useStaffVenueQuery,
} from '@/services/api/staff';

import { SignInGate } from '../auth/sign-in-gate';
import { NotStaff } from './not-staff';
import { VenueContext } from './use-venue';

/** Lets a venue's staff through to its screens, and tells anyone else what to do. */
export function StaffGate({ children }: { children: ReactNode }): ReactElement {
  return (
    <AccentContext value="green">
      <SignInGate reason="staff">
        <Membership>{children}</Membership>
      </SignInGate>
    </AccentContext>
  );
}

function Membership({ children }: { children: ReactNode }): ReactElement {
  const venueId = useUser()?.venueId;
  return venueId ? (
    <Workplace key={venueId} venueId={venueId}>
      {children}
    </Workplace>
  ) : (
    <NotStaff />
  );
}

function Workplace({
  venueId,
  children,
}: {
  venueId: string;
  children: ReactNode;
}): ReactElement {
  const { t } = useLanguage();
  const dispatch = useAppDispatch();
  const venue = useStaffVenueQuery(undefined, {
    refetchOnMountOrArgChange: true,
  });
  const requests = useInboxInfiniteQuery('pending');
  const turnedAway = [venue, requests].some(
    ({ error }) => failureOf(error).code === 'forbidden',
  );

  // The owner has removed this person, and the device has yet to learn of it.
  useEffect(() => {
    if (turnedAway) dispatch(api.util.invalidateTags(['Me']));
  }, [turnedAway, dispatch]);

  if (venue.data?.id !== venueId) {
    return (
      <Screen title={t('staff.inbox.title')} wide>
        <QueryFallback query={venue} />
      </Screen>
    );
  }
  return (
    <VenueContext value={venue.data}>
      <WaitingCountContext value={requests.data?.pages[0]?.pending ?? 0}>
        {children}
      </WaitingCountContext>
    </VenueContext>
  );
}
