import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useSpokenAlert } from '@/hooks/use-spoken-alert';
import { radius, space, type Tone, tones } from '@/theme';

import type { IconName } from './icon';
import { IconRow } from './icon-row';
import { Stack } from './layout';
import { Text } from './text';

interface NoticeProps {
  message: string;
  tone?: Tone;
  icon?: IconName;
  /** Buttons or details, shown under the message. */
  children?: ReactNode;
}

/** A tinted message inside a page. A `danger` one is announced to screen readers. */
export function Notice({
  message,
  tone = 'warning',
  icon,
  children,
}: NoticeProps): ReactElement {
  const { color, tint } = tones[tone];
  useSpokenAlert(tone === 'danger' ? message : undefined);
  return (
    <Stack gap="sm" style={[styles.notice, { backgroundColor: tint }]}>
      <IconRow
        icon={icon ?? (tone === 'danger' ? 'alert-circle' : 'info')}
        color={color}
      >
        <Text role={tone === 'danger' ? 'alert' : undefined} color={color}>
          {message}
        </Text>
      </IconRow>
      {children}
    </Stack>
  );
}

const styles = StyleSheet.create({
  notice: { padding: space.md, borderRadius: radius.default },
});
