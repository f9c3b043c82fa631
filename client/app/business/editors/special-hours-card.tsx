import type { LocalDate, Schedule, SpecialHours } from '@venue-booking/core';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/card';
import { IconButton } from '@/components/icon-button';
import { Row, Stack } from '@/components/layout';
import { SpecialHoursDates, WeekHours } from '@/components/opening-hours';
import { Tag } from '@/components/tag';
import { Text } from '@/components/text';
import { useLanguage } from '@/hooks/use-language';

import { useWords } from '../use-words';
import { AffectedBookings } from './affected-bookings';

interface SpecialHoursCardProps {
  special: SpecialHours;
  schedule: Schedule;
  today: LocalDate;
  onEdit(): void;
  onRemove(): void;
}

export function SpecialHoursCard({
  special,
  schedule,
  today,
  onEdit,
  onRemove,
}: SpecialHoursCardProps): ReactElement {
  const { t, dates } = useLanguage();
  const w = useWords();

  function dayName(day: string): string {
    if (special.calendar === 'gregorian') return dates.gregorianDay(day);
    const [month = 1, dayOfMonth] = day.split('-').map(Number);
    return `${dayOfMonth} ${dates.names.hijriMonths[month - 1]}`;
  }

  const name = [...new Set([special.from, special.to])]
    .map(dayName)
    .join(' – ');

  return (
    <Card variant="grey">
      <Row gap="xs" align="flex-start">
        <Stack fill gap="xs">
          <Text variant="cardTitle">{name}</Text>
          <Text variant="caption">{w(`special.${special.calendar}`)}</Text>
        </Stack>
        <IconButton
          icon="edit-2"
          label={w('editNamed', { name })}
          onPress={onEdit}
        />
        <IconButton
          icon="trash-2"
          label={w('removeNamed', { name })}
          onPress={onRemove}
        />
      </Row>
      <SpecialHoursDates special={special} today={today} />
      {special.hours.length === 0 ? (
        <Tag tone="danger" label={t('hours.closed')} />
      ) : (
        <View style={styles.hours}>
          <WeekHours shifts={special.hours} />
        </View>
      )}
      <AffectedBookings schedule={schedule} range={special} />
    </Card>
  );
}

const styles = StyleSheet.create({
  hours: { maxWidth: 320 },
});
