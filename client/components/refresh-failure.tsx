import type { ReactElement } from 'react';

import { useLanguage } from '@/hooks/use-language';
import { useOnline } from '@/hooks/use-online';

import { RetryNotice } from './retry-notice';

interface RefreshFailureProps {
  query: { isError: boolean; refetch(): unknown };
}

/** Stands above data that could not be fetched again, and so may be old. Offline, the banner says it. */
export function RefreshFailure({
  query,
}: RefreshFailureProps): ReactElement | null {
  const { t } = useLanguage();
  if (!useOnline() || !query.isError) return null;
  return (
    <RetryNotice message={t('common.stale')} onRetry={() => query.refetch()} />
  );
}
