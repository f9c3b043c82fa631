import { useNavigation } from '@react-navigation/native';
import type { Venue } from '@venue-booking/core';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/button';
import { Card } from '@/components/card';
import { EmptyState } from '@/components/empty-state';
import { Stack } from '@/components/layout';
import { RetryNotice } from '@/components/retry-notice';
import { Text } from '@/components/text';
import { useLanguage } from '@/hooks/use-language';
import { useNextSlotsQuery } from '@/services/api/browsing';
import { tones } from '@/theme';

import { ServiceCard } from './service-card';

export function ServicesTab({ venue }: { venue: Venue }): ReactElement {
  const { t } = useLanguage();
  const navigation = useNavigation();
  const nextSlots = useNextSlotsQuery(venue.id);

  return (
    <Stack>
      {venue.acceptsQueue && (
        <Card variant="grey" style={styles.queue}>
          <Stack gap="xs">
            <Text variant="cardTitle">{t('venue.queueTitle')}</Text>
            <Text>{t('venue.queueLead')}</Text>
          </Stack>
          <Button
            icon="users"
            label={t('venue.seeQueue')}
            onPress={() => navigation.navigate('Queue', { venueId: venue.id })}
          />
        </Card>
      )}
      {nextSlots.isError && (
        <RetryNotice
          message={t('venue.timesFailed')}
          onRetry={nextSlots.refetch}
        />
      )}
      {venue.services.map((service) => (
        <ServiceCard
          key={service.id}
          service={service}
          timeZone={venue.timeZone}
          loading={nextSlots.isLoading}
          starts={
            nextSlots.data?.items.find(
              ({ serviceId }) => serviceId === service.id,
            )?.starts
          }
        />
      ))}
      {venue.services.length === 0 && (
        <EmptyState icon="list" title={t('venue.noServices')} />
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({
  queue: { borderColor: tones.blue.tint, backgroundColor: tones.blue.tint },
});
