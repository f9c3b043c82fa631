import { addListener, isAnyOf } from '@reduxjs/toolkit';
import { useEffect } from 'react';

import { bookingsApi } from '@/services/api/bookings';
import { queueApi } from '@/services/api/queue';

import { useAppDispatch, useAppSelector } from '../use-store';
import { usePushGateway } from './use-push-gateway';

const startedWaiting = isAnyOf(
  bookingsApi.endpoints.requestBooking.matchFulfilled,
  queueApi.endpoints.takeNumber.matchFulfilled,
);

/** Asks once, when the person first has something to wait for and the question explains itself. */
export function usePermissionPrompt(): void {
  const dispatch = useAppDispatch();
  const gateway = usePushGateway();
  const mayAsk = useAppSelector(
    ({ personal }) =>
      personal.user?.notificationsOn && !personal.alerts.askedPermission,
  );

  useEffect(() => {
    if (!mayAsk) return;
    return dispatch(
      addListener({
        matcher: startedWaiting,
        effect: () => void gateway.register(),
      }),
    );
  }, [dispatch, gateway, mayAsk]);
}
