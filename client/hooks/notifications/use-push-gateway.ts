import { useMemo } from 'react';

import {
  localPushGateway,
  type PushGateway,
} from '@/services/notifications/push-gateway';

import { useAppStore } from '../use-store';

/** The one place that chooses the gateway. */
export function usePushGateway(): PushGateway {
  const store = useAppStore();
  return useMemo(() => localPushGateway(store), [store]);
}
