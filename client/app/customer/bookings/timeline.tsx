import type { Booking } from '@venue-booking/core';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { DualDate } from '@/components/dual-date';
import { Row, Stack } from '@/components/layout';
import { Text } from '@/components/text';
import { useLanguage } from '@/hooks/use-language';
import { colors, space, statusColors } from '@/theme';

import { describeEvent } from './wording';

export function Timeline({ booking }: { booking: Booking }): ReactElement {
  const { t, dates } = useLanguage();
  const { timeZone } = booking.venue;

  return (
    <View role="list">
      {booking.history.map((entry, index, { length }) => {
        const last = index === length - 1;
        return (
          <Row key={index} role="listitem" gap="md" align="stretch">
            <View style={styles.rail}>
              <View
                style={[
                  styles.dot,
                  { backgroundColor: statusColors[entry.status] },
                ]}
              />
              {!last && <View style={styles.line} />}
            </View>
            <Stack fill style={[styles.words, !last && styles.wordsSpaced]}>
              <Text variant="label">{describeEvent(t, entry)}</Text>
              {entry.start && (
                <Text>
                  {t('booking.forTime', {
                    moment: dates.moment(entry.start, timeZone),
                  })}
                </Text>
              )}
              <DualDate
                brief
                variant="caption"
                at={entry.at}
                timeZone={timeZone}
              />
            </Stack>
          </Row>
        );
      })}
    </View>
  );
}

const DOT = 10;

const styles = StyleSheet.create({
  rail: { alignItems: 'center', gap: 6, paddingTop: 6 },
  dot: { width: DOT, height: DOT, borderRadius: DOT / 2 },
  line: { flex: 1, width: 2, backgroundColor: colors.border },
  words: { gap: 2 },
  wordsSpaced: { paddingBottom: space.lg },
});
