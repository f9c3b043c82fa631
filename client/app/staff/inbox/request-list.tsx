import { type ReactElement, useMemo } from 'react';

import { Button } from '@/components/button';
import { EmptyState } from '@/components/empty-state';
import { QueryFallback } from '@/components/query-fallback';
import { RefreshFailure } from '@/components/refresh-failure';
import { Section } from '@/components/section';
import { useLanguage } from '@/hooks/use-language';
import { itemsOf } from '@/services/api/api';
import {
  type AwaitingStatus,
  useInboxInfiniteQuery,
} from '@/services/api/staff';

import { RequestCard } from './request-card';
import { useLingering } from './use-lingering';

interface RequestListProps {
  status: AwaitingStatus;
  /** Takes no room until it has something to show. */
  optional?: boolean;
}

export function RequestList({
  status,
  optional,
}: RequestListProps): ReactElement | null {
  const { t } = useLanguage();
  const query = useInboxInfiniteQuery(status);
  const entries = useLingering(
    useMemo(() => itemsOf(query.data), [query.data]),
  );
  if (optional && entries.length === 0) return null;

  return (
    <Section title={t(`staff.inbox.${status}.title`)}>
      {query.data ? (
        <RefreshFailure query={query} />
      ) : (
        <QueryFallback query={query} heights={[240, 240]} />
      )}
      {query.data && entries.length === 0 && (
        <EmptyState
          icon={status === 'pending' ? 'inbox' : 'clock'}
          title={t(`staff.inbox.${status}.none`)}
          message={t(`staff.inbox.${status}.noneHint`)}
        />
      )}
      {entries.map(({ item, gone }) => (
        <RequestCard key={item.id} booking={item} gone={gone} />
      ))}
      {query.hasNextPage && (
        <Button
          variant="outline"
          label={t('staff.inbox.more')}
          busy={query.isFetchingNextPage}
          onPress={() => void query.fetchNextPage()}
        />
      )}
    </Section>
  );
}
