import { localDateAt, type Review, type Venue } from '@venue-booking/core';
import type { ReactElement } from 'react';

import { Button } from '@/components/button';
import { Card } from '@/components/card';
import { DualDate } from '@/components/dual-date';
import { EmptyState } from '@/components/empty-state';
import { Row, Stack } from '@/components/layout';
import { RetryNotice } from '@/components/retry-notice';
import { Stars } from '@/components/stars';
import { Tag } from '@/components/tag';
import { Text } from '@/components/text';
import { useLanguage } from '@/hooks/use-language';
import { itemsOf } from '@/services/api/api';
import { useReviewsInfiniteQuery } from '@/services/api/browsing';

export function ReviewsTab({ venue }: { venue: Venue }): ReactElement {
  const { t } = useLanguage();
  const query = useReviewsInfiniteQuery(venue.id);
  // The newest came with the venue, so there is something to read at once.
  const reviews = query.data ? itemsOf(query.data) : venue.reviews;

  if (reviews.length === 0) {
    return (
      <EmptyState
        icon="star"
        title={t('venue.noReviews')}
        message={t('venue.noReviewsHint')}
      />
    );
  }

  const loadMore = query.data ? query.fetchNextPage : query.refetch;
  const hasMore = query.data
    ? query.hasNextPage
    : reviews.length < venue.ratingCount;
  return (
    <Stack>
      {reviews.map((review) => (
        <ReviewCard key={review.id} review={review} venue={venue} />
      ))}
      {hasMore &&
        (query.isError && !query.isFetching ? (
          <RetryNotice message={t('browse.moreFailed')} onRetry={loadMore} />
        ) : (
          <Button
            variant="tinted"
            label={t('venue.moreReviews')}
            busy={query.isFetching}
            onPress={() => loadMore()}
          />
        ))}
    </Stack>
  );
}

function ReviewCard({
  review,
  venue,
}: {
  review: Review;
  venue: Venue;
}): ReactElement {
  const { t } = useLanguage();
  return (
    <Card variant="grey" role="article">
      <Stack gap="xs">
        <Row wrap justify="space-between">
          <Row wrap>
            <Text variant="label" userText>
              {review.formerCustomer
                ? t('terms.formerCustomer')
                : (review.authorName ?? t('terms.customer'))}
            </Text>
            {venue.sample && <Tag tone="neutral" label={t('browse.sample')} />}
          </Row>
          <Stars rating={review.stars} />
        </Row>
        <DualDate
          variant="caption"
          date={localDateAt(Date.parse(review.createdAt), venue.timeZone)}
        />
      </Stack>
      {review.text && <Text userText>{review.text}</Text>}
    </Card>
  );
}
