import type { Page, VenueSummary } from '@venue-booking/core';
import type { ReactElement } from 'react';

import { Button } from '@/components/button';
import { Card } from '@/components/card';
import { IconButton } from '@/components/icon-button';
import { Row } from '@/components/layout';
import { Text } from '@/components/text';
import { useLanguage } from '@/hooks/use-language';

import { VenueCard } from '../browsing/venue-card';

import { styles } from './map-styles';

interface AreaResultsProps {
  results: Page<VenueSummary>;
  selectedId: string | null;
  onSelect(venue: VenueSummary): void;
  /** Left out when nothing matches anywhere. */
  onShowNearest?: () => void;
}

/** The count of pins, or the chosen pin's card. Its arrows also reach pins that lie under others. */
export function AreaResults({
  results: { items, nextCursor },
  selectedId,
  onSelect,
  onShowNearest,
}: AreaResultsProps): ReactElement {
  const { t } = useLanguage();
  const total = items.length;
  const index = items.findIndex(({ id }) => id === selectedId);
  const selected = items[index];

  function selectAt(at: number): void {
    const venue = items[(at + total) % total];
    if (venue) onSelect(venue);
  }

  if (total === 0) {
    return (
      <Card style={styles.floating}>
        <Text role="status" variant="label" align="center">
          {t(onShowNearest ? 'browse.noneInArea' : 'browse.noMatch')}
        </Text>
        {onShowNearest && (
          <Button
            variant="tinted"
            label={t('browse.showNearest')}
            onPress={onShowNearest}
          />
        )}
      </Card>
    );
  }

  if (!selected) {
    return (
      <Button
        variant="outline"
        size="small"
        label={
          nextCursor
            ? t('browse.manyInArea', { total })
            : t('browse.inArea', { count: total })
        }
        style={[styles.pill, styles.floating]}
        onPress={() => selectAt(0)}
      />
    );
  }

  return (
    <>
      {total > 1 && (
        <Row gap="xs" style={[styles.pill, styles.floating]}>
          <IconButton
            icon="chevron-left"
            label={t('browse.previous')}
            onPress={() => selectAt(index - 1)}
          />
          <Text variant="label">
            {t('browse.position', { index: index + 1, total })}
          </Text>
          <IconButton
            icon="chevron-right"
            label={t('browse.next')}
            onPress={() => selectAt(index + 1)}
          />
        </Row>
      )}
      <VenueCard venue={selected} />
    </>
  );
}
