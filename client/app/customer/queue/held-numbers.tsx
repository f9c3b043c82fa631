import { useNavigation } from '@react-navigation/native';
import type { HeldNumber } from '@venue-booking/core';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Card } from '@/components/card';
import { Icon } from '@/components/icon';
import { Row, Stack } from '@/components/layout';
import { Text } from '@/components/text';
import { useLanguage } from '@/hooks/use-language';
import { useHeldNumbersQuery } from '@/services/api/queue';
import { colors, radius, space, tones } from '@/theme';

import { standingOf } from './standing';

function HeldNumberCard({ held }: { held: HeldNumber }): ReactElement {
  const { t, locale } = useLanguage();
  const navigation = useNavigation();
  const { color } = tones[held.status === 'called' ? 'green' : 'blue'];

  return (
    <Card
      onPress={() => navigation.navigate('Queue', { venueId: held.venue.id })}
    >
      <Row gap="md">
        <Stack style={[styles.number, { backgroundColor: color }]}>
          <Text variant="title" color={colors.onAccent} align="center">
            {held.number}
          </Text>
        </Stack>
        <Stack fill gap="xs">
          <Text variant="cardTitle" userText>
            {held.venue.name[locale]}
          </Text>
          <Text variant="label" color={color}>
            {standingOf(held, held.nowServing, t)}
          </Text>
        </Stack>
        <Icon name="chevron-right" />
      </Row>
    </Card>
  );
}

/** The queue numbers that the person holds now, each leading to its line. */
export function HeldNumbers(): ReactElement {
  const { currentData } = useHeldNumbersQuery();
  return (
    <>
      {currentData?.items.map((held) => (
        <HeldNumberCard key={held.venue.id} held={held} />
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  number: {
    minWidth: 56,
    minHeight: 56,
    justifyContent: 'center',
    paddingHorizontal: space.sm,
    borderRadius: radius.default,
  },
});
