import type { ReactElement } from 'react';

import { RetryNotice } from '@/components/retry-notice';
import { useLanguage } from '@/hooks/use-language';
import { useOnline } from '@/hooks/use-online';

interface RefreshFailureProps {
  query: { isError: boolean; refetch(): unknown };
}

/** Staff act on what they see, so they are told when it may be old. Offline, the banner says it. */
export function RefreshFailure({
  query,
}: RefreshFailureProps): ReactElement | null {
  const { t } = useLanguage();
  if (!useOnline() || !query.isError) return null;
  return (
    <RetryNotice message={t('staff.stale')} onRetry={() => query.refetch()} />
  );
}
