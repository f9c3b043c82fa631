import type { BookingStatus } from '@venue-booking/core';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useLanguage } from '@/hooks/use-language';
import { colors, radius, space, statusColors, type Tone, tones } from '@/theme';

import { Text } from './text';

function Pill({
  label,
  color,
  tint,
}: {
  label: string;
  color: string;
  tint: string;
}): ReactElement {
  return (
    <View style={[styles.pill, { backgroundColor: tint }]}>
      <Text variant="caption" weight="semibold" color={color}>
        {label}
      </Text>
    </View>
  );
}

export function Tag({
  label,
  tone = 'blue',
}: {
  label: string;
  tone?: Tone;
}): ReactElement {
  return <Pill label={label} {...tones[tone]} />;
}

export function StatusBadge({
  status,
}: {
  status: BookingStatus;
}): ReactElement {
  const { t } = useLanguage();
  return (
    <Pill
      label={t(`terms.status.${status}`)}
      color={colors.onAccent}
      tint={statusColors[status]}
    />
  );
}

const styles = StyleSheet.create({
  pill: {
    alignSelf: 'flex-start',
    maxWidth: '100%',
    paddingHorizontal: space.sm + 2,
    paddingVertical: 2,
    borderRadius: radius.default,
  },
});
