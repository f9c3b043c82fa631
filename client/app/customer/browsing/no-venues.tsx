import type { ReactElement } from 'react';

import { Button } from '@/components/button';
import { EmptyState } from '@/components/empty-state';
import { useLanguage } from '@/hooks/use-language';
import type { VenueFilters } from '@/services/api/browsing';

interface NoVenuesProps {
  filters: VenueFilters;
  onFiltersChange(change: VenueFilters): void;
}

/** An empty result, with the smallest step that widens it. */
export function NoVenues({
  filters: { q, category },
  onFiltersChange,
}: NoVenuesProps): ReactElement {
  const { t } = useLanguage();
  if (!q && !category) {
    return (
      <EmptyState
        icon="map-pin"
        title={t('browse.noVenues')}
        message={t('browse.noVenuesHint')}
      />
    );
  }

  const keptQuery = category && q;
  return (
    <EmptyState
      icon="search"
      title={t('browse.noMatch')}
      message={q && t('browse.noMatchHint')}
    >
      <Button
        variant="tinted"
        label={t(keptQuery ? 'browse.allCategories' : 'browse.showAll')}
        onPress={() => onFiltersChange({ q: keptQuery, category: undefined })}
      />
    </EmptyState>
  );
}
