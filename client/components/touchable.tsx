import type { KeyboardEvent, ReactElement, Ref } from 'react';
import {
  Platform,
  Pressable,
  type PressableProps,
  type StyleProp,
  StyleSheet,
  type View,
  type ViewStyle,
} from 'react-native';

import { useLanguage } from '@/hooks/use-language';
import { sizes } from '@/theme';

export interface TouchableProps extends Omit<PressableProps, 'style'> {
  ref?: Ref<View>;
  style?: StyleProp<ViewStyle>;
}

/** react-native-web lets the space bar press buttons only, where a keyboard user expects switches and choices too. */
function pressWithSpace(event: KeyboardEvent<HTMLElement>): void {
  if (event.key !== ' ' || event.repeat) return;
  event.preventDefault();
  event.currentTarget.click();
}

/** Anything that can be tapped: it has a role, fits a thumb, and shows the press. */
export function Touchable({
  style,
  role = 'button',
  'aria-label': label,
  ...rest
}: TouchableProps): ReactElement {
  const { digits } = useLanguage();
  return (
    <Pressable
      role={role}
      // Voice control matches the label against what is written on the control.
      aria-label={label && digits(label)}
      {...(role !== 'button' &&
        Platform.select({ web: { onKeyDown: pressWithSpace } }))}
      style={({ pressed }) => [
        styles.target,
        style,
        pressed && styles.targetPressed,
      ]}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({
  target: { minHeight: sizes.touchTarget, minWidth: sizes.touchTarget },
  targetPressed: { opacity: 0.7 },
});
