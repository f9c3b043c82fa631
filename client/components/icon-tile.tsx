import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAccent } from '@/hooks/use-accent';
import { radius, type Tone, tones } from '@/theme';

import { Icon, type IconName } from './icon';

interface IconTileProps {
  icon: IconName;
  /** The screen's accent when left out. */
  tone?: Tone;
  /** A circle to head a page, in place of the square that leads a row. */
  large?: boolean;
}

export function IconTile({ icon, tone, large }: IconTileProps): ReactElement {
  const accent = useAccent();
  const { color, tint } = tone ? tones[tone] : accent;
  return (
    <View
      style={[
        styles.tile,
        large && styles.tileLarge,
        { backgroundColor: tint },
      ]}
    >
      <Icon name={icon} size={large ? 28 : undefined} color={color} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: 40,
    height: 40,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.default,
  },
  tileLarge: { width: 64, height: 64, borderRadius: 32 },
});
