import type { QueuePlace } from '@venue-booking/core';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Stack } from '@/components/layout';
import { Text } from '@/components/text';
import { useLanguage } from '@/hooks/use-language';
import { colors, radius, space, tones } from '@/theme';

import { standingOf } from './standing';

interface MyNumberProps {
  place: QueuePlace;
  nowServing: number | null;
}

/** Turns solid green when called, so that it can be told from across a waiting room. */
export function MyNumber({ place, nowServing }: MyNumberProps): ReactElement {
  const { t } = useLanguage();
  const called = place.status === 'called';
  const [color, backgroundColor] = called
    ? [colors.onAccent, tones.green.color]
    : [tones.blue.color, tones.blue.tint];

  return (
    <Stack
      accessible
      role="status"
      aria-live="polite"
      gap="xs"
      align="center"
      style={[styles.card, { backgroundColor }]}
    >
      <Text variant="label" color={color} align="center">
        {t('queue.yourNumber')}
      </Text>
      <Text variant="display" color={color} align="center">
        {place.number}
      </Text>
      <Text
        variant="section"
        color={called ? color : colors.heading}
        align="center"
      >
        {standingOf(place, nowServing, t)}
      </Text>
    </Stack>
  );
}

const styles = StyleSheet.create({
  card: {
    paddingVertical: space.xxl,
    paddingHorizontal: space.lg,
    borderRadius: radius.large,
  },
});
