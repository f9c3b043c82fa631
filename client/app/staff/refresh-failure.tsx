import type { ReactElement } from 'react';

import { Button } from '@/components/button';
import { Notice } from '@/components/notice';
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
    <Notice message={t('staff.stale')}>
      <Button
        size="small"
        variant="outline"
        label={t('common.retry')}
        onPress={() => query.refetch()}
      />
    </Notice>
  );
}
