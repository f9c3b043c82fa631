import type { ReactElement } from 'react';

import { useLanguage } from '@/hooks/use-language';
import { failureOf } from '@/services/api/failure';

import { Button } from './button';
import { EmptyState } from './empty-state';
import { Skeleton, type SkeletonProps } from './skeleton';

interface QueryFallbackProps extends SkeletonProps {
  query: { error?: unknown; isFetching: boolean; refetch(): unknown };
}

/** What stands in for a query's data until it is here: a skeleton, or the failure and a retry. */
export function QueryFallback({
  query,
  heights,
}: QueryFallbackProps): ReactElement {
  const language = useLanguage();
  if (!query.error || query.isFetching) return <Skeleton heights={heights} />;

  const failure = failureOf(query.error);
  if (failure.code === 'not_found')
    return <EmptyState icon="slash" title={language.failure(failure)} />;
  return (
    <EmptyState
      icon="cloud-off"
      title={language.t('common.loadFailed')}
      message={language.failure(failure)}
    >
      <Button
        label={language.t('common.retry')}
        icon="refresh-cw"
        onPress={() => query.refetch()}
      />
    </EmptyState>
  );
}
