import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAccent } from '@/hooks/use-accent';
import { colors } from '@/theme';

/** Only the picture of a switch. The row that holds it takes the tap, as the `switch` role. */
export function Toggle({ on }: { on: boolean }): ReactElement {
  const accent = useAccent();
  return (
    <View
      style={[
        styles.track,
        on && { alignItems: 'flex-end', backgroundColor: accent.color },
      ]}
    >
      <View style={styles.thumb} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    width: 48,
    padding: 3,
    borderRadius: 14,
    backgroundColor: colors.muted,
  },
  thumb: {
    width: 22,
    height: 22,
    borderRadius: 11,
    backgroundColor: colors.page,
  },
});
