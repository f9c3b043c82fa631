import { memo, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAccent } from '@/hooks/use-accent';
import { useLanguage } from '@/hooks/use-language';
import { colors, radius, space } from '@/theme';

import { Text } from './text';
import { Touchable } from './touchable';

interface TimeTileProps {
  time: string;
  /** What `onChoose` is given. */
  value: number;
  taken?: boolean;
  /** Given, the tile is one choice among several; left out, it is a plain button. */
  selected?: boolean;
  /** Keep its identity stable, or every tile renders again. */
  onChoose(value: number): void;
}

export const TimeTile = memo(function TimeTile({
  time,
  value,
  taken,
  selected,
  onChoose,
}: TimeTileProps): ReactElement {
  const { t } = useLanguage();
  const accent = useAccent();
  const restingColor = taken ? colors.mutedOnDisabled : colors.heading;

  return (
    <View style={styles.cell}>
      <Touchable
        role={selected === undefined ? 'button' : 'radio'}
        aria-checked={selected}
        aria-label={taken ? t('bookingForm.takenTime', { time }) : undefined}
        disabled={taken}
        style={[
          styles.tile,
          taken && styles.tileTaken,
          selected && {
            backgroundColor: accent.color,
            borderColor: accent.color,
          },
        ]}
        onPress={() => onChoose(value)}
      >
        <Text
          variant="label"
          weight={taken ? 'regular' : undefined}
          align="center"
          color={selected ? colors.onAccent : restingColor}
          style={taken && styles.timeTaken}
        >
          {time}
        </Text>
      </Touchable>
    </View>
  );
});

/** Four tiles to a row, and fewer when the text is large. */
export function TimeTiles({
  label,
  choice,
  children,
}: {
  label: string;
  choice?: boolean;
  children: ReactNode;
}): ReactElement {
  return (
    <View
      role={choice ? 'radiogroup' : 'group'}
      aria-label={label}
      style={styles.grid}
    >
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -space.xs },
  cell: { minWidth: '24.9%', padding: space.xs },
  tile: {
    justifyContent: 'center',
    paddingHorizontal: space.xs,
    borderWidth: 2,
    borderColor: colors.border,
    borderRadius: radius.tile,
    backgroundColor: colors.page,
  },
  tileTaken: { borderColor: colors.disabled, backgroundColor: colors.disabled },
  timeTaken: { textDecorationLine: 'line-through' },
});
