import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, radius, shadows, space } from '@/theme';

import type { Choice } from './choice-field';
import { Text } from './text';
import { Touchable } from './touchable';

interface SegmentedControlProps<Value> {
  choices: readonly Choice<Value>[];
  value: Value;
  onChange(value: Value): void;
}

export function SegmentedControl<Value>({
  choices,
  value,
  onChange,
}: SegmentedControlProps<Value>): ReactElement {
  return (
    <View role="tablist" style={styles.track}>
      {choices.map((choice) => {
        const selected = choice.value === value;
        return (
          <Touchable
            key={String(choice.value)}
            role="tab"
            aria-selected={selected}
            style={[styles.segment, selected && styles.segmentSelected]}
            onPress={() => onChange(choice.value)}
          >
            <Text
              variant="label"
              align="center"
              color={selected ? colors.heading : colors.mutedOnDisabled}
            >
              {choice.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    padding: space.xs,
    borderRadius: radius.default,
    backgroundColor: colors.disabled,
  },
  segment: {
    flexGrow: 1,
    minWidth: '33%',
    justifyContent: 'center',
    paddingHorizontal: space.sm,
    borderRadius: radius.tile,
  },
  segmentSelected: { backgroundColor: colors.page, boxShadow: shadows.card },
});
